import { DAY_MS, HOUR_MS, SECOND_MS } from '../../config/constants';
import { createScheduledDeparture } from '../../utils/departures/departure';
import { getRegionDate, getRegionTime } from '../../utils/regionTime';
import { findFirstUncoveredDate } from '../../utils/timetable/validity';

// ?2 is a JSON array of [patternIndex, callIndex, dayIndex, startsAt, minStartTime, maxStartTime].
// CROSS JOIN fixes the join order, so that every step is a range of a primary key.
const SELECT_DEPARTURES = `
  WITH ranges AS MATERIALIZED (
    SELECT value ->> 0 AS pattern_index, value ->> 1 AS call_index, value ->> 2 AS day_index,
      value ->> 3 AS starts_at, value ->> 4 AS min_start_time, value ->> 5 AS max_start_time
    FROM json_each(?2)
  )
  SELECT trip_id AS tripId, ranges.pattern_index AS patternIndex, call_index AS callIndex, ranges.day_index AS dayIndex,
    (starts_at + start_time + (departures ->> call_index)) * 1000 AS scheduledAt
  FROM ranges
  CROSS JOIN pattern_services AS services
    ON services.copy_id = ?1 AND services.pattern_index = ranges.pattern_index AND services.day_index = ranges.day_index
  CROSS JOIN trips
    ON trips.copy_id = ?1 AND trips.pattern_index = ranges.pattern_index AND trips.service_index = services.service_index
    AND start_time BETWEEN min_start_time AND max_start_time
  CROSS JOIN profiles
    ON profiles.copy_id = ?1 AND profiles.pattern_index = ranges.pattern_index
    AND profiles.profile_index = trips.profile_index
  WHERE scheduledAt BETWEEN ?3 AND ?4
  ORDER BY scheduledAt, tripId, callIndex
  LIMIT ?5`;

// Most searches end within the first span; a rarely served stop needs a few wider ones.
const FIRST_SPAN_MS = 3 * HOUR_MS;
const SPAN_GROWTH_FACTOR = 8;

/** Lists, for each boarding call and service day, the start times of the trips that can leave between `from` and `to`. */
function listStartTimeRanges(timetable, stopId, from, to) {
  const calls = timetable.getBoardingCalls(stopId);
  const lastTime = Math.max(...calls.map(({ pattern }) => pattern.lastStartTime + pattern.maxDuration));
  const ranges = [];
  timetable.serviceDays.forEach(({ startsAt }, dayIndex) => {
    const fromTime = Math.floor(from / SECOND_MS) - startsAt;
    const toTime = Math.floor(to / SECOND_MS) - startsAt;
    if (toTime < 0 || fromTime > lastTime) return;
    for (const { pattern, callIndex } of calls) {
      const minStartTime = fromTime - pattern.maxDuration;
      if (minStartTime > pattern.lastStartTime) continue;
      ranges.push([pattern.index, callIndex, dayIndex, startsAt, minStartTime, toTime]);
    }
  });
  return ranges;
}

/** Returns the scheduled departures of a parent stop or a platform, in order. `from` and `to` are inclusive. */
async function queryDepartures(timetable, stopId, { from, to, limit }) {
  const ranges = JSON.stringify(listStartTimeRanges(timetable, stopId, from, to));
  const rows = await timetable.database.query(SELECT_DEPARTURES, [timetable.copyId, ranges, from, to, limit]);
  return rows.map(({ tripId, patternIndex, callIndex, dayIndex, scheduledAt }) =>
    createScheduledDeparture(timetable.patterns[patternIndex], {
      tripId,
      serviceDate: timetable.serviceDays[dayIndex].date,
      callIndex,
      scheduledAt,
    }),
  );
}

/**
 * Returns the first `limit` scheduled departures at or after `from`, however far away they are. It stops at a date
 * without a timetable, since a departure after that is not known to be the next one.
 */
export async function queryNextDepartures(timetable, stopId, { from, limit }) {
  const stop = timetable.getStop(stopId);
  if (!stop) return [];
  const uncoveredDate = findFirstUncoveredDate(stop.network, getRegionDate(from));
  // Trips of the last covered date can run well into the next day.
  const searchEnd = getRegionTime(uncoveredDate) + 2 * DAY_MS;
  const isKnownToBeNext = ({ serviceDate, scheduledAt }) =>
    serviceDate < uncoveredDate || scheduledAt <= from + FIRST_SPAN_MS;

  for (let span = FIRST_SPAN_MS; ; span *= SPAN_GROWTH_FACTOR) {
    const to = Math.min(from + span, searchEnd);
    const departures = await queryDepartures(timetable, stopId, { from, to, limit });
    if (departures.length === limit || to === searchEnd) return departures.filter(isKnownToBeNext);
  }
}
