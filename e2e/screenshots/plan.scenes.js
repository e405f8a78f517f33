import { toStorageItems } from '../../dev/testing/riderData';
import { getButton, pushScreen, waitForMap } from '../support/navigation';
import {
  choosePlace,
  getItineraryCards,
  getPlaceField,
  openPlan,
  openResults,
  getStopPlace,
  getCommute,
  listRides,
} from '../support/planScreens';
import { defineScene, expect } from '../support/scenes';

const MY_LOCATION = { isMyLocation: true };
const IN_GRASSE = { lat: 43.6572, lon: 6.9243 };
const HOME = { label: '12 Avenue Thiers, Grasse', lat: 43.6618, lon: 6.9268, stopId: null };
const CROISETTE = { label: '1 Boulevard de la Croisette, Cannes', lat: 43.5513, lon: 7.0178, stopId: null };
const LUCIOLES = { label: '2004 Route des Lucioles, Valbonne', lat: 43.6163, lon: 7.0697, stopId: null };
const RIDER = {
  position: IN_GRASSE,
  storage: toStorageItems({
    savedPlaces: { home: HOME, work: null },
    recents: [
      { id: '1', origin: MY_LOCATION, destination: CROISETTE, at: '2026-11-30T17:00:00Z' },
      { id: '2', origin: HOME, destination: LUCIOLES, at: '2026-11-30T07:00:00Z' },
      { id: '3', origin: CROISETTE, destination: HOME, at: '2026-11-29T17:00:00Z' },
    ],
  }),
};

const expectText = (page, app, key) => expect(page.getByText(app.t(key)).last()).toBeVisible();
const getRiderCommute = (feeds) => ({ ...getCommute(feeds), origin: MY_LOCATION });

/** Opens the first itinerary whose sentence contains `text`. */
async function openItinerary(page, app, search, text = '') {
  await openResults(page, app, search);
  await getItineraryCards(page).and(page.getByLabel(text)).first().click();
  await waitForMap(page);
}

async function expandSheet(page, app) {
  const handle = await page.getByRole('group', { name: app.t('common:sheet.handle') }).boundingBox();
  await page.mouse.move(handle.x + handle.width / 2, handle.y + handle.height / 2);
  await page.mouse.down();
  await page.mouse.move(handle.x + handle.width / 2, 20, { steps: 8 });
  await page.mouse.up();
}

defineScene('plan-first-launch', { location: { permission: 'notAsked' } }, async ({ page, app }) => {
  await openPlan(page, app);
  await expectText(page, app, 'plan:sampleData');
  await waitForMap(page);
});

defineScene('plan', RIDER, async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'destination', 'Saint-Philippe');
  await waitForMap(page);
});

defineScene('plan-offline', RIDER, async ({ page, app }) => {
  await openPlan(page, app);
  await expectText(page, app, 'plan:sampleData');
  await waitForMap(page);
  await app.setOffline(true);
  await page.getByText(app.t('common:offline.title')).scrollIntoViewIfNeeded();
});

defineScene('plan-no-timetable', {}, async ({ page, app }) => {
  await openPlan(page, app);
  await page.getByRole('radio', { name: app.t('plan:timeModes.arriveBy') }).click();
  await page.getByRole('button', { name: app.t('plan:changeTime', { time: '' }) }).click();
  await page.locator('input[type="datetime-local"]').fill('2029-06-01T09:30');
  await getButton(page, app.t('common:actions.done')).click();
  await expectText(page, app, 'plan:problems.noTimetable.title');
  await waitForMap(page);
});

defineScene('plan-same-place', RIDER, async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Gare Routière Valbonne');
  await choosePlace(page, app, 'destination', 'Gare Routière Valbonne');
  await expectText(page, app, 'plan:problems.sameOriginAndDestination.title');
  await waitForMap(page);
});

defineScene('place-edit-home', RIDER, async ({ page, app }) => {
  await openPlan(page, app);
  await pushScreen(page, 'PlaceSearch', { target: 'home' });
  await expectText(page, app, 'plan:savedPlaces.home.remove');
});

defineScene('place-shortcuts', RIDER, async ({ page, app }) => {
  await openPlan(page, app);
  await getPlaceField(page, app, 'destination').click();
  await expectText(page, app, 'plan:placeSearch.chooseOnMap');
});

async function searchPlace(page, app, text) {
  await openPlan(page, app);
  await expectText(page, app, 'plan:sampleData');
  await getPlaceField(page, app, 'destination').click();
  await page.getByRole('searchbox').fill(text);
}

defineScene('place-matches', RIDER, async ({ page, app }) => {
  await searchPlace(page, app, 'lucioles');
  await expect(page.getByRole('button', { name: /^Route des Lucioles/ })).toBeVisible();
});

defineScene('place-geocoder-failed', RIDER, async ({ page, app }) => {
  await page.route(`${app.apiUrl}/geocode*`, (route) => route.abort());
  await searchPlace(page, app, 'hotel de ville');
  await expectText(page, app, 'plan:placeSearch.addressesFailed');
});

defineScene('place-offline', RIDER, async ({ page, app }) => {
  await searchPlace(page, app, '');
  await app.setOffline(true);
  await page.getByRole('searchbox').fill('lucioles');
  await expectText(page, app, 'plan:placeSearch.addressesOffline');
});

defineScene('place-no-match', RIDER, async ({ page, app }) => {
  await searchPlace(page, app, 'zzzzqq');
  await expectText(page, app, 'plan:placeSearch.noMatch.title');
});

defineScene('results', RIDER, async ({ page, app, feeds }) => {
  await openResults(page, app, getRiderCommute(feeds));
  await expect(getItineraryCards(page).first()).toBeVisible();
});

defineScene('results-tomorrow', { startTime: '2026-12-01T23:30:00+01:00' }, async ({ page, app, feeds }) => {
  await openResults(page, app, { ...getCommute(feeds), destination: getStopPlace(feeds, 'envibus', 'Eden Roc') });
  await expectText(page, app, 'plan:notices.laterDay.noneToday');
});

defineScene('results-arrive-by', { preferences: { timeFormat: '12h' } }, async ({ page, app, feeds }) => {
  await openResults(page, app, {
    origin: getStopPlace(feeds, 'envibus', 'Gare Routière Valbonne Sophia Antipolis'),
    destination: CROISETTE,
    timeMode: 'arriveBy',
    time: '2026-12-03T12:30:00+01:00',
  });
  await expect(getItineraryCards(page).first()).toBeVisible();
});

defineScene('results-connection-lost', RIDER, async ({ page, app, feeds }) => {
  await openResults(page, app, getRiderCommute(feeds));
  await expect(getItineraryCards(page).first()).toBeVisible();
  await app.setOffline(true);
  await expectText(page, app, 'common:offline.liveMessage');
});

defineScene('results-refresh-failed', RIDER, async ({ page, app, feeds }) => {
  await openResults(page, app, getRiderCommute(feeds));
  await expect(getItineraryCards(page).first()).toBeVisible();
  await page.route(`${app.apiUrl}/plan`, (route) => route.abort());
  await app.advanceClock(31_000);
  await expectText(page, app, 'plan:notices.refreshFailed');
});

defineScene('results-loading', RIDER, async ({ page, app, feeds }) => {
  await page.route(`${app.apiUrl}/plan`, () => {});
  await openResults(page, app, getRiderCommute(feeds));
  await expect(page.getByRole('progressbar', { name: app.t('plan:results.planning') })).toBeVisible();
});

defineScene('results-failed', RIDER, async ({ page, app, feeds }) => {
  await page.route(`${app.apiUrl}/plan`, (route) => route.abort());
  await openResults(page, app, getRiderCommute(feeds));
  await expectText(page, app, 'plan:problems.unreachable.title');
});

defineScene('results-timeout', RIDER, async ({ page, app, feeds }) => {
  await page.route(`${app.apiUrl}/plan`, () => {});
  await openResults(page, app, getRiderCommute(feeds));
  await expect(page.getByText(app.t('plan:problems.timeout.title'))).toBeVisible({ timeout: 30_000 });
});

defineScene('results-no-service', {}, async ({ page, app, feeds }) => {
  const response = {
    itineraries: [],
    noResultReason: 'noService',
    nextServiceDate: '2026-12-03',
    networksWithoutTimetable: [{ id: 'ter', name: 'TER' }],
    networksWithoutAccessData: [],
  };
  await page.route(`${app.apiUrl}/plan`, (route) =>
    route.fulfill({ json: response, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openResults(page, app, getCommute(feeds));
  await expectText(page, app, 'plan:noResult.noServiceUntil.title');
});

defineScene('results-offline', RIDER, async ({ page, app, feeds }) => {
  await app.setOffline(true);
  await openResults(page, app, getRiderCommute(feeds));
  await expectText(page, app, 'plan:problems.offline.title');
});

defineScene('results-location-denied', {}, async ({ page, app, feeds }) => {
  await openResults(page, app, getRiderCommute(feeds));
  await expectText(page, app, 'plan:location.denied.title');
});

defineScene('results-outside-area', { position: { lat: 48.8566, lon: 2.3522 } }, async ({ page, app, feeds }) => {
  await openResults(page, app, getRiderCommute(feeds));
  await expectText(page, app, 'plan:noResult.outsideServiceArea.title');
});

defineScene('results-no-stop-nearby', { position: { lat: 43.72, lon: 6.99 } }, async ({ page, app, feeds }) => {
  await openResults(page, app, getRiderCommute(feeds));
  await expectText(page, app, 'plan:noResult.noStopNearOrigin.title');
});

const STEP_FREE = { preferences: { stepFreeOnly: true, maxWalkM: 400 } };
const getUnconfirmedTrip = (feeds) => ({
  ...getCommute(feeds),
  destination: getStopPlace(feeds, 'envibus', 'La Salis'),
});

defineScene('results-no-step-free-route', STEP_FREE, async ({ page, app, feeds }) => {
  await openResults(page, app, getUnconfirmedTrip(feeds));
  await expectText(page, app, 'plan:noResult.noStepFreeRoute.title');
});

defineScene('itinerary-unconfirmed-access', STEP_FREE, async ({ page, app, feeds }) => {
  await openItinerary(page, app, { ...getUnconfirmedTrip(feeds), allowUnknownAccess: true });
  await expandSheet(page, app);
});

defineScene('itinerary', RIDER, async ({ page, app, feeds }) => {
  await openItinerary(page, app, getRiderCommute(feeds));
});

defineScene('itinerary-transfer', RIDER, async ({ page, app, feeds }) => {
  await openItinerary(page, app, getRiderCommute(feeds), 'TER');
});

for (const [kind, spareSec] of [
  ['tight', 120],
  ['missed', -240],
]) {
  defineScene(`itinerary-${kind}-transfer`, { realtime: 'none' }, async ({ page, app, feeds, api }) => {
    const search = { ...getCommute(feeds), destination: getStopPlace(feeds, 'envibus', 'Eden Roc') };
    const [itinerary] = (await api.post('/plan', search)).itineraries;
    const [previousRide, lastRide] = listRides(itinerary).slice(-2);
    const readyAt = itinerary.legs[itinerary.legs.indexOf(lastRide) - 1].end;
    feeds.delayTrip(previousRide.tripId, (Date.parse(lastRide.start) - Date.parse(readyAt)) / 1000 - spareSec);
    await app.pollFeeds();
    await openPlan(page, app);
    await pushScreen(page, 'ItineraryDetail', { itinerary, request: { ...search, modes: ['bus', 'train'] }, search });
    await waitForMap(page);
    await expandSheet(page, app);
    await page
      .getByText(app.t(`itinerary:transfer.${kind}`))
      .last()
      .scrollIntoViewIfNeeded();
  });
}

defineScene('itinerary-reservation', { realtime: 'none' }, async ({ page, app, feeds }) => {
  await openItinerary(
    page,
    app,
    {
      origin: getStopPlace(feeds, 'palmbus', 'Capitou'),
      destination: getStopPlace(feeds, 'palmbus', 'Observatoire'),
      timeMode: 'departAt',
      time: '2026-12-03T09:00:00+01:00',
    },
    app.t('common:booking.required'),
  );
  await expandSheet(page, app);
  await page.getByRole('button', { expanded: false }).first().click();
});

defineScene('itinerary-bike', { ...RIDER, preferences: { allowBike: true } }, async ({ page, app, feeds }) => {
  const bikeText = app.t('itinerary:legs.bike', { duration: '', distance: '' }).replace('·', '').trim();
  await openItinerary(page, app, { ...getRiderCommute(feeds), modes: ['train', 'bike'] }, bikeText);
  await expandSheet(page, app);
});

defineScene('itinerary-cancelled', { realtime: 'none' }, async ({ page, app, feeds, api }) => {
  const search = getCommute(feeds);
  const { itineraries } = await api.post('/plan', search);
  await openItinerary(page, app, search);
  for (const itinerary of itineraries) feeds.cancelTrip(listRides(itinerary).at(-1).tripId);
  await app.advanceClock(31_000);
  await expectText(page, app, 'itinerary:disruption.seeOtherOptions');
});
