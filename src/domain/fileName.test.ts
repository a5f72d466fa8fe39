import { toFileName } from './fileName';

test.each([
  ['Vacas / Otoño', 'vacas-otono.ics'],
  ['../../user.db', 'user-db.ics'],
  ['🐂', 'sirebook.ics'],
])('converts title %p to %p', (title, expected) => {
  expect(toFileName(title, 'ics')).toBe(expected);
});
