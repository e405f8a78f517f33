import { LIVE_ESTIMATE_MAX_AGE_MS, MINUTE_MS, SECOND_MS } from '../../config/constants';
import { isEstimateFresh } from '../liveStatus';
import { isLive } from './departure';

// These three values are those of GET /departures.
export const MAX_DEPARTURE_COUNT = 10;
export const DEPARTURE_WINDOW_MS = 90 * MINUTE_MS;
export const DEPARTED_GRACE_MS = 30 * SECOND_MS;

/** @typedef {import('./departure').Departure} Departure */

/**
 * The server's last answer for one stop.
 *
 * @typedef {object} DepartureResponse
 * @property {number} fetchedAt When the request was sent, or the socket's message arrived.
 * @property {Departure[]} departures
 */

/** Trip ids can change between timetable versions, so the two sources are matched on what a rider sees. */
const getMatchKey = ({ lineId, stopId, scheduledAt, headsign }) => `${lineId}|${stopId}|${scheduledAt}|${headsign}`;

function expireEstimate(departure, now) {
  if (!isLive(departure) || isEstimateFresh(departure.receivedAt, now)) return departure;
  return { ...departure, status: 'scheduled', expectedAt: departure.scheduledAt };
}

/**
 * Returns the time before which a scheduled departure that `response` omits has left early or has been removed.
 * Like a cancellation, and unlike an estimate, that does not expire.
 */
function getCoverageEnd({ fetchedAt, departures }) {
  if (departures.length >= MAX_DEPARTURE_COUNT) return departures.at(-1).expectedAt;
  // The server's window can start a little before `fetchedAt`.
  return fetchedAt + DEPARTURE_WINDOW_MS - MINUTE_MS;
}

function applyResponse(scheduled, response, now) {
  const coverageEnd = getCoverageEnd(response);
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
  const estimates = reported.filter(isLive);
  const departureTimes = [
    ...[...scheduled, ...reported].map((departure) => departure.scheduledAt),
    ...estimates.map((departure) => departure.expectedAt),
  ];
  return [
    ...estimates.map(({ receivedAt }) => receivedAt + LIVE_ESTIMATE_MAX_AGE_MS),
    ...departureTimes.map((time) => time + DEPARTED_GRACE_MS + 1),
  ];
}
