import { MINUTE_MS, SECOND_MS } from '../../config/constants';
import { isRide } from '../itinerary/legs';
import { toEpochMs } from '../regionTime';

/** How long a rider waits past a departure before the app suggests another route. Scheduled buses are often late. */
const MISSED_AFTER_MS = { live: 2 * MINUTE_MS, scheduled: 5 * MINUTE_MS };

/** Walk times are rounded up, so a rider who is this late on foot can still make it. */
const WALK_GRACE_MS = MINUTE_MS;

/**
 * @typedef {object} Disruption
 * @property {'cancelled' | 'boardingSkipped' | 'alightingSkipped' | 'transfer' | 'late' | 'missed'} kind
 * @property {number} legIndex The ride that no longer works.
 */

function getTimingFailure(ride, rideIndex, progress, now) {
  const departureTime = toEpochMs(ride.start);
  if (progress.anchorLegIndex >= rideIndex) {
    const isOverdue = now - departureTime > MISSED_AFTER_MS[ride.realtime ? 'live' : 'scheduled'];
    return progress.isLocated && isOverdue ? 'missed' : null;
  }
  if (rideIndex === 0 || ride.isInSeatTransfer) return null;

  const previousRideIndex = progress.legs.slice(0, rideIndex).findLastIndex(isRide);
  const readyTime =
    progress.legIndex <= previousRideIndex
      ? toEpochMs(progress.legs[previousRideIndex].end) + (ride.minTransferSec ?? 0) * SECOND_MS
      : toEpochMs(progress.legs[rideIndex - 1].end) - WALK_GRACE_MS;
  if (readyTime <= departureTime) return null;
  return previousRideIndex === -1 ? 'late' : 'transfer';
}

function getFailure(ride, rideIndex, progress, now) {
  const isOnBoard = rideIndex === progress.legIndex && progress.phase === 'riding';
  if (isOnBoard) return ride.cancellation === 'boardingSkipped' ? null : ride.cancellation;
  return ride.cancellation ?? getTimingFailure(ride, rideIndex, progress, now);
}

/**
 * Returns the first remaining ride of `legs` that the rider cannot take as planned, or null.
 *
 * @param {import('./computeProgress').Progress} progress
 * @returns {Disruption | null}
 */
export function findDisruption(legs, progress, now) {
  if (progress.phase === 'arrived') return null;
  for (let legIndex = progress.legIndex; legIndex < legs.length; legIndex += 1) {
    const kind = isRide(legs[legIndex]) && getFailure(legs[legIndex], legIndex, progress, now);
    if (kind) return { kind, legIndex };
  }
  return null;
}
