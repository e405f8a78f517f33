import { SECOND_MS } from '../config/constants';

/** A cached fix this recent answers a position request without waiting for the receiver. */
const RECENT_FIX_MAX_AGE_MS = 30 * SECOND_MS;

export const FIX_TIMEOUT_MS = 12 * SECOND_MS;

/**
 * @typedef {{lat: number, lon: number, accuracyM: number, timestamp: number}} Position
 *   `timestamp` is on the phone's own clock.
 */

async function readPosition(location) {
  return (await location.getLastKnownPosition(RECENT_FIX_MAX_AGE_MS)) ?? location.getCurrentPosition();
}

/** Resolves with the phone's position, or with null when there is no fix within `FIX_TIMEOUT_MS`. */
export function fetchPosition(location) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    readPosition(location)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}
