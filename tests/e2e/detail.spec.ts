import { FEATURED_BULL, pressBull } from './support/bullActions';
import { pressExactButton } from './support/buttons';
import { expect, test } from './support/fixtures';

const STEP_COUNT = 20;
const STEP_DURATION_SECONDS = 0.016;

/**
 * Performs one touch gesture. `getPoints` returns the fingers for a progress from 0 to 1.
 * The events carry their own timestamps, so their velocity does not depend on the machine's load.
 */
async function dispatchGesture(page, getPoints) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const dispatchTouch = (type, step, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: startSeconds + step * STEP_DURATION_SECONDS,
    });
  await dispatchTouch('touchStart', 0, getPoints(0));
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    // Accelerates from rest, as a finger does.
    await dispatchTouch('touchMove', step, getPoints((step / STEP_COUNT) ** 2));
  }
  await dispatchTouch('touchEnd', STEP_COUNT, []);
}

async function openViewer(page, t) {
  await pressBull(page, t, FEATURED_BULL);
  await pressExactButton(page, t('media.photo', { position: 1, total: 4 }));
  const viewer = page.getByTestId('photo-viewer');
  await expect(viewer.getByTestId('child-0').locator('img')).toHaveCount(1);
  const { width, height, y: top } = await viewer.boundingBox();
  return { viewer, width, x: width / 2, y: top + height / 2 };
}

test.beforeEach(({ app }) => app.openWithCatalog());

test('the comparison aligns each value under its bull while scrolled', async ({ page, t }) => {
  await pressExactButton(page, t('compare.title'));
  await pressBull(page, t, FEATURED_BULL);
  await pressBull(page, t, 'Basalt Creek Anvil');
  await pressExactButton(page, t('compare.open', { count: 2 }));
  const row = page.getByRole('button', { name: /^Marbling/ });
  await row.scrollIntoViewIfNeeded();

  const secondName = page.getByRole('button', { name: /^Basalt Creek Anvil/ });
  const secondValue = row.getByText(/^[+−]?[\d.]+$/).last();
  await expect(secondName).toBeInViewport();
  expect((await secondValue.boundingBox()).x).toBeCloseTo((await secondName.boundingBox()).x, 0);
});

test.describe('the photo viewer', () => {
  test('pages on a swipe', async ({ page, t }) => {
    const { width, y } = await openViewer(page, t);

    await dispatchGesture(page, (progress) => [{ x: width - 20 - 300 * progress, y }]);

    await expect(page.getByText(t('media.photo', { position: 2, total: 4 }))).toBeVisible();
  });

  test('zooms on a pinch', async ({ page, t }) => {
    const { viewer, width, x, y } = await openViewer(page, t);
    const photo = viewer.getByTestId('child-0').locator('img').last();

    await dispatchGesture(page, (progress) => [
      { id: 0, x: x - 30 - 120 * progress, y },
      { id: 1, x: x + 30 + 120 * progress, y },
    ]);

    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * width);
  });

  test('returns to Bull detail on a downward pull', async ({ page, t }) => {
    const { viewer, x, y } = await openViewer(page, t);

    await dispatchGesture(page, (progress) => [{ x, y: y + 250 * progress }]);

    await expect(viewer).toBeHidden();
    await expect(page.getByRole('heading', { name: FEATURED_BULL })).toBeVisible();
  });
});

test("a favorite's photo is displayed after a restart with the server stopped", async ({
  app,
  page,
  t,
  server,
}) => {
  await pressBull(page, t, FEATURED_BULL);
  await pressExactButton(page, t('favorites.add'));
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
