import polyline from '@mapbox/polyline';

import { MINUTE_MS, SECOND_MS } from '../../config/constants';
import { toPoint } from '../geo/geometry';
import { isRide } from '../itinerary/legs';
import { toEpochMs } from '../regionTime';
import { replaceLegs } from './legTimes';

/** The planner's minimum between two networks. It adds none itself before a trip's first ride. */
const TRANSFER_MARGIN_MS = 3 * MINUTE_MS;
const MIN_TRAIN_TRANSFER_MS = 5 * MINUTE_MS;

/** Once accepted, the new transfer is reported as broken when it leaves less than this after the walk. */
const MONITORED_MARGIN_MS = MINUTE_MS;

/** A rider who has not left yet is offered departures up to this much earlier than planned. */
const MAX_EARLIER_DEPARTURE_MS = 15 * MINUTE_MS;

/**
 * @typedef {object} Replanning
 * @property {object[]} keptLegs The legs up to `origin`; none when the rider is not on a vehicle.
 * @property {object} origin The API's `Place`.
 * @property {number} time
 */

/** Ends `ride` at `stop`, one of its intermediate stops. */
function truncateRide(ride, section, stop) {
  const stopIndex = ride.intermediateStops.indexOf(stop);
  const endM = section.stopDistancesM[stopIndex];
  const points = section.path.filter(({ distanceM }) => distanceM < endM).map(({ lat, lon }) => [lat, lon]);
  const delayMs = toEpochMs(ride.end) - toEpochMs(ride.scheduledEnd);
  return {
    ...ride,
    to: { name: stop.name, callIndex: ride.from.callIndex + stopIndex + 1 },
    toStopId: stop.stopId,
    toCoord: stop.coord,
    end: stop.time,
    scheduledEnd: new Date(toEpochMs(stop.time) - delayMs).toISOString(),
    distanceM: Math.round(endM - section.startM),
    geometry: polyline.encode([...points, stop.coord]),
    intermediateStops: ride.intermediateStops.slice(0, stopIndex),
    cancellation: null,
  };
}

/** Returns the legs up to where the rider leaves the current vehicle, or null when no served stop is known ahead. */
function keepCurrentRide(route, { legs, legIndex, remainingStops }, disruption) {
  if (disruption.legIndex === legIndex) {
    const lastServedStop = disruption.kind === 'alightingSkipped' && remainingStops.at(-2);
    if (!lastServedStop) return null;
    return [...legs.slice(0, legIndex), truncateRide(legs[legIndex], route[legIndex], lastServedStop)];
  }
  let lastIndex = legIndex;
  while (lastIndex + 1 < disruption.legIndex && legs[lastIndex + 1].isInSeatTransfer) lastIndex += 1;
  return legs.slice(0, lastIndex + 1);
}

function toStopPlace({ name }, coord, stopId) {
  return { label: name, ...toPoint(coord), stopId };
}

/**
 * Returns where and when the rider can change route: on a vehicle, at the stop where they get off;
 * otherwise where they are, which is labelled `hereLabel` unless it is a stop.
 *
 * @returns {Replanning}
 */
export function getReplanning({ route, progress, disruption, hereLabel, now }) {
  const keptLegs = progress.phase === 'riding' ? keepCurrentRide(route, progress, disruption) : null;
  if (keptLegs) {
    const { to, toCoord, toStopId, end } = keptLegs.at(-1);
    const time = Math.max(now, toEpochMs(end)) + TRANSFER_MARGIN_MS;
    return { keptLegs, origin: toStopPlace(to, toCoord, toStopId), time };
  }
  const leg = progress.legs[progress.legIndex];
  return {
    keptLegs: [],
    origin:
      progress.phase === 'waiting'
        ? toStopPlace(leg.from, leg.fromCoord, leg.fromStopId)
        : { label: hereLabel, ...progress.point },
    time: Math.max(now, toEpochMs(progress.legs[0].scheduledStart) - MAX_EARLIER_DEPARTURE_MS),
  };
}

function allowsTrainTransfer(previousRide, { legs }) {
  const ride = legs.find(isRide);
  if (!previousRide || !ride || (previousRide.mode !== 'train' && ride.mode !== 'train')) return true;
  return toEpochMs(ride.start) - toEpochMs(previousRide.end) >= MIN_TRAIN_TRANSFER_MS;
}

/** Returns the earliest to arrive of `itineraries` that can follow `keptLegs` without a reservation, or null. */
export function chooseAlternative(itineraries, keptLegs) {
  const [best = null] = itineraries
    .filter(({ legs }) => legs.every(({ bookingRule }) => !bookingRule))
    .filter((itinerary) => allowsTrainTransfer(keptLegs.at(-1), itinerary))
    .sort((a, b) => toEpochMs(a.arriveAt) - toEpochMs(b.arriveAt) || a.transfers - b.transfers);
  return best;
}

/** Appends `alternative` to `keptLegs`. Its first walk, which the planner starts as late as it can, starts on alighting. */
export function joinAlternative(keptLegs, alternative) {
  if (keptLegs.length === 0) return alternative;

  const rideIndex = alternative.legs.findIndex(isRide);
  const accessLegs = rideIndex === -1 ? alternative.legs : alternative.legs.slice(0, rideIndex);
  const alightingTime = toEpochMs(keptLegs.at(-1).end);
  let readyTime = alightingTime;
  const legs = alternative.legs.map((leg, index) => {
    if (index === rideIndex) {
      return { ...leg, minTransferSec: (readyTime - alightingTime + MONITORED_MARGIN_MS) / SECOND_MS };
    }
    if (index >= accessLegs.length) return leg;
    const start = new Date(readyTime).toISOString();
    readyTime += toEpochMs(leg.end) - toEpochMs(leg.start);
    return { ...leg, start, end: new Date(readyTime).toISOString() };
  });
  return replaceLegs(alternative, [...keptLegs, ...legs]);
}
