import { LIVE_ESTIMATE_MAX_AGE_MS } from '../../config/constants';
import { isEstimateFresh } from '../liveStatus';
import { toEpochMs } from '../regionTime';
import { applyTripStatus, replaceRide, shiftLeg } from '../trip/legTimes';
import { isRide } from './legs';

/**
 * Applies the responses of `GET /trip`, except one that is missing or older than the itinerary's own estimate.
 *
 * @param {(import('../../services/api').components['schemas']['TripStatus'] | undefined)[]} tripStatuses
 */
export function applyTripStatuses(itinerary, tripStatuses, now) {
  const isOutdated = ({ tripId, receivedAt }) =>
    itinerary.legs.some(
      (leg) =>
        leg.tripId === tripId && receivedAt && leg.receivedAt && toEpochMs(receivedAt) < toEpochMs(leg.receivedAt),
    );
  return tripStatuses
    .filter((status) => status && !isOutdated(status))
    .reduce((result, status) => applyTripStatus(result, status, now), itinerary);
}

/** Returns the latest time, up to `now`, at which an estimate in `itineraries` expired, or 0. */
export function getLatestExpiry(itineraries, now) {
  const expiryTimes = itineraries
    .flatMap(({ legs }) => legs)
    .filter((leg) => leg.receivedAt && !isEstimateFresh(leg.receivedAt, now))
    .map((leg) => toEpochMs(leg.receivedAt) + LIVE_ESTIMATE_MAX_AGE_MS);
  return Math.max(0, ...expiryTimes);
}

export function hasLiveTimes(itineraries, now) {
  return itineraries.some(({ legs }) => legs.some((leg) => leg.realtime && isEstimateFresh(leg.receivedAt, now)));
}

function hasExpiredEstimate(leg, now) {
  if (leg.realtime) return !isEstimateFresh(leg.receivedAt, now);
  return toEpochMs(leg.start) !== toEpochMs(leg.scheduledStart) || toEpochMs(leg.end) !== toEpochMs(leg.scheduledEnd);
}

function restoreSchedule(leg) {
  // An intermediate stop has no scheduled time of its own, so the departure's delay is removed from it.
  const { intermediateStops } = shiftLeg(leg, toEpochMs(leg.scheduledStart) - toEpochMs(leg.start));
  return { ...leg, start: leg.scheduledStart, end: leg.scheduledEnd, intermediateStops, realtime: false };
}

/** Returns the itinerary with scheduled times in place of expired estimates, or itself when there is none. */
export function expireEstimates(itinerary, now) {
  return itinerary.legs.reduce(
    (result, leg, legIndex) =>
      isRide(leg) && hasExpiredEstimate(leg, now) ? replaceRide(result, legIndex, restoreSchedule(leg)) : result,
    itinerary,
  );
}

/**
 * Like `expireEstimates`, for the first ride only and only until its scheduled departure. That ride sets the time to
 * leave, and a bus can make up a delay before it reaches the rider.
 */
export function expireFirstRideEstimate(itinerary, now) {
  const ride = itinerary.legs.find(isRide);
  if (!ride || toEpochMs(ride.scheduledStart) <= now || !hasExpiredEstimate(ride, now)) return itinerary;
  return replaceRide(itinerary, itinerary.legs.indexOf(ride), restoreSchedule(ride));
}
