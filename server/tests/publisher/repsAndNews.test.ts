import { getTemplatePath, runCommand, writeTestFile, writeWorkbook } from './support';

const REP = {
  Name: 'Owen Thibault',
  Phone: '+1 802 555 0122',
  Email: 'owen@example.com',
  Lat: '44.26',
  Lng: '-72.58',
  ZIP: '05602',
  States: 'VT',
};

async function importReps(filePath) {
  const client = { replaceReps: jest.fn() };
  const result = await runCommand(['reps', 'import', filePath], { client });
  return { ...result, reps: client.replaceReps.mock.calls[0]?.[0] };
}

function importRep(overrides) {
  const rep = { ...REP, ...overrides };
  const cells = Object.values(rep).map((cell) => `"${cell}"`);
  return importReps(writeTestFile('reps.csv', [Object.keys(rep).join(), cells.join()]));
}

describe('reps import', () => {
  test('reads the template', async () => {
    const { reps } = await importReps(getTemplatePath('reps.csv'));

    expect(reps[1]).toEqual({
      id: expect.any(String),
      name: 'Owen Thibault',
      territory: 'Northeast',
      phone: '+18025550122',
      email: 'othibault@example.com',
      lat: 44.26,
      lng: -72.58,
      postalCodes: ['05602', '01002'],
      stateCodes: ['VT', 'NH', 'MA'],
    });
  });

  test('restores the leading zero of a ZIP code stored as a number', async () => {
    const rows = [Object.keys(REP), Object.values({ ...REP, ZIP: 5602 })];

    const { reps } = await importReps(await writeWorkbook('reps.xlsx', { Reps: rows }));

    expect(reps[0].postalCodes).toEqual(['05602']);
  });

  test.each([
    [{ ZIP: '05602-1234, T0L 1A0' }, { postalCodes: ['05602', 'T0L1A0'] }],
    [{ ZIP: '7600', Lat: '-38', Lng: '-57.55' }, { postalCodes: ['7600'] }],
    [{ States: 'ND' }, { stateCodes: ['ND'] }],
    [
      { Lat: '44,26', Lng: '72.58° W' },
      { lat: 44.26, lng: -72.58 },
    ],
  ])('reads %j', async (overrides, expected) => {
    expect((await importRep(overrides)).reps[0]).toMatchObject(expected);
  });

  test.each([
    [{ Lng: '72.58' }, 'In the Americas, write -72.58'],
    [{ Lat: '-72.58', Lng: '44.26' }, 'Swap latitude and longitude'],
    [{ Lat: '' }, 'the latitude is blank'],
    [{ Phone: '1.80256E+10' }, 'is not one phone number'],
    [{ Email: 'owen at example.com' }, 'is not one email address'],
    [{ ZIP: '7820178155' }, 'is not a postal code'],
    [{ States: 'Vermont' }, 'is not a list of abbreviations'],
  ])('rejects %j and sends nothing', async (overrides, expectedMessage) => {
    const { stderr, reps } = await importRep(overrides);

    expect(stderr).toContain(expectedMessage);
    expect(reps).toBeUndefined();
  });

  test('refuses to replace the reps with an empty table', async () => {
    const { stderr } = await importReps(writeTestFile('reps.csv', Object.keys(REP).join()));

    expect(stderr).toContain('Error: reps.csv: there is no rep');
  });
});

describe('news publish', () => {
  test.each([
    [['es,Hola,Texto'], 'add a row in English'],
    [['en,Hello,'], 'row 2, column C ("Body"): the body is blank'],
    [['en,Hello,Text', 'en,Again,Text'], '"en" has a row already'],
    [['en,Hello,Text', 'fr,Salut,Texte'], '"fr" is not a language'],
    [[`en,${'a'.repeat(201)},Text`], '201 characters are over the limit of 200'],
  ])('rejects invalid rows (case %#)', async (lines, expectedMessage) => {
    const filePath = writeTestFile('news.csv', ['Language,Title,Body', ...lines]);

    const { exitCode, stderr } = await runCommand(['news', 'publish', filePath]);

    expect(exitCode).toBe(1);
    expect(stderr).toContain(expectedMessage);
  });
});
