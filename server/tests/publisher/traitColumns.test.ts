import { findUnitConversion, roundToDecimals } from '@/contract/units';

import { validateColumns, validateTable } from './support';
import { TRAITS } from '../../src/traits';

describe('trait headers', () => {
  test.each([
    ['Epds>BirthWtEpd', 'BW'],
    ['B_Wt_Epd', 'BW'],
    ['Birth Weight (lb)', 'BW'],
    ['DEP Peso al nacer', 'BW'],
    ['MCE', 'CEM'],
    ['imf_epd', 'Marb'],
    ['EPD MM', 'Milk'],
    ['CED %', 'CED'],
    ['$M', 'angus.M'],
  ])('reads %s as %s', async (header, traitKey) => {
    const { values } = await validateColumns(header, '1');

    expect(Object.keys(values)).toEqual([traitKey]);
  });

  test.each(TRAITS.map((trait) => [trait.definition.key, trait]))(
    'reads %s by its abbreviation',
    async (traitKey, { definition, association = 'angus' }) => {
      const { values } = await validateColumns(definition.abbreviation, '0.1', {
        breed: association,
      });

      expect(Object.keys(values)).toEqual([traitKey]);
    },
  );

  test('reads named accuracy and percentile columns in any position', async () => {
    const { values } = await validateColumns('Percentile>BW,BirthWtAcc,BirthWtEpd', '55,.83,0.5');

    expect(values.BW).toMatchObject({ value: 0.5, accuracy: 0.83, percentile: 55 });
  });

  test('gives a repeated rank column to the trait on its left', async () => {
    const { values } = await validateColumns('BW,%_Rank,WW,%_Rank', '-2.9,4,65,50');

    expect([values.BW.percentile, values.WW.percentile]).toEqual([4, 50]);
  });

  test('ignores the rank of an ignored column', async () => {
    const { values } = await validateColumns('BW,Frame,Rank', '1.2,6,10');

    expect(values.BW.percentile).toBeNull();
  });

  test('rejects rank columns that precede their traits', async () => {
    const { stderr } = await validateColumns('Rank,BW,Rank,WW', '4,-2.9,50,65');

    expect(stderr).toContain('Error: sires.csv, column C ("Rank"): this column stands before');
  });

  test('reads a two-row header', async () => {
    const { values } = await validateTable([
      'Name,Reg,BW,,WW,',
      ',,EPD,Acc,EPD,Acc',
      'Anvil,9001,1.2,.8,70,.6',
    ]);

    expect(values.WW).toMatchObject({ value: 70, accuracy: 0.6 });
  });

  test('prefers the column marked EPD to a measurement of the same name', async () => {
    const { values } = await validateColumns('BW,BW EPD', '78,1.2');

    expect(values.BW.value).toBe(1.2);
  });

  test('rejects two columns for one trait', async () => {
    const { stderr } = await validateColumns('BW,Birth', '7,1.2');

    expect(stderr).toContain('Error: sires.csv: columns C ("BW") and D ("Birth") each read as');
  });

  test('reports every ignored column', async () => {
    const { stderr } = await validateColumns('BirthWtAdj,BW,%IMF', '83,0.5,3.7');

    expect(stderr).toContain('ignored 2 columns: C ("BirthWtAdj"), E ("%IMF")');
  });

  test("keys a shared index header by each bull's association", async () => {
    const { catalog } = await validateColumns('Breed,$G', 'Angus,60\nDrover,9002,Limousin,12');

    expect(catalog.traitValues.map(({ traitKey }) => traitKey)).toEqual(['angus.G', 'limousin.G']);
  });

  test("ignores another association's index", async () => {
    const { values } = await validateColumns('TSI', '250', { breed: 'hereford' });

    expect(values).toEqual({});
  });
});

describe('trait values', () => {
  test.each([
    ['+1.2', 1.2],
    ['I+2.1', 2.1],
    ['−1.2', -1.2],
    ['.3', 0.3],
    ['"1,5"', 1.5],
    ['0', 0],
    ['1.26', 1.3],
  ])('reads %s as %d', async (cell, expected) => {
    const { values } = await validateColumns('BW', cell);

    expect(values.BW.value).toBe(expected);
  });

  test.each(['', '-', 'N/A'])('reads "%s" as missing', async (cell) => {
    const { values } = await validateColumns('BW,WW', `${cell},70`);

    expect(Object.keys(values)).toEqual(['WW']);
  });

  test('rejects an actual birth weight, naming file, row, column and value', async () => {
    const { exitCode, stderr } = await validateColumns('BW', '68');

    expect(exitCode).toBe(1);
    expect(stderr).toContain('sires.csv, row 2, column C ("BW"): "68" is outside the plausible');
  });

  test('rejects a thousands separator that would read as a decimal', async () => {
    const { stderr } = await validateColumns('YW', '"1,250"');

    expect(stderr).toContain('"1,250" is not a plain number');
  });

  test('reads a zero with zero accuracy and percentile as missing', async () => {
    const { values } = await validateColumns('Shr,Acc,Rank,WW', '0,0,0,70');

    expect(Object.keys(values)).toEqual(['WW']);
  });

  test('keeps zeros that have accuracies', async () => {
    const { values } = await validateColumns('CED,Acc,BW,Acc,WW,Acc,YW,Acc', '0,.2,0,P,0,.3,0,.1');

    expect(Object.keys(values)).toEqual(['CED', 'BW', 'WW', 'YW']);
  });

  test('rejects a run of zeros', async () => {
    const { stderr } = await validateColumns('CED,BW,WW,YW,Milk', '10,0,0,0,0');

    expect(stderr).toContain('Error: sires.csv, row 2: 4 values in a row are exactly 0');
  });

  test.each([
    ['blank', ['CED', 'BW']],
    ['zero', ['CED', 'BW', 'WW', 'YW', 'Milk', 'CW']],
  ])('applies zeroRuns: %s to the run alone', async (zeroRuns, expectedKeys) => {
    const mapping = `tables: [{ zeroRuns: ${zeroRuns} }]`;
    const { values } = await validateColumns('CED,BW,WW,YW,Milk,CW', '0,1,0,0,0,0', { mapping });

    expect(Object.keys(values)).toEqual(expectedKeys);
  });

  test('omits and reports a mistyped accuracy', async () => {
    const { values, stderr } = await validateColumns('BW,Acc', '1,013\nDrover,9002,2,0.13');

    expect(values.BW).toMatchObject({ value: 1, accuracy: null });
    expect(stderr).toContain('Warning: sires.csv, row 2, column D ("Acc"): "013"');
  });

  test('omits a mistyped percentile', async () => {
    const { values } = await validateColumns('BW,Rank', '1,2525');

    expect(values.BW).toMatchObject({ value: 1, percentile: null });
  });

  test('reads a column of accuracies in percent', async () => {
    const { values } = await validateColumns('BW,AC', '1,83\nDrover,9002,2,40');

    expect(values.BW.accuracy).toBe(0.83);
  });

  test('rejects percentiles stored as fractions', async () => {
    const { stderr } = await validateColumns('BW,Rank', '1,0.05\nDrover,9002,2,0.4');

    expect(stderr).toContain('column D ("Rank"): every percentile is 1 or less');
  });
});

describe('metric tables', () => {
  test.each([
    ['BW', -0.9],
    ['WW', 31.7],
    ['YH', 1.3],
    ['RE', 4.27],
    ['Fat', 0.051],
  ])('stores %s %d in US units that convert back', async (traitKey, sourceValue) => {
    const { catalog, values } = await validateColumns(traitKey, sourceValue, { units: 'metric' });
    const [{ unit, maxDecimals }] = catalog.traitDefs;

    const metricValue = values[traitKey].value * findUnitConversion(unit).factor;
    expect(roundToDecimals(metricValue, maxDecimals)).toBe(sourceValue);
  });

  test('leaves scrotal circumference in centimeters', async () => {
    const { values } = await validateColumns('SC', '0.9', { units: 'metric' });

    expect(values.SC.value).toBe(0.9);
  });

  test('reads fat in millimeters when the header says so', async () => {
    const { values } = await validateColumns('Fat (mm)', '2.54', { units: 'metric' });

    expect(values.Fat.value).toBe(0.1);
  });

  test('asks for the unit of fat that looks like millimeters', async () => {
    const { stderr } = await validateColumns('EGS', '0.6', { units: 'metric' });

    expect(stderr).toContain('Error: sires.csv, column C ("EGS"): these values may be millimeters');
  });

  test('rejects a header in kilograms under --units us', async () => {
    const { stderr } = await validateColumns('WW (kg)', '30');

    expect(stderr).toContain("the header says kg, but the table's units are set to us");
  });
});
