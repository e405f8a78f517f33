/** Locators and actions that apply to any screen. */
import { expect } from './fixtures';

const MAP_TIMEOUT_MS = 30_000;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** `name` is a key of `common:tabs`, such as 'aroundMe'. */
export async function openTab(page, app, name) {
  await page.getByRole('tab', { name: app.t(`common:tabs.${name}`) }).click();
}

/** Opens a screen by its route, as a link would. */
export function pushScreen(page, name, params) {
  return page.evaluate((route) => window.mimosaPreview.navigationRef.navigate(...route), [name, params]);
}

export function waitForMap(page) {
  return expect(page.locator('[data-map-idle="true"]:visible').last()).toBeVisible({ timeout: MAP_TIMEOUT_MS });
}
