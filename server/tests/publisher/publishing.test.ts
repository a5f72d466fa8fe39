import { startTestServer } from '@/tests/support/server/testServer';

import { createPicture, getTemplatePath, getTestPath, runCommand, writeTestFile } from './support';

const HEADER = 'Name,Code,Reg,Breed,BW';
const ANVIL = 'Anvil,99AN1,9001,Angus,1.2';
const DROVER = 'Drover,99AN2,9002,Angus,0.4';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

function runOnServer(...args) {
  return runCommand(args, { client: server.admin });
}

function publishRows(rows, options = ['--yes']) {
  const filePath = writeTestFile('sires.csv', [HEADER, ...rows]);
  return runOnServer('catalog', 'publish', filePath, '--units', 'us', ...options);
}

async function fetchBulls() {
  return (await server.admin.getCurrentCatalog()).catalog.bulls;
}

async function writeAnvilPicture() {
  writeTestFile('media/99AN1.jpg', await createPicture().toBuffer());
  return getTestPath('media');
}

describe('catalog publish', () => {
  test('lists the bulls added, removed and changed', async () => {
    await publishRows([ANVIL, DROVER]);

    const { stdout } = await publishRows([ANVIL.replace('1.2', '1.5'), 'Ledger,,9003,Angus,2']);

    expect(stdout).toContain(
      '1 bull added\n  Ledger (9003)\n1 bull removed\n  Drover (99AN2)\n1 bull changed\n  Anvil (99AN1): BW',
    );
  });

  test('says that no push was sent without a gateway', async () => {
    expect((await publishRows([ANVIL])).stdout).toContain('No push was sent');
  });

  test('publishes nothing without confirmation', async () => {
    await publishRows([ANVIL], []);

    expect(await server.admin.listCatalogs()).toEqual([]);
  });

  test('publishes nothing when one row has an error', async () => {
    await publishRows([ANVIL, DROVER.replace('0.4', '68')]);

    expect(await server.admin.listCatalogs()).toEqual([]);
  });

  test('publishes no new version for the same data', async () => {
    await publishRows([ANVIL, DROVER]);

    expect((await publishRows([DROVER, ANVIL])).stdout).toContain('Nothing to publish');
  });

  test.each([
    ['a rename', ANVIL, 'Big Anvil,99AN1,9001,Angus,1.2'],
    ['a new code', ANVIL, 'Anvil,599AN1,9001,Angus,1.2'],
    ['a corrected breed', 'Anvil,,9001,Angus,1.2', 'Anvil,,9001,Red Angus,1.2'],
    ['a corrected registration number', ANVIL, 'Anvil,99AN1,9010,Angus,1.2'],
    ['an added registration number', 'Calf 12,99AN1,,Angus,1.2', ANVIL],
  ])('keeps the id after %s', async (_, firstRow, secondRow) => {
    await publishRows([firstRow]);
    const [{ id }] = await fetchBulls();

    await publishRows([DROVER, secondRow]);

    expect((await fetchBulls())[1].id).toBe(id);
  });

  test('gives a new id to another bull under a reused code', async () => {
    await publishRows([ANVIL]);
    const [{ id }] = await fetchBulls();

    await publishRows(['Ledger,99AN1,9003,Angus,2']);

    expect((await fetchBulls())[0].id).not.toBe(id);
  });

  test('uploads local pictures', async () => {
    await publishRows([ANVIL], ['--yes', '--media', await writeAnvilPicture()]);

    const [{ thumbnailUrl }] = await fetchBulls();
    expect((await server.sendRequest(thumbnailUrl)).headers['content-type']).toBe('image/webp');
  });

  test('warns before bulls lose their pictures', async () => {
    await publishRows([ANVIL], ['--yes', '--media', await writeAnvilPicture()]);

    expect((await publishRows([ANVIL], [])).stdout).toContain('1 bull will lose every picture');
  });
});

describe('catalog versions', () => {
  beforeEach(async () => {
    await publishRows([ANVIL]);
    await publishRows([ANVIL, DROVER]);
  });

  test('marks the current version in the list', async () => {
    const { stdout } = await runOnServer('catalog', 'list');

    expect(stdout).toMatch(/2 bulls {2}\(current\)\n.*1 bull$/);
  });

  test('rolls back to the previous bulls', async () => {
    await runOnServer('catalog', 'rollback');

    expect((await fetchBulls()).map(({ name }) => name)).toEqual(['Anvil']);
  });

  test("prints the server's refusal of an unknown version", async () => {
    const { exitCode, stderr } = await runOnServer('catalog', 'rollback', 'v-unknown');

    expect(exitCode).toBe(1);
    expect(stderr).toContain('v-unknown');
  });
});

describe('news and reps', () => {
  test('publishes each language with the image', async () => {
    const imagePath = writeTestFile('news.jpg', await createPicture().toBuffer());

    await runOnServer('news', 'publish', getTemplatePath('news.csv'), '--image', imagePath);

    expect(await server.getJson('/news?lang=pt')).toMatchObject([
      { title: 'Saiu o catálogo de primavera', imageUrl: expect.stringMatching(/^\/media\//) },
    ]);
  });

  test('deletes a news item by its listed id', async () => {
    await runOnServer('news', 'publish', getTemplatePath('news.csv'));
    const [id] = (await runOnServer('news', 'list')).stdout.split(' ');

    await runOnServer('news', 'delete', id);

    expect(await server.getJson('/news?lang=en')).toEqual([]);
  });

  test('serves the imported reps', async () => {
    await runOnServer('reps', 'import', getTemplatePath('reps.csv'));

    expect(await server.getJson('/reps')).toHaveLength(3);
  });
});
