/** Builders for `POST /plan` responses. Times are `HH:MM` on 2026-12-01 in the region, or RFC 3339. */
import polyline from '@mapbox/polyline';

import { synchronizeClock } from '../../src/services/clock';
import { replaceLegs } from '../../src/utils/trip/legTimes';

const FROM_COORD = [43.6, 7.05];
const TO_COORD = [43.61, 7.06];

export function toTime(text) {
  return text.includes('T') ? text : `2026-12-01T${text.padEnd(8, ':00')}+01:00`;
}

/** Sets the app's clock as a server response would. It runs on from `text`. */
export function setClock(text) {
  synchronizeClock({ serverTime: Date.parse(toTime(text)), sentAt: Date.now(), receivedAt: Date.now() });
}

export function buildWalk(start, end, fields) {
  return {
    mode: 'walk',
    lineId: null,
    fromStopId: null,
    toStopId: null,
    fromCoord: FROM_COORD,
    toCoord: TO_COORD,
    from: { name: 'Home' },
    to: { name: 'Office' },
    start: toTime(start),
    end: toTime(end),
    scheduledStart: toTime(start),
    scheduledEnd: toTime(end),
    distanceM: 430,
    geometry: polyline.encode([FROM_COORD, TO_COORD]),
    followsStreets: true,
    realtime: false,
    receivedAt: null,
    alertIds: [],
    line: null,
    network: null,
    tripId: null,
    serviceDate: null,
    headsign: null,
    intermediateStops: [],
    isInSeatTransfer: false,
    isLastOfDay: false,
    minTransferSec: null,
    bookingRule: null,
    ...fields,
  };
}

/** A bus ride from the stop `<lineName> start` to the stop `<lineName> end`. */
export function buildRide(lineName, start, end, fields) {
  const lineId = `envibus:${lineName}`;
  return buildWalk(start, end, {
    mode: 'bus',
    lineId,
    fromStopId: `${lineId}-start`,
    toStopId: `${lineId}-end`,
    from: { name: `${lineName} start`, wheelchair: 'unknown', callIndex: 0 },
    to: { name: `${lineName} end`, wheelchair: 'unknown', callIndex: 1 },
    line: {
      id: lineId,
      networkId: 'envibus',
      shortName: lineName,
      longName: '',
      mode: 'bus',
      colour: '#FFFF00',
      textColour: '#000000',
    },
    network: { id: 'envibus', name: 'Envibus' },
    tripId: `${lineId}@${start}`,
    serviceDate: '2026-12-01',
    headsign: 'Valbonne',
    ...fields,
  });
}

/** Returns `ride` with a live delay. */
export function delayRide(ride, delayMinutes, receivedAt) {
  const addDelay = (time) => new Date(Date.parse(time) + delayMinutes * 60_000).toISOString();
  return {
    ...ride,
    start: addDelay(ride.start),
    end: addDelay(ride.end),
    realtime: true,
    receivedAt: toTime(receivedAt),
  };
}

export function buildItinerary(...legs) {
  return replaceLegs({ id: legs.map((leg) => leg.tripId ?? leg.mode).join() }, legs);
}

export function buildPlanResponse(itineraries, fields) {
  return {
    itineraries,
    noResultReason: null,
    nextServiceDate: null,
    networksWithoutTimetable: [],
    networksWithoutAccessData: [],
    earlierCursor: null,
    laterCursor: null,
    ...fields,
  };
}

/** The `GET /trip` response that gives the times of `ride`, which has no intermediate stop. */
export function buildTripStatus(ride, fields) {
  const buildCall = (stopId, scheduledTime, time) => ({
    stopId,
    name: stopId,
    scheduledArrival: scheduledTime,
    scheduledDeparture: scheduledTime,
    estimatedArrival: ride.realtime ? time : null,
    estimatedDeparture: ride.realtime ? time : null,
    status: ride.realtime ? 'live' : 'scheduled',
  });
  const { tripId, serviceDate, lineId, headsign, receivedAt } = ride;
  const calls = [
    buildCall(ride.fromStopId, ride.scheduledStart, ride.start),
    buildCall(ride.toStopId, ride.scheduledEnd, ride.end),
  ];
  return { tripId, serviceDate, lineId, headsign, receivedAt, calls, isCancelled: false, vehicle: null, ...fields };
}
