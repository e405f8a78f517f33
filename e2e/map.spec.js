import { expect, test } from './support/fixtures';
import { getButton, waitForMap } from './support/navigation';
import { getPlaceField, openPlan } from './support/planScreens';
import { getNearbyRows, openAroundMe } from './support/tripScreens';

const CANNES = { lat: 43.5528, lon: 7.0172 };

const readLocationState = (page) => page.evaluate(() => window.mimosaPreview.location.getState());

async function getMapCenter(page) {
  await waitForMap(page);
  const { x, y, width, height } = await page.locator('[data-map-idle]:visible').last().boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.describe('with location granted in Cannes', () => {
  test.use({ position: CANNES });

  test('lists a bike station with its free bikes and docks', async ({ page, app }) => {
    await openAroundMe({ page, app });

    await expect(
      getNearbyRows(page)
        .filter({ hasText: /\d+ bikes · \d+ free docks/ })
        .first(),
    ).toBeVisible();
  });

  test('opens the departures of a tapped stop', async ({ page, app }) => {
    await openAroundMe({ page, app });

    await getNearbyRows(page)
      .filter({ hasText: 'Hôtel de Ville', hasNotText: /bikes?/ })
      .click();

    await expect(page.getByRole('heading', { name: 'Hôtel de Ville' })).toBeVisible();
  });

  test('draws the map and lists the stops offline', async ({ page, app }) => {
    await openPlan(page, app);
    await page.getByText(app.t('plan:sampleData')).waitFor();
    await app.setOffline(true);

    await page.getByRole('tab', { name: 'Around me' }).click();

    await expect(getNearbyRows(page).first()).toBeVisible();
    await waitForMap(page);
  });

  test('sets the destination to a point chosen on the map', async ({ page, app }) => {
    await openPlan(page, app);
    await page.getByText(app.t('plan:sampleData')).waitFor();
    await getPlaceField(page, app, 'destination').click();
    await page.getByRole('button', { name: 'Choose on the map' }).click();

    // At street zoom, the Hôtel de Ville stop is 200 px west and 90 px south of the rider.
    const { x, y } = await getMapCenter(page);
    await page.mouse.move(x - 100, y);
    await page.mouse.down();
    await page.mouse.move(x + 100, y - 90, { steps: 5 });
    // A pause before the release prevents inertia.
    await page.waitForTimeout(300);
    await page.mouse.up();
    await expect(page.getByText('Near Hôtel de Ville')).toBeVisible();
    await getButton(page, 'Choose this point').click();

    await expect(getPlaceField(page, app, 'destination')).toContainText('Near Hôtel de Ville');
  });
});

test.describe('before location has been asked', () => {
  test.use({ position: CANNES, location: { permission: 'notAsked' } });

  test('prompts only when the rider asks for nearby stops', async ({ page, app }) => {
    await openAroundMe({ page, app });
    await getButton(page, 'Use my location').waitFor();
    expect(await readLocationState(page)).toMatchObject({ promptCount: 0, watcherCount: 0 });

    await getButton(page, 'Use my location').click();

    await expect(getNearbyRows(page).first()).toBeVisible();
    expect(await readLocationState(page)).toMatchObject({ promptCount: 1 });
  });
});
