/** The product's 12 acceptance checks, on the real server and PostgreSQL. Each has a start, an action and a result. */
import { createLineFavorite, createRouteFavorite, toStorageItems } from '../dev/testing/riderData';
import { MINUTE_MS, SECOND_MS } from '../src/config/constants';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/navigation';
import {
  getFavorite,
  GRASSE_TO_SOPHIA,
  MANDELIEU_TO_CANNES,
  openSettings,
  planFavoriteRoute,
  SAMPLE_FAVORITES,
  swipeLeft,
} from './support/personalScreens';
import {
  choosePlace,
  getItineraryCards,
  listRides,
  openPlan,
  readCardLabels,
  submitSearch,
} from './support/planScreens';
import { getDepartures, moveToTenMinutesBeforeTrip, openLines, openStop } from './support/timetableScreens';
import { getNearbyRows, openAroundMe } from './support/tripScreens';

const IN_CANNES = { lat: 43.5528, lon: 7.0172 };
const IN_GRASSE = { lat: 43.6572, lon: 6.9243 };
const STOP_ID = 'palmbus:hotel-de-ville';

async function readLeastWalkMinutes(page) {
  const labels = await readCardLabels(page);
  return Math.min(...labels.map((label) => Number(label.match(/(\d+) min walk/)[1])));
}

/** Returns the time between each two successive rides on different networks. */
function listNetworkTransferTimesMs(itinerary) {
  const rides = listRides(itinerary);
  return rides.slice(1).flatMap((ride, index) => {
    const previousRide = rides[index];
    return ride.network.id === previousRide.network.id ? [] : [Date.parse(ride.start) - Date.parse(previousRide.end)];
  });
}

test.use({ realtime: 'none' });

test.describe('1. Fresh install', () => {
  test.use({ position: IN_CANNES });

  test('Around me lists the stops within 500 m, nearest first, with distances', async ({ page, app, feeds }) => {
    const expectedNames = feeds.listStopsNear(IN_CANNES, 500).map(({ name }) => name);

    await openAroundMe({ page, app });

    const stopRows = getNearbyRows(page).filter({ hasNotText: /bikes?/ });
    await expect(stopRows).toContainText(expectedNames);
    await expect(stopRows).toHaveText(expectedNames.map(() => /\d0\sm/));
    await expect(stopRows.first()).toContainText(/^Palais des Festivals.*120\sm/);
  });
});

test.describe('2. Stop departures', () => {
  test('a 4 min delay on a trip in 10 min shows "14 min", marked live', async ({ page, app, feeds }) => {
    // Without the socket, only the screen's own refresh can bring the delay.
    await page.routeWebSocket(/realtime/, (socket) => socket.close());
    await openStop(page, app, STOP_ID);
    const trip = await moveToTenMinutesBeforeTrip(app, feeds, STOP_ID);
    await expect(getDepartures(page, `${trip.headsign}, in 10 minutes, scheduled`)).toBeVisible();
    feeds.delayTrip(trip.tripId, 240);

    await app.advanceClock(30 * SECOND_MS);

    const row = getDepartures(page, '4 min late');
    await expect(row).toContainText('14 min');
    await expect(row).toContainText('Live');
  });
});

test.describe('3. Stale realtime', () => {
  test('an unreachable feed gives times labelled "scheduled" and no dialog', async ({ page, app, feeds }) => {
    feeds.delayTrip(feeds.listDepartures(STOP_ID)[3].tripId, 240);
    await app.pollFeeds();
    feeds.setReachable(false);
    await app.advanceClock(121 * SECOND_MS);

    await openStop(page, app, STOP_ID);

    // This text appears once the server has answered.
    await expect(page.getByText(/^Updated/)).toBeVisible();
    await expect(getDepartures(page)).toHaveText(Array(10).fill(/scheduled/));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test.describe('4. Walking speed', () => {
  const maxWalkM = 600;
  test.use({ position: IN_GRASSE, preferences: { maxWalkM } });

  test('a slow speed increases the walk minutes, and no walk exceeds maxWalkM', async ({ page, app }) => {
    await openPlan(page, app);
    await choosePlace(page, app, 'destination', 'Gare SNCF de Cannes');
    const normalPlan = await submitSearch(page, app);
    const normalMinutes = await readLeastWalkMinutes(page);
    await getButton(page, 'Back').click();
    await openSettings(page, app);
    await expect(page.getByRole('radio', { name: /^Normal/ })).toBeChecked();

    await page.getByRole('radio', { name: /^Slow/ }).click();
    await getButton(page, 'Back').click();
    const slowPlan = await submitSearch(page, app);

    expect(await readLeastWalkMinutes(page)).toBeGreaterThan(normalMinutes);
    const legs = [...normalPlan.itineraries, ...slowPlan.itineraries].flatMap((itinerary) => itinerary.legs);
    const walkDistancesM = legs.filter((leg) => leg.mode === 'walk').map((leg) => leg.distanceM);
    expect(Math.max(...walkDistancesM)).toBeLessThanOrEqual(maxWalkM);
  });
});

test.describe('5. Step-free only', () => {
  test.use({ preferences: { stepFreeOnly: true } });

  test('the itineraries avoid a destination stop that is not step-free', async ({ page, app, feeds }) => {
    const destinationStop = feeds.getStop('palmbus', 'Le Suquet');
    expect(destinationStop.wheelchair).toBe('no');
    await openPlan(page, app);
    await choosePlace(page, app, 'origin', 'Mandelieu Centre');
    await choosePlace(page, app, 'destination', destinationStop.name);

    const { itineraries } = await submitSearch(page, app);

    await expect(getItineraryCards(page).first()).toBeVisible();
    const usedStops = itineraries.flatMap(listRides).flatMap(({ from, to }) => [from, to]);
    expect(usedStops.map(({ name }) => name)).not.toContain(destinationStop.name);
    expect(new Set(usedStops.map(({ wheelchair }) => wheelchair))).toEqual(new Set(['yes']));
  });
});

test.describe('6. Cross-network trip', () => {
  test('Grasse to Antibes uses two networks, with a transfer of at least 3 min', async ({ page, app }) => {
    await openPlan(page, app);
    await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
    await choosePlace(page, app, 'destination', 'Antibes les Pins');
    await expect(page.getByRole('checkbox', { name: 'Bus' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Train' })).toBeChecked();

    const { itineraries } = await submitSearch(page, app);

    await expect(getItineraryCards(page).first()).toHaveAccessibleName(/\((Sillages|TER)[^)]*\).*\(Envibus\)/);
    const transferTimesMs = itineraries.flatMap(listNetworkTransferTimesMs);
    expect(transferTimesMs.length).toBeGreaterThan(0);
    expect(Math.min(...transferTimesMs)).toBeGreaterThanOrEqual(3 * MINUTE_MS);
  });
});

test.describe('7. Adding a favorite', () => {
  test('a starred stop is listed with 2 departures, and a second star gives a toast', async ({ page, app }) => {
    await app.open(`/?link=mimosa://stop/${STOP_ID}`);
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
});

test.describe('8. Deleting a favorite', () => {
  const labels = ['First', 'Second', 'Third'];
  const favorites = ['A', 'B', '1'].map((name, index) => createLineFavorite(`palmbus:${name}`, name, labels[index]));
  test.use({ storage: toStorageItems({ favorites }) });

  test('undo after a swipe restores the original position', async ({ page, app }) => {
    const shownLabels = page.getByText(/^(First|Second|Third)$/).filter({ visible: true });
    await app.open();
    await openTab(page, app, 'favorites');
    await expect(getFavorite(page, 'First')).toContainText('Palm Bus');

    await swipeLeft(page, getFavorite(page, 'Second'));
    await expect(shownLabels).toHaveText(['First', 'Third']);
    await getButton(page, 'Undo').click();

    await expect(shownLabels).toHaveText(labels);
  });
});

test.describe('9. Active alert', () => {
  test('a leg on the line has an icon that opens the alert', async ({ page, app, feeds }) => {
    feeds.addAlert({
      networkId: 'palmbus',
      lineIds: ['palmbus:A'],
      severity: 'warning',
      header: { en: 'Diversion' },
      description: { en: 'Buses avoid the seafront.' },
    });
    await app.pollFeeds();
    await openPlan(page, app);
    await choosePlace(page, app, 'origin', 'Mandelieu Centre');
    await choosePlace(page, app, 'destination', 'Hôtel de Ville');

    await submitSearch(page, app);

    const card = getItineraryCards(page).filter({ has: page.getByText('A', { exact: true }) });
    await card.first().getByTestId('legAlertIcon').click();
    await expect(page.getByText('Buses avoid the seafront.')).toBeVisible();
  });
});

test.describe('10. Offline planning', () => {
  test('Plan shows the banner and disables Search, while Lines and timetables open', async ({ page, app }) => {
    await openLines(page, app);
    await openTab(page, app, 'plan');
    await expect(getButton(page, 'Search')).toBeEnabled();
    await app.setOffline(true);

    await page.reload();

    await expect(page.getByText("You're offline — showing scheduled times")).toBeVisible();
    await expect(getButton(page, 'Search')).toBeDisabled();
    await openTab(page, app, 'lines');
    await page
      .getByRole('button', { name: /Antibes les Pins/ })
      .first()
      .click();
    await page.getByRole('radio', { name: 'Timetable' }).click();
    await expect(
      page.getByRole('button', { name: /^Next departure\. Leaves Antibes les Pins at 08:/ }),
    ).toBeInViewport();
  });
});

test.describe('11. Ticket link', () => {
  test.use({ storage: toStorageItems({ favorites: [createRouteFavorite('Town', MANDELIEU_TO_CANNES)] }) });

  // The preview's phone has no app but its browser.
  test('without the ticketing app, Buy ticket opens its store page', async ({ page, app }) => {
    await app.open();
    await (await planFavoriteRoute(page, app, 'Town')).click();

    await getButton(page, 'Buy ticket').click();

    await expect
      .poll(() => page.evaluate(() => window.mimosaPreview.linking.getOpenedUrls()))
      .toEqual(['https://play.google.com/store/apps/details?id=com.is.android.cannes']);
  });
});

test.describe('12. Deleting data', () => {
  test.use({
    preferences: { walkSpeedKmh: 3, maxWalkM: 400, stepFreeOnly: true, timeFormat: '12h' },
    storage: toStorageItems({ favorites: SAMPLE_FAVORITES, recents: [{ id: 'recent', ...GRASSE_TO_SOPHIA }] }),
  });

  test('Delete my data empties favorites and recents, and resets the preferences', async ({ page, app }) => {
    await app.open();
    await expect(page.getByText('from Grasse Centre Ville')).toBeVisible();
    await openTab(page, app, 'favorites');
    await expect(getFavorite(page, 'Campus')).toBeVisible();
    await openSettings(page, app);
    await expect(page.getByRole('radio', { name: /^Slow/ })).toBeChecked();

    await getButton(page, 'Delete my data').click();
    await getButton(page, 'Delete').click();

    await expect(page.getByRole('radio', { name: /^Normal/ })).toBeChecked();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '1000');
    await expect(page.getByRole('switch', { name: 'Step-free access only' })).not.toBeChecked();
    await expect(getButton(page, 'Time format, Automatic')).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, app, 'favorites');
    await expect(page.getByText('No favorites yet')).toBeVisible();
    await openTab(page, app, 'plan');
    await expect(page.getByText(app.t('plan:recents.empty'))).toBeVisible();
  });
});
