/** A quick check of the main screens. `npm run screenshots` checks every state, in both languages and with large text. */
import { toStorageItems } from '../dev/testing/riderData';
import { listAccessibilityViolations, listSmallTargets } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, openTab, pushScreen } from './support/navigation';
import { getFavorite, openSettings, planFavoriteRoute, SAMPLE_FAVORITES } from './support/personalScreens';
import { openPlan } from './support/planScreens';
import { getDepartures, openLines } from './support/timetableScreens';
import { getNearbyRows } from './support/tripScreens';

test.use({
  position: { lat: 43.5528, lon: 7.0172 },
  storage: toStorageItems({ favorites: SAMPLE_FAVORITES }),
  contextOptions: { reducedMotion: 'reduce' },
});

/** Waits for `content`, then checks the screen's labels, roles, contrast and touch targets. */
async function checkScreen(screenName, content) {
  const page = content.page();
  await expect(content.first()).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // The app applies the scheme in an event of the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect.soft(await listAccessibilityViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await listSmallTargets(page), `${screenName}, small targets`).toEqual([]);
}

test('the planning screens have labels, roles, contrast and touch targets', async ({ page, app }) => {
  await openPlan(page, app);
  await checkScreen('Plan', page.getByText(app.t('plan:sampleData')));
  await openTab(page, app, 'aroundMe');
  await checkScreen('Around me', getNearbyRows(page));
  const itineraryCard = await planFavoriteRoute(page, app, 'Grasse → Sophia');
  await checkScreen('Results', itineraryCard);
  await itineraryCard.click();
  await checkScreen('Itinerary detail', getButton(page, 'Buy ticket'));
});

test('the timetable screens have labels, roles, contrast and touch targets', async ({ page, app }) => {
  await openLines(page, app);
  const line = page.getByRole('button', { name: /Antibes les Pins/ });
  await checkScreen('Lines', line);
  await line.first().click();
  await checkScreen('Line detail', page.getByRole('radio', { name: 'Timetable' }));
  await pushScreen(page, 'StopDepartures', { stopId: 'palmbus:hotel-de-ville' });
  await checkScreen('Stop departures', getDepartures(page, 'Live'));
});

test('Alerts, Favorites and Settings have labels, roles, contrast and touch targets', async ({ page, app }) => {
  await app.open();
  await openTab(page, app, 'alerts');
  await checkScreen('Alerts', page.getByRole('button', { name: /one bus in three cancelled/ }));
  await openTab(page, app, 'favorites');
  await expect(getFavorite(page, 'Campus')).toBeVisible();
  await checkScreen('Favorites', page.getByRole('group', { name: /^Line / }));
  await openSettings(page, app);
  await checkScreen('Settings', page.getByRole('slider'));
});
