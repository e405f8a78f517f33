/** A stand-in for the operators: the sample region's GTFS, GTFS-realtime, GBFS and addresses, over HTTP. */
const { gzipSync } = require('node:zlib');

const { startHttpServer } = require('../lib/httpServer');
const { buildAddressFile } = require('./addresses');
const { buildGbfsFile } = require('./gbfs');
const { buildGtfsArchive } = require('./gtfs');
const { encodeAlerts, encodeTripUpdates, encodeVehiclePositions } = require('./gtfsRealtime');
const { RealtimeState } = require('./RealtimeState');
const { buildSampleRegionFile } = require('./region');
const { NETWORKS, getStop, listDepartures, listStopsNear } = require('./timetable');

const REALTIME_ENCODERS = {
  'trip-updates.pb': encodeTripUpdates,
  'vehicle-positions.pb': encodeVehiclePositions,
  'alerts.pb': encodeAlerts,
};

/**
 * @param {object} [options]
 * @param {string} [options.startTime] RFC 3339 time from which the feeds' clock runs. The current time when absent.
 * @param {boolean} [options.hasDemoScenario] Publish the disruptions of demoScenario.js.
 */
async function startFeeds({ startTime, hasDemoScenario = true } = {}) {
  const realtime = new RealtimeState({ hasDemoScenario });
  let clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  let isReachable = true;
  const getNow = () => Date.now() + clockOffsetMs;

  function buildResponse(pathname) {
    const [directory, fileName = ''] = pathname.slice(1).split('/');
    const network = NETWORKS.find(({ id }) => id === directory);
    if (pathname === '/addresses.csv.gz') return { body: gzipSync(buildAddressFile()) };
    if (network && fileName === 'gtfs.zip') return { body: buildGtfsArchive(network, getNow()) };
    if (!isReachable) return { status: 503 };
    const encodeFeed = REALTIME_ENCODERS[fileName];
    if (network && encodeFeed) return { body: encodeFeed(network, realtime, getNow()) };
    const body = directory === 'gbfs' && buildGbfsFile(fileName.replace('.json', ''), `${server.url}/gbfs`, getNow());
    return body ? { body } : { status: 404 };
  }

  const server = await startHttpServer((request, response) => {
    const { status = 200, body } = buildResponse(request.url);
    response.writeHead(status).end(body);
  });

  return {
    ...server,
    regionFileText: buildSampleRegionFile(server.url),
    getNow,
    setTime(timeMs) {
      clockOffsetMs = timeMs - Date.now();
    },
    /** While unreachable, the realtime and GBFS feeds answer 503. */
    setReachable(value) {
      isReachable = value;
    },
    getStop,
    listStopsNear,
    listDepartures: (stopId, { lineId } = {}) => listDepartures(stopId, getNow(), lineId),
    delayTrip: (tripId, delaySec) => realtime.delayTrip(tripId, delaySec),
    cancelTrip: (tripId) => realtime.cancelTrip(tripId),
    addAlert: (alert) => realtime.addAlert(alert),
  };
}

module.exports = { startFeeds };
