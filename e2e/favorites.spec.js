import { createLineFavorite, createRouteFavorite, toStorageItems } from '../dev/testing/riderData';
import { expect, test } from './support/fixtures';
import {
  getFavorite,
  MANDELIEU_TO_CANNES,
  openTab,
  planFavoriteRoute,
  startDrag,
  swipeLeft,
} from './support/personalScreens';
import { getButton } from './support/planScreens';

test('acceptance check 7: a starred stop is listed with 2 departures, and cannot be added twice', async ({
  page,
  app,
}) => {
  await app.open('/?link=mimosa://stop/palmbus:hotel-de-ville');
  await openTab(page, app, 'favorites');
  await expect(page.getByText('No favorites yet')).toBeVisible();

  await openTab(page, app, 'plan');
  await getButton(page, 'Add stop to favorites').click();
  await openTab(page, app, 'favorites');
  await expect(page.getByRole('heading', { name: 'Stops' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Line / })).toHaveCount(2);

  await getFavorite(page, 'Hôtel de Ville').click();
  await getButton(page, 'In favorites').click();
  await expect(page.getByText('Already in favorites')).toBeVisible();
});

test.describe('with three favorite lines', () => {
  const LABELS = ['First', 'Second', 'Third'];
  const favorites = ['A', 'B', '1'].map((name, index) => createLineFavorite(`palmbus:${name}`, name, LABELS[index]));
  const getLabels = (page) => page.getByText(/^(First|Second|Third|Beach)$/);

  test.use({ storage: toStorageItems({ favorites }) });

  test.beforeEach(async ({ page, app }) => {
    await app.open();
    await openTab(page, app, 'favorites');
    await expect(getFavorite(page, 'First')).toContainText('Palm Bus');
  });

  test('acceptance check 8: undo after a swipe restores the original position', async ({ page }) => {
    await swipeLeft(page, getFavorite(page, 'Second'));
    await expect(getLabels(page)).toHaveText(['First', 'Third']);
    await getButton(page, 'Undo').click();
    await expect(getLabels(page)).toHaveText(LABELS);
  });

  test('a dragged order survives a restart', async ({ page, app }) => {
    await startDrag(page, page.getByTestId('drag-handle').first(), { y: 135 });
    await page.mouse.up();
    await expect(getLabels(page)).toHaveText(['Second', 'Third', 'First']);

    await page.reload();
    await openTab(page, app, 'favorites');
    await expect(getLabels(page)).toHaveText(['Second', 'Third', 'First']);
  });

  test('a favorite is renamed from its menu', async ({ page }) => {
    await getButton(page, 'Edit Second').click();
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Beach');
    await page.keyboard.press('Enter');
    await expect(getLabels(page)).toHaveText(['First', 'Beach', 'Third']);
  });
});

test.describe('with a favorite route on Palm Bus', () => {
  test.use({ storage: toStorageItems({ favorites: [createRouteFavorite('Town', MANDELIEU_TO_CANNES)] }) });

  test.beforeEach(async ({ page, app }) => {
    await app.open();
    await (await planFavoriteRoute(page, app, 'Town')).click();
  });

  test('its itinerary is shown as saved', async ({ page }) => {
    await expect(getButton(page, 'In favorites')).toBeVisible();
  });

  test('acceptance check 11: without the ticketing app, Buy ticket opens its store page', async ({ page }) => {
    await getButton(page, 'Buy ticket').click();
    await expect
      .poll(() => page.evaluate(() => window.mimosaPreview.linking.getOpenedUrls()))
      .toEqual(['https://play.google.com/store/apps/details?id=com.is.android.cannes']);
  });
});
