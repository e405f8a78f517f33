import { lruMemoize } from '@reduxjs/toolkit';

import { toEpochMs } from '../regionTime';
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
 * @property {{lat: number, lon: number, time: number} | null} fix The latest position, on or off the route.
 * @property {number} now
 */

const MAX_CACHED_ROUTE_COUNT = 8;

const haveSameGeometry = (legs, otherLegs) =>
  legs.length === otherLegs.length && legs.every(({ geometry }, index) => geometry === otherLegs[index].geometry);

// Guidance is recomputed on every fix and clock step, and live times replace the legs without changing their route.
const getRoute = lruMemoize(buildRoute, { maxSize: MAX_CACHED_ROUTE_COUNT, equalityCheck: haveSameGeometry });

/** @returns {Guidance} */
export function computeGuidance({ trip, isStarted, anchor = null, fix = null, now }) {
  const { legs } = trip.itinerary;
  const route = getRoute(legs);
  const progress = computeProgress({ legs, route, anchor, fix, now });
  return { trip, isStarted, route, progress, disruption: findDisruption(legs, progress, now), fix, now };
}

/** A trip that has only a reminder stays at its first step: nothing says that the rider has left. */
export function computeReminderGuidance(trip, now) {
  return computeGuidance({ trip, isStarted: false, now: Math.min(now, toEpochMs(trip.itinerary.departAt) - 1) });
}
