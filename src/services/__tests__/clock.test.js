import { setAppState } from '../../../dev/testing/appState';
import { MINUTE_MS } from '../../config/constants';
import { getNow, subscribeToClock, synchronizeClock } from '../clock';

const PHONE_TIME = Date.parse('2026-12-01T08:04:00+01:00');

beforeEach(() => {
  jest.useFakeTimers({ now: PHONE_TIME });
  synchronizeClock({ serverTime: PHONE_TIME, sentAt: PHONE_TIME, receivedAt: PHONE_TIME });
});

afterEach(() => jest.useRealTimers());

test('corrects a phone that is 4 min fast', () => {
  synchronizeClock({ serverTime: PHONE_TIME - 4 * MINUTE_MS, sentAt: PHONE_TIME - 100, receivedAt: PHONE_TIME + 100 });

  expect(getNow()).toBe(PHONE_TIME - 4 * MINUTE_MS);
});

test('is not shifted by a response that took a minute to arrive', () => {
  synchronizeClock({ serverTime: PHONE_TIME - MINUTE_MS, sentAt: PHONE_TIME - MINUTE_MS, receivedAt: PHONE_TIME });

  expect(getNow()).toBe(PHONE_TIME);
});

test('does not tick in the background, and ticks at once on return', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToClock(listener);
  await setAppState('background');
  listener.mockClear();

  jest.advanceTimersByTime(MINUTE_MS);
  expect(listener).not.toHaveBeenCalled();
  await setAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);

  unsubscribe();
});

test('stops its timer with the last subscriber', () => {
  subscribeToClock(() => {})();

  expect(jest.getTimerCount()).toBe(0);
});
