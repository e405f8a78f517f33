import { DAY_MS } from '../../config/constants';
import { addDays, getRegionDate } from '../regionTime';

const MAX_UNCONFIRMED_MS = 7 * DAY_MS;

export function coversDate({ validFrom, validUntil, uncoveredDates = [] }, date) {
  return Boolean(validFrom) && validFrom <= date && date <= validUntil && !uncoveredDates.includes(date);
}

/** Returns the first date from `date` on for which the network has no timetable. */
export function findFirstUncoveredDate(network, date) {
  if (!coversDate(network, date)) return date;
  return network.uncoveredDates?.find((uncoveredDate) => uncoveredDate > date) ?? addDays(network.validUntil, 1);
}

/** The version is checked once per calendar day, so that each morning starts with the night's import. */
export function isCheckDue(confirmedAt, now) {
  return confirmedAt === null || getRegionDate(confirmedAt) !== getRegionDate(now);
}

export function isCopyStale(confirmedAt, now) {
  return confirmedAt !== null && now - confirmedAt > MAX_UNCONFIRMED_MS;
}
