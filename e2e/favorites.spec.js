import { createLineFavorite, createRouteFavorite, toStorageItems } from '../dev/testing/riderData';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/navigation';
import {
  dragFavorite,
  dragFirstFavorite,
  getFavorite,
  MANDELIEU_TO_CANNES,
  planFavoriteRoute,
} from './support/personalScreens';

test.describe('with three favorite lines', () => {
  const LABELS = ['First', 'Second', 'Third'];
  const favorites = ['A', 'B', '1'].map((name, index) => createLineFavorite(`palmbus:${name}`, name, LABELS[index]));
  const getLabels = (page) => page.getByText(/^(First|Second|Third|Beach)$/).filter({ visible: true });

  test.use({ storage: toStorageItems({ favorites }) });

  test.beforeEach(async ({ page, app }) => {
    await app.open();
    await openTab(page, app, 'favorites');
    await expect(getFavorite(page, 'First')).toContainText('Palm Bus');
  });

  test('a dragged order survives a restart', async ({ page, app }) => {
    const [first, third] = await Promise.all(['First', 'Third'].map((label) => getFavorite(page, label).boundingBox()));
    await dragFirstFavorite(page, third.y - first.y);
    await page.mouse.up();
    await expect(getLabels(page)).toHaveText(['Second', 'Third', 'First']);

    await page.reload();
    await openTab(page, app, 'favorites');
    await expect(getLabels(page)).toHaveText(['Second', 'Third', 'First']);
  });

  test('a drop that lands exactly on its new offset is saved', async ({ page }) => {
    const getTop = async (label) => (await getFavorite(page, label).boundingBox()).y;
    const rowOffset = (await getTop('Second')) - (await getTop('First'));
    await dragFirstFavorite(page, rowOffset);
    await page.mouse.up();
    await expect(getLabels(page)).toHaveText(['Second', 'First', 'Third']);
    await expect.poll(async () => (await getTop('First')) - (await getTop('Second'))).toBe(rowOffset);
  });

  test('a long press on the row drags it without opening it', async ({ page }) => {
    await dragFavorite(page, getFavorite(page, 'First'), 75);
    await page.mouse.up();
    await expect(getLabels(page)).toHaveText(['Second', 'First', 'Third']);
  });

  test('a drop above the heading leaves the first favorite in place', async ({ page }) => {
    const favorite = getFavorite(page, 'First');
    const initialBox = await favorite.boundingBox();
    await dragFirstFavorite(page, -60);
    await page.mouse.up();
    await expect.poll(() => favorite.boundingBox()).toEqual(initialBox);
    await expect(getLabels(page)).toHaveText(LABELS);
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
});
