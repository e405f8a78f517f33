import { MINUTE_MS, SECOND_MS } from '../../config/constants';
import { getPointAtDistance, interpolateSamples } from '../geo/path';
import { isRide } from '../itinerary/legs';
import { isEstimateFresh } from '../liveStatus';
import { toEpochMs } from '../regionTime';
import { delayLeg } from './legTimes';
import { matchFix } from './matchFix';

const FIX_MAX_AGE_MS = 20 * SECOND_MS;

/** A rider this close to the end of a leg has finished it. */
const LEG_END_RADIUS_M = 25;

/** A rider this close to the start of a leg has not departed: a train's platform is about this long. */
const LEG_START_RADIUS_M = 100;

/** A first fix may be this far ahead of the timetable. */
const MAX_FIRST_FIX_LEAD_MS = 5 * MINUTE_MS;

/** Live times win over a smaller observed delay. A larger one means that the rider is on another vehicle. */
const LIVE_DELAY_TOLERANCE_MS = 3 * MINUTE_MS;

/**
 * @typedef {{distanceM: number, time: number}} Anchor The last fix that matched the route.
 *
 * @typedef {object} Progress
 * @property {'leaving' | 'moving' | 'waiting' | 'riding' | 'arrived'} phase `moving` is a walk or bike leg.
 * @property {number} legIndex
 * @property {object[]} legs The legs, moved by the delay that `anchor` shows.
 * @property {{name: string, time: string}[]} remainingStops On a ride, the served stops ahead, ending with the rider's.
 * @property {number} remainingM To the end of the leg.
 * @property {number} legFraction
 * @property {{lat: number, lon: number}} point
 * @property {boolean} isLocated Whether `point` comes from a recent fix rather than from times.
 * @property {Anchor | null} anchor To pass to the next call.
 * @property {number} anchorLegIndex -1 without an anchor.
 */

function listTimingPoints(leg, { startM, endM, stopDistancesM }) {
  return [
    { distanceM: startM, time: toEpochMs(leg.start) },
    ...leg.intermediateStops.map(({ time }, index) => ({ distanceM: stopDistancesM[index], time: toEpochMs(time) })),
    { distanceM: endM, time: toEpochMs(leg.end) },
  ];
}

function findLegIndex(route, distanceM, endRadiusM) {
  const legIndex = route.findIndex(({ endM }) => distanceM < endM - endRadiusM);
  return legIndex === -1 ? route.length - 1 : legIndex;
}

const getAnchorLegIndex = (route, anchor) => (anchor ? findLegIndex(route, anchor.distanceM, LEG_END_RADIUS_M) : -1);

function isAtLegStart({ startM, endM }, distanceM) {
  return distanceM - startM < Math.min(LEG_START_RADIUS_M, (endM - startM) / 2);
}

/** Moves the legs by the whole minutes that the rider was behind or ahead of them at `anchor`. */
function applyObservedDelay(legs, route, anchor, now) {
  if (!anchor) return legs;
  const legIndex = getAnchorLegIndex(route, anchor);
  const [leg, section] = [legs[legIndex], route[legIndex]];
  const delayMs = isAtLegStart(section, anchor.distanceM)
    ? Math.max(0, anchor.time - toEpochMs(leg.start))
    : anchor.time - interpolateSamples(listTimingPoints(leg, section), 'distanceM', anchor.distanceM, 'time');

  const isLive = leg.realtime && isEstimateFresh(leg.receivedAt, now);
  if (isLive && Math.abs(delayMs) < LIVE_DELAY_TOLERANCE_MS) return legs;
  return delayLeg(legs, legIndex, Math.trunc(delayMs / MINUTE_MS) * MINUTE_MS);
}

function canBoard(leg, previousLeg) {
  if (leg.cancellation === 'cancelled' || leg.cancellation === 'boardingSkipped') return false;
  return !isRide(leg) || leg.isInSeatTransfer || !previousLeg || toEpochMs(previousLeg.end) <= toEpochMs(leg.start);
}

/** Returns the distance that the times of `legs` give at `time`. It stops at a ride that the rider cannot board. */
function estimateDistance(legs, route, anchor, time) {
  const anchorLegIndex = getAnchorLegIndex(route, anchor);
  for (let legIndex = Math.max(0, anchorLegIndex); legIndex < legs.length; legIndex += 1) {
    const [leg, section] = [legs[legIndex], route[legIndex]];
    if (!canBoard(leg, legIndex > anchorLegIndex ? legs[legIndex - 1] : undefined)) return section.startM;
    if (time < toEpochMs(leg.end)) return interpolateSamples(listTimingPoints(leg, section), 'time', time, 'distanceM');
  }
  return route.at(-1).endM;
}

const isAtDestination = (route, distanceM, endRadiusM) => distanceM >= route.at(-1).endM - endRadiusM;

function updateAnchor(legs, route, anchor, fix) {
  if (!fix) return anchor;
  if (anchor && (fix.time <= anchor.time || isAtDestination(route, anchor.distanceM, LEG_END_RADIUS_M))) return anchor;

  const expectedLegs = applyObservedDelay(legs, route, anchor, fix.time);
  const firstStopM = route[legs.findIndex(isRide)]?.startM ?? 0;
  const distanceM = matchFix({
    legs,
    route,
    fix,
    anchor,
    expectedM: Math.max(anchor?.distanceM ?? 0, estimateDistance(expectedLegs, route, anchor, fix.time)),
    maxDistanceM: Math.max(firstStopM, estimateDistance(legs, route, null, fix.time + MAX_FIRST_FIX_LEAD_MS)),
  });
  return distanceM === null ? anchor : { distanceM, time: fix.time };
}

function getPhase({ leg, legIndex, hasDeparted, now }) {
  if (isRide(leg)) return hasDeparted || (leg.isInSeatTransfer && !leg.cancellation) ? 'riding' : 'waiting';
  return legIndex === 0 && !hasDeparted && now < toEpochMs(leg.start) ? 'leaving' : 'moving';
}

function listRemainingStops(leg, { stopDistancesM }, distanceM) {
  const stopsAhead = leg.intermediateStops.filter(
    (stop, index) => !stop.isSkipped && stopDistancesM[index] > distanceM,
  );
  return [...stopsAhead, { name: leg.to.name, time: leg.end }];
}

/**
 * Computes where the rider is at `now`: from `fix` (`{lat, lon, accuracyM, time}` or null) when it is
 * recent and plausible, and otherwise from the legs' times, corrected by the delay at the last good fix.
 * An estimate from times is never stored, so the next good fix can correct it in either direction.
 *
 * @param {{legs: object[], route: import('./route').RouteSection[], anchor: Anchor | null, fix: object | null, now: number}} input
 * @returns {Progress}
 */
export function computeProgress({ legs: plannedLegs, route, anchor: previousAnchor, fix, now }) {
  const anchor = updateAnchor(plannedLegs, route, previousAnchor, fix);
  const legs = applyObservedDelay(plannedLegs, route, anchor, now);
  const isLocated = anchor !== null && now - anchor.time <= FIX_MAX_AGE_MS;

  const estimatedM = isLocated ? 0 : estimateDistance(legs, route, anchor, now);
  const isAnchored = anchor !== null && anchor.distanceM >= estimatedM;
  const distanceM = isAnchored ? anchor.distanceM : estimatedM;
  const endRadiusM = isAnchored ? LEG_END_RADIUS_M : 0;

  const legIndex = findLegIndex(route, distanceM, endRadiusM);
  const [leg, section] = [legs[legIndex], route[legIndex]];
  const hasDeparted = estimatedM > section.startM || !isAtLegStart(section, distanceM);
  const remainingM = section.endM - Math.max(distanceM, section.startM);

  return {
    phase: isAtDestination(route, distanceM, endRadiusM) ? 'arrived' : getPhase({ leg, legIndex, hasDeparted, now }),
    legIndex,
    legs,
    remainingStops: listRemainingStops(leg, section, distanceM),
    remainingM,
    legFraction: 1 - remainingM / Math.max(1, section.endM - section.startM),
    point: getPointAtDistance(section.path, distanceM),
    isLocated,
    anchor,
    anchorLegIndex: getAnchorLegIndex(route, anchor),
  };
}
