import {
  buildTripStatus,
  FIRST_RIDE,
  SECOND_RIDE,
  toTime,
  toTimeText,
  TWO_RIDE_ITINERARY,
} from '../../../../dev/testing/tripFixtures';
import { applyTripStatus } from '../legTimes';

const applyRideStatus = (itinerary, ride, options, clockTime = '07:50') =>
  applyTripStatus(itinerary, buildTripStatus(ride, options), toTime(clockTime));
const listStarts = ({ legs }) => legs.map(({ start }) => start);

test('a delay of the first ride moves the walks before and after it, and no later ride', () => {
  const itinerary = applyRideStatus(TWO_RIDE_ITINERARY, FIRST_RIDE, { delayMin: 2 });
  expect(listStarts(itinerary)).toEqual(['08:02', '08:07', '08:22', '08:26', '08:36'].map(toTimeText));
});

test('a delay of the last ride moves the arrival, and not the walk to that ride', () => {
  const itinerary = applyRideStatus(TWO_RIDE_ITINERARY, SECOND_RIDE, { delayMin: 4 });
  expect(listStarts(itinerary)).toEqual(['08:00', '08:05', '08:20', '08:30', '08:40'].map(toTimeText));
  expect(itinerary).toMatchObject({ arriveAt: toTimeText('08:44'), durationMin: 44 });
});

test('a ride that is not yet due returns to its schedule when its estimate is withdrawn', () => {
  const delayed = applyRideStatus(TWO_RIDE_ITINERARY, FIRST_RIDE, { delayMin: 8 });
  expect(listStarts(applyRideStatus(delayed, FIRST_RIDE, {}))).toEqual(listStarts(TWO_RIDE_ITINERARY));
});

test('a ride under way keeps its last delay when its estimate is withdrawn', () => {
  const delayed = applyRideStatus(TWO_RIDE_ITINERARY, FIRST_RIDE, { delayMin: 8 });
  expect(applyRideStatus(delayed, FIRST_RIDE, {}, '08:15').legs[1]).toMatchObject({
    end: toTimeText('08:28'),
    realtime: false,
  });
});

test.each([
  [{ isCancelled: true }, 'cancelled'],
  [{ skippedStopIds: ['Inria'] }, 'boardingSkipped'],
  [{ skippedStopIds: ['Dugommier'] }, 'alightingSkipped'],
  [{ skippedStopIds: ['Trianon'] }, null],
])('status %j gives the cancellation %s', (options, expected) => {
  expect(applyRideStatus(TWO_RIDE_ITINERARY, FIRST_RIDE, options).legs[1].cancellation).toBe(expected);
});

test('a status whose calls are at other stops changes nothing', () => {
  const itinerary = applyRideStatus(TWO_RIDE_ITINERARY, { ...SECOND_RIDE, tripId: FIRST_RIDE.tripId }, { delayMin: 5 });
  expect(itinerary).toEqual(TWO_RIDE_ITINERARY);
});
