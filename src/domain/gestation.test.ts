import {
  calculateBreedingDate,
  calculateCalvingWindow,
  getPregnancyProgress,
  getSireGestation,
} from './gestation';

describe('calculateCalvingWindow', () => {
  test('adds gestationDays and a 14-day margin across a leap day', () => {
    expect(calculateCalvingWindow('2027-05-15', 283)).toEqual({
      expectedDate: '2028-02-22',
      startDate: '2028-02-08',
      endDate: '2028-03-07',
    });
  });

  test.each([269, 296, 283.5, NaN])('rejects gestationDays %p', (gestationDays) => {
    expect(() => calculateCalvingWindow('2027-05-15', gestationDays)).toThrow(RangeError);
  });
});

test('calculates the breeding date from a calving date', () => {
  expect(calculateBreedingDate('2028-02-22', 283)).toBe('2027-05-15');
});

test.each([
  ['2027-05-14', 'notBred', 284],
  ['2027-05-15', 'pregnant', 283],
  ['2028-02-21', 'pregnant', 1],
  ['2028-02-22', 'dueToday', 0],
  ['2028-02-25', 'overdue', -3],
])('reports %s as stage %s with remainingDays %i', (today, stage, remainingDays) => {
  expect(getPregnancyProgress('2027-05-15', 283, today)).toMatchObject({ stage, remainingDays });
});

test.each([
  [279.4, 'sire', 279],
  [295, 'sire', 295],
  [null, 'missing', 283],
  [269, 'outOfRange', 283],
])('maps sireGestationDays %p to source %s and %i days', (sireDays, source, gestationDays) => {
  expect(getSireGestation(sireDays)).toEqual({ source, gestationDays });
});
