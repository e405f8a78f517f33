import { expect, test } from './support/fixtures';
import {
  choosePlace,
  getButton,
  getItineraryCards,
  getPlaceField,
  openPlan,
  openResults,
  submitSearch,
  toStopPlace,
} from './support/planScreens';

const MINUTE_MS = 60_000;
const IN_GRASSE = { lat: 43.6572, lon: 6.9243 };

const getRides = ({ legs }) => legs.filter((leg) => leg.tripId);
const getCommute = (feeds) => ({
  origin: toStopPlace(feeds.getStop('sillages', 'Grasse Centre Ville')),
  destination: toStopPlace(feeds.getStop('envibus', 'Saint-Philippe')),
});

async function readCardLabels(page) {
  await expect(getItineraryCards(page).first()).toBeVisible();
  return getItineraryCards(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));
}

async function readLeastWalkMinutes(page) {
  const labels = await readCardLabels(page);
  return Math.min(...labels.map((label) => Number(label.match(/(\d+) min walk/)[1])));
}

test.use({ realtime: 'none' });

test.describe(() => {
  const maxWalkM = 600;
  test.use({ position: IN_GRASSE, preferences: { maxWalkM } });

  test('acceptance check 4: a slower walking speed increases the walk minutes, within the walk limit', async ({
    page,
    app,
  }) => {
    await openPlan(page, app);
    await choosePlace(page, app, 'destination', 'Gare SNCF de Cannes');
    const normalPlan = await submitSearch(page, app);
    const normalMinutes = await readLeastWalkMinutes(page);

    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();
    await page.getByRole('radio', { name: /^Slow/ }).click();
    await getButton(page, 'Back').click();
    const slowPlan = await submitSearch(page, app);

    expect(await readLeastWalkMinutes(page)).toBeGreaterThan(normalMinutes);
    const legs = [...normalPlan.itineraries, ...slowPlan.itineraries].flatMap((itinerary) => itinerary.legs);
    const walkDistances = legs.filter((leg) => leg.mode === 'walk').map((leg) => leg.distanceM);
    expect(Math.max(...walkDistances)).toBeLessThanOrEqual(maxWalkM);
  });
});

test.describe(() => {
  test.use({ preferences: { stepFreeOnly: true } });

  test('acceptance check 5: a step-free search avoids a destination stop that is not step-free', async ({
    page,
    app,
    feeds,
  }) => {
    const inaccessibleStop = feeds.getStop('palmbus', 'Le Suquet');
    await openPlan(page, app);
    await choosePlace(page, app, 'origin', 'Mandelieu Centre');
    await choosePlace(page, app, 'destination', 'Le Suquet');

    const { itineraries } = await submitSearch(page, app);

    await expect(getItineraryCards(page).first()).toBeVisible();
    const usedStops = itineraries.flatMap(getRides).flatMap(({ from, to }) => [from, to]);
    expect(usedStops.map((stop) => stop.parentStopId)).not.toContain(inaccessibleStop.id);
    expect(new Set(usedStops.map((stop) => stop.wheelchair))).toEqual(new Set(['yes']));
  });

  test('offers unconfirmed routes when the access of a stop is unknown', async ({ page, app, feeds }) => {
    await openResults(page, app, {
      ...getCommute(feeds),
      destination: toStopPlace(feeds.getStop('envibus', 'Font de Cine')),
    });
    await expect(page.getByText('No step-free route')).toBeVisible();

    await getButton(page, 'Show unconfirmed routes').click();

    await expect(getItineraryCards(page).first()).toHaveAccessibleName(/Access unknown/);
  });
});

test('acceptance check 6: Grasse to Antibes uses two networks, with at least 3 min to change', async ({
  page,
  app,
}) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
  await choosePlace(page, app, 'destination', 'Antibes les Pins');
  await expect(page.getByRole('checkbox', { name: 'Bus' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Train' })).toBeChecked();

  const { itineraries } = await submitSearch(page, app);

  await expect(getItineraryCards(page).first()).toHaveAccessibleName(/\((Sillages|TER)[^)]*\).*\(Envibus\)/);
  const networkChangeGaps = itineraries.map(getRides).flatMap((rides) =>
    rides.slice(1).flatMap((ride, index) => {
      const previousRide = rides[index];
      return ride.network.id === previousRide.network.id ? [] : [Date.parse(ride.start) - Date.parse(previousRide.end)];
    }),
  );
  expect(networkChangeGaps.length).toBeGreaterThan(0);
  expect(Math.min(...networkChangeGaps)).toBeGreaterThanOrEqual(3 * MINUTE_MS);
});

test('plans to an address, and offers that search again after a restart', async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
  await choosePlace(page, app, 'destination', '1 bd croisette', /^1 Boulevard de la Croisette/);
  await submitSearch(page, app);

  await openPlan(page, app);
  await page.getByRole('button', { name: /Croisette.*from Grasse Centre Ville/ }).click();

  await expect(getItineraryCards(page).first()).toBeVisible();
});

test('keeps the origin while the destination is chosen on the map', async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Grasse Centre Ville');

  await getPlaceField(page, app, 'destination').click();
  await getButton(page, 'Choose on the map').click();
  await getButton(page, app.t('map:choose.confirm')).click();

  await expect(getPlaceField(page, app, 'origin')).toHaveAccessibleName('From, Grasse Centre Ville');
  await expect(getPlaceField(page, app, 'destination')).not.toHaveAccessibleName('To, Where to?');
});

test('Later shows itineraries that the first page did not have', async ({ page, app, feeds }) => {
  const readTimes = async () => (await readCardLabels(page)).map((label) => label.match(/Leave at.*/)[0]);
  await openResults(page, app, getCommute(feeds));
  const firstPage = await readTimes();

  await getButton(page, 'Later').click();

  await expect.poll(async () => (await readTimes()).filter((label) => firstPage.includes(label))).toEqual([]);
});

test('Itinerary detail shows a delay that starts after the search', async ({ page, app, feeds, api }) => {
  const search = { ...getCommute(feeds), timeMode: 'departAt', time: '2026-12-01T08:20:00+01:00' };
  const { itineraries } = await api.post('/plan', search);
  await openResults(page, app, search);
  await getItineraryCards(page).first().click();
  await expect(getButton(page, 'Share')).toBeVisible();

  for (const itinerary of itineraries) feeds.delayTrip(getRides(itinerary).at(-1).tripId, 240);
  await app.advanceClock(31_000);

  await expect(page.getByText('4 min late').last()).toBeVisible();
});

test.describe(() => {
  test.use({ timezoneId: 'America/New_York' });

  test('picks and shows times in the time zone of the region', async ({ page, app }) => {
    await openPlan(page, app);
    await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
    await choosePlace(page, app, 'destination', 'Saint-Philippe');
    await page.getByRole('radio', { name: 'Arrive by' }).click();
    await page.getByRole('button', { name: /^Date and time/ }).click();
    await page.locator('input[type="datetime-local"]').fill('2026-12-02T09:30');
    await getButton(page, 'Done').click();

    const { itineraries } = await submitSearch(page, app);

    await expect(page.getByText(/^Tomorrow, arrive by 0?9:30/)).toBeVisible();
    const latestArrival = Math.max(...itineraries.map(({ arriveAt }) => Date.parse(arriveAt)));
    expect(latestArrival).toBeLessThanOrEqual(Date.parse('2026-12-02T09:30:00+01:00'));
    expect(latestArrival).toBeGreaterThan(Date.parse('2026-12-02T08:30:00+01:00'));
  });
});
