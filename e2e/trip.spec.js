import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';
import { CANNES, MINUTE_MS, moveRider, openItinerary, startTrip } from './support/tripScreens';

test.use({ position: { lat: CANNES.lat, lon: CANNES.lon }, realtime: 'none' });

const expectStep = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();
const listShownTitles = (page) =>
  page.evaluate(() => window.mimosaPreview.notifications.getShown().map(({ title }) => title));
const listScheduledNotifications = (page) => page.evaluate(() => window.mimosaPreview.notifications.getScheduled());
const readActiveLegs = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('mimosa/trips')).state.active.itinerary.legs);

test('rides two legs, accepts the alternative when a delay breaks the transfer, and arrives', async ({
  page,
  app,
  api,
  feeds,
}) => {
  const { train, bus: plannedBus } = await startTrip({ page, app, api });
  await expectStep(page, /^Leave in \d+\smin$/);

  await moveRider(app, train.fromCoord, train.start, -2.5 * MINUTE_MS);
  await expectStep(page, /^Train .+ in 2\smin$/);

  const [firstStop] = train.intermediateStops;
  await moveRider(app, firstStop.coord, firstStop.time);
  await expectStep(page, /^Get off in \d stops$/);

  const delayMs = 14 * MINUTE_MS;
  feeds.delayTrip(train.tripId, delayMs / 1000);
  await moveRider(app, firstStop.coord, firstStop.time, delayMs);
  await expect(page.getByRole('alert')).toContainText('Your connection is at risk');
  await expect(page.getByText('Best alternative from Antibes')).toBeVisible();
  expect(await listShownTitles(page)).toContain('Your connection is at risk');

  await getButton(page, 'Take this route').click();
  await expect(page.getByRole('alert')).toBeHidden();
  const [, keptTrain, , newBus, lastWalk] = await readActiveLegs(page);
  expect(keptTrain.tripId).toBe(train.tripId);
  expect(newBus.tripId).not.toBe(plannedBus.tripId);

  await moveRider(app, train.toCoord, train.end, delayMs);
  await expectStep(page, `Walk to ${newBus.from.name}`);

  await moveRider(app, newBus.fromCoord, newBus.start, -1.5 * MINUTE_MS);
  await expectStep(page, /^Bus .+ in 1\smin$/);

  // Just past the stop before the rider's.
  const lastStop = newBus.intermediateStops.at(-1);
  const approach = lastStop.coord.map((degrees, index) => degrees + (newBus.toCoord[index] - degrees) * 0.3);
  await moveRider(app, lastStop.coord, lastStop.time, -MINUTE_MS / 2);
  await moveRider(app, approach, lastStop.time, 0);
  await expectStep(page, 'Get off at the next stop');
  await expect.poll(() => listShownTitles(page)).toContain('Get ready to get off');

  await moveRider(app, lastWalk.toCoord, lastWalk.end);
  await expectStep(page, 'You’ve arrived');

  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Search')).toBeVisible();
  expect(await listScheduledNotifications(page)).toEqual([]);
});

test('resumes the trip from its banner after a restart without network or position', async ({ page, app, api }) => {
  const { train } = await startTrip({ page, app, api });
  await app.setTime(Date.parse(train.start) + MINUTE_MS);
  await page.addInitScript(() => (window.mimosaPreviewLocation = { permission: 'granted', position: null }));
  await app.setOffline(true);

  await page.reload();
  await page.getByRole('button', { name: /Get off in \d stops/ }).click();

  await expectStep(page, /^Get off in \d stops$/);
  await expect(page.getByText(app.t('trip:caveat.offline'))).toBeVisible();
});

test('moves a leave reminder when the first ride is delayed', async ({ page, app, api, feeds }) => {
  const { firstWalk, train } = await openItinerary({ page, app, api });
  const readLeadMinutes = async () =>
    (await listScheduledNotifications(page)).map(({ timestampMs }) =>
      Math.round((Date.parse(firstWalk.start) - timestampMs) / MINUTE_MS),
    );
  await getButton(page, 'Remind me to leave').dispatchEvent('click');
  await expect.poll(readLeadMinutes).toEqual([5]);

  feeds.delayTrip(train.tripId, 3 * 60);
  await app.advanceClock(MINUTE_MS);

  await expect.poll(readLeadMinutes).toEqual([2]);
});
