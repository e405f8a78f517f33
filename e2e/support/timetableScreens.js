import { MINUTE_MS, SECOND_MS } from '../../src/config/constants';
import { expect } from './fixtures';
import { openTab, pushScreen, waitForMap } from './navigation';

/** Opens the app on Lines, once the timetable is installed. */
export async function openLines(page, app) {
  await app.open();
  await openTab(page, app, 'lines');
  await expect(page.getByPlaceholder(app.t('lines:filter'))).toBeVisible();
}

export async function openStop(page, app, stopId) {
  await openLines(page, app);
  await pushScreen(page, 'StopDepartures', { stopId });
}

/** Opens a line on `view`, which is 'stops', 'map' or 'timetable'. */
export async function openLine(page, app, lineId, view = 'stops') {
  await openLines(page, app);
  await pushScreen(page, 'LineDetail', { lineId });
  await page.getByRole('radio', { name: app.t(`lines:views.${view}`) }).click();
  if (view === 'map') await waitForMap(page);
}

/** Locates the departure rows whose spoken label also matches `pattern`. */
export function getDepartures(page, pattern = '') {
  return page.getByRole('button', { name: new RegExp(`^(Line|Ligne) [^,]+ (to|vers) .*${pattern}`) });
}

/** Returns a trip of Palm Bus A, and moves the clock to just over 10 minutes before it leaves `stopId`. */
export async function moveToTenMinutesBeforeTrip(app, feeds, stopId) {
  const trip = feeds.listDepartures(stopId, { lineId: 'palmbus:A' })[4];
  await app.setTime(trip.time.getTime() - 10 * MINUTE_MS - 55 * SECOND_MS);
  return trip;
}
