import { computeProgress } from './computeProgress';
import { findDisruption } from './findDisruption';
import { buildRoute } from './route';

/**
 * @typedef {object} Guidance
 * @property {import('./trip').Trip} trip
 * @property {boolean} isStarted False for a trip that has only a reminder.
 * @property {import('./route').RouteSection[]} route
 * @property {import('./computeProgress').Progress} progress
 * @property {import('./findDisruption').Disruption | null} disruption
 * @property {number} now
 */

// Guidance is recomputed on every fix and clock step, and the legs change only with their live times.
const routeByLegs = new WeakMap();

/** @returns {Guidance} */
export function computeGuidance({ trip, isStarted, anchor = null, fix = null, now }) {
  const { legs } = trip.itinerary;
  if (!routeByLegs.has(legs)) routeByLegs.set(legs, buildRoute(legs));
  const route = routeByLegs.get(legs);
  const progress = computeProgress({ legs, route, anchor, fix, now });
  return { trip, isStarted, route, progress, disruption: findDisruption(legs, progress, now), now };
}
