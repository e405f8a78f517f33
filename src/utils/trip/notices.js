import { MINUTE_MS, SECOND_MS } from '../../config/constants';
import { isRide } from '../itinerary/legs';
import { toEpochMs } from '../regionTime';

const LEAVE_LEAD_MS = 5 * MINUTE_MS;
const ALIGHT_LEAD_MS = 2 * MINUTE_MS;

/** With a fix, the notice comes at the latest this far before the stop, once it is the next one. */
const ALIGHT_DISTANCE_M = 600;

/** Longer than one clock step, so that an open app shows a notice, with its haptic, before the system does. */
const FOREGROUND_LEAD_MS = 10 * SECOND_MS;

/**
 * @typedef {object} Notice Something to tell the rider.
 * @property {string} key Unique within a trip.
 * @property {'leave' | 'alight' | 'disruption'} kind
 * @property {number} legIndex
 * @property {number | null} time When the system shows it if the app is not open. Null when it is due at once.
 * @property {boolean} isDue
 */

export function getReminderTime(legs) {
  return toEpochMs(legs[0].start) - LEAVE_LEAD_MS;
}

function listLeaveNotices({ legs, legIndex, phase }, now) {
  if (legIndex > 0 || (phase !== 'leaving' && phase !== 'waiting')) return [];
  const time = getReminderTime(legs);
  return [{ key: 'leave', kind: 'leave', legIndex, time, isDue: now >= time - FOREGROUND_LEAD_MS }];
}

function createAlightNotice(progress, legIndex, now) {
  const { start, end } = progress.legs[legIndex];
  const time = Math.max(toEpochMs(start), toEpochMs(end) - ALIGHT_LEAD_MS);
  const isOnBoard = progress.legIndex === legIndex && progress.phase === 'riding';
  const isApproaching =
    progress.isLocated && progress.remainingStops.length === 1 && progress.remainingM <= ALIGHT_DISTANCE_M;
  const isDue = isOnBoard && (isApproaching || now >= time - FOREGROUND_LEAD_MS);
  return { key: `alight-${legIndex}`, kind: 'alight', legIndex, time, isDue };
}

function listAlightNotices(progress, disruption, now) {
  const { legs } = progress;
  // A rider may still catch a connection at risk, but not a ride that no longer serves their stops.
  const endIndex = disruption && legs[disruption.legIndex].cancellation ? disruption.legIndex : legs.length;
  return legs.flatMap((leg, legIndex) => {
    const isAhead = legIndex >= progress.legIndex && legIndex < endIndex;
    const endsWithAlighting = isRide(leg) && !legs[legIndex + 1]?.isInSeatTransfer;
    return isAhead && endsWithAlighting ? [createAlightNotice(progress, legIndex, now)] : [];
  });
}

function listDisruptionNotices(disruption) {
  if (!disruption) return [];
  const { kind, legIndex } = disruption;
  return [{ key: `${kind}-${legIndex}`, kind: 'disruption', legIndex, time: null, isDue: true }];
}

/**
 * Lists the notices that remain for a trip. One that has only a reminder gets none about getting off.
 *
 * @returns {Notice[]}
 */
export function listNotices({ progress, disruption, isStarted, now }) {
  if (progress.phase === 'arrived') return [];
  return [
    ...listLeaveNotices(progress, now),
    ...(isStarted ? listAlightNotices(progress, disruption, now) : []),
    ...listDisruptionNotices(disruption),
  ];
}
