/**
 * @typedef {{ label: string, lat: number, lon: number, stopId: string | null }} FixedPlace
 * @typedef {FixedPlace | { isMyLocation: true }} Place
 */

/** Tests whether a value read from storage is a `Place`. */
export function isPlace(value) {
  if (value?.isMyLocation === true) return true;
  return typeof value?.label === 'string' && Number.isFinite(value.lat) && Number.isFinite(value.lon);
}

/** Compares two places by stop id when both have one, and by coordinates otherwise. */
export function isSamePlace(first, second) {
  if (first.isMyLocation || second.isMyLocation) return Boolean(first.isMyLocation && second.isMyLocation);
  if (first.stopId && second.stopId) return first.stopId === second.stopId;
  return first.lat === second.lat && first.lon === second.lon;
}

export function hasSameEndpoints(first, second) {
  return isSamePlace(first.origin, second.origin) && isSamePlace(first.destination, second.destination);
}

/** Returns the fields to persist. "My location" is stored without its coordinates. */
export function toStoredPlace(place) {
  if (place.isMyLocation) return { isMyLocation: true };
  return { label: place.label ?? '', lat: place.lat, lon: place.lon, stopId: place.stopId ?? null };
}
