import { compareDistances, measureDistanceM, METRES_PER_DEGREE } from '../geo/distance';

function measureStop(stop, position) {
  const distanceM = Math.min(...stop.platforms.map((platform) => measureDistanceM(position, platform)));
  return { stop, distanceM };
}

/** Returns the parent stops that have a platform within `radiusM`, nearest first. */
export function findNearbyStops(stops, position, radiusM) {
  const radiusDegrees = radiusM / METRES_PER_DEGREE;
  const isInLatitudeBand = (platform) => Math.abs(platform.lat - position.lat) <= radiusDegrees;
  return stops
    .filter((stop) => stop.platforms.some(isInLatitudeBand))
    .map((stop) => measureStop(stop, position))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(compareDistances);
}

/** Returns the nearest parent stop with its distance, or null when `stops` is empty. */
export function findNearestStop(stops, position) {
  let nearest = null;
  for (const stop of stops) {
    const candidate = measureStop(stop, position);
    if (!nearest || candidate.distanceM < nearest.distanceM) nearest = candidate;
  }
  return nearest;
}
