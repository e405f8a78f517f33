import { createNotifications } from '../../../../dev/testing/standins/notifications';
import { toTime } from '../../../../dev/testing/tripFixtures';
import { synchronizeClock } from '../../clock';
import { createTripNotifier } from '../tripNotifier';

const createNotice = (clockTime, isDue = false) => ({
  notification: { id: 'alight', title: 'Get ready' },
  time: clockTime && toTime(clockTime),
  isDue,
});

function setUpNotifier() {
  const notifications = createNotifications({ permission: 'granted' });
  const haptics = { warn: jest.fn() };
  return {
    notifications,
    haptics,
    updateNotices: createTripNotifier({ notifications, haptics }),
    listScheduledTimes: () => notifications.getScheduled().map(({ timestampMs }) => timestampMs),
  };
}

const setServerTime = (serverTime) => synchronizeClock({ serverTime, sentAt: Date.now(), receivedAt: Date.now() });

beforeEach(() => {
  jest.useFakeTimers({ now: toTime('08:00') });
  setServerTime(Date.now());
});
afterEach(() => jest.useRealTimers());

test('moves a scheduled notification when its time changes', () => {
  const { updateNotices, listScheduledTimes } = setUpNotifier();
  updateNotices([createNotice('08:18')]);
  updateNotices([createNotice('08:22')]);
  expect(listScheduledTimes()).toEqual([toTime('08:22')]);
});

test('does not schedule an unchanged notification again', () => {
  const { updateNotices, notifications } = setUpNotifier();
  jest.spyOn(notifications, 'schedule');
  updateNotices([createNotice('08:18')]);
  updateNotices([createNotice('08:18')]);
  expect(notifications.schedule).toHaveBeenCalledTimes(1);
});

test('schedules on the clock of a phone that is 4 minutes fast', () => {
  const { updateNotices, listScheduledTimes } = setUpNotifier();
  setServerTime(toTime('07:56'));
  updateNotices([createNotice('08:18')]);
  expect(listScheduledTimes()).toEqual([toTime('08:22')]);
});

test('cancels a notification that leaves the list', () => {
  const { updateNotices, listScheduledTimes } = setUpNotifier();
  updateNotices([createNotice('08:18')]);
  updateNotices([]);
  expect(listScheduledTimes()).toEqual([]);
});

test('shows a notice that is due early once, with one haptic, in place of the scheduled one', () => {
  const { updateNotices, notifications, haptics, listScheduledTimes } = setUpNotifier();
  [false, true, false, true].forEach((isDue) => updateNotices([createNotice('08:02', isDue)]));
  expect(notifications.getShown()).toHaveLength(1);
  expect(haptics.warn).toHaveBeenCalledTimes(1);
  expect(listScheduledTimes()).toEqual([]);
});

test('does not repeat a notification that the system showed while the phone was locked', () => {
  const { updateNotices, notifications } = setUpNotifier();
  updateNotices([createNotice('08:02')]);
  jest.setSystemTime(toTime('08:03'));
  updateNotices([createNotice('08:02', true)]);
  expect(notifications.getShown()).toEqual([]);
});

test('schedules a delivered notice again when a delay moves it by more than 3 minutes', () => {
  const { updateNotices, listScheduledTimes } = setUpNotifier();
  updateNotices([createNotice('08:01')]);
  updateNotices([createNotice('08:01', true)]);
  updateNotices([createNotice('08:10')]);
  expect(listScheduledTimes()).toEqual([toTime('08:10')]);
});

test('shows a notice without a time at once', () => {
  const { updateNotices, notifications } = setUpNotifier();
  updateNotices([createNotice(null, true)]);
  expect(notifications.getShown()).toHaveLength(1);
});
