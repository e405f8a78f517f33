import { MINUTE_MS } from '../../config/constants';
import { isRide } from '../itinerary/legs';
import { toEpochMs } from '../regionTime';
import { sortByArrival } from './sortItineraries';

/**
 * What the rider asked for. The preferences are added when the request is built.
 *
 * @typedef {object} Search
 * @property {import('../places').Place} origin
 * @property {import('../places').Place} destination
 * @property {('bus' | 'bike' | 'train')[]} [modes] The default modes when absent.
 * @property {'now' | 'departAt' | 'arriveBy'} [timeMode]
 * @property {number | string} [time]
 * @property {boolean} [allowUnknownAccess]
 */

const TRANSIT_MODES = ['bus', 'train'];

/** Removes `bike` from `modes` while bike legs are off. The result is never empty. */
export function getUsableModes(modes, { allowBike }) {
  const usableModes = modes.filter((mode) => mode !== 'bike' || allowBike);
  return usableModes.length > 0 ? usableModes : TRANSIT_MODES;
}

const toApiPlace = ({ label, lat, lon, stopId = null }) => ({ label, lat, lon, stopId });

/**
 * @param {Search} search A search whose places both have coordinates.
 * @returns {import('../../services/api').components['schemas']['PlanRequest']}
 */
export function buildPlanRequest(search, preferences) {
  const { timeMode = 'now' } = search;
  return {
    origin: toApiPlace(search.origin),
    destination: toApiPlace(search.destination),
    timeMode,
    time: timeMode === 'now' ? null : new Date(search.time).toISOString(),
    modes: getUsableModes(search.modes ?? preferences.defaultModes, preferences),
    walkSpeedKmh: preferences.walkSpeedKmh,
    maxWalkM: preferences.maxWalkM,
    stepFree: preferences.stepFreeOnly,
    allowBike: preferences.allowBike,
    allowUnknownAccess: preferences.stepFreeOnly && Boolean(search.allowUnknownAccess),
  };
}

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
