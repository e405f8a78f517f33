import { waitForMap } from '../support/navigation';
import { defineScene, expect } from '../support/scenes';
import { getDepartures, openLine, openLines, openStop } from '../support/timetableScreens';

const LINE_SCENES = [
  { name: 'real-line-loop', lineId: 'palmbus:21', view: 'stops' },
  { name: 'real-line-loop-map', lineId: 'palmbus:21', view: 'map' },
  { name: 'real-line-short-runs', lineId: 'palmbus:22', view: 'stops' },
  { name: 'real-line-short-runs-timetable', lineId: 'palmbus:22', view: 'timetable' },
  { name: 'real-line-busiest-timetable', lineId: 'palmbus:1', view: 'timetable' },
  { name: 'real-line-reservation', lineId: 'palmbus:PAD13', view: 'stops' },
];

defineScene('real-lines', {}, async ({ page, app }) => {
  await openLines(page, app);
});

defineScene('real-lines-trains', {}, async ({ page, app }) => {
  await openLines(page, app);
  await page.getByRole('radio', { name: 'TER' }).click();
});

for (const { name, lineId, view } of LINE_SCENES) {
  defineScene(name, {}, async ({ page, app }) => {
    await openLine(page, app, lineId, view);
  });
}

defineScene('real-stop-busiest', {}, async ({ page, app }) => {
  await openStop(page, app, 'palmbus:S_GSNF0A');
  await expect(getDepartures(page)).toHaveCount(10);
});

defineScene('real-departure-train', {}, async ({ page, app, api }) => {
  const { stops } = await api.get('/timetable/bundle');
  const station = stops.find(({ networkId, name }) => networkId === 'ter' && name === 'Antibes');
  await openStop(page, app, station.id);
  await getDepartures(page).first().click();
  await waitForMap(page);
});
