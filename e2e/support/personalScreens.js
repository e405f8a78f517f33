/** Data and actions shared by the tests and scenes of Alerts, Favorites and Settings. */
import { createLineFavorite, createRouteFavorite, createStopFavorite } from '../../dev/testing/riderData';
import { expect } from './fixtures';
import { getButton, openTab } from './navigation';
import { getItineraryCards } from './planScreens';

const PAN_ACTIVATION_WAIT_MS = 150;

export const GRASSE_TO_SOPHIA = {
  origin: { label: 'Grasse Centre Ville', lat: 43.6598, lon: 6.9236, stopId: 'sillages:grasse-centre-ville' },
  destination: { label: 'Saint-Philippe', lat: 43.6172, lon: 7.0747, stopId: 'envibus:saint-philippe' },
};

export const MANDELIEU_TO_CANNES = {
  origin: { label: 'Mandelieu Centre', lat: 43.5464, lon: 6.9381, stopId: 'palmbus:mandelieu-centre' },
  destination: { label: 'Hôtel de Ville', lat: 43.5513, lon: 7.0128, stopId: 'palmbus:hotel-de-ville' },
};

export const SAMPLE_FAVORITES = [
  createStopFavorite('envibus:saint-philippe', 'Saint-Philippe', 'Campus'),
  createStopFavorite('palmbus:hotel-de-ville', 'Hôtel de Ville'),
  createLineFavorite('palmbus:2', 'Line 2', 'La Bocca'),
  createLineFavorite('envibus:99', 'Lycée Jacques Dolle'),
  createRouteFavorite('Grasse → Sophia', GRASSE_TO_SOPHIA),
];

export function getFavorite(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
}

export async function openSettings(page, app) {
  await getButton(page, app.t('common:settings')).click();
  await expect(page.getByText(app.t('settings:walkSpeed.title'))).toBeVisible();
}

/** Presses the centre of `locator` and moves the pointer by `x` and `y`, without releasing it. */
export async function startDrag(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 15 });
}

/** Lifts a favorite with a long press on `locator` and moves it down by `distanceDp`, without releasing it. */
export async function dragFavorite(page, locator, distanceDp) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  // The row grows once it is lifted, and the pan gesture activates just after that.
  await expect.poll(() => locator.boundingBox()).not.toEqual(box);
  await page.waitForTimeout(PAN_ACTIVATION_WAIT_MS);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distanceDp, { steps: 30 });
}

export function dragFirstFavorite(page, distanceDp) {
  return dragFavorite(page, page.getByTestId('drag-handle').first(), distanceDp);
}

export async function swipeLeft(page, locator) {
  await startDrag(page, locator, { x: -130 });
  await page.mouse.up();
}

/** Runs the favorite route `label`, and returns the first itinerary's card. */
export async function planFavoriteRoute(page, app, label) {
  await openTab(page, app, 'favorites');
  await getFavorite(page, label).click();
  return getItineraryCards(page).first();
}

/** Makes storage throw as it does on a full phone. */
export async function fillStorage(page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
}
