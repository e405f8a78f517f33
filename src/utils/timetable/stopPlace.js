/** @returns {import('../../services/api').components['schemas']['Place']} */
export function toPlace(stop) {
  return { label: stop.name, lat: stop.lat, lon: stop.lon, stopId: stop.id };
}

/** Returns what tells namesakes apart, such as "Envibus · Biot". */
export function describeStop(stop) {
  return [stop.network.name, stop.locality].filter(Boolean).join(' · ');
}
