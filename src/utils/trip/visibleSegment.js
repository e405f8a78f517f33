import { computeBounds } from '../geo/geometry';
import { getPointAtDistance } from '../geo/path';

/** How much of the current leg is in view ahead of the rider. */
const LOOK_AHEAD_M = { walk: 600, bike: 1500, bus: 1200, train: 5000 };

/** The segment advances by this fraction of the look-ahead at a time, so that the map is still between two moves. */
const STEP_FRACTION = 1 / 3;

/**
 * Returns the distances along the route between which the map shows the current leg: from just behind the rider to the
 * look-ahead, and on a ride at least to the next stop.
 *
 * @param {import('./route').RouteSection} section
 * @param {import('./computeProgress').Progress} progress
 */
export function findVisibleSegment({ startM, endM, stopDistancesM }, { phase, legs, legIndex, remainingM }) {
  if (phase === 'waiting') return { fromM: startM, toM: startM };
  if (phase === 'arrived') return { fromM: endM, toM: endM };

  const { mode } = legs[legIndex];
  const riderM = Math.max(startM, endM - remainingM);
  const stepM = LOOK_AHEAD_M[mode] * STEP_FRACTION;
  const fromM = startM + Math.floor((riderM - startM) / stepM) * stepM;
  const nextStopM = phase === 'riding' ? (stopDistancesM.find((stopM) => stopM > riderM) ?? endM) : 0;
  return { fromM, toM: Math.min(endM, Math.max(fromM + LOOK_AHEAD_M[mode], nextStopM)) };
}

export function computeSegmentBounds(path, fromM, toM) {
  const innerPoints = path.filter(({ distanceM }) => distanceM > fromM && distanceM < toM);
  return computeBounds([getPointAtDistance(path, fromM), ...innerPoints, getPointAtDistance(path, toM)]);
}
