import { MINUTE_MS, SECOND_MS } from '../../config/constants';
import { getDelayMinutes } from '../liveStatus';
import { toEpochMs } from '../regionTime';

/** @typedef {import('../../services/api').components['schemas']['Leg']} Leg */

/** A transfer with at most this much waiting is lost to an ordinary delay. */
const TIGHT_TRANSFER_MAX_WAIT_MIN = 3;

/** @param {Leg} leg */
export function isRide(leg) {
  return leg.mode === 'bus' || leg.mode === 'train';
}

/** Returns the minutes between two times as a rider reads them, without their seconds. */
export function getMinutesBetween(startTime, endTime) {
  return Math.floor(toEpochMs(endTime) / MINUTE_MS) - Math.floor(toEpochMs(startTime) / MINUTE_MS);
}

/** @param {Leg} leg */
export function getLegMinutes(leg) {
  return Math.max(1, getMinutesBetween(leg.start, leg.end));
}

/** Counts the stops that a ride serves after boarding, including the one to get off at. */
export function countRideStops(ride) {
  return ride.intermediateStops.filter((stop) => !stop.isSkipped).length + 1;
}

/** True for a line such as "TER C3", whose name already starts with that of its network. */
export function isNamedAfterNetwork({ line, network }) {
  return line.shortName.startsWith(network.name);
}

/** Returns a ride's departure delay in minutes, or null without a live estimate. */
export function getLegDelayMinutes(leg) {
  return leg.realtime ? getDelayMinutes((toEpochMs(leg.start) - toEpochMs(leg.scheduledStart)) / SECOND_MS) : null;
}

/**
 * Lists the changes of vehicle. `legIndex` is the ride that is boarded, and `waitMin` excludes the walk to it.
 *
 * @param {Leg[]} legs
 * @returns {{legIndex: number, waitMin: number, isTight: boolean, isMissed: boolean}[]}
 */
export function listTransfers(legs) {
  const firstRideIndex = legs.findIndex(isRide);
  return legs.flatMap((leg, legIndex) => {
    if (!isRide(leg) || legIndex === firstRideIndex || leg.isInSeatTransfer) return [];
    const readyAt = legs[legIndex - 1].end;
    const isMissed = toEpochMs(readyAt) > toEpochMs(leg.start);
    const waitMin = Math.max(0, getMinutesBetween(readyAt, leg.start));
    return [{ legIndex, waitMin, isTight: !isMissed && waitMin <= TIGHT_TRANSFER_MAX_WAIT_MIN, isMissed }];
  });
}

/**
 * Returns the first ride that makes the itinerary impossible, or null.
 *
 * @returns {{kind: 'cancelled' | 'boardingSkipped' | 'alightingSkipped' | 'missedTransfer', leg: Leg} | null}
 */
export function findBrokenRide(legs) {
  const cancelledLeg = legs.find((leg) => leg.cancellation);
  if (cancelledLeg) return { kind: cancelledLeg.cancellation, leg: cancelledLeg };
  const missedTransfer = listTransfers(legs).find((transfer) => transfer.isMissed);
  return missedTransfer ? { kind: 'missedTransfer', leg: legs[missedTransfer.legIndex] } : null;
}
