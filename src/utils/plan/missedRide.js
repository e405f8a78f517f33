import { MINUTE_MS } from '../../config/constants';
import { isRide } from '../itinerary/legs';
import { toEpochMs } from '../regionTime';
import { sortByArrival } from './sortItineraries';

/** Builds the request of a rider who stands at the boarding stop of `missedLeg` in the minute after `missedAt`. */
export function buildMissedRideRequest(request, missedLeg, missedAt) {
  const [lat, lon] = missedLeg.fromCoord;
  const missedMinute = Math.floor(toEpochMs(missedAt) / MINUTE_MS) * MINUTE_MS;
  return {
    ...request,
    origin: { label: missedLeg.from.name, lat, lon, stopId: missedLeg.fromStopId },
    timeMode: 'departAt',
    time: new Date(missedMinute + MINUTE_MS).toISOString(),
    cursor: null,
  };
}

/** Returns the itinerary that arrives first without the trip of `missedLeg` or a reservation, or undefined. */
export function findFallbackItinerary(itineraries, missedLeg) {
  const isUnusable = (leg) =>
    isRide(leg) && (leg.bookingRule || (leg.tripId === missedLeg.tripId && leg.serviceDate === missedLeg.serviceDate));
  return sortByArrival(itineraries.filter((itinerary) => !itinerary.legs.some(isUnusable)))[0];
}
