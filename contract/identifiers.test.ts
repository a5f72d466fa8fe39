import { normalizeRegNumber, normalizeStudCode } from './identifiers';

describe('normalizeStudCode', () => {
  test.each(['99AN1482', '099AN01482', '99 an 1482', '99-AN-1482'])('normalizes %s', (code) => {
    expect(normalizeStudCode(code)).toBe('99AN1482');
  });

  test('keeps the prefix of sexed semen distinct', () => {
    expect(normalizeStudCode('507AN01482')).not.toBe(normalizeStudCode('007AN01482'));
  });
});

describe('normalizeRegNumber', () => {
  test.each(['AAA +*90134100', 'AAA #90134100 [RDF]', '(90134100)', 'P90134100', '090134100'])(
    'normalizes %s',
    (regNumber) => {
      expect(normalizeRegNumber(regNumber)).toBe('90134100');
    },
  );

  test('keeps a herd book prefix', () => {
    expect(normalizeRegNumber('em 930012')).toBe('EM930012');
  });
});
