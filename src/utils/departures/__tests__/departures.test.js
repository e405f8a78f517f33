import { MINUTE_MS, SECOND_MS } from '../../../config/constants';
import { getCountdownMinutes } from '../countdown';
import { listChangeTimes, mergeDepartures } from '../mergeDepartures';
import { listLiveCalls } from '../tripCalls';

const NOW = Date.parse('2026-12-01T08:00:00+01:00');
const toTime = (minutes) => NOW + minutes * MINUTE_MS;

function createScheduled(minutes) {
  const scheduledAt = toTime(minutes);
  return { tripId: `trip${minutes}`, lineId: 'A', scheduledAt, expectedAt: scheduledAt, status: 'scheduled' };
}
const createLive = (minutes, delayMinutes) => ({
  ...createScheduled(minutes),
  status: 'live',
  expectedAt: toTime(minutes + delayMinutes),
  receivedAt: NOW,
});
const createCancelled = (minutes) => ({ ...createScheduled(minutes), status: 'cancelled', receivedAt: NOW });

/** Merges with a response that arrived at NOW, and describes each result as "status minutes". */
function describeMerge(scheduledMinutes, departures, now = NOW) {
  const merged = mergeDepartures(
    scheduledMinutes.map(createScheduled),
    departures && { fetchedAt: NOW, departures },
    now,
  );
  return merged.map(({ status, expectedAt }) => `${status} ${(expectedAt - NOW) / MINUTE_MS}`);
}

describe('mergeDepartures', () => {
  test('returns scheduled times without a response', () => {
    expect(describeMerge([-1, 0, 10], undefined)).toEqual(['scheduled 0', 'scheduled 10']);
  });

  test('orders a delayed trip by its estimate', () => {
    expect(describeMerge([10, 12], [createScheduled(12), createLive(10, 4)])).toEqual(['scheduled 12', 'live 14']);
  });

  test('lists a bus that was scheduled 5 min ago and is 8 min late', () => {
    expect(describeMerge([], [createLive(-5, 8)])).toEqual(['live 3']);
  });

  test('reverts an estimate to the scheduled time at 120 s', () => {
    expect(describeMerge([10], [createLive(10, 4)], NOW + 119 * SECOND_MS)).toEqual(['live 14']);
    expect(describeMerge([10], [createLive(10, 4)], NOW + 120 * SECOND_MS)).toEqual(['scheduled 10']);
  });

  test('keeps a cancellation until it is past', () => {
    expect(describeMerge([30], [createCancelled(30)], toTime(29))).toEqual(['cancelled 30']);
    expect(describeMerge([30], [createCancelled(30)], toTime(31))).toEqual([]);
  });

  test('hides a trip that a response omits', () => {
    expect(describeMerge([5, 10], [createScheduled(10)])).toEqual(['scheduled 10']);
  });

  test('keeps an omitted trip hidden after estimates have expired', () => {
    expect(describeMerge([5, 10], [createScheduled(10)], toTime(2))).toEqual(['scheduled 10']);
  });

  test('continues from the timetable after a full response', () => {
    const minutes = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
    expect(describeMerge([...minutes, 11], minutes.map(createScheduled)).slice(-2)).toEqual([
      'scheduled 10',
      'scheduled 11',
    ]);
  });

  test('continues from the timetable after the 90 minutes of a response', () => {
    expect(describeMerge([200], [])).toEqual(['scheduled 200']);
  });

  test('lists a trip once when the server has another id for it', () => {
    expect(describeMerge([10], [{ ...createCancelled(10), tripId: 'renamed' }], toTime(5))).toEqual(['cancelled 10']);
  });

  test('changes only at the instants of listChangeTimes', () => {
    const scheduled = [1, 3, 6].map(createScheduled);
    const response = { fetchedAt: NOW + 20 * SECOND_MS, departures: [createLive(1, -0.5), createLive(3, 2)] };
    const changeTimes = listChangeTimes(scheduled, response);
    for (let now = NOW; now < toTime(8); now += SECOND_MS) {
      const lastChangeTime = Math.max(NOW, ...changeTimes.filter((time) => time <= now));
      expect(mergeDepartures(scheduled, response, lastChangeTime)).toEqual(mergeDepartures(scheduled, response, now));
    }
  });
});

test.each([
  [-20, 0],
  [59, 0],
  [60, 1],
  [119, 1],
  [3600, 60],
  [3660, null],
])('counts down %i s as %s min', (seconds, expectedMinutes) => {
  expect(getCountdownMinutes(NOW + seconds * SECOND_MS, NOW)).toBe(expectedMinutes);
});

describe('listLiveCalls', () => {
  const toText = (minutes) => new Date(toTime(minutes)).toISOString();
  const createCall = (status, minutes) => ({
    status,
    scheduledArrival: toText(minutes),
    scheduledDeparture: toText(minutes + 1),
    estimatedArrival: toText(minutes + 4),
    estimatedDeparture: toText(minutes + 5),
  });
  const calls = [createCall('live', 10), createCall('cancelled', 20), createCall('live', 30)];
  const tripStatus = { calls, isCancelled: false };

  test('uses departure times, and the arrival time at the last stop', () => {
    expect(listLiveCalls(tripStatus, true).map((call) => call.expectedAt)).toEqual([15, 21, 34].map(toTime));
  });

  test('keeps a skipped stop after the estimates expire', () => {
    expect(listLiveCalls(tripStatus, false).map((call) => call.status)).toEqual([
      'scheduled',
      'cancelled',
      'scheduled',
    ]);
  });
});
