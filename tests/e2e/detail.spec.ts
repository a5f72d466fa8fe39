import { clickButton, FEATURED_BULL, pressBull } from './support/bullActions';
import { expect, test } from './support/fixtures';

/** Moves two fingers apart, 100 px each, around the given point. */
async function pinchOpen(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: x - offset, y },
        { id: 1, x: x + offset, y },
      ],
    });
  await dispatchTouch('touchStart', 30);
  for (let offset = 40; offset <= 130; offset += 10) await dispatchTouch('touchMove', offset);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ app }) => app.openWithCatalog());

test('the comparison aligns each value under its bull while scrolled', async ({ page, t }) => {
  await clickButton(page, t('compare.title'));
  await pressBull(page, t, FEATURED_BULL);
  await pressBull(page, t, 'Basalt Creek Anvil');
  await clickButton(page, t('compare.open', { count: 2 }));
  const row = page.getByRole('button', { name: /^Marbling/ });
  await row.scrollIntoViewIfNeeded();

  const secondName = page.getByRole('button', { name: /^Basalt Creek Anvil/ });
  const secondValue = row.getByText(/^[+−]?[\d.]+$/).last();
  await expect(secondName).toBeInViewport();
  expect((await secondValue.boundingBox()).x).toBeCloseTo((await secondName.boundingBox()).x, 0);
});

test('the viewer pages on a swipe and zooms on a pinch', async ({ page, t }) => {
  await pressBull(page, t, FEATURED_BULL);
  await clickButton(page, t('media.photo', { position: 1, total: 4 }));
  const viewer = page.getByTestId('photo-viewer');
  const { width, height, y: top } = await viewer.boundingBox();
  const center = { x: width / 2, y: top + height / 2 };
  const secondPhoto = viewer.getByTestId('child-1').locator('img');

  await page.mouse.move(width - 20, center.y);
  await page.mouse.down();
  await page.mouse.move(20, center.y, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText(t('media.photo', { position: 2, total: 4 }))).toBeVisible();
  await expect.poll(async () => (await secondPhoto.boundingBox()).x).toBe(0);

  await pinchOpen(page, center);
  await expect.poll(async () => (await secondPhoto.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('pulling a photo down closes the viewer', async ({ page, t }) => {
  await pressBull(page, t, FEATURED_BULL);
  await clickButton(page, t('media.photo', { position: 1, total: 4 }));
  await page.getByTestId('photo-viewer').hover();

  // The gallery reads the direction from the velocity, which needs several small steps.
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width / 2, page.viewportSize().height - 100, {
    steps: 80,
  });
  await page.mouse.up();

  await expect(page.getByTestId('photo-viewer')).toBeHidden();
  await expect(page.getByRole('heading', { name: FEATURED_BULL })).toBeVisible();
});

test("a favorite's photo is displayed after a restart with the server stopped", async ({
  app,
  page,
  t,
  server,
}) => {
  await pressBull(page, t, FEATURED_BULL);
  await clickButton(page, t('favorites.add'));
  const photo = page.getByRole('button', { name: t('media.photo', { position: 4, total: 4 }) });
  await expect(photo.locator('img[src^="blob:"]')).toBeAttached({ timeout: 30_000 });

  await server.stop();
  await app.restart();
  await pressBull(page, t, FEATURED_BULL);
  await photo.scrollIntoViewIfNeeded();

  await expect
    .poll(() => photo.locator('img[src^="blob:"]').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
});
