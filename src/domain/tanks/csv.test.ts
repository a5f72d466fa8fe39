import { formatCsv, toTextCell } from './csv';

test.each(['=1+1', '+Plus', '-Bar Z', '@Home', '\t=1', '=1\n+2'])(
  'the formula %j stays text',
  (text) => {
    expect(toTextCell(text)).toBe(`'${text}`);
  },
);

test.each([
  '0412',
  '3-4',
  '1/2',
  '12E3',
  '214,309',
  '123456789012345678',
  '12DEC21',
  'MAR1',
  '3-ago',
])('%s is not converted to a number or date', (text) => {
  expect(toTextCell(text)).toBe(`="${text}"`);
});

test.each(['', '7', '99AN1482', 'Río Seco', 'Bar-Z', 'May', 'Marshal 12'])(
  '%j is unchanged',
  (text) => {
    expect(toTextCell(text)).toBe(text);
  },
);

test.each([
  ['.', '\uFEFFRío,-3\r\n"a;b","say ""hi"""'],
  [',', '\uFEFFRío;-3\r\n"a;b";"say ""hi"""'],
])('with the decimal separator %j the file is %j', (decimalSeparator, expectedText) => {
  expect(
    formatCsv(
      [
        ['Río', -3],
        ['a;b', 'say "hi"'],
      ],
      decimalSeparator,
    ),
  ).toBe(expectedText);
});
