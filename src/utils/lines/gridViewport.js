import { getCallTime } from '../departures/tripCalls';
import { getCellTime } from './buildTimetableGrid';

export const findFirstRowIndex = (trip, rows) => rows.findIndex((row) => row.callIndexes.has(trip.pattern));

/**
 * Returns where a grid opens: the first column and the first row of the `columnCount` trips that start next after
 * `time`, or of the last trips once every one has started.
 */
export function getInitialViewport({ rows, trips }, time, columnCount) {
  const upcomingTrips = trips
    .filter((trip) => getCallTime(trip, 0) >= time)
    .sort((first, second) => getCallTime(first, 0) - getCallTime(second, 0));
  const visibleTrips = upcomingTrips.length > 0 ? upcomingTrips.slice(0, columnCount) : trips.slice(-columnCount);
  return {
    columnIndex: trips.findIndex((trip) => visibleTrips.includes(trip)),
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
