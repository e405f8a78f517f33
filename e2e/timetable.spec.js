import { expect, test } from './support/fixtures';
import { getDepartures, openLine, openLines, openStop, pushScreen } from './support/timetableScreens';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const STOP_ID = 'palmbus:hotel-de-ville';

test.use({ realtime: 'none' });

/** Returns a trip of line A, and moves the clock to just over 10 minutes before it leaves STOP_ID. */
async function moveToTenMinutesBeforeTrip(app, feeds) {
  const trip = feeds.listDepartures(STOP_ID, { lineId: 'palmbus:A' })[4];
  await app.setTime(trip.time.getTime() - 10 * MINUTE_MS - 55 * SECOND_MS);
  return trip;
}

/** Leaves the app with polling alone, as behind a proxy that refuses WebSockets. */
const refuseSockets = (page) => page.routeWebSocket(/realtime/, (socket) => socket.close());

test('acceptance check 2: a 4 min delay on a trip in 10 min shows "14 min", marked live', async ({
  page,
  app,
  feeds,
}) => {
  await refuseSockets(page);
  await openStop(page, app, STOP_ID);
  const trip = await moveToTenMinutesBeforeTrip(app, feeds);
  await expect(getDepartures(page, `${trip.headsign}, in 10 minutes, scheduled`)).toBeVisible();

  feeds.delayTrip(trip.tripId, 240);
  await app.advanceClock(30 * SECOND_MS);

  const row = getDepartures(page, '4 min late');
  await expect(row).toContainText('14 min');
  await expect(row).toContainText('Live');
});

test('acceptance check 3: an unreachable realtime feed gives scheduled times and no dialog', async ({
  page,
  app,
  feeds,
}) => {
  feeds.delayTrip(feeds.listDepartures(STOP_ID)[3].tripId, 240);
  await app.pollFeeds();
  feeds.setReachable(false);
  await app.advanceClock(121 * SECOND_MS);

  const response = page.waitForResponse(/\/departures\?/);
  await openStop(page, app, STOP_ID);
  await response;

  await expect(page.getByText(/^Updated/)).toBeVisible();
  await expect(getDepartures(page).filter({ hasText: 'scheduled' })).toHaveCount(10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance check 10: offline, Plan disables Search while Lines and timetables open', async ({ page, app }) => {
  await openLines(page, app);
  await app.setOffline(true);
  await page.reload();

  await expect(page.getByText("You're offline — showing scheduled times")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeDisabled();

  await page.getByRole('tab', { name: 'Lines' }).click();
  await page
    .getByRole('button', { name: /Antibes les Pins/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Timetable' }).click();
  await expect(page.getByRole('button', { name: /^Next departure\. Leaves Antibes les Pins at 08:/ })).toBeInViewport();
});

test('the socket brings a cancellation while polling fails', async ({ page, app, feeds }) => {
  await page.route(/\/departures\?/, (route) => route.abort());
  await openStop(page, app, STOP_ID);
  await expect(getDepartures(page)).toHaveCount(10);

  feeds.cancelTrip(feeds.listDepartures(STOP_ID)[4].tripId);
  await app.pollFeeds();

  await expect(getDepartures(page, 'Cancelled')).toBeVisible();
});

test('a cancellation survives a restart without signal', async ({ page, app, feeds }) => {
  feeds.cancelTrip(feeds.listDepartures(STOP_ID)[7].tripId);
  await app.pollFeeds();
  await openStop(page, app, STOP_ID);
  await expect(getDepartures(page, 'Cancelled')).toBeVisible();

  await app.setOffline(true);
  await app.advanceClock(3 * MINUTE_MS);
  await openStop(page, app, STOP_ID);

  await expect(getDepartures(page, 'Cancelled')).toBeVisible();
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("countdowns follow the server's clock when the phone is 4 min fast", async ({ page, app, feeds }) => {
    const trip = await moveToTenMinutesBeforeTrip(app, feeds);
    await page.clock.fastForward(4 * MINUTE_MS);
    await openStop(page, app, STOP_ID);
    await expect(getDepartures(page, `${trip.headsign}, in 10 minutes`)).toBeVisible();
  });

  test("the grid shows the region's times", async ({ page, app }) => {
    await openLine(page, app, 'sillages:A', 'timetable');
    await expect(page.getByRole('button', { name: /^Next departure\. .* at 08:01,/ })).toBeInViewport();
  });
});

test("a departure opens its trip with the delay at the trip's later stops", async ({ page, app, feeds }) => {
  feeds.delayTrip(feeds.listDepartures(STOP_ID, { lineId: 'palmbus:A' })[0].tripId, 240);
  await app.pollFeeds();
  await openStop(page, app, STOP_ID);

  await getDepartures(page, '4 min late').click();

  await expect(page.getByRole('button', { name: /^(?!Line|Hôtel).*, Live, 4 min late$/ }).first()).toBeVisible();
});

test('the daily check downloads nothing when the version is unchanged', async ({ page, app }) => {
  await openLines(page, app);
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));

  const response = page.waitForResponse(`${app.apiUrl}/timetable/version`);
  await app.advanceClock(24 * 60 * MINUTE_MS);
  await response;
  await pushScreen(page, 'StopDepartures', { stopId: STOP_ID });
  await expect(getDepartures(page).first()).toBeVisible();

  expect(paths.filter((path) => path.startsWith('/timetable/'))).toEqual(['/timetable/version']);
});
