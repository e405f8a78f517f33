import { isRide } from '../itinerary/legs';

/**
 * @typedef {object} Trip An itinerary that the rider has started, or wants a reminder for.
 * @property {string} id
 * @property {import('../../services/api').components['schemas']['Itinerary']} itinerary With the last known times.
 * @property {object} request The `PlanRequest` without its origin and time, to plan an alternative.
 * @property {import('./computeProgress').Anchor | null} anchor Saved at each stop, to resume after a restart.
 */

/** Identifies an itinerary across searches: its own id is the same on another date and for other walks. */
export function getTripId({ id, legs }) {
  return [id, legs.find(isRide)?.serviceDate, legs.at(-1).to.name].join('/');
}

/** @returns {Trip} */
export function createTrip(itinerary, planRequest) {
  const { origin, timeMode, time, cursor, ...request } = planRequest;
  return { id: getTripId(itinerary), itinerary, request, anchor: null };
}

function isLeg(leg) {
  return (
    typeof leg?.geometry === 'string' &&
    [leg.start, leg.end].every((time) => !Number.isNaN(Date.parse(time))) &&
    [leg.fromCoord, leg.toCoord, leg.intermediateStops].every(Array.isArray) &&
    [leg.from?.name, leg.to?.name].every((name) => typeof name === 'string')
  );
}

export function isTrip(trip) {
  const legs = trip?.itinerary?.legs;
  return (
    Array.isArray(legs) &&
    legs.length > 0 &&
    legs.every(isLeg) &&
    typeof trip.id === 'string' &&
    Boolean(trip.request?.destination) &&
    (trip.anchor === null || Number.isFinite(trip.anchor?.distanceM + trip.anchor?.time))
  );
}
