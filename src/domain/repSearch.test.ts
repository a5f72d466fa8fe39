import { buildRep, buildReps } from '@/tests/factories/reps';

import { searchReps, type RepSearchResult } from './repSearch';

const REPS = buildReps();
const BOSTON = { lat: 42.36, lng: -71.06 };

function getNames({ results }: RepSearchResult) {
  return results.map(({ rep }) => rep.name);
}

describe('without a query', () => {
  test('lists every rep by name', () => {
    expect(getNames(searchReps(REPS, '', null))).toEqual([
      'Carla Whitfield',
      'J. Ortiz',
      'Owen Thibault',
    ]);
  });

  test('lists the chosen rep first', () => {
    expect(getNames(searchReps(REPS, '', null, 'r23'))[0]).toBe('Owen Thibault');
  });

  test('orders by distance from the location', () => {
    expect(getNames(searchReps(REPS, '', BOSTON))).toEqual([
      'Owen Thibault',
      'Carla Whitfield',
      'J. Ortiz',
    ]);
  });

  test.each(['78', 'T', ' - '])('treats the incomplete query "%s" as empty', (query) => {
    expect(searchReps(REPS, query, null).kind).toBe('all');
  });
});

describe('with a postal code', () => {
  test.each(['78201', ' 78201 ', '78201-1234', '78201 1234', '782011234'])(
    'puts the rep who serves "%s" first, without a distance',
    (query) => {
      expect(searchReps(REPS, query, BOSTON).results[0]).toEqual({
        rep: REPS[0],
        relation: { type: 'serves', area: query.trim() },
      });
    },
  );

  test('estimates the distance of the other reps from the serving rep', () => {
    expect(searchReps(REPS, '78201', null).results[1]).toEqual({
      rep: REPS[2],
      relation: { type: 'distance', distanceKm: expect.closeTo(717, -1), isEstimate: true },
    });
  });

  test('marks every rep who serves the code', () => {
    const { results } = searchReps([buildRep(), buildRep({ id: 'other' })], '78201', null);
    expect(results.map(({ relation }) => relation?.type)).toEqual(['serves', 'serves']);
  });

  test('treats a leading zero as significant', () => {
    expect(getNames(searchReps(REPS, '05602', null))[0]).toBe('Owen Thibault');
    expect(searchReps(REPS, '5602', null).kind).toBe('noMatch');
  });

  test('labels only the longest shared prefix as nearby', () => {
    const { results } = searchReps(REPS, '78255', null);
    expect(results.map(({ rep, relation }) => [rep.name, relation?.type])).toEqual([
      ['Carla Whitfield', 'nearby'],
      ['J. Ortiz', 'distance'],
      ['Owen Thibault', 'distance'],
    ]);
  });

  test('lists every rep when the shared prefix is under 3 characters', () => {
    const result = searchReps(REPS, '78999', null);
    expect(result.kind).toBe('noMatch');
    expect(result.results).toHaveLength(3);
  });

  test.each([
    ['T0K 1A0', 't0k1a0'],
    ['79002-000', '79002000'],
  ])('matches the stored code %s to the query %s', (postalCode, query) => {
    const { results } = searchReps([buildRep({ postalCodes: [postalCode] })], query, null);
    expect(results[0]?.relation?.type).toBe('serves');
  });
});

describe('with text', () => {
  test.each(['Texas', 'tx', 'T.X.', 'tex'])('finds the reps of the state "%s"', (query) => {
    const { results } = searchReps(REPS, query, null);
    expect(results).toEqual([
      { rep: REPS[2], relation: { type: 'serves', area: 'Texas' } },
      { rep: REPS[0], relation: { type: 'serves', area: 'Texas' } },
    ]);
  });

  test('matches a state name against stateCodes', () => {
    expect(getNames(searchReps(REPS, 'new hampshire', null))).toEqual(['Owen Thibault']);
  });

  test('reports no match for a state without a rep', () => {
    expect(searchReps(REPS, 'Hawaii', null).kind).toBe('noMatch');
  });

  test.each(['panhandle', 'whit'])('matches "%s" against the territory and name', (query) => {
    expect(getNames(searchReps(REPS, query, null))).toEqual(['Carla Whitfield']);
  });
});
