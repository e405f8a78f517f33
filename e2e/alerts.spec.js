import { createLineFavorite, createRouteFavorite, toStorageItems } from '../dev/testing/riderData';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigation';
import { MANDELIEU_TO_CANNES } from './support/personalScreens';

const MINUTE_MS = 60_000;
const FAVORITES = [createLineFavorite('palmbus:A', 'A', 'Commute'), createRouteFavorite('Town', MANDELIEU_TO_CANNES)];

test.use({ realtime: 'none', storage: toStorageItems({ favorites: FAVORITES }) });

async function publishAlert({ feeds, app }, header, fields) {
  feeds.addAlert({
    networkId: 'palmbus',
    lineIds: ['palmbus:A'],
    severity: 'warning',
    header: { fr: header, en: header },
    description: { fr: 'Détails', en: `Details of ${header}` },
    ...fields,
  });
  await app.pollFeeds();
}

test('an alert opens its affected line', async ({ page, app, feeds }) => {
  await publishAlert({ feeds, app }, 'Diversion');
  await app.open();
  await openTab(page, app, 'alerts');
  await page.getByRole('button', { name: /Diversion/ }).click();
  await page.getByRole('button', { name: /Mandelieu/ }).click();
  await expect(page.getByRole('radio', { name: 'Timetable' })).toBeVisible();
});

test('offline, a cached alert becomes active and then expires', async ({ page, app, feeds }) => {
  const period = { start: new Date('2026-12-01T08:10:00+01:00'), end: new Date('2026-12-01T08:20:00+01:00') };
  await publishAlert({ feeds, app }, 'Parade', period);
  await app.open();
  await openTab(page, app, 'alerts');
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();

  await app.setOffline(true);
  await app.advanceClock(11 * MINUTE_MS);
  await expect(page.getByText('Until 08:20')).toBeVisible();
  await app.advanceClock(10 * MINUTE_MS);
  await expect(page.getByText('No alerts')).toBeVisible();
});

test('the cached list opens after an offline restart', async ({ page, app, feeds }) => {
  await publishAlert({ feeds, app }, 'Diversion');
  await app.open();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Diversion');

  await app.setOffline(true);
  await page.reload();
  await openTab(page, app, 'alerts');
  await expect(page.getByRole('button', { name: /Diversion/ })).toBeVisible();
});

test.describe('polling', () => {
  test.use({ backend: 'fake' });

  test('alerts refresh every 60 s while the tab is visible, and not on another tab', async ({ page, app, fakeApi }) => {
    const countRequests = () => fakeApi.requests.filter((request) => request.path === '/alerts').length;
    await app.open();
    await openTab(page, app, 'alerts');
    await expect(page.getByText('Shelter removed at Hôtel de Ville')).toBeVisible();
    await app.advanceClock(MINUTE_MS + 1000);
    await expect.poll(countRequests).toBe(2);

    await openTab(page, app, 'lines');
    await app.advanceClock(5 * MINUTE_MS);
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByText('Walking speed')).toBeVisible();
    expect(countRequests()).toBe(2);
  });
});

test.describe('with notifications on', () => {
  test.use({ preferences: { alertNotifications: true } });

  const listShown = (page) => page.evaluate(() => window.mimosaPreview.notifications.getShown());
  const listBodies = async (page) => (await listShown(page)).map((notification) => notification.body);

  test.beforeEach(async ({ page, app, feeds }) => {
    await page.addInitScript(() => {
      window.mimosaPreviewNotifications = { permission: 'granted' };
    });
    await app.open();
    await publishAlert({ feeds, app }, 'Diversion');
    await expect.poll(() => listBodies(page)).toEqual(['Diversion']);
  });

  test('a tap on a notification opens the alert', async ({ page }) => {
    const [{ id }] = await listShown(page);
    await page.evaluate((notificationId) => window.mimosaPreview.notifications.tap(notificationId), id);
    await expect(page.getByText('Details of Diversion')).toBeVisible();
  });

  test('after a restart, only a newer alert is notified', async ({ page, app, feeds }) => {
    await page.reload();
    await publishAlert({ feeds, app }, 'Strike');
    await expect.poll(() => listBodies(page)).toEqual(['Strike']);
  });
});

for (const [kind, expectedText] of [
  ['stop', "This stop isn't in the timetable"],
  ['line', "This line isn't in the timetable"],
  ['alert', 'This alert is no longer available'],
]) {
  test(`a deep link to an unknown ${kind} says so`, async ({ page, app }) => {
    await app.open(`/?link=mimosa://${kind}/unknown`);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
