export const METRES_PER_DEGREE = 111195;

/** Street distance over straight distance, as the server assumes outside its street graph. */
const DETOUR_FACTOR = 1.3;

/** @typedef {{lat: number, lon: number}} Point */

function getMetresPerLongitudeDegree(lat) {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the displacement from `from` to `to`, on a plane tangent between them. */
export function measureOffsetM(from, to) {
  return {
    eastM: (to.lon - from.lon) * getMetresPerLongitudeDegree((from.lat + to.lat) / 2),
    northM: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** Returns the straight distance, within 0.01% of the great circle up to 100 km. */
export function measureDistanceM(from, to) {
  const { eastM, northM } = measureOffsetM(from, to);
  return Math.hypot(eastM, northM);
}

export const compareDistances = (a, b) => a.distanceM - b.distanceM;

export function translatePoint({ lat, lon }, eastM, northM) {
  return { lat: lat + northM / METRES_PER_DEGREE, lon: lon + eastM / getMetresPerLongitudeDegree(lat) };
}

/** Returns 0 inside `bounds`, which is [west, south, east, north]. */
export function measureDistanceToBoundsM(point, [west, south, east, north]) {
  return measureDistanceM(point, {
    lat: Math.min(Math.max(point.lat, south), north),
    lon: Math.min(Math.max(point.lon, west), east),
  });
}

export function estimateWalkMinutes(straightDistanceM, walkSpeedKmh) {
  return Math.ceil((straightDistanceM * DETOUR_FACTOR) / ((walkSpeedKmh * 1000) / 60));
}
