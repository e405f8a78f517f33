import { DAY_MS } from '../../config/constants';
import { getRegionDate } from '../regionTime';

const MAX_UNCONFIRMED_MS = 7 * DAY_MS;

export function coversDate(network, date) {
  return Boolean(network.validFrom) && network.validFrom <= date && date <= network.validUntil;
}

/** The version is checked once per calendar day, so that each morning starts with the night's import. */
export function isCheckDue(confirmedAt, now) {
  return confirmedAt === null || getRegionDate(confirmedAt) !== getRegionDate(now);
}

export function isCopyStale(confirmedAt, now) {
  return confirmedAt !== null && now - confirmedAt > MAX_UNCONFIRMED_MS;
}
