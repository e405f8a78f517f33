import { MINUTE_MS } from '../src/config/constants';
import { expect, test } from './support/fixtures';
import { getButton, pushScreen } from './support/navigation';
import { getDepartures, moveToTenMinutesBeforeTrip, openLine, openLines, openStop } from './support/timetableScreens';

const STOP_ID = 'palmbus:hotel-de-ville';

test.use({ realtime: 'none' });

test('the socket delivers a cancellation while polling fails', async ({ page, app, feeds }) => {
  await page.route(/\/departures\?/, (route) => route.abort());
  await openStop(page, app, STOP_ID);
  await expect(getDepartures(page)).toHaveCount(10);

  feeds.cancelTrip(feeds.listDepartures(STOP_ID)[4].tripId);
  await app.pollFeeds();

  await expect(getDepartures(page, 'Cancelled')).toBeVisible();
});

test('a cancellation survives an offline restart', async ({ page, app, feeds }) => {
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
    const trip = await moveToTenMinutesBeforeTrip(app, feeds, STOP_ID);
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

test("a toast leaves the buttons of a stop's footer uncovered", async ({ page, app }) => {
  await openStop(page, app, STOP_ID);
  await getButton(page, 'Add stop to favorites').click();

  const toastBox = await page.getByText('Added to favorites').boundingBox();
  const buttonBox = await getButton(page, 'Go here').boundingBox();

  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});
