import { toStorageItems } from '../dev/testing/riderData';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/navigation';
import { GRASSE_TO_SOPHIA, openSettings, SAMPLE_FAVORITES, startDrag } from './support/personalScreens';

const HOME = { label: '12 Avenue Thiers', lat: 43.6612, lon: 6.9254, stopId: null };

test.describe('with personal data', () => {
  test.use({
    preferences: { walkSpeedKmh: 3, maxWalkM: 400, stepFreeOnly: true, timeFormat: '12h' },
    storage: {
      ...toStorageItems({
        favorites: SAMPLE_FAVORITES,
        recents: [{ id: 'recent', ...GRASSE_TO_SOPHIA }],
        savedPlaces: { home: HOME, work: null },
      }),
      'mimosa/unreadable/recents/backup': '{"origin":"12 Avenue Thiers',
    },
  });

  test.beforeEach(async ({ page, app }) => {
    await app.open();
    await expect(page.getByText('from Grasse Centre Ville')).toBeVisible();
    await openTab(page, app, 'favorites');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('saint-philippe-');
    await openSettings(page, app);
    await getButton(page, 'Delete my data').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText('Your data has been deleted')).toBeVisible();
  });

  test('nothing personal is written back to storage after Delete my data', async ({ page, app }) => {
    await app.advanceClock(5000);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Thiers|Campus|philippe|12h/i);
  });

  test('timetables still open offline after Delete my data', async ({ page, app }) => {
    await app.setOffline(true);
    await getButton(page, 'Back').click();
    await openTab(page, app, 'lines');
    await expect(page.getByRole('button', { name: /Antibes les Pins/ }).first()).toBeVisible();
  });
});

test('a dragged walking limit survives a restart', async ({ page, app }) => {
  await app.open();
  await openSettings(page, app);
  await startDrag(page, page.getByTestId('max-walk-slider'), { x: -85 });
  await page.mouse.up();
  await expect(page.getByText('600 m', { exact: true })).toBeVisible();

  await page.reload();
  await openSettings(page, app);
  await expect(page.getByText('600 m', { exact: true })).toBeVisible();
});

test('a deletion request made offline is accepted on reconnection', async ({ page, app }) => {
  await app.open();
  await openSettings(page, app);
  await app.setOffline(true);
  await page.getByText('Request deletion of diagnostic data').click();
  await expect(page.getByText('Your request has not been sent yet')).toBeVisible();

  await app.setOffline(false);
  await expect(page.getByText('Request received. Your reports will be deleted.')).toBeVisible();
});
