const { FeedMessage } = require('gtfs-realtime-bindings').transit_realtime;

const { formatGtfsDate } = require('./calendar');
const { getBearing, interpolatePosition } = require('./geometry');
const { listDatedTrips } = require('./timetable');

/** Less than a day, so that a trip id is reported for one service date only. */
const REPORTING_HORIZON_MS = 12 * 60 * 60 * 1000;

const toUnixSeconds = (time) => Math.floor(time / 1000);
const toGtfsId = (apiId) => apiId.split(':')[1];

function encodeFeed(entities, nowMs) {
  const header = { gtfsRealtimeVersion: '2.0', incrementality: 'FULL_DATASET', timestamp: toUnixSeconds(nowMs) };
  return FeedMessage.encode(FeedMessage.fromObject({ header, entity: entities })).finish();
}

/** Returns the dated trips that have a realtime state and have not arrived, each merged with that state. */
function listReportedTrips(network, realtime, nowMs) {
  return listDatedTrips(network, nowMs).flatMap((trip) => {
    const state = realtime.getTripState(network.id, trip, nowMs);
    const isReported =
      state && trip.endMs + state.delaySec * 1000 > nowMs && trip.startMs < nowMs + REPORTING_HORIZON_MS;
    return isReported ? [{ ...trip, ...state }] : [];
  });
}

function describeTrip(trip) {
  return {
    tripId: trip.id,
    routeId: trip.pattern.line.id,
    directionId: trip.pattern.direction,
    startDate: formatGtfsDate(trip.serviceDate),
    scheduleRelationship: trip.isCancelled ? 'CANCELED' : 'SCHEDULED',
  };
}

function listStopTimeUpdates(trip) {
  const skippedGtfsIds = trip.skippedStopIds.map(toGtfsId);
  return trip.pattern.calls.map((call, index) => {
    const selector = { stopSequence: index + 1, stopId: call.platform.id };
    if (skippedGtfsIds.includes(call.stop.id)) return { ...selector, scheduleRelationship: 'SKIPPED' };
    const event = { delay: trip.delaySec, time: toUnixSeconds(trip.startMs) + call.offsetSec + trip.delaySec };
    return { ...selector, arrival: event, departure: event };
  });
}

function encodeTripUpdates(network, realtime, nowMs) {
  const entities = listReportedTrips(network, realtime, nowMs).map((trip) => ({
    id: trip.id,
    tripUpdate: { trip: describeTrip(trip), stopTimeUpdate: trip.isCancelled ? [] : listStopTimeUpdates(trip) },
  }));
  return encodeFeed(entities, nowMs);
}

function locateVehicle(waypoints, elapsedSec) {
  const nextIndex = waypoints.findIndex(({ offsetSec }) => offsetSec > elapsedSec);
  const [from, to] = [waypoints[nextIndex - 1], waypoints[nextIndex]];
  const { lat, lon } = interpolatePosition(from, to, (elapsedSec - from.offsetSec) / (to.offsetSec - from.offsetSec));
  return { latitude: lat, longitude: lon, bearing: getBearing(from, to) };
}

function encodeVehiclePositions(network, realtime, nowMs) {
  const entities = listReportedTrips(network, realtime, nowMs).flatMap((trip) => {
    const elapsedSec = (nowMs - trip.startMs) / 1000 - trip.delaySec;
    if (trip.isCancelled || elapsedSec < 0) return [];
    const id = `vehicle-${trip.id}`;
    const position = locateVehicle(trip.pattern.waypoints, elapsedSec);
    return [{ id, vehicle: { trip: describeTrip(trip), vehicle: { id }, position, timestamp: toUnixSeconds(nowMs) } }];
  });
  return encodeFeed(entities, nowMs);
}

/** With both lines and stops, the alert concerns those lines at those stops only. */
function listInformedEntities({ networkId, lineIds = [], stopIds = [] }) {
  const lines = lineIds.map((lineId) => ({ routeId: toGtfsId(lineId) }));
  const stops = stopIds.map((stopId) => ({ stopId: toGtfsId(stopId) }));
  if (lines.length > 0 && stops.length > 0) return lines.flatMap((line) => stops.map((stop) => ({ ...line, ...stop })));
  if (lines.length > 0 || stops.length > 0) return [...lines, ...stops];
  return [{ agencyId: networkId }];
}

function toTranslatedString(textByLanguage) {
  return { translation: Object.entries(textByLanguage).map(([language, text]) => ({ language, text })) };
}

function encodeAlerts(network, realtime, nowMs) {
  const entities = realtime.listAlerts(network.id, nowMs).map((alert) => {
    const period = { start: alert.start && toUnixSeconds(alert.start), end: alert.end && toUnixSeconds(alert.end) };
    return {
      id: alert.id,
      alert: {
        activePeriod: alert.start || alert.end ? [period] : [],
        informedEntity: listInformedEntities(alert),
        severityLevel: alert.severity.toUpperCase(),
        headerText: toTranslatedString(alert.header),
        descriptionText: alert.description && toTranslatedString(alert.description),
      },
    };
  });
  return encodeFeed(entities, nowMs);
}

module.exports = { encodeAlerts, encodeTripUpdates, encodeVehiclePositions };
