import { decodePath, toPoint } from '../geo/geometry';
import { measurePath, projectOnSegments } from '../geo/path';

/** Two passes of a path whose deviations from a stop differ by less than this both serve it. */
const SAME_PASS_TOLERANCE_M = 10;

/**
 * @typedef {object} RouteSection The geometry of one leg. Distances count from the start of the itinerary.
 * @property {import('../geo/path').MeasuredPath} path
 * @property {number} startM
 * @property {number} endM
 * @property {number[]} stopDistancesM One for each of the leg's intermediate stops.
 */

/** Places each stop at the first pass after the previous stop, so that a loop keeps its order. */
function locateStops(path, stops) {
  let previousM = path[0].distanceM;
  return stops.map(({ coord }) => {
    const projections = projectOnSegments(path, toPoint(coord)).filter(({ distanceM }) => distanceM >= previousM);
    const minDeviationM = Math.min(...projections.map(({ deviationM }) => deviationM));
    const firstPass = projections.find(({ deviationM }) => deviationM <= minDeviationM + SAME_PASS_TOLERANCE_M);
    previousM = firstPass?.distanceM ?? previousM;
    return previousM;
  });
}

/** @returns {RouteSection[]} */
export function buildRoute(legs) {
  let endM = 0;
  return legs.map((leg) => {
    const startM = endM;
    const points = decodePath(leg.geometry);
    const path = measurePath(points.length > 1 ? points : [leg.fromCoord, leg.toCoord].map(toPoint), startM);
    endM = path.at(-1).distanceM;
    return { path, startM, endM, stopDistancesM: locateStops(path, leg.intermediateStops) };
  });
}
