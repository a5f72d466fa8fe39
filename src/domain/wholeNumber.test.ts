import { createWholeNumberSchema } from './wholeNumber';

const schema = createWholeNumberSchema(1, 9_999);

test.each([
  [' 12 ', 12],
  ['007', 7],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
])('parses %p as %i', (text, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

test.each(['', '0', '-3', '1.5', '0.500', '1e3', '10000', 'ten'])('rejects %p', (text) => {
  expect(schema.safeParse(text).success).toBe(false);
});
