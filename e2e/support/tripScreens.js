import { expect } from './fixtures';
import { openTab, pushScreen } from './navigation';

/** 250 m from Cannes station, and 150 m from the Saint-Philippe stop: a train, then a bus from Antibes. */
export const CANNES = { label: 'Rue d’Antibes', lat: 43.5522, lon: 7.0218, stopId: null };
export const SOPHIA = { label: 'Campus SophiaTech', lat: 43.6192, lon: 7.0764, stopId: null };

export const MINUTE_MS = 60_000;

const SEARCH = { origin: CANNES, destination: SOPHIA, modes: ['bus', 'train'] };

const toPosition = ([lat, lon]) => ({ lat, lon });

export async function openAroundMe({ page, app }) {
  await app.open();
  await openTab(page, app, 'aroundMe');
}

export function getNearbyRows(page) {
  return page.getByRole('button', { name: /min walk/ });
}

/** Opens the detail of the first train-and-bus itinerary from `CANNES` to `SOPHIA` after 08:10. Returns its legs. */
export async function openItinerary({ page, app, api }) {
  const request = { ...SEARCH, timeMode: 'departAt', time: '2026-12-01T08:10:00+01:00' };
  const { itineraries } = await api.post('/plan', request);
  const itinerary = itineraries.find(({ legs }) => legs.map(({ mode }) => mode).join() === 'walk,train,walk,bus,walk');
  await app.open();
  await page.getByRole('tab').first().waitFor();
  await pushScreen(page, 'ItineraryDetail', { itinerary, request, search: SEARCH });

  const [firstWalk, train, transferWalk, bus, lastWalk] = itinerary.legs;
  return { firstWalk, train, transferWalk, bus, lastWalk };
}

export async function startTrip(fixtures) {
  const { page, app } = fixtures;
  const legs = await openItinerary(fixtures);
  await page.getByRole('button', { name: app.t('trip:start') }).click();
  await expect(page.getByText(app.t('trip:goingTo'))).toBeVisible();
  return legs;
}

/** Moves the clock to `delayMs` after `time`, then the rider to `coord`, which is the API's `[lat, lon]`. */
export async function moveRider(app, coord, time, delayMs = 0) {
  await app.setTime(Date.parse(time) + delayMs);
  await app.setPosition(toPosition(coord));
}
