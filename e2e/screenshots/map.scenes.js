import { defineScene, expect } from '../support/scenes';
import { pushScreen, waitForMap } from '../support/navigation';
import { openAroundMe } from '../support/tripScreens';

const CANNES_STATION = { lat: 43.5528, lon: 7.0172 };

function defineAroundMeScene(name, options, textKey) {
  defineScene(`around-me${name}`, options, async ({ page, app }) => {
    await openAroundMe({ page, app });
    await expect(page.getByText(app.t(textKey, { radius: '500 m' })).last()).toBeVisible({ timeout: 20_000 });
    await waitForMap(page);
  });
}

defineAroundMeScene('', { position: CANNES_STATION }, 'nearby:title');
defineAroundMeScene('-not-asked', { location: { permission: 'notAsked' } }, 'nearby:notAsked.title');
defineAroundMeScene('-denied', {}, 'nearby:denied.title');
defineAroundMeScene('-off', { location: { isEnabled: false } }, 'nearby:off.title');
defineAroundMeScene('-no-fix', { location: { permission: 'granted' } }, 'nearby:noFix.title');
defineAroundMeScene('-no-stop', { position: { lat: 43.635, lon: 7.07 } }, 'nearby:empty.title');
defineAroundMeScene('-outside', { position: { lat: 48.857, lon: 2.352 } }, 'nearby:outside.title');
defineAroundMeScene(
  '-approximate',
  { position: CANNES_STATION, location: { isApproximate: true } },
  'nearby:approximate.title',
);

defineScene('around-me-offline', { position: CANNES_STATION }, async ({ page, app }) => {
  await openAroundMe({ page, app });
  await page.getByText(app.t('nearby:title', { radius: '500 m' })).waitFor();
  await app.setOffline(true);
  await waitForMap(page);
});

defineScene('around-me-loading', { position: CANNES_STATION }, async ({ page, app }) => {
  await page.route(`${app.apiUrl}/timetable/bundle`, () => {});
  await openAroundMe({ page, app });
  await waitForMap(page);
});

for (const [name, query, expectedText] of [
  ['around-me-search', 'gare', () => 'Gare de Biot'],
  ['around-me-search-empty', 'zzzz', (app) => app.t('nearby:noMatch.title')],
]) {
  defineScene(name, {}, async ({ page, app }) => {
    await openAroundMe({ page, app });
    await page.getByRole('searchbox', { name: app.t('nearby:search') }).fill(query);
    await expect(page.getByText(expectedText(app)).first()).toBeVisible();
  });
}

for (const [name, position] of [
  ['choose-on-map', CANNES_STATION],
  ['choose-on-map-without-location', null],
]) {
  defineScene(name, { position }, async ({ page, app }) => {
    await app.open();
    await page.getByText(app.t('plan:sampleData')).waitFor();
    await pushScreen(page, 'ChooseOnMap', { target: 'destination' });
    await expect(page.getByRole('button', { name: app.t('map:choose.confirm') })).toBeVisible();
    await waitForMap(page);
  });
}
