import { SECOND_MS } from '../../config/constants';

/**
 * One trip on one service date. It leaves call `c` at `startsAt + departures[c]` seconds.
 *
 * @typedef {object} ScheduledTrip
 * @property {string} tripId
 * @property {string} serviceDate
 * @property {object} pattern
 * @property {number} startsAt Epoch milliseconds.
 * @property {number[]} departures
 * @property {number[]} arrivals
 */

// ?3 is a JSON array of pattern indexes.
const SELECT_TRIPS = `
  SELECT trip_id, pattern_index, start_time, departures, arrivals
  FROM pattern_services
  CROSS JOIN trips USING (copy_id, pattern_index, service_index)
  CROSS JOIN profiles USING (copy_id, pattern_index, profile_index)
  WHERE copy_id = ?1 AND day_index = ?2 AND pattern_index IN (SELECT value FROM json_each(?3))
    AND (?4 IS NULL OR trip_id = ?4)
  ORDER BY start_time, trip_id`;

const SELECT_NEXT_SERVICE_DAY = `
  SELECT min(day_index) AS dayIndex
  FROM pattern_services
  WHERE copy_id = ?1 AND day_index >= ?2 AND pattern_index IN (SELECT value FROM json_each(?3))`;

const encodePatternIndexes = (patterns) => JSON.stringify(patterns.map((pattern) => pattern.index));

/** @returns {Promise<ScheduledTrip[]>} The trips of `patterns` that run on `serviceDate`, or only trip `tripId`. */
export async function queryTrips(timetable, { patterns, serviceDate, tripId = null }) {
  const dayIndex = timetable.serviceDays.findIndex((day) => day.date === serviceDate);
  const parameters = [timetable.copyId, dayIndex, encodePatternIndexes(patterns), tripId];
  const rows = await timetable.database.query(SELECT_TRIPS, parameters);
  return rows.map((row) => {
    const departures = JSON.parse(row.departures);
    return {
      tripId: row.trip_id,
      serviceDate,
      pattern: timetable.patterns[row.pattern_index],
      startsAt: (timetable.serviceDays[dayIndex].startsAt + row.start_time) * SECOND_MS,
      departures,
      arrivals: row.arrivals ? JSON.parse(row.arrivals) : departures,
    };
  });
}

/** @returns {Promise<ScheduledTrip | null>} */
export async function queryTrip(timetable, tripId, serviceDate) {
  const [trip] = await queryTrips(timetable, { patterns: timetable.patterns, serviceDate, tripId });
  return trip ?? null;
}

/** Returns the first date after `date` on which one of `patterns` runs, or null. */
export async function queryNextServiceDate(timetable, patterns, date) {
  const firstDayIndex = timetable.serviceDays.findIndex((day) => day.date > date);
  if (firstDayIndex === -1) return null;
  const parameters = [timetable.copyId, firstDayIndex, encodePatternIndexes(patterns)];
  const [{ dayIndex }] = await timetable.database.query(SELECT_NEXT_SERVICE_DAY, parameters);
  return dayIndex === null ? null : timetable.serviceDays[dayIndex].date;
}
