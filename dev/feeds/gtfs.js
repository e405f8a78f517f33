const { strToU8, zipSync } = require('fflate');

const { TIME_ZONE, formatGtfsDate, getServiceDate } = require('./calendar');
const { formatCsv } = require('./csv');
const { formatClockTime } = require('./timetable');

const VALID_DAYS_BEFORE = 7;
const VALID_DAYS_AFTER = 60;
const WHEELCHAIR_BOARDING = { unknown: 0, yes: 1, no: 2 };

const BOOKING_RULE = {
  booking_rule_id: 'day-before',
  booking_type: 2,
  prior_notice_last_day: 1,
  prior_notice_last_time: '16:00:00',
  message: 'Réservez au plus tard la veille à 16 h.',
  // The French regulator reserves this range for fiction.
  phone_number: '04 65 71 00 00',
};

function listStopRows(network) {
  return network.stops.flatMap((stop) => {
    const station = {
      stop_id: stop.id,
      stop_code: '',
      stop_name: stop.name,
      stop_lat: stop.lat,
      stop_lon: stop.lon,
      location_type: 1,
      parent_station: '',
      wheelchair_boarding: WHEELCHAIR_BOARDING[stop.wheelchair],
      platform_code: '',
    };
    const platforms = stop.platforms.map((platform) => ({
      ...station,
      stop_id: platform.id,
      stop_code: network.isRail ? '' : platform.code,
      stop_lat: platform.lat.toFixed(5),
      location_type: 0,
      parent_station: stop.id,
      platform_code: network.isRail ? platform.number : '',
    }));
    return [station, ...platforms];
  });
}

function listRouteRows(network) {
  return network.lines.map((line) => ({
    route_id: line.id,
    agency_id: network.id,
    route_short_name: line.id,
    route_long_name: line.name,
    route_type: network.isRail ? 2 : 3,
    route_color: line.colour,
    route_text_color: 'FFFFFF',
  }));
}

function listTripRows(network) {
  return network.trips.map(({ id, service, pattern }) => ({
    route_id: pattern.line.id,
    service_id: service,
    trip_id: id,
    trip_headsign: pattern.headsign,
    direction_id: pattern.direction,
    shape_id: pattern.id,
  }));
}

function listStopTimeRows(network) {
  return network.trips.flatMap(({ id, startSec, pattern }) => {
    const { needsBooking } = pattern.line;
    return pattern.calls.map((call, index) => {
      const time = `${formatClockTime(startSec + call.offsetSec)}:00`;
      return {
        trip_id: id,
        arrival_time: time,
        departure_time: time,
        stop_id: call.platform.id,
        stop_sequence: index + 1,
        pickup_type: needsBooking ? 2 : 0,
        drop_off_type: needsBooking ? 2 : 0,
        pickup_booking_rule_id: needsBooking ? BOOKING_RULE.booking_rule_id : '',
      };
    });
  });
}

function listShapeRows(network) {
  return network.patterns.flatMap((pattern) =>
    pattern.waypoints.map(({ lat, lon }, index) => ({
      shape_id: pattern.id,
      shape_pt_lat: lat,
      shape_pt_lon: lon,
      shape_pt_sequence: index + 1,
    })),
  );
}

function listCalendarRows(nowMs) {
  const daily = {
    service_id: 'daily',
    monday: 1,
    tuesday: 1,
    wednesday: 1,
    thursday: 1,
    friday: 1,
    saturday: 1,
    sunday: 1,
    start_date: formatGtfsDate(getServiceDate(nowMs, -VALID_DAYS_BEFORE)),
    end_date: formatGtfsDate(getServiceDate(nowMs, VALID_DAYS_AFTER)),
  };
  return [daily, { ...daily, service_id: 'weekdays', saturday: 0, sunday: 0 }];
}

/** Returns the network's GTFS zip, with a calendar around `nowMs`. */
function buildGtfsArchive(network, nowMs) {
  const tables = {
    'agency.txt': [
      { agency_id: network.id, agency_name: network.id, agency_url: 'https://example.org', agency_timezone: TIME_ZONE },
    ],
    'stops.txt': listStopRows(network),
    'routes.txt': listRouteRows(network),
    'trips.txt': listTripRows(network),
    'stop_times.txt': listStopTimeRows(network),
    'shapes.txt': listShapeRows(network),
    'calendar.txt': listCalendarRows(nowMs),
    'booking_rules.txt': [BOOKING_RULE],
  };
  const files = Object.entries(tables).map(([name, rows]) => [name, strToU8(formatCsv(rows))]);
  return zipSync(Object.fromEntries(files), { mtime: getServiceDate(nowMs) });
}

module.exports = { buildGtfsArchive };
