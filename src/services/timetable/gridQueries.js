import { getCallTime } from '../../utils/departures/tripCalls';
import { buildTimetableGrid } from '../../utils/lines/buildTimetableGrid';
import { addDays, getRegionTime } from '../../utils/regionTime';
import { queryNextServiceDate, queryTrips } from './tripQueries';

/**
 * Returns the grid of `patterns` on `date`, and `nextServiceDate` when it is empty. A trip that starts after midnight
 * ends the grid of its service date, and also starts the grid of the date on which it runs.
 */
export async function queryTimetableGrid(timetable, patterns, date) {
  const [previousTrips, trips] = await Promise.all(
    [addDays(date, -1), date].map((serviceDate) => queryTrips(timetable, { patterns, serviceDate })),
  );
  const midnight = getRegionTime(date);
  const grid = buildTimetableGrid([...previousTrips.filter((trip) => getCallTime(trip, 0) >= midnight), ...trips]);
  const nextServiceDate = grid.trips.length === 0 ? await queryNextServiceDate(timetable, patterns, date) : null;
  return { ...grid, nextServiceDate };
}
