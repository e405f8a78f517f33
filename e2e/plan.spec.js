import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';
import {
  choosePlace,
  getItineraryCards,
  getPlaceField,
  listRides,
  openPlan,
  openResults,
  readCardLabels,
  submitSearch,
  getStopPlace,
  getCommute,
} from './support/planScreens';

test.use({ realtime: 'none' });

test.describe(() => {
  test.use({ preferences: { stepFreeOnly: true } });

  test('offers unconfirmed routes when the access of a stop is unknown', async ({ page, app, feeds }) => {
    await openResults(page, app, {
      ...getCommute(feeds),
      destination: getStopPlace(feeds, 'envibus', 'Font de Cine'),
    });
    await expect(page.getByText('No step-free route')).toBeVisible();

    await getButton(page, 'Show unconfirmed routes').click();

    await expect(getItineraryCards(page).first()).toHaveAccessibleName(/Access unknown/);
  });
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

  for (const itinerary of itineraries) feeds.delayTrip(listRides(itinerary).at(-1).tripId, 240);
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

test('keeps the itineraries when the connection drops, and pages again when it returns', async ({
  page,
  app,
  feeds,
}) => {
  await openResults(page, app, getCommute(feeds));
  const cardCount = (await readCardLabels(page)).length;

  await app.setOffline(true);
  await expect(getButton(page, 'Later')).toBeDisabled();
  await expect(getItineraryCards(page)).toHaveCount(cardCount);

  await app.setOffline(false);
  await expect(getButton(page, 'Later')).toBeEnabled();
});

test('a double tap on Search opens Results once', async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
  await choosePlace(page, app, 'destination', 'Saint-Philippe');

  await getButton(page, 'Search').evaluate((button) => [button.click(), button.click()]);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Search')).toBeVisible();
});
