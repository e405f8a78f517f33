import { compareDistances, measureDistanceM, measureDistanceToBoundsM } from '../geo/distance';

export const NEARBY_RADIUS_M = 500;

const MAX_SERVED_AREA_DISTANCE_M = 50_000;

/** Dense parking zones must not push the stops out of sight. */
const MAX_LISTED_STATION_COUNT = 5;

/** Merges `nearbyStops` with the nearest bike stations in range. Each entry has either `stop` or `station`. */
export function listNearbyPlaces(position, nearbyStops, stations) {
  const nearbyStations = stations
    .map((station) => ({ station, distanceM: measureDistanceM(position, station) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .sort(compareDistances)
    .slice(0, MAX_LISTED_STATION_COUNT);
  return [...nearbyStops, ...nearbyStations].sort(compareDistances);
}

export function isOutsideServedArea(position, region) {
  return measureDistanceToBoundsM(position, region.boundingBox) > MAX_SERVED_AREA_DISTANCE_M;
}
