import {
  buildItinerary,
  buildRide,
  buildTripStatus,
  buildWalk,
  delayRide,
  toTime,
} from '../../../../dev/testing/buildItinerary';
import { findFirstArrival, getDepartureStatus } from '../departureStatus';
import { listTransfers } from '../legs';
import { applyTripStatuses, expireEstimates } from '../liveItinerary';

const toMs = (text) => Date.parse(toTime(text));
const RIDE = buildRide('A', '08:20', '08:50');

describe('getDepartureStatus', () => {
  test.each([
    ['07:00', { kind: 'none' }],
    ['08:02:30', { kind: 'upcoming', minutes: 11 }],
    ['08:14:20', { kind: 'upcoming', minutes: 0 }],
    ['08:15', { kind: 'late' }],
    ['08:20:01', { kind: 'departed' }],
  ])('at %s is %j for a walk at 08:14 to a ride at 08:20', (now, expectedStatus) => {
    expect(getDepartureStatus(buildItinerary(buildWalk('08:14', '08:20'), RIDE), toMs(now))).toEqual(expectedStatus);
  });

  test('never reports a walk as departed', () => {
    expect(getDepartureStatus(buildItinerary(buildWalk('08:14', '08:20')), toMs('09:00'))).toEqual({ kind: 'none' });
  });
});

test('findFirstArrival skips an itinerary that has departed', () => {
  const laterItinerary = buildItinerary(buildRide('B', '08:40', '09:10'));

  expect(findFirstArrival([buildItinerary(RIDE), laterItinerary], toMs('08:30'))).toBe(laterItinerary);
});

test.each([
  ['08:57', { waitMin: 4, isTight: false, isMissed: false }],
  ['08:56', { waitMin: 3, isTight: true, isMissed: false }],
  ['08:52', { waitMin: 0, isTight: false, isMissed: true }],
])('after a walk that ends at 08:53, a ride at %s is a transfer with %j', (departure, expectedFields) => {
  const legs = [RIDE, buildWalk('08:50', '08:53'), buildRide('B', departure, '09:30')];

  expect(listTransfers(legs)).toEqual([{ legIndex: 2, ...expectedFields }]);
});

describe('estimates', () => {
  const delayedItinerary = buildItinerary(
    buildWalk('08:18', '08:24'),
    delayRide(RIDE, 4, '08:00'),
    buildWalk('08:54', '08:56'),
  );

  test('are kept at an age of 119 s', () => {
    expect(expireEstimates(delayedItinerary, toMs('08:01:59'))).toBe(delayedItinerary);
  });

  test('expire at 120 s, and the walks move back with the ride', () => {
    const { departAt, arriveAt } = expireEstimates(delayedItinerary, toMs('08:02'));

    expect([departAt, arriveAt].map(Date.parse)).toEqual([toMs('08:14'), toMs('08:52')]);
  });

  test('are not replaced by an older trip status', () => {
    const olderStatus = buildTripStatus(delayRide(RIDE, 1, '07:59'));

    expect(applyTripStatuses(delayedItinerary, [olderStatus], toMs('08:00'))).toBe(delayedItinerary);
  });
});
