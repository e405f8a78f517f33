import { getLegMinutes, isRide } from '../itinerary/legs';
import { toEpochMs } from '../regionTime';

const shiftTime = (time, shiftMs) => new Date(toEpochMs(time) + shiftMs).toISOString();

export function shiftLeg(leg, shiftMs) {
  if (shiftMs === 0) return leg;
  return {
    ...leg,
    start: shiftTime(leg.start, shiftMs),
    end: shiftTime(leg.end, shiftMs),
    intermediateStops: leg.intermediateStops.map((stop) => ({ ...stop, time: shiftTime(stop.time, shiftMs) })),
  };
}

/** Replaces the leg at `legIndex`, and moves the walk and bike legs that follow it directly. */
function replaceLeg(legs, legIndex, newLeg) {
  const shiftMs = toEpochMs(newLeg.end) - toEpochMs(legs[legIndex].end);
  return legs.map((leg, index) => {
    if (index === legIndex) return newLeg;
    const followsDirectly = index > legIndex && !legs.slice(legIndex + 1, index + 1).some(isRide);
    return followsDirectly ? shiftLeg(leg, shiftMs) : leg;
  });
}

export function delayLeg(legs, legIndex, delayMs) {
  return delayMs === 0 ? legs : replaceLeg(legs, legIndex, shiftLeg(legs[legIndex], delayMs));
}

/** Returns `itinerary` with `legs`, and the totals that follow from them. */
export function replaceLegs(itinerary, legs) {
  const walks = legs.filter(({ mode }) => mode === 'walk');
  return {
    ...itinerary,
    legs,
    departAt: legs[0].start,
    arriveAt: legs.at(-1).end,
    durationMin: getLegMinutes({ start: legs[0].start, end: legs.at(-1).end }),
    transfers: Math.max(0, legs.filter((leg) => isRide(leg) && !leg.isInSeatTransfer).length - 1),
    walkMin: walks.reduce((total, leg) => total + getLegMinutes(leg), 0),
  };
}

function getCancellation(status, boardingCall, alightingCall) {
  if (status.isCancelled) return 'cancelled';
  if (alightingCall.status === 'cancelled') return 'alightingSkipped';
  return boardingCall.status === 'cancelled' ? 'boardingSkipped' : null;
}

function updateRide(leg, status, now) {
  const calls = status.calls.slice(leg.from.callIndex, leg.to.callIndex + 1);
  const [boardingCall, alightingCall] = [calls[0], calls.at(-1)];
  // A newer timetable can reuse the trip id for other stops.
  if (boardingCall?.stopId !== leg.fromStopId || alightingCall.stopId !== leg.toStopId) return leg;

  // Feeds drop the calls that a vehicle has passed. Going back to the schedule would put a late vehicle ahead of itself.
  const keepsLastEstimate = toEpochMs(leg.scheduledStart) <= now;
  const chooseTime = (estimate, scheduled, last) => estimate ?? (keepsLastEstimate ? last : scheduled);
  const isLive = calls.some((call) => call.status === 'live');

  return {
    ...leg,
    start: chooseTime(boardingCall.estimatedDeparture, boardingCall.scheduledDeparture, leg.start),
    end: chooseTime(alightingCall.estimatedArrival, alightingCall.scheduledArrival, leg.end),
    intermediateStops: leg.intermediateStops.map((stop, index) => {
      const call = calls[index + 1];
      const time = chooseTime(call.estimatedArrival, call.scheduledArrival, stop.time);
      return { ...stop, time, isSkipped: call.status === 'cancelled' };
    }),
    realtime: isLive,
    receivedAt: isLive ? status.receivedAt : null,
    cancellation: getCancellation(status, boardingCall, alightingCall),
  };
}

/** Replaces the ride at `rideIndex`. The walk and bike legs after it, and before it when it is the first, move with it. */
export function replaceRide(itinerary, rideIndex, ride) {
  const { legs } = itinerary;
  const isFirstRide = rideIndex === legs.findIndex(isRide);
  const accessShiftMs = isFirstRide ? toEpochMs(ride.start) - toEpochMs(legs[rideIndex].start) : 0;
  const shiftedLegs = legs.map((leg, index) => (index < rideIndex ? shiftLeg(leg, accessShiftMs) : leg));
  return replaceLegs(itinerary, replaceLeg(shiftedLegs, rideIndex, ride));
}

/**
 * Applies the API's `TripStatus` to the ride that it describes. The ride gains `cancellation`:
 * null, `cancelled`, `boardingSkipped` or `alightingSkipped`.
 */
export function applyTripStatus(itinerary, status, now) {
  const { legs } = itinerary;
  const rideIndex = legs.findIndex((leg) => leg.tripId === status.tripId && leg.serviceDate === status.serviceDate);
  return rideIndex === -1 ? itinerary : replaceRide(itinerary, rideIndex, updateRide(legs[rideIndex], status, now));
}
