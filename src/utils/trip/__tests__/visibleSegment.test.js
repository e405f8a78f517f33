import { followTrip } from '../../../../dev/testing/followTrip';
import { buildItinerary, buildRide, FIRST_RIDE } from '../../../../dev/testing/tripFixtures';
import { findVisibleSegment } from '../visibleSegment';

/** Returns the segment of a trip with the single leg `ride`, to the nearest 10 m. */
function findRoundedSegment(ride, observation) {
  const { route, progress } = followTrip(buildItinerary([ride]), observation);
  const { fromM, toM } = findVisibleSegment(route[0], progress);
  return [fromM, toM].map((distanceM) => Math.round(distanceM / 10) * 10);
}

test('is the stop while the rider waits', () => {
  expect(findRoundedSegment(FIRST_RIDE, ['08:00'])).toEqual([0, 0]);
});

test.each([
  [450, [400, 1600]],
  [750, [400, 1600]],
  [850, [800, 2000]],
])('%d m into a bus ride is %j', (northM, expectedSegment) => {
  expect(findRoundedSegment(FIRST_RIDE, ['08:09', [300, northM]])).toEqual(expectedSegment);
});

test('reaches the next stop when that is beyond the look-ahead', () => {
  const expressRide = buildRide('X', [
    ['Inria', [0, 0], '08:00'],
    ['Port', [0, 6000], '08:10'],
  ]);
  expect(findRoundedSegment(expressRide, ['08:01', [0, 500]])).toEqual([400, 6000]);
});
