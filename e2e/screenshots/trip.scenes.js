import { defineScene, expect } from '../support/scenes';
import { pushScreen, waitForMap } from '../support/navigation';
import { CANNES, MINUTE_MS, moveRider, openItinerary, SOPHIA, startTrip } from '../support/tripScreens';

const OPTIONS = { position: { lat: CANNES.lat, lon: CANNES.lon }, realtime: 'none' };

/** Defines a scene that starts the trip, and then runs `arrangeTrip(fixtures, legs)`. */
function defineTripScene(name, arrangeTrip) {
  defineScene(`trip-${name}`, OPTIONS, async (fixtures) => {
    await arrangeTrip(fixtures, await startTrip(fixtures));
    await waitForMap(fixtures.page);
  });
}

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function boardTrain({ app, feeds }, { train }, delayMinutes) {
  const [{ coord, time }] = train.intermediateStops;
  feeds.delayTrip(train.tripId, delayMinutes * 60);
  await moveRider(app, coord, time, delayMinutes * MINUTE_MS);
}

defineTripScene('leaving', async () => {});

defineTripScene('walking', async ({ app }, { firstWalk: { fromCoord, toCoord, start } }) => {
  const midpoint = fromCoord.map((degrees, index) => degrees + (toCoord[index] - degrees) * 0.6);
  await moveRider(app, midpoint, start, 2 * MINUTE_MS);
});

defineTripScene('waiting', async ({ app, feeds }, { bus }) => {
  feeds.delayTrip(bus.tripId, 120);
  await moveRider(app, bus.fromCoord, bus.start, -2 * MINUTE_MS);
});

defineTripScene('riding', async ({ app, feeds }, { bus }) => {
  const { coord, time } = bus.intermediateStops.at(-2);
  feeds.delayTrip(bus.tripId, 0);
  await moveRider(app, coord, time);
});

defineTripScene('riding-offline', async ({ app }, { train }) => {
  await app.setOffline(true);
  await app.setTime(Date.parse(train.start) + 2 * MINUTE_MS);
});

defineTripScene('connection-at-risk', async (fixtures, legs) => {
  await boardTrain(fixtures, legs, 14);
  await expect(fixtures.page.getByRole('button', { name: fixtures.app.t('trip:alternative.accept') })).toBeVisible();
});

defineTripScene('cancelled-no-alternative', async ({ page, app, feeds }, { train }) => {
  await page.route(`${app.apiUrl}/plan`, (route) => route.abort());
  feeds.cancelTrip(train.tripId);
  await app.advanceClock(MINUTE_MS);
  await expect(page.getByText(app.t('trip:alternative.failed'))).toBeVisible();
});

defineTripScene('arrived', async ({ app }, { lastWalk }) => {
  await moveRider(app, lastWalk.toCoord, lastWalk.end);
});

defineTripScene('all-steps', ({ page, app }) => pressButton(page, app.t('trip:allSteps')));

defineTripScene('end', ({ page, app }) => pressButton(page, app.t('trip:end.action')));

defineTripScene('banner', async (fixtures, legs) => {
  await boardTrain(fixtures, legs, 0);
  await pressButton(fixtures.page, fixtures.app.t('trip:minimize'));
  await pressButton(fixtures.page, fixtures.app.t('common:actions.back'));
});

defineTripScene('replace', async ({ page, app, api }) => {
  const search = { origin: SOPHIA, destination: CANNES, modes: ['bus', 'train'] };
  const [itinerary] = (await api.post('/plan', search)).itineraries;
  await pushScreen(page, 'ItineraryDetail', { itinerary, request: search, search });
  await pressButton(page, app.t('trip:start'));
  await expect(page.getByText(app.t('trip:replace.title'))).toBeVisible();
});

defineScene('trip-reminder-cancelled', OPTIONS, async (fixtures) => {
  const { page, app, feeds } = fixtures;
  const { train } = await openItinerary(fixtures);
  await page.getByRole('button', { name: app.t('trip:reminder.add') }).dispatchEvent('click');
  await pushScreen(page, 'ActiveTrip');
  feeds.cancelTrip(train.tripId);
  await app.advanceClock(MINUTE_MS);
  await expect(page.getByRole('button', { name: app.t('trip:alternative.accept') })).toBeVisible();
});

defineScene('trip-notifications-off', OPTIONS, async (fixtures) => {
  const { page, app } = fixtures;
  await openItinerary(fixtures);
  await page.evaluate(() => window.mimosaPreview.notifications.setPermissionAnswer('denied'));
  await pressButton(page, app.t('trip:start'));
  await expect(page.getByText(app.t('trip:caveat.notificationsOff'), { exact: true })).toBeVisible();
  await waitForMap(page);
});

defineScene('trip-reminders', OPTIONS, async (fixtures) => {
  const { page, app } = fixtures;
  await openItinerary(fixtures);
  await page.getByRole('button', { name: app.t('trip:reminder.add') }).dispatchEvent('click');
  await pushScreen(page, 'ActiveTrip');
  await expect(page.getByText(app.t('trip:upcoming'))).toBeVisible();
});

defineScene('trip-inexact-alarms', OPTIONS, async (fixtures) => {
  const { page, app } = fixtures;
  await page.addInitScript(() => {
    window.mimosaPreviewNotifications = { permission: 'granted', allowsExactAlarms: false };
  });
  await startTrip(fixtures);
  await expect(page.getByText(app.t('trip:caveat.inexactAlarms'))).toBeVisible();
  await waitForMap(page);
});

defineScene('trip-none', {}, async ({ page, app }) => {
  await app.open();
  await page.getByRole('tab').first().waitFor();
  await pushScreen(page, 'ActiveTrip');
  await expect(page.getByText(app.t('trip:empty.title'))).toBeVisible();
});
