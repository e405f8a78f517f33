import bundle from '../../dev/fake-api/responses/bundle.json';
import { DAY_MS } from '../../src/config/constants';
import { getButton, openTab, pushScreen, waitForMap } from '../support/navigation';
import { defineScene, expect } from '../support/scenes';
import { getDepartures, openLine, openLines, openStop } from '../support/timetableScreens';

const STOP_ID = 'palmbus:hotel-de-ville';

const expectText = (page, app, key) => expect(page.getByText(app.t(key)).last()).toBeVisible();

defineScene('timetable-downloading', {}, async ({ page, app }) => {
  await page.route(`${app.apiUrl}/timetable/bundle`, () => {});
  await app.open();
  await openTab(page, app, 'lines');
  await expectText(page, app, 'timetable:phases.downloading');
});

defineScene('timetable-first-launch-offline', {}, async ({ page, app }) => {
  await app.setOffline(true);
  await app.open();
  await openTab(page, app, 'lines');
  await expectText(page, app, 'timetable:offline.title');
});

defineScene('timetable-failed', {}, async ({ page, app }) => {
  await page.route(`${app.apiUrl}/timetable/bundle`, (route) => route.abort());
  await app.open();
  await openTab(page, app, 'lines');
  await expectText(page, app, 'timetable:network.title');
});

defineScene('timetable-storage-full', {}, async ({ page, app }) => {
  await page.route(`${app.apiUrl}/timetable/bundle`, async (route) => {
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new Error('database or disk is full');
      };
    });
    await route.fallback();
  });
  await app.open();
  await openTab(page, app, 'lines');
  await expectText(page, app, 'timetable:storageFull.title');
});

defineScene('lines', {}, async ({ page, app }) => {
  await openLines(page, app);
});

defineScene('lines-stale', {}, async ({ page, app }) => {
  await openLines(page, app);
  await app.setOffline(true);
  await app.advanceClock(8 * DAY_MS);
  await expectText(page, app, 'timetable:stale.title');
});

defineScene('lines-no-match', {}, async ({ page, app }) => {
  await openLines(page, app);
  await page.getByPlaceholder(app.t('lines:filter')).fill('Marseille');
  await expectText(page, app, 'lines:noMatch.title');
});

defineScene('line-stops', {}, async ({ page, app }) => {
  await openLine(page, app, 'palmbus:22');
});

defineScene('line-map', {}, async ({ page, app }) => {
  await openLine(page, app, 'palmbus:A', 'map');
});

defineScene('line-timetable', {}, async ({ page, app }) => {
  await openLine(page, app, 'envibus:A', 'timetable');
  await expectText(page, app, 'lines:grid.hint');
});

defineScene(
  'line-night-timetable',
  { preferences: { timeFormat: '12h' }, startTime: '2026-12-01T23:00:00+01:00' },
  async ({ page, app }) => {
    await openLine(page, app, 'palmbus:N1', 'timetable');
    await page.getByText(app.t('lines:grid.hint')).scrollIntoViewIfNeeded();
  },
);

defineScene('line-reservation', {}, async ({ page, app }) => {
  await openLine(page, app, 'palmbus:PAD', 'timetable');
  await expectText(page, app, 'lines:grid.hint');
});

defineScene('line-no-service', { startTime: '2026-12-06T10:00:00+01:00' }, async ({ page, app }) => {
  await openLine(page, app, 'envibus:20', 'timetable');
  await expectText(page, app, 'lines:grid.noService.title');
});

defineScene('line-not-found', {}, async ({ page, app }) => {
  await openLines(page, app);
  await pushScreen(page, 'LineDetail', { lineId: 'palmbus:unknown' });
  await expectText(page, app, 'lines:notFound.title');
});

defineScene('stop-departures', {}, async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await expect(getDepartures(page, app.t('common:status.live')).first()).toBeVisible();
});

defineScene('stop-cancellation', {}, async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await getDepartures(page, app.t('common:status.cancelled')).first().scrollIntoViewIfNeeded();
});

defineScene('stop-offline', {}, async ({ page, app }) => {
  await openLines(page, app);
  await app.setOffline(true);
  await pushScreen(page, 'StopDepartures', { stopId: 'ter:grasse' });
  await expect(getDepartures(page).first()).toBeVisible();
});

defineScene('stop-offline-live', {}, async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await expect(getDepartures(page, app.t('common:status.live')).first()).toBeVisible();
  await app.setOffline(true);
  await expectText(page, app, 'common:offline.liveMessage');
});

defineScene('stop-reservation', {}, async ({ page, app }) => {
  await openStop(page, app, 'palmbus:capitou');
  await getButton(page, app.t('favorites:star.stop')).click();
  await getButton(page, app.t('favorites:star.saved')).click();
  await expectText(page, app, 'favorites:toast.duplicate');
});

defineScene('stop-next-service', { startTime: '2026-12-01T23:30:00+01:00' }, async ({ page, app }) => {
  await openStop(page, app, 'envibus:biot-village');
  await expectText(page, app, 'departures:noneSoon.title');
});

defineScene('stop-expired-timetable', {}, async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await app.setOffline(true);
  await page.clock.setSystemTime('2028-01-10T08:00:00+01:00');
  await expectText(page, app, 'timetable:noTimetable.title');
});

defineScene('stop-arrivals-only', { backend: 'fake' }, async ({ page, app, fakeApi }) => {
  const patterns = bundle.patterns.map((pattern) => ({ ...pattern, noBoardingCalls: [...pattern.stopIndexes.keys()] }));
  fakeApi.setResponse('GET /timetable/bundle', { body: { ...bundle, patterns } });
  fakeApi.setResponse('GET /departures', { status: 500 });
  fakeApi.setResponse('GET /alerts', { body: { alerts: [] } });
  await openStop(page, app, STOP_ID);
  await expectText(page, app, 'departures:arrivalsOnly.title');
});

defineScene('stop-not-found', {}, async ({ page, app }) => {
  await openStop(page, app, 'palmbus:unknown');
  await expectText(page, app, 'departures:notFound.title');
});

defineScene('departure-detail', {}, async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await getDepartures(page, app.t('common:status.live')).first().click();
  await waitForMap(page);
});

defineScene('departure-skipped-stop', {}, async ({ page, app }) => {
  await openStop(page, app, 'envibus:super-antibes');
  await getDepartures(page, app.t('common:status.cancelled')).first().click();
  await expectText(page, app, 'departures:trip.notServed');
  await waitForMap(page);
});

defineScene('departure-past', { startTime: '2026-12-01T23:30:00+01:00' }, async ({ page, app }) => {
  await openLine(page, app, 'envibus:20', 'timetable');
  await page.getByRole('button', { name: /17:55,/ }).click();
  await expectText(page, app, 'departures:trip.wasDueFrom');
  await waitForMap(page);
});

defineScene('departure-not-found', {}, async ({ page, app }) => {
  await openLines(page, app);
  await pushScreen(page, 'DepartureDetail', { tripId: 'palmbus:unknown', serviceDate: '2026-12-01', callIndex: 0 });
  await expectText(page, app, 'departures:trip.notFound.title');
});

defineScene('departure-cancelled', {}, async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await getDepartures(page, app.t('common:status.cancelled')).first().click();
  await expectText(page, app, 'departures:trip.cancelled');
  await waitForMap(page);
});
