import { buildSire } from '@/tests/factories/breeding';
import { buildLine } from '@/tests/factories/tanks';

import { calculateSireSupply, parseStrawUse, suggestStrawUses } from './breeding';

const LINES = [
  buildLine({ id: 'large', straws: 20 }),
  buildLine({ id: 'small', straws: 4 }),
  buildLine({ id: 'sexed', straws: 5, isSexed: true }),
  buildLine({ id: 'other', straws: 50, bullId: 'b1', bullLabel: 'Old Red' }),
];

describe('calculateSireSupply', () => {
  test('counts sexed straws apart for a conventional sire', () => {
    expect(calculateSireSupply(buildSire({ headCount: 80 }), LINES)).toEqual({
      onHandCount: 24,
      shortCount: 56,
      otherTypeCount: 5,
    });
  });

  test('counts only sexed straws for a sexed sire', () => {
    expect(calculateSireSupply(buildSire({ headCount: 3, isSexed: true }), LINES)).toEqual({
      onHandCount: 5,
      shortCount: 0,
      otherTypeCount: 24,
    });
  });

  test('matches a typed name without case', () => {
    expect(calculateSireSupply(buildSire({ bullLabel: 'OLD RED' }), LINES).onHandCount).toBe(24);
  });
});

describe('suggestStrawUses', () => {
  test('empties the smallest line first', () => {
    expect(suggestStrawUses([buildSire({ headCount: 6 })], LINES)).toEqual([
      { lineId: 'small', count: 4 },
      { lineId: 'large', count: 2 },
    ]);
  });

  test('does not cover a shortage with sexed straws', () => {
    expect(
      suggestStrawUses([buildSire({ headCount: 80 })], LINES).map(({ lineId }) => lineId),
    ).toEqual(['small', 'large']);
  });
});

test.each([
  ['4', 4],
  [' ', 0],
  ['5', undefined],
  ['-1', undefined],
  ['1.5', undefined],
])('parseStrawUse reads %j from a line of 4 as %s', (countText, expectedCount) => {
  expect(parseStrawUse(LINES[1]!, countText)?.count).toBe(expectedCount);
});
