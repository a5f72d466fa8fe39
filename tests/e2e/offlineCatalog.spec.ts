import { expect, test } from './support/fixtures';

const INDEX_KEY = 'angus.B';

async function fetchCatalog(serverUrl) {
  const { version } = await (await fetch(`${serverUrl}/catalog/meta`)).json();
  return (await fetch(`${serverUrl}/catalog/${version}`)).json();
}

/** Orders by position, because the list recycles rows and their DOM order is arbitrary. */
function getListedNames(page) {
  return page
    .getByTestId('bull-name')
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
}

test.describe('after a download, with the server stopped and the app restarted', () => {
  let catalog;

  test.beforeEach(async ({ app, server }) => {
    catalog = await fetchCatalog(server.url);
    await app.openWithCatalog();
    await server.stop();
    await app.restart();
  });

  test('search finds a bull by a padded stud code', async ({ page, t }) => {
    await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill('099AN01482');

    await expect.poll(() => getListedNames(page)).toEqual(['Cedar Rim Landmark']);
  });

  test('sorting by an index lists the highest values first', async ({ page, t }) => {
    const valuesByName = new Map(
      catalog.traitValues
        .filter(({ traitKey }) => traitKey === INDEX_KEY)
        .map(({ bullId, value }) => [catalog.bulls.find(({ id }) => id === bullId).name, value]),
    );
    const expectedValues = [...valuesByName.values()].sort((first, second) => second - first);
    const indexLabel = catalog.traitDefs.find(({ key }) => key === INDEX_KEY).labels.en;

    await page.getByRole('button', { name: t('bulls.sort.title') }).click();
    await page.getByPlaceholder(t('bulls.sort.searchPlaceholder')).fill(indexLabel);
    await page.getByText('$B', { exact: true }).click();

    await expect
      .poll(async () =>
        (await getListedNames(page)).slice(0, 5).map((name) => valuesByName.get(name)),
      )
      .toEqual(expectedValues.slice(0, 5));
  });
});
