/** Itineraries with a geometry, for tests of trip progress. Those of buildItinerary.js have only times. */
import polyline from '@mapbox/polyline';

import { translatePoint } from '../../src/utils/geo/distance';
import { measurePath } from '../../src/utils/geo/path';
import { replaceLegs } from '../../src/utils/trip/legTimes';
import { buildWalk as buildDefaultLeg } from './buildItinerary';

// Positions are written as [metres east, metres north] of ORIGIN, and times as a clock time on SERVICE_DATE.
const ORIGIN = { lat: 43.6, lon: 7.05 };
const SERVICE_DATE = '2026-12-01';

export const toTime = (clockTime) => Date.parse(`${SERVICE_DATE}T${clockTime}+01:00`);
export const toTimeText = (clockTime) => new Date(toTime(clockTime)).toISOString();
export const toPosition = ([eastM, northM]) => translatePoint(ORIGIN, eastM, northM);

function toCoord(offset) {
  const { lat, lon } = toPosition(offset);
  return [lat, lon];
}

/** Builds an API `Leg` through `calls`, each `[name, offset, clockTime]`. */
function buildLeg(mode, calls, path = calls.map(([, offset]) => offset)) {
  const [[fromName, fromOffset, start], [toName, toOffset, end]] = [calls[0], calls.at(-1)];
  return buildDefaultLeg(toTimeText(start), toTimeText(end), {
    mode,
    fromStopId: fromName,
    toStopId: toName,
    fromCoord: toCoord(fromOffset),
    toCoord: toCoord(toOffset),
    from: { name: fromName, callIndex: 0 },
    to: { name: toName, callIndex: calls.length - 1 },
    distanceM: Math.round(measurePath(path.map(toPosition)).at(-1).distanceM),
    geometry: polyline.encode(path.map(toCoord)),
    intermediateStops: calls.slice(1, -1).map(([name, offset, clockTime]) => ({
      stopId: name,
      name,
      coord: toCoord(offset),
      time: toTimeText(clockTime),
      isSkipped: false,
    })),
  });
}

export function buildWalk(fromCall, toCall) {
  return buildLeg('walk', [fromCall, toCall]);
}

/** `path` replaces the straight line through `calls`. */
export function buildRide(lineName, calls, { path, mode = 'bus', ...fields } = {}) {
  const lineId = `envibus:${lineName}`;
  const colours = { colour: '#0277BD', textColour: '#FFFFFF' };
  return {
    ...buildLeg(mode, calls, path),
    lineId,
    line: { id: lineId, networkId: 'envibus', shortName: lineName, longName: '', mode, ...colours },
    network: { id: 'envibus', name: 'Envibus' },
    tripId: `${lineId}@${calls[0][2]}`,
    serviceDate: SERVICE_DATE,
    headsign: calls.at(-1)[0],
    ...fields,
  };
}

export function buildItinerary(legs) {
  return replaceLegs({ id: legs.map(({ tripId }) => tripId).join() }, legs);
}

/** Builds the API's `TripStatus` of `ride`. Without `delayMin` it has no estimate. */
export function buildTripStatus(ride, { delayMin, skippedStopIds = [], isCancelled = false, receivedAt = null } = {}) {
  const stops = [
    { stopId: ride.fromStopId, time: ride.scheduledStart },
    ...ride.intermediateStops,
    { stopId: ride.toStopId, time: ride.scheduledEnd },
  ];
  const calls = stops.map(({ stopId, time }) => {
    const isSkipped = isCancelled || skippedStopIds.includes(stopId);
    const isLive = !isSkipped && delayMin !== undefined;
    const estimate = isLive ? new Date(Date.parse(time) + delayMin * 60_000).toISOString() : null;
    return {
      stopId,
      name: stopId,
      scheduledArrival: time,
      scheduledDeparture: time,
      estimatedArrival: estimate,
      estimatedDeparture: estimate,
      status: (isSkipped && 'cancelled') || (isLive && 'live') || 'scheduled',
    };
  });
  const { tripId, serviceDate, lineId, headsign } = ride;
  return { tripId, serviceDate, lineId, headsign, isCancelled, receivedAt, calls, vehicle: null };
}

export const FIRST_RIDE = buildRide('A', [
  ['Inria', [300, 0], '08:05'],
  ['Trianon', [300, 1000], '08:10'],
  ['Chancel', [300, 2000], '08:15'],
  ['Dugommier', [300, 3000], '08:20'],
]);

export const SECOND_RIDE = buildRide(
  'B',
  [
    ['Port', [450, 3000], '08:26'],
    ['Oliviers', [1450, 3000], '08:31'],
    ['Sarrazine', [2450, 3000], '08:36'],
  ],
  { minTransferSec: 180 },
);

/** A walk east, bus A north, a walk east, bus B east and a walk north, with 3 minutes to spare at the transfer. */
export const TWO_RIDE_ITINERARY = buildItinerary([
  buildWalk(['Home', [0, 0], '08:00'], ['Inria', [300, 0], '08:05']),
  FIRST_RIDE,
  buildWalk(['Dugommier', [300, 3000], '08:20'], ['Port', [450, 3000], '08:22']),
  SECOND_RIDE,
  buildWalk(['Sarrazine', [2450, 3000], '08:36'], ['Office', [2450, 3300], '08:40']),
]);

export const PLAN_REQUEST = {
  origin: { label: 'Home', ...toPosition([0, 0]) },
  destination: { label: 'Office', ...toPosition([2450, 3300]) },
  timeMode: 'now',
  modes: ['bus', 'train'],
};
