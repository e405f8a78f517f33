/** Expands the definitions in networks/ into stops, patterns and trips. Ids here are GTFS ids, without a network. */
const { getServiceDate, getServiceDayStartMs, isServiceActive } = require('./calendar');
const { getDistanceM } = require('./geometry');
const networkDefinitions = require('./networks');

const DWELL_SEC = 20;
const PLATFORM_OFFSET_DEGREES = 0.00006;

function createSlug(name) {
  return name
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}

function parseClockTime(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 3600 + minutes * 60;
}

/** Formats seconds after the start of a service day as HH:MM. */
function formatClockTime(seconds) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A stop has one platform per direction. */
function buildStop([name, [lat, lon, wheelchair]], index) {
  const id = createSlug(name);
  const platforms = [0, 1].map((direction) => ({
    id: `${id}-${direction + 1}`,
    number: direction + 1,
    code: String(1000 + index * 2 + direction),
    lat: lat + (direction === 0 ? -PLATFORM_OFFSET_DEGREES : PLATFORM_OFFSET_DEGREES),
    lon,
  }));
  return { id, name, lat, lon, wheelchair, platforms };
}

/** Returns the points of `path` with the time at which a vehicle passes each; stops fall on whole minutes. */
function buildWaypoints(path, stopsByName, speedKmh) {
  const waypoints = [];
  for (const entry of path) {
    const stop = typeof entry === 'string' ? stopsByName.get(entry) : null;
    if (stop === undefined) throw new Error(`Line path names the undefined stop "${entry}"`);
    const position = stop ? { lat: stop.lat, lon: stop.lon } : { lat: entry[0], lon: entry[1] };
    const previous = waypoints.at(-1);
    let offsetSec = previous ? previous.offsetSec + getDistanceM(previous, position) / (speedKmh / 3.6) : 0;
    if (previous && stop) offsetSec = Math.ceil((offsetSec + DWELL_SEC) / 60) * 60;
    waypoints.push({ ...position, stop, offsetSec });
  }
  return waypoints;
}

function buildPatterns(line, stopsByName, speedKmh) {
  const directions = line.isLoop ? [0] : [0, 1];
  return line.runs.flatMap((run, runIndex) =>
    directions.map((direction) => {
      const path = run.turnBackAt ? line.path.slice(0, line.path.indexOf(run.turnBackAt) + 1) : line.path;
      const waypoints = buildWaypoints(direction === 0 ? path : path.toReversed(), stopsByName, speedKmh);
      const calls = waypoints
        .filter(({ stop }) => stop)
        .map(({ stop, offsetSec }) => ({ stop, platform: stop.platforms[direction], offsetSec }));
      const headsign = calls.at(-1).stop.name;
      return { id: `${line.id}-${direction}-${runIndex}`, line, run, direction, headsign, waypoints, calls };
    }),
  );
}

function buildTrips(pattern) {
  const { line, run, direction } = pattern;
  const trips = [];
  for (
    let startSec = parseClockTime(run.from);
    startSec <= parseClockTime(run.until);
    startSec += run.headwayMin * 60
  ) {
    const id = `${line.id}-${direction}-${formatClockTime(startSec).replace(':', '')}`;
    trips.push({ id, runNumber: trips.length, pattern, service: run.service ?? 'daily', startSec });
  }
  return trips;
}

function buildNetwork(definition) {
  const stops = Object.entries(definition.stops).map(buildStop);
  const stopsByName = new Map(stops.map((stop) => [stop.name, stop]));
  const patterns = definition.lines.flatMap((line) => buildPatterns(line, stopsByName, definition.speedKmh));
  return { ...definition, stops, patterns, trips: patterns.flatMap(buildTrips) };
}

/** Returns the trips of yesterday, today and tomorrow, each with its `serviceDate`, `startMs` and `endMs`. */
function listDatedTrips(network, nowMs) {
  return [-1, 0, 1].flatMap((dayOffset) => {
    const serviceDate = getServiceDate(nowMs, dayOffset);
    const dayStartMs = getServiceDayStartMs(serviceDate);
    return network.trips
      .filter((trip) => isServiceActive(trip.service, serviceDate))
      .map((trip) => {
        const startMs = dayStartMs + trip.startSec * 1000;
        return { ...trip, serviceDate, startMs, endMs: startMs + trip.pattern.calls.at(-1).offsetSec * 1000 };
      });
  });
}

const NETWORKS = networkDefinitions.map(buildNetwork);

function getNetwork(networkId) {
  const network = NETWORKS.find(({ id }) => id === networkId);
  if (!network) throw new Error(`The sample region has no network "${networkId}"`);
  return network;
}

function toApiStop(networkId, { id, name, lat, lon, wheelchair }) {
  return { id: `${networkId}:${id}`, name, lat, lon, wheelchair };
}

/** Returns the parent stop called `name`, with the id that the API gives it. */
function getStop(networkId, name) {
  const stop = getNetwork(networkId).stops.find((candidate) => candidate.name === name);
  if (!stop) throw new Error(`Sample network "${networkId}" has no stop named "${name}"`);
  return toApiStop(networkId, stop);
}

/** Returns the parent stops within `radiusM` of `position`, nearest first. */
function listStopsNear(position, radiusM) {
  return NETWORKS.flatMap((network) => network.stops.map((stop) => toApiStop(network.id, stop)))
    .filter((stop) => getDistanceM(position, stop) <= radiusM)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
}

/** Returns the scheduled departures from the parent stop `stopId` after `nowMs`. Arguments and results use API ids. */
function listDepartures(stopId, nowMs, lineId) {
  const network = getNetwork(stopId.split(':')[0]);
  const toApiId = ({ id }) => `${network.id}:${id}`;
  return listDatedTrips(network, nowMs)
    .flatMap((trip) =>
      trip.pattern.calls
        .slice(0, -1)
        .filter((call) => toApiId(call.stop) === stopId)
        .map((call) => ({
          tripId: toApiId(trip),
          lineId: toApiId(trip.pattern.line),
          headsign: trip.pattern.headsign,
          time: new Date(trip.startMs + call.offsetSec * 1000),
        })),
    )
    .filter((departure) => departure.time > nowMs && (!lineId || departure.lineId === lineId))
    .sort((first, second) => first.time - second.time);
}

module.exports = {
  NETWORKS,
  createSlug,
  formatClockTime,
  getNetwork,
  getStop,
  listDatedTrips,
  listDepartures,
  listStopsNear,
};
