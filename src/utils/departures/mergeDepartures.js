import { LIVE_ESTIMATE_MAX_AGE_MS, MINUTE_MS, SECOND_MS } from '../../config/constants';
import { isEstimateFresh } from '../liveStatus';

// These three values are those of GET /departures.
export const MAX_DEPARTURE_COUNT = 10;
export const DEPARTURE_WINDOW_MS = 90 * MINUTE_MS;
export const DEPARTED_GRACE_MS = 30 * SECOND_MS;

/** @typedef {import('./departure').Departure} Departure */

/**
 * The server's last answer for one stop.
 *
 * @typedef {object} DepartureResponse
 * @property {number} fetchedAt
 * @property {Departure[]} departures
 */

/** Trip ids can change between timetable versions, so the two sources are matched on what a rider sees. */
const getMatchKey = ({ lineId, stopId, scheduledAt, headsign }) => `${lineId}|${stopId}|${scheduledAt}|${headsign}`;

function expireEstimate(departure, now) {
  if (departure.status !== 'live' || isEstimateFresh(departure.receivedAt, now)) return departure;
  return { ...departure, status: 'scheduled', expectedAt: departure.scheduledAt };
}

/** Returns the time before which a scheduled departure that `response` omits has left early or has been removed. */
function getCoverageEnd({ fetchedAt, departures }, now) {
  if (!isEstimateFresh(fetchedAt, now)) return -Infinity;
  if (departures.length >= MAX_DEPARTURE_COUNT) return departures.at(-1).expectedAt;
  // The server's window started a little before the response arrived.
  return fetchedAt + DEPARTURE_WINDOW_MS - MINUTE_MS;
}

function applyResponse(scheduled, response, now) {
  const coverageEnd = getCoverageEnd(response, now);
  const reportedKeys = new Set(response.departures.map(getMatchKey));
  return [
    ...response.departures.map((departure) => expireEstimate(departure, now)),
    ...scheduled.filter(
      (departure) => departure.scheduledAt >= coverageEnd && !reportedKeys.has(getMatchKey(departure)),
    ),
  ];
}

/**
 * Returns a stop's departures that have not left at `now`, in order of expected time.
 *
 * @param {Departure[]} scheduled From the phone's timetable.
 * @param {DepartureResponse | undefined} response
 */
export function mergeDepartures(scheduled, response, now) {
  const departures = response ? applyResponse(scheduled, response, now) : scheduled;
  return departures
    .filter((departure) => departure.expectedAt + DEPARTED_GRACE_MS >= now)
    .sort((a, b) => a.expectedAt - b.expectedAt);
}

/** Lists the instants at which the result of `mergeDepartures` can change. */
export function listChangeTimes(scheduled, response) {
  const reported = response?.departures ?? [];
  const estimates = reported.filter((departure) => departure.status === 'live');
  const receiptTimes = [
    ...estimates.map((departure) => departure.receivedAt),
    ...(response ? [response.fetchedAt] : []),
  ];
  const departureTimes = [
    ...[...scheduled, ...reported].map((departure) => departure.scheduledAt),
    ...estimates.map((departure) => departure.expectedAt),
  ];
  return [
    ...receiptTimes.map((time) => time + LIVE_ESTIMATE_MAX_AGE_MS),
    ...departureTimes.map((time) => time + DEPARTED_GRACE_MS + 1),
  ];
}
