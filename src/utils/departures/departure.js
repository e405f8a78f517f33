import { SECOND_MS } from '../../config/constants';
import { getCallHeadsign } from '../lines/patterns';
import { getDelayMinutes } from '../liveStatus';
import { toEpochMs } from '../regionTime';

/**
 * A departure from the phone's timetable or from the server. Times are epoch milliseconds.
 *
 * @typedef {object} Departure
 * @property {string} key
 * @property {string} tripId
 * @property {string} serviceDate
 * @property {number} callIndex
 * @property {string} lineId
 * @property {string} stopId The platform.
 * @property {string} headsign
 * @property {number} scheduledAt
 * @property {number} expectedAt The estimate when `status` is 'live', otherwise `scheduledAt`.
 * @property {'live' | 'scheduled' | 'cancelled'} status
 * @property {number | null} receivedAt
 * @property {import('../../services/api').components['schemas']['BookingRule'] | null} bookingRule
 */

export const isLive = ({ status }) => status === 'live';

export const getDepartureKey = ({ tripId, serviceDate, callIndex }) => `${tripId}|${serviceDate}|${callIndex}`;

/** @returns {Departure} */
export function createScheduledDeparture(pattern, { tripId, serviceDate, callIndex, scheduledAt }) {
  return {
    key: getDepartureKey({ tripId, serviceDate, callIndex }),
    tripId,
    serviceDate,
    callIndex,
    lineId: pattern.line.id,
    stopId: pattern.platforms[callIndex].id,
    headsign: getCallHeadsign(pattern, callIndex),
    scheduledAt,
    expectedAt: scheduledAt,
    status: 'scheduled',
    receivedAt: null,
    bookingRule: pattern.bookingRulesByCall.get(callIndex) ?? null,
  };
}

/**
 * @param {import('../../services/api').components['schemas']['Departure']} departure
 * @returns {Departure}
 */
export function parseDeparture(departure) {
  const { tripId, serviceDate, callIndex, lineId, stopId, headsign, status, bookingRule } = departure;
  return {
    key: getDepartureKey(departure),
    tripId,
    serviceDate,
    callIndex,
    lineId,
    stopId,
    headsign,
    scheduledAt: toEpochMs(departure.scheduledTime),
    expectedAt: toEpochMs(status === 'live' ? departure.estimatedTime : departure.scheduledTime),
    status,
    receivedAt: departure.receivedAt && toEpochMs(departure.receivedAt),
    bookingRule,
  };
}

export function getDepartureDelayMinutes({ scheduledAt, expectedAt }) {
  return getDelayMinutes((expectedAt - scheduledAt) / SECOND_MS);
}
