import { defineScene, expect } from '../support/scenes';
import { waitForMap } from '../support/navigation';
import { openAroundMe } from '../support/tripScreens';

for (const [name, position] of [
  ['around-me-real-cannes', { lat: 43.5528, lon: 7.0172 }],
  ['around-me-real-sophia', { lat: 43.6163, lon: 7.0697 }],
]) {
  defineScene(name, { position }, async ({ page, app }) => {
    await openAroundMe({ page, app });
    await expect(page.getByText(app.t('nearby:title', { radius: '500 m' }))).toBeVisible();
    await waitForMap(page);
  });
}
