import { createStorage } from '../../../dev/testing/standins/storage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/constants';

const PHONE_TIME = Date.parse('2026-12-01T08:00:00+01:00');
const OFFSET_MS = 4 * MINUTE_MS;

/** Loads the modules as a new process does. */
function launchApp() {
  jest.resetModules();
  const clock = require('../clock');
  const setOffset = (offsetMs) =>
    clock.synchronizeClock({ serverTime: Date.now() + offsetMs, sentAt: Date.now(), receivedAt: Date.now() });
  return { ...require('../storedClock'), setOffset, getOffsetMs: () => clock.getNow() - Date.now() };
}

async function storeOffset() {
  const storage = createStorage();
  const app = launchApp();
  app.setOffset(OFFSET_MS);
  await app.saveClockOffset(storage);
  return storage;
}

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME }));
afterEach(() => jest.useRealTimers());

test.each([
  ['uses the stored offset an hour later', HOUR_MS, OFFSET_MS],
  ['drops an offset that is more than a day old', DAY_MS + 1, 0],
  ["drops the offset when the phone's clock has been set back", -MINUTE_MS, 0],
])('a launch without signal %s', async (_, elapsedMs, expectedOffsetMs) => {
  const storage = await storeOffset();
  jest.setSystemTime(PHONE_TIME + elapsedMs);
  const app = launchApp();
  await app.loadClockOffset(storage);
  expect(app.getOffsetMs()).toBe(expectedOffsetMs);
});

test('the stored offset does not replace one that a response has confirmed', async () => {
  const storage = await storeOffset();
  const app = launchApp();
  app.setOffset(0);
  await app.loadClockOffset(storage);
  expect(app.getOffsetMs()).toBe(0);
});
