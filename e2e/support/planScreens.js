import { expect } from './fixtures';
import { getButton, pushScreen } from './navigation';

const startsWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

export function getStopPlace(feeds, networkId, stopName) {
  const { id, name, lat, lon } = feeds.getStop(networkId, stopName);
  return { label: name, lat, lon, stopId: id };
}

/** Returns the search from Grasse to Sophia Antipolis in the sample region. */
export function getCommute(feeds) {
  return {
    origin: getStopPlace(feeds, 'sillages', 'Grasse Centre Ville'),
    destination: getStopPlace(feeds, 'envibus', 'Saint-Philippe'),
  };
}

/** Locates the Plan field of `target`, which is 'origin' or 'destination'. */
export function getPlaceField(page, app, target) {
  return page.getByRole('button', { name: startsWith(`${app.t(`plan:fields.${target}.label`)},`) });
}

/** Types `text` into a Plan field and taps the first suggestion whose label matches `suggestion`. */
export async function choosePlace(page, app, target, text, suggestion = startsWith(text)) {
  await getPlaceField(page, app, target).click();
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: suggestion }).first().click();
}

export function getItineraryCards(page) {
  return page.getByRole('button', { name: /(Leave at|Départ à) \d/ });
}

export async function readCardLabels(page) {
  await expect(getItineraryCards(page).first()).toBeVisible();
  return getItineraryCards(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));
}

export function listRides(itinerary) {
  return itinerary.legs.filter((leg) => leg.tripId);
}

/** Taps Search and returns the body of the response. */
export async function submitSearch(page, app) {
  const response = page.waitForResponse((each) => each.url().endsWith('/plan') && each.request().method() === 'POST');
  await getButton(page, app.t('plan:search')).click();
  return (await response).json();
}

export async function openPlan(page, app) {
  await app.open();
  await expect(getButton(page, app.t('plan:search'))).toBeVisible();
}

/** Opens Results for `search`, as a favorite route does. */
export async function openResults(page, app, search) {
  await openPlan(page, app);
  await pushScreen(page, 'Results', { search });
}
