import { buildRep } from '@/tests/factories/reps';

import { findStates, getServedStates, type State } from './states';

function getNames(states: State[]) {
  return states.map((state) => state.name);
}

test.each([
  ['nuevo mexico', ['New Mexico']],
  ['SAO PAULO', ['São Paulo']],
  ['Chih.', ['Chihuahua']],
  ['sk', ['Saskatchewan']],
  ['Mato Grosso', ['Mato Grosso']],
  ['MT', ['Montana', 'Mato Grosso']],
  ['south', ['South Carolina', 'South Dakota']],
  ['Atlantis', []],
])('findStates("%s") returns %j', (query, expectedNames) => {
  expect(getNames(findStates(query))).toEqual(expectedNames);
});

test.each([
  ['TX South', ['Texas']],
  ['TX/OK, Texas coast', ['Texas', 'Oklahoma']],
  ['N.M. highlands', ['New Mexico']],
  ['Arkansas', ['Arkansas']],
  ['West Virginia', ['West Virginia']],
  ['Baja California Sur', ['Baja California Sur']],
  ['Ranches in or near Ohio', ['Ohio']],
  ['', []],
])('the territory "%s" covers %j', (territory, expectedNames) => {
  expect(getNames(getServedStates(buildRep({ territory })))).toEqual(expectedNames);
});

test('stateCodes take precedence over the territory', () => {
  const rep = buildRep({ territory: 'Kansas City area', stateCodes: ['MO'] });
  expect(getNames(getServedStates(rep))).toEqual(['Missouri']);
});

test.each([
  [46.4, 'Montana'],
  [-15.6, 'Mato Grosso'],
])('the code MT at latitude %d is %s', (lat, expectedName) => {
  expect(getNames(getServedStates(buildRep({ lat, stateCodes: ['MT'] })))).toEqual([expectedName]);
});
