import { expect, test } from './support/fixtures';
import { pushScreen } from './support/navigation';
import { getDepartures, openLine, openLines } from './support/timetableScreens';

const BUSIEST_STOP_ID = 'palmbus:S_GSNF0A';

/** Returns the stop names of the open line, in the order of its list. */
async function listStopNames(page) {
  const rows = page.getByTestId('lineStops').getByRole('button');
  await expect(rows.first()).toBeVisible();
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel.split(', ')[0]));
}

test('the loop of Palm Bus 21 starts and ends at the same stop', async ({ page, app }) => {
  await openLine(page, app, 'palmbus:21');
  const names = await listStopNames(page);
  expect([names[0], names.at(-1)]).toEqual(['Hôtel de Ville Pantiero', 'Hôtel de Ville Pantiero']);
});

test('the short and full runs of Palm Bus 22 merge without a repeated stop', async ({ page, app }) => {
  await openLine(page, app, 'palmbus:22');
  const names = await listStopNames(page);
  expect(names).toHaveLength(39);
  expect(names).toEqual([...new Set(names)]);
});

test('the grid of Palm Bus 22 opens on times when its next trips are short runs', async ({ page, app }) => {
  await openLine(page, app, 'palmbus:22', 'timetable');
  await expect(
    page
      .getByRole('button', { name: /^Next departure/ })
      .getByText('08:48')
      .first(),
  ).toBeInViewport();
});

test("offline departures at the busiest stop are the server's", async ({ page, app, api }) => {
  await openLines(page, app);
  await app.setOffline(true);
  await pushScreen(page, 'StopDepartures', { stopId: BUSIEST_STOP_ID });
  await expect(getDepartures(page)).toHaveCount(10);
  await expect(async () => {
    const { departures } = await api.get('/departures', { stopId: BUSIEST_STOP_ID });
    await expect(getDepartures(page)).toContainText(
      departures.map((departure) => departure.headsign),
      { timeout: 1000 },
    );
  }).toPass();
});
