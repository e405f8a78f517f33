import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/lib/paths';
import { listAccessibilityViolations, listSmallTargets } from './accessibility';
import { expect, test } from './fixtures';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 8;

/** Takes pictures until two in a row are equal, so that transitions have ended and the map is drawn. */
async function saveStableScreenshot(page, filePath) {
  let previousImage;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    await expect(page.locator('[data-map-idle="false"]:visible')).toHaveCount(0);
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/**
 * Defines a scene of `npm run screenshots`. Each variant is saved as screenshots/NAME.VARIANT.png and checked with
 * axe-core.
 *
 * @param {string} name
 * @param {object} options Test options of fixtures.js.
 * @param {(fixtures: object) => Promise<void>} arrangeScene Brings the app to the state to capture.
 */
export function defineScene(name, options, arrangeScene) {
  test.describe(() => {
    test.use(options);
    test(name, async ({ page, app, feeds, fakeApi, api }, testInfo) => {
      await arrangeScene({ page, app, feeds, fakeApi, api });
      await page.mouse.move(0, 0);
      for (const [variant, colorScheme] of Object.entries(testInfo.project.metadata.colorSchemeByVariant)) {
        await page.emulateMedia({ colorScheme });
        await saveStableScreenshot(page, path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`));
        expect.soft(await listAccessibilityViolations(page), `accessibility violations in ${variant}`).toEqual([]);
      }
      expect(await listSmallTargets(page), 'controls smaller than a touch target').toEqual([]);
    });
  });
}

export { expect };
