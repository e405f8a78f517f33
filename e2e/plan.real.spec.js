import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';
import { choosePlace, getItineraryCards, openPlan, submitSearch } from './support/planScreens';

test.use({ startTime: '2026-12-01T07:21:00+01:00' });

test('plans Grasse Centre Ville to St-Philippe across networks', async ({ page, app }) => {
  await openPlan(page, app);
  await choosePlace(page, app, 'origin', 'grasse centre ville', /^Grasse Centre Ville/);
  await choosePlace(page, app, 'destination', 'saint philippe', /^St-Philippe/);

  const { itineraries } = await submitSearch(page, app);
  await expect(getItineraryCards(page)).toHaveCount(itineraries.length);
  await getItineraryCards(page).first().click();
  await getButton(page, 'Share').click();

  for (const { legs } of itineraries) {
    expect(new Set(legs.filter((leg) => leg.network).map((leg) => leg.network.id)).size).toBeGreaterThanOrEqual(2);
  }
  const [sharedText] = await page.evaluate(() => window.mimosaPreview.sharedTexts);
  expect(sharedText).toMatch(/^Grasse Centre Ville → St-Philippe\nTuesday 1 December, .*\(Envibus\)/s);
});
