import { deriveReversalId } from './history';

test('the reversal id is a fixed function of the entry id', () => {
  expect(deriveReversalId('1b9d6bcd-bbfd-4b2d-9b5d-0123456789af')).toBe(
    '1b9d6bcd-bbfd-4b2d-9b5d-fedcba987650',
  );
});
