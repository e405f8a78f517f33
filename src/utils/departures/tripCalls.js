import { SECOND_MS } from '../../config/constants';
import { toEpochMs } from '../regionTime';

/**
 * One stop of a trip. Its times are those of departure, except at the last stop.
 *
 * @typedef {{stopId: string, name: string, scheduledAt: number, expectedAt: number, status: string}} TripCall
 */

/** @param {import('../../services/timetable/tripQueries').ScheduledTrip} trip */
export function getCallTime({ startsAt, departures, arrivals }, callIndex) {
  const offsets = callIndex === departures.length - 1 ? arrivals : departures;
  return startsAt + offsets[callIndex] * SECOND_MS;
}

/** @returns {TripCall[]} */
export function listScheduledCalls(trip) {
  return trip.pattern.platforms.map((platform, callIndex) => {
    const scheduledAt = getCallTime(trip, callIndex);
    const { name } = trip.pattern.stops[callIndex];
    return { stopId: platform.id, name, scheduledAt, expectedAt: scheduledAt, status: 'scheduled' };
  });
}

/**
 * @param {import('../../services/api').components['schemas']['TripStatus']} tripStatus
 * @param {boolean} isFresh When it is false, estimates revert to scheduled times. Cancellations stay.
 * @returns {TripCall[]}
 */
export function listLiveCalls({ calls, isCancelled }, isFresh) {
  function getStatus(call) {
    if (isCancelled) return 'cancelled';
    return call.status === 'live' && !isFresh ? 'scheduled' : call.status;
  }
  return calls.map((call, callIndex) => {
    const [scheduledTime, estimatedTime] =
      callIndex === calls.length - 1
        ? [call.scheduledArrival, call.estimatedArrival]
        : [call.scheduledDeparture, call.estimatedDeparture];
    const status = getStatus(call);
    return {
      stopId: call.stopId,
      name: call.name,
      scheduledAt: toEpochMs(scheduledTime),
      expectedAt: toEpochMs(status === 'live' ? estimatedTime : scheduledTime),
      status,
    };
  });
}
