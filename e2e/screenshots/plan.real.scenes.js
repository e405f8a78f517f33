import { choosePlace, getItineraryCards, openPlan, submitSearch } from '../support/planScreens';
import { defineScene, expect } from '../support/scenes';
import { waitForMap } from '../support/timetableScreens';

const OPTIONS = { startTime: '2026-12-01T07:21:00+01:00' };

async function searchCommute(page, app) {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'Grasse Centre Ville');
  await choosePlace(page, app, 'destination', 'St-Philippe');
  await submitSearch(page, app);
  await expect(getItineraryCards(page).first()).toBeVisible();
}

defineScene('real-results', OPTIONS, ({ page, app }) => searchCommute(page, app));

defineScene('real-itinerary', OPTIONS, async ({ page, app }) => {
  await searchCommute(page, app);
  await getItineraryCards(page).first().click();
  await waitForMap(page);
});
