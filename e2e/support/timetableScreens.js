import { expect } from './fixtures';

/** Opens the app on Lines, once the timetable is installed. */
export async function openLines(page, app) {
  await app.open();
  await page.getByRole('tab', { name: app.t('common:tabs.lines') }).click();
  await expect(page.getByPlaceholder(app.t('lines:filter'))).toBeVisible();
}

/** Opens a screen of the Lines tab by its route, as a link would. */
export function pushScreen(page, name, params) {
  return page.evaluate((route) => window.mimosaPreview.navigationRef.navigate(route.name, route.params), {
    name,
    params,
  });
}

export async function openStop(page, app, stopId) {
  await openLines(page, app);
  await pushScreen(page, 'StopDepartures', { stopId });
}

export function waitForMap(page) {
  return expect(page.locator('[data-map-idle="true"]:visible').last()).toBeVisible();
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
