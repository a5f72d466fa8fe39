import { truncateSync } from 'node:fs';

import {
  getTemplatePath,
  validateColumns,
  validateFiles,
  validateTable,
  writeTestFile,
  writeWorkbook,
} from './support';
import { catalogDraftSchema } from '../../src/admin/schemas';

const CLEAN_TABLE = 'Name,Reg,BW\nPeñasco Trovão,9001,-1.2\n';

describe('file formats', () => {
  test.each([
    ['Windows-1252', Buffer.from(CLEAN_TABLE, 'latin1')],
    ['UTF-8 with a byte order mark', `\ufeff${CLEAN_TABLE}`],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN_TABLE.replaceAll(',', '\t')}`, 'utf16le')],
    ['decimal commas', 'Nombre;Registro;PN\r\nPeñasco Trovão;9001;-1,2\r\n'],
    ['title rows', `Spring sires, 2027\n\n${CLEAN_TABLE}`],
    ['a repeated header', `${CLEAN_TABLE}Name,Reg,BW\n`],
    ['an average and a footnote', `${CLEAN_TABLE}Breed average,,1.3\nEPDs as of May,,\n`],
    ['a number format on the registration', CLEAN_TABLE.replace('9001', '"9,001.00"')],
  ])('reads %s like a clean table', async (_, content) => {
    const expected = await validateTable(CLEAN_TABLE);

    expect(JSON.parse((await validateTable(content)).stdout)).toEqual(expected.catalog);
  });

  test('reads each worksheet, with the breed from its name', async () => {
    const filePath = await writeWorkbook('sires.xlsx', {
      'Red Angus': [
        ['Name', 'Reg'],
        ['Anvil', 9001],
      ],
      Notes: [['Prices change in May']],
      Hereford: [
        ['Name', 'Reg'],
        ['Drover', 9002],
      ],
    });

    const { catalog } = await validateFiles(filePath, '--units', 'us');

    expect(catalog.bulls.map(({ breed }) => breed)).toEqual(['red-angus', 'hereford']);
  });

  test("names a worksheet's own row and column in an error", async () => {
    const filePath = await writeWorkbook('sires.xlsx', {
      Angus: [[], [], [null, 'Name', 'Reg', 'BW'], [], [null, 'Anvil', 9001, 68]],
    });

    const { stderr } = await validateFiles(filePath, '--units', 'us');

    expect(stderr).toContain('sires.xlsx, sheet "Angus", row 5, column D ("BW")');
  });

  test.each([
    ['an unquoted comma', 'Name,Reg,BW\nAnvil, Jr,9001,1', 'row 2: 4 cells under 3 headers'],
    ['an unclosed quote', 'Name,Reg\n"Anvil,9001\nDrover,9002', 'row 2: a quotation mark'],
    ['no header', 'Anvil,9001', 'no header row found'],
    ['no rows', 'Name,Reg', 'there is no bull'],
    ['no name column', 'Tag,Reg,CED\n41K,9001,9', 'no column holds the name'],
    ['no identifier', 'Name,Reg,BW\nTotal Package,,1', 'needs a registration number or a code'],
    ['a rounded registration', 'Name,Reg\nAnvil,9.01E+07', '"9.01E+07" has lost digits'],
    ['a breed heading', 'Name,Reg\nAnvil,1\nHereford,\nDrover,2', 'starts another breed'],
    ['a gestation EPD', 'Name,Reg,Gestation\nAnvil,1,-3', '"-3" is not 270 to 295 days'],
    ['a damaged workbook', 'PK\x03\x04', 'not a readable CSV or XLSX file'],
  ])('rejects a table with %s', async (_, content, expectedMessage) => {
    const { exitCode, stderr } = await validateTable(content);

    expect(exitCode).toBe(1);
    expect(stderr).toContain(expectedMessage);
  });

  test('keeps a name that is spelled like a blank mark', async () => {
    expect((await validateTable('Name,Reg\nNA,9001')).catalog.bulls[0].name).toBe('NA');
  });

  test('requires the unit system', async () => {
    const { stderr } = await validateFiles(writeTestFile('a.csv', CLEAN_TABLE), '--breed', 'angus');

    expect(stderr).toContain('Error: a.csv: say which units the table uses with --units');
  });

  test('reads the templates into a catalog that the server accepts', async () => {
    const { catalog } = await validateFiles(
      ...['sires.csv', 'breeder.csv'].map(getTemplatePath),
      ...['--units', 'us', '--mapping', getTemplatePath('mapping.yaml')],
    );

    expect(catalogDraftSchema.parse(catalog).bulls).toHaveLength(6);
  });
});

describe('limits', () => {
  const createLines = (bullCount) => [
    'Name,Reg',
    ...Array.from({ length: bullCount }, (_, index) => `Anvil,${index + 1}`),
  ];

  test('accepts 10,000 bulls', async () => {
    expect((await validateTable(createLines(10_000))).catalog.bulls).toHaveLength(10_000);
  });

  test.each([10_001, 30_000])('refuses %d bulls', async (bullCount) => {
    const { stderr } = await validateTable(createLines(bullCount));

    expect(stderr).toContain('over the limit of 10,000 bulls');
  });

  test('refuses an oversized worksheet', async () => {
    const rows = createLines(12_000).map((line) => line.split(','));

    const { stderr } = await validateFiles(await writeWorkbook('sires.xlsx', { Angus: rows }));

    expect(stderr).toContain('over the limit of 10,000 bulls');
  });

  test('refuses 201 traits', async () => {
    const keys = Array.from({ length: 200 }, (_, index) => `T${index}`);
    const traits = keys.map((key) => ({
      key,
      labels: { en: key },
      higherIsBetter: true,
      min: 0,
      max: 9,
    }));

    const { stderr } = await validateColumns(`BW,${keys}`, `1,${keys.map(() => 1)}`, {
      mapping: JSON.stringify({ traits }),
    });

    expect(stderr).toContain('201 traits are over the limit of 200');
  });

  test('refuses a file over 50 MB', async () => {
    const filePath = writeTestFile('large.csv', CLEAN_TABLE);
    truncateSync(filePath, 50 * 1024 * 1024 + 1);

    expect((await validateFiles(filePath, '--units', 'us')).stderr).toContain('limit is 50 MB');
  });
});

describe('breeds', () => {
  test.each([
    ['Red Angus', 'red-angus'],
    ['Charolês', 'charolais'],
    ['PB SM', 'simmental'],
    ['1/2 SM 1/2 AN', 'simangus'],
    ['3/4 SM 1/8 AN 1/8 HP', 'simangus'],
    ['1/2 SM 1/2 HP', 'other'],
    ['PB KB', 'other'],
  ])('reads %s as %s', async (cell, expected) => {
    expect((await validateColumns('Breed', cell)).catalog.bulls[0].breed).toBe(expected);
  });

  test('rejects a misspelled breed', async () => {
    expect((await validateColumns('Breed', 'Herford')).stderr).toContain('is not a known breed');
  });
});

describe('bull identity', () => {
  test('derives the id from the association and registration number alone', async () => {
    const { catalog } = await validateTable('Name,Reg\nDrover,9002\nNew Name,AAA +*9001');

    expect(catalog.bulls[1].id).toBe('AQfBYsXY');
  });

  test.each([
    ['registration number', 'Name,Reg\nAnvil,9001\nDrover,AAA 9001'],
    ['code', 'Name,Code\nAnvil,99AN1482\nDrover,099AN01482'],
  ])('rejects a repeated %s, naming both rows', async (_, content) => {
    const { stderr } = await validateTable(content);

    expect(stderr).toMatch(/Error: sires.csv, row 3: duplicate bull.*also in sires.csv, row 2/);
  });

  test('accepts the same digits in two associations', async () => {
    const { catalog } = await validateColumns('Breed', 'Angus\nDrover,9001,Hereford');

    expect(catalog.bulls[0].id).not.toBe(catalog.bulls[1].id);
  });
});

describe('mapping file', () => {
  test('maps a repeated header by its column letter', async () => {
    const mapping = 'tables: [{ columns: { column C: ignore, column E: BW accuracy } }]';
    const { values } = await validateColumns('BW,BW,Rel', '68,0.6,.4', { mapping });

    expect(values.BW).toMatchObject({ value: 0.6, accuracy: 0.4 });
  });

  test("overrides the command's breed and units", async () => {
    const mapping = 'tables: [{ file: sires.csv, breed: Brahman, units: metric }]';
    const { catalog, values } = await validateColumns('WW', '10', { mapping });

    expect([catalog.bulls[0].breed, values.WW.value]).toEqual(['brahman', 22.046]);
  });

  test.each([
    ['tables: [{ unit: metric }]', 'tables: entry 1: Unrecognized key: "unit"'],
    ['tables: [{ file: sire.csv, units: metric }]', 'there is no file "sire.csv"'],
    ['tables: [{ sheet: Angus }]', 'there is no sheet "Angus"'],
    ['tables: [{ columns: { BW: birthwait } }]', 'maps column C ("BW") to "birthwait"'],
    ['tables:\n\t- breed: angus', 'line 2'],
  ])('rejects %j', async (mapping, expectedMessage) => {
    const { exitCode, stderr } = await validateColumns('BW', '1', { mapping });

    expect(exitCode).toBe(1);
    expect(stderr).toContain(expectedMessage);
  });
});
