import { toStorageItems } from '../../dev/testing/riderData';
import { waitForMap } from '../support/navigation';
import { choosePlace, getItineraryCards, openPlan, submitSearch } from '../support/planScreens';
import { defineScene, expect } from '../support/scenes';

const OPTIONS = { startTime: '2026-12-01T07:21:00+01:00' };

const HOME = { label: 'Avenue Thiers', lat: 43.6618, lon: 6.9268, stopId: null };
const WORK = { label: 'Route des Lucioles', lat: 43.6163, lon: 7.0697, stopId: null };
const CROISETTE = { label: 'Boulevard de la Croisette, Cannes', lat: 43.5513, lon: 7.0178, stopId: null };
const RIDER = {
  ...OPTIONS,
  position: { lat: 43.6205, lon: 6.9735 },
  storage: toStorageItems({
    savedPlaces: { home: HOME, work: WORK },
    recents: [{ id: '1', origin: { isMyLocation: true }, destination: CROISETTE, at: '2026-11-30T17:00:00Z' }],
  }),
};

async function searchCommute(page, app) {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
  await choosePlace(page, app, 'destination', 'St-Philippe');
  await submitSearch(page, app);
  await expect(getItineraryCards(page).first()).toBeVisible();
}

defineScene('real-plan', RIDER, async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'destination', 'St-Philippe');
  await waitForMap(page);
});

defineScene('real-results', OPTIONS, ({ page, app }) => searchCommute(page, app));

defineScene('real-itinerary', OPTIONS, async ({ page, app }) => {
  await searchCommute(page, app);
  await getItineraryCards(page).first().click();
  await waitForMap(page);
});

defineScene('real-itinerary-street-walks', OPTIONS, async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', '250 Rue Albert Einstein');
  await choosePlace(page, app, 'destination', '930 Route des Colles');
  await submitSearch(page, app);
  await getItineraryCards(page).first().click();
  await waitForMap(page);
  // A real click would first scroll the sheet's clipped container, which a phone cannot do.
  await page.getByRole('button', { name: /^\d\d:\d\d, 250 Rue Albert Einstein/ }).dispatchEvent('click');
  await waitForMap(page);
});
