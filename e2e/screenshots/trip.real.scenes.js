import { pushScreen, waitForMap } from '../support/navigation';
import { openPlan } from '../support/planScreens';
import { defineScene, expect } from '../support/scenes';
import { moveRider } from '../support/tripScreens';

const SEARCH = {
  origin: { label: 'Rue Albert Einstein', lat: 43.6146, lon: 7.0526, stopId: null },
  destination: { label: 'Route des Colles', lat: 43.6159, lon: 7.0727, stopId: null },
  modes: ['bus'],
};

/** Starts a trip across Sophia Antipolis, and returns its first ride. */
async function startSophiaTrip({ page, app, api }) {
  const { itineraries } = await api.post('/plan', SEARCH);
  const itinerary = itineraries.find(({ legs }) => legs[1]?.intermediateStops.length > 1);
  await openPlan(page, app);
  await pushScreen(page, 'ItineraryDetail', { itinerary, request: SEARCH, search: SEARCH });
  await page.getByRole('button', { name: app.t('trip:start') }).click();
  await expect(page.getByText(app.t('trip:goingTo'))).toBeVisible();
  await waitForMap(page);
  return itinerary.legs[1];
}

const OPTIONS = { position: { lat: SEARCH.origin.lat, lon: SEARCH.origin.lon } };

defineScene('real-trip-leaving', OPTIONS, async (fixtures) => {
  await startSophiaTrip(fixtures);
});

defineScene('real-trip-riding', OPTIONS, async (fixtures) => {
  const [{ coord, time }] = (await startSophiaTrip(fixtures)).intermediateStops;
  await moveRider(fixtures.app, coord, time);
  await waitForMap(fixtures.page);
});
