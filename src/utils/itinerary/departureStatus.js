import { MINUTE_MS } from '../../config/constants';
import { getCountdownMinutes } from '../departures/countdown';
import { sortByArrival } from '../plan/sortItineraries';
import { toEpochMs } from '../regionTime';
import { isRide } from './legs';

/** Walks are rounded up to whole minutes, so leaving this much later still reaches the first ride. */
const LEAVE_TOLERANCE_MS = MINUTE_MS / 2;

/**
 * Says whether an itinerary can still be started at `now`:
 * - `none`: it has no ride, or it starts in more than an hour or than `maxCountdownMin`;
 * - `upcoming`: the rider leaves in `minutes`, 0 being now;
 * - `late`: the time to leave has passed, although the first ride has not gone yet;
 * - `departed`: the first ride has gone.
 *
 * @returns {{kind: 'none' | 'upcoming' | 'late' | 'departed', minutes?: number}}
 */
export function getDepartureStatus(itinerary, now, maxCountdownMin = Infinity) {
  const firstRide = itinerary.legs.find(isRide);
  if (!firstRide) return { kind: 'none' };

  const untilRideMs = toEpochMs(firstRide.start) - now;
  const untilLeavingMs = toEpochMs(itinerary.departAt) - now;
  if (untilRideMs < 0) return { kind: 'departed' };
  if (untilLeavingMs < -LEAVE_TOLERANCE_MS) return { kind: 'late' };

  const minutes = getCountdownMinutes(toEpochMs(itinerary.departAt), now);
  return minutes === null || minutes > maxCountdownMin ? { kind: 'none' } : { kind: 'upcoming', minutes };
}

export function isCatchable(itinerary, now) {
  const { kind } = getDepartureStatus(itinerary, now);
  return kind !== 'late' && kind !== 'departed';
}

/** Returns the catchable itinerary with the earliest arrival, the first of them in a tie, or undefined. */
export function findFirstArrival(itineraries, now) {
  return sortByArrival(itineraries.filter((itinerary) => isCatchable(itinerary, now)))[0];
}
