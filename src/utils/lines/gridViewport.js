import { getCallTime } from '../departures/tripCalls';
import { getCellTime } from './buildTimetableGrid';

export const findFirstRowIndex = (trip, rows) => rows.findIndex((row) => row.callIndexes.has(trip.pattern));

/**
 * Returns where a grid opens: `columnIndex` is the first trip that starts at or after `time`, and `rowIndex` the
 * first stop of the `columnCount` trips that start next. Once every trip has started, it uses the last ones.
 */
export function getInitialViewport({ rows, trips }, time, columnCount) {
  const upcomingTrips = trips.filter((trip) => getCallTime(trip, 0) >= time).slice(0, columnCount);
  const visibleTrips = upcomingTrips.length > 0 ? upcomingTrips : trips.slice(-columnCount);
  return {
    columnIndex: trips.indexOf(upcomingTrips[0] ?? trips.at(-1)),
    rowIndex: Math.min(...visibleTrips.map((trip) => findFirstRowIndex(trip, rows))),
  };
}

/** Returns the column of the first trip that leaves the stop of `row` at or after `time`, or -1. */
export function findNextTripIndex(trips, row, time) {
  return trips.findIndex((trip) => {
    const callIndex = row.callIndexes.get(trip.pattern);
    const isDeparture = callIndex !== undefined && callIndex < trip.pattern.stops.length - 1;
    return isDeparture && getCellTime(trip, row) >= time;
  });
}
