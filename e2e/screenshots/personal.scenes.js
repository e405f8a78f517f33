import bundle from '../../dev/fake-api/responses/bundle.json';
import { createRouteFavorite, createStopFavorite, toStorageItems } from '../../dev/testing/riderData';
import { MINUTE_MS } from '../../src/config/constants';
import { getButton, openTab, pushScreen } from '../support/navigation';
import {
  dragFirstFavorite,
  fillStorage,
  getFavorite,
  GRASSE_TO_SOPHIA,
  openSettings,
  planFavoriteRoute,
  SAMPLE_FAVORITES,
  startDrag,
  swipeLeft,
} from '../support/personalScreens';
import { defineScene, expect } from '../support/scenes';

const EDEN_ROC = { label: 'Eden Roc', lat: 43.5483, lon: 7.1213, stopId: 'envibus:eden-roc' };
const WITH_FAVORITES = { storage: toStorageItems({ favorites: SAMPLE_FAVORITES }) };

const expectText = (page, app, key) =>
  expect(page.getByText(app.t(key)).filter({ visible: true }).first()).toBeVisible();
const scrollToText = (page, app, key) =>
  page.getByText(app.t(key), { exact: true }).evaluate((element) => element.scrollIntoView({ block: 'center' }));

function defineTabScene(tabName, name, options, arrangeScene) {
  defineScene(name, options, async (fixtures) => {
    await fixtures.app.open();
    await openTab(fixtures.page, fixtures.app, tabName);
    await arrangeScene(fixtures);
  });
}

function defineSettingsScene(name, options, arrangeScene) {
  defineTabScene('favorites', name, options, async (fixtures) => {
    await openSettings(fixtures.page, fixtures.app);
    // The installed timetable adds a row for each network, which would undo a scroll.
    await expect(fixtures.page.getByText('Sillages', { exact: true })).toBeVisible();
    await arrangeScene(fixtures);
  });
}

defineTabScene('alerts', 'alerts', {}, ({ page }) => expect(page.getByText('Palm Bus').nth(1)).toBeVisible());

defineTabScene('alerts', 'alerts-empty', { realtime: 'none' }, ({ page, app }) =>
  expectText(page, app, 'alerts:empty.title'),
);

defineTabScene('alerts', 'alerts-no-favorites', {}, async ({ page, app }) => {
  await page.getByRole('checkbox', { name: app.t('alerts:filters.favorites') }).click();
  await expectText(page, app, 'alerts:noFavorites.message');
});

defineTabScene('alerts', 'alerts-offline', {}, async ({ page, app }) => {
  await expect(page.getByText('Palm Bus').nth(1)).toBeVisible();
  await app.setOffline(true);
  await expectText(page, app, 'alerts:offline.title');
});

for (const [name, response, textKey] of [
  ['alerts-loading', { hang: true }, 'alerts:filters.all'],
  ['alerts-error', { status: 500 }, 'alerts:error.title'],
]) {
  defineScene(name, { backend: 'fake' }, async ({ page, app, fakeApi }) => {
    fakeApi.setResponse('GET /alerts', response);
    await app.open();
    await openTab(page, app, 'alerts');
    await expectText(page, app, textKey);
  });
}

defineScene('alerts-first-launch-offline', {}, async ({ page, app }) => {
  await app.setOffline(true);
  await app.open();
  await openTab(page, app, 'alerts');
  await expectText(page, app, 'alerts:offline.message');
});

defineTabScene('alerts', 'alerts-refresh-failed', {}, async ({ page, app }) => {
  await expect(page.getByText('Palm Bus').nth(1)).toBeVisible();
  await page.route(`${app.apiUrl}/alerts`, (route) => route.fulfill({ status: 429 }));
  await app.advanceClock(2 * MINUTE_MS);
  await expectText(page, app, 'alerts:stale.title');
});

defineScene('alerts-no-feed', { backend: 'fake' }, async ({ page, app, fakeApi }) => {
  const networks = bundle.networks.map((network) => ({ ...network, hasAlerts: network.id !== 'envibus' }));
  fakeApi.setResponse('GET /timetable/bundle', { body: { ...bundle, networks } });
  await app.open();
  await openTab(page, app, 'alerts');
  await page.getByRole('checkbox', { name: 'Envibus' }).click();
  await expectText(page, app, 'alerts:noFeedTitle');
});

defineTabScene('alerts', 'alert-detail', {}, async ({ page, app }) => {
  await page.getByRole('checkbox', { name: 'Envibus' }).click();
  await page.getByRole('button', { name: /Super Antibes/ }).click();
  await expectText(page, app, 'alerts:detail.start');
});

defineScene('alert-detail-unknown', {}, async ({ page, app }) => {
  await app.open('/?link=mimosa://alert/unknown');
  await expectText(page, app, 'alerts:ended.title');
});

defineTabScene('favorites', 'favorites-empty', {}, ({ page, app }) => expectText(page, app, 'favorites:empty.title'));

function defineFavoritesScene(name, arrangeScene = () => {}) {
  defineTabScene('favorites', name, WITH_FAVORITES, async (fixtures) => {
    await expect(fixtures.page.getByRole('group', { name: /^(Line|Ligne) / }).nth(1)).toBeVisible();
    await arrangeScene(fixtures);
  });
}

defineFavoritesScene('favorites');

defineFavoritesScene('favorites-lines', async ({ page, app }) => {
  // The list mounts its last rows as it scrolls.
  await page
    .getByRole('heading', { name: app.t('favorites:sections.line') })
    .evaluate((element) => element.scrollIntoView());
  await scrollToText(page, app, 'favorites:noLongerServed');
});

defineFavoritesScene('favorites-drag', ({ page }) => dragFirstFavorite(page, 110));

defineFavoritesScene('favorites-expired-timetable', async ({ page, app }) => {
  await app.setOffline(true);
  await page.clock.setSystemTime('2028-01-10T08:00:00+01:00');
  await expectText(page, app, 'timetable:noTimetable.title');
});

defineTabScene(
  'favorites',
  'favorites-night',
  {
    storage: toStorageItems({
      favorites: [createStopFavorite('envibus:biot-village', 'Biot Village'), ...SAMPLE_FAVORITES],
    }),
    startTime: '2026-12-01T23:50:00+01:00',
  },
  ({ page, app }) => expectText(page, app, 'common:days.tomorrow'),
);

defineFavoritesScene('favorites-offline', ({ app }) => app.setOffline(true));

defineFavoritesScene('favorites-undo', async ({ page, app }) => {
  await swipeLeft(page, getFavorite(page, 'Campus'));
  await expectText(page, app, 'common:actions.undo');
});

defineFavoritesScene('favorites-swipe', ({ page }) => startDrag(page, getFavorite(page, 'Campus'), { x: -90 }));

defineFavoritesScene('favorites-menu', ({ page, app }) =>
  getButton(page, app.t('favorites:edit', { label: 'Campus' })).click(),
);

async function typeLongName({ page, app }) {
  await getButton(page, app.t('favorites:edit', { label: 'Campus' })).click();
  await getButton(page, app.t('favorites:commands.rename')).click();
  await page.getByRole('textbox').fill('Campus SophiaTech, entrée route des Colles');
}

defineFavoritesScene('favorites-rename', typeLongName);

defineFavoritesScene('favorites-discard', async ({ page, app }) => {
  await typeLongName({ page, app });
  await getButton(page, app.t('common:actions.close')).click({ position: { x: 10, y: 10 } });
  await expectText(page, app, 'favorites:discard.title');
});

defineTabScene('favorites', 'favorites-unreadable', { storage: { 'mimosa/favorites': '{' } }, ({ page, app }) =>
  expectText(page, app, 'settings:storage.damagedRecord.message'),
);

defineScene(
  'tickets',
  {
    storage: toStorageItems({
      favorites: [createRouteFavorite('Antibes', { ...GRASSE_TO_SOPHIA, destination: EDEN_ROC })],
    }),
  },
  async ({ page, app }) => {
    await app.open();
    await (await planFavoriteRoute(page, app, 'Antibes')).click();
    await getButton(page, app.t('tickets:buy')).click();
    await expectText(page, app, 'tickets:choice.title');
  },
);

defineSettingsScene('settings', {}, () => {});

defineSettingsScene('settings-privacy', {}, ({ page, app }) => scrollToText(page, app, 'settings:deleteData.title'));

defineSettingsScene('settings-about', {}, ({ page, app }) => scrollToText(page, app, 'settings:version'));

defineSettingsScene('settings-modes', {}, ({ page, app }) =>
  page.getByText(app.t('settings:defaultModes.title')).click(),
);

defineSettingsScene('settings-theme', {}, ({ page, app }) => page.getByText(app.t('settings:theme.title')).click());

defineSettingsScene('settings-notifications-denied', {}, async ({ page, app }) => {
  await page.evaluate(() => window.mimosaPreview.notifications.setPermissionAnswer('denied'));
  await page.getByRole('switch', { name: app.t('settings:notifications.title') }).click();
  await scrollToText(page, app, 'settings:notifications.deniedTitle');
});

defineSettingsScene('settings-delete', {}, ({ page, app }) =>
  getButton(page, app.t('settings:deleteData.title')).click(),
);

defineSettingsScene('settings-deletion-pending', {}, async ({ page, app }) => {
  await app.setOffline(true);
  await page.getByText(app.t('settings:deletionRequest.title')).click();
  await scrollToText(page, app, 'settings:deletionRequest.pendingTitle');
});

defineSettingsScene('settings-storage-full', {}, async ({ page, app }) => {
  await fillStorage(page);
  await page.getByRole('radio').first().click();
  await expectText(page, app, 'settings:storage.writeFailure.message');
});

defineSettingsScene('settings-sources', {}, async ({ page, app }) => {
  await getButton(page, app.t('settings:dataSources.title')).click();
  await expectText(page, app, 'settings:dataSources.region');
});

defineTabScene('favorites', 'crash', {}, async ({ page, app }) => {
  app.expectConsoleError(/TypeError/);
  // The screen throws without its params.
  await pushScreen(page, 'LineDetail');
  await expectText(page, app, 'common:crash.title');
});
