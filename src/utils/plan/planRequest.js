/**
 * What the rider asked for. The preferences are added when the request is built.
 *
 * @typedef {object} Search
 * @property {import('../places').Place} origin
 * @property {import('../places').Place} destination
 * @property {('bus' | 'bike' | 'train')[]} [modes] The default modes when absent.
 * @property {'now' | 'departAt' | 'arriveBy'} [timeMode]
 * @property {number | string} [time]
 * @property {boolean} [allowUnknownAccess]
 */

const TRANSIT_MODES = ['bus', 'train'];

/** Removes `bike` from `modes` while bike legs are off. The result is never empty. */
export function getUsableModes(modes, { allowBike }) {
  const usableModes = modes.filter((mode) => mode !== 'bike' || allowBike);
  return usableModes.length > 0 ? usableModes : TRANSIT_MODES;
}

const toApiPlace = ({ label, lat, lon, stopId = null }) => ({ label, lat, lon, stopId });

/**
 * @param {Search} search A search whose places both have coordinates.
 * @returns {import('../../services/api').components['schemas']['PlanRequest']}
 */
export function buildPlanRequest(search, preferences) {
  const { timeMode = 'now' } = search;
  return {
    origin: toApiPlace(search.origin),
    destination: toApiPlace(search.destination),
    timeMode,
    time: timeMode === 'now' ? null : new Date(search.time).toISOString(),
    modes: getUsableModes(search.modes ?? preferences.defaultModes, preferences),
    walkSpeedKmh: preferences.walkSpeedKmh,
    maxWalkM: preferences.maxWalkM,
    stepFree: preferences.stepFreeOnly,
    allowBike: preferences.allowBike,
    allowUnknownAccess: preferences.stepFreeOnly && Boolean(search.allowUnknownAccess),
  };
}
