import { isSamePlace } from '../places';
import { getRegionDate } from '../regionTime';
import { coversDate } from '../timetable/validity';

/**
 * Returns the problem code that the server would answer with, or null. Without `networks`, the timetable is not
 * installed yet and only the server can check the date.
 *
 * @returns {'sameOriginAndDestination' | 'noTimetable' | null}
 */
export function validateSearch({ origin, destination, timeMode, time }, networks) {
  if (origin && destination && isSamePlace(origin, destination)) return 'sameOriginAndDestination';
  if (timeMode === 'now' || !networks) return null;
  return networks.some((network) => coversDate(network, getRegionDate(time))) ? null : 'noTimetable';
}
