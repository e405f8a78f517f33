import { createTestPlatform } from '../../../../dev/testing/createTestPlatform';
import { createAlert, createLineFavorite, createStopFavorite } from '../../../../dev/testing/riderData';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { createNotifications } from '../../../../dev/testing/standins/notifications';
import { DAY_MS } from '../../../config/constants';
import { ALERT_REFRESH_TASK, defineAlertRefreshTask } from '../alertRefreshTask';
import { markAlertsAsSeen } from '../seenAlerts';

const rider = setUpRiderPlatform();
const STRIKE = createAlert('Strike', { lineIds: ['envibus:A'], severity: 'severe' });
const FAVORITES = [createLineFavorite('envibus:A', 'Commute'), createStopFavorite('palmbus:Ranguin', 'Ranguin')];

async function setUpTask(alerts, preferences) {
  const records = { favorites: FAVORITES, preferences: { alertNotifications: true, ...preferences } };
  const notifications = createNotifications({ permission: 'granted' });
  const platform = createTestPlatform(await rider.createPlatform({ alerts, records, notifications }));
  defineAlertRefreshTask(platform);
  await platform.backgroundTask.register(ALERT_REFRESH_TASK);
  return { platform, runTask: platform.backgroundTask.runRegisteredTasks, getShown: notifications.getShown };
}

describe('the background task', () => {
  test('notifies a new alert on a favorite line, with a link to it', async () => {
    const { runTask, getShown } = await setUpTask([STRIKE, createAlert('Elsewhere', { lineIds: ['envibus:B'] })]);
    await runTask();
    expect(getShown()).toMatchObject([
      { title: 'Severe disruption · Commute', body: 'Strike', url: 'mimosa://alert/Strike' },
    ]);
  });

  test('matches a platform of a favorite stop', async () => {
    const { runTask, getShown } = await setUpTask([createAlert('Moved', { stopIds: ['palmbus:Ranguin:1'] })]);
    await runTask();
    expect(getShown()).toHaveLength(1);
  });

  test("uses the rider's language for the request and the title", async () => {
    const { runTask, getShown } = await setUpTask([STRIKE], { language: 'fr' });
    await runTask();
    expect(rider.listRequests('/alerts')[0].headers['accept-language']).toBe('fr');
    expect(getShown()[0].title).toBe('Perturbation majeure · Commute');
  });

  test('notifies once when two refreshes overlap', async () => {
    const { runTask, getShown } = await setUpTask([STRIKE]);
    await Promise.all([runTask(), runTask()]);
    expect(getShown()).toHaveLength(1);
  });

  test('does not notify an alert that leaves the list and returns', async () => {
    const { runTask, getShown } = await setUpTask([STRIKE]);
    await runTask();
    rider.setAlerts([createAlert('Other')]);
    await runTask();
    rider.setAlerts([STRIKE]);
    await runTask();
    expect(getShown()).toHaveLength(1);
  });

  test('does not notify an expired alert', async () => {
    const { runTask, getShown } = await setUpTask([{ ...STRIKE, end: '2020-02-01T00:00:00+01:00' }]);
    await runTask();
    expect(getShown()).toEqual([]);
  });

  test('sends no request while the preference is off', async () => {
    const { runTask } = await setUpTask([STRIKE], { alertNotifications: false });
    await runTask();
    expect(rider.listRequests('/alerts')).toEqual([]);
  });

  test('postpones a notification until the alert can be stored as seen', async () => {
    const { platform, runTask, getShown } = await setUpTask([STRIKE]);
    jest.spyOn(platform.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(runTask()).rejects.toThrow('SQLITE_FULL');
    await runTask();
    expect(getShown()).toHaveLength(1);
  });
});

test.each([
  ['stays seen while it is listed', [STRIKE], []],
  ['is new again after 30 days of absence', [createAlert('Other')], [STRIKE]],
])('an alert %s', async (_, laterAlerts, expectedAlerts) => {
  const platform = createTestPlatform();
  await markAlertsAsSeen(platform, [STRIKE], 0);
  await markAlertsAsSeen(platform, laterAlerts, 31 * DAY_MS);
  expect(await markAlertsAsSeen(platform, [STRIKE], 32 * DAY_MS)).toEqual(expectedAlerts);
});
