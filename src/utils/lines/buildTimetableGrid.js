import { getCallTime } from '../departures/tripCalls';
import { alignPatterns } from './alignPatterns';

/** Returns the time of `trip` at a row of the grid, or null when it does not call there. */
export function getCellTime(trip, row) {
  const callIndex = row.callIndexes.get(trip.pattern);
  return callIndex === undefined ? null : getCallTime(trip, callIndex);
}

/** Compares two trips at the first stop that they share. Returns null when they share none. */
function compareAtSharedRow(first, second, rows) {
  const row = rows.find(({ callIndexes }) => callIndexes.has(first.pattern) && callIndexes.has(second.pattern));
  return row ? getCellTime(first, row) - getCellTime(second, row) : null;
}

/**
 * Orders trips so that times increase along each row: a short run that starts mid-route can precede a full run that
 * started earlier. The comparison is not transitive, which an insertion sort tolerates and `Array.sort` does not.
 */
function orderTrips(trips, rows) {
  const orderedTrips = [];
  for (const trip of [...trips].sort((a, b) => getCallTime(a, 0) - getCallTime(b, 0))) {
    let insertionIndex = orderedTrips.length;
    for (let index = insertionIndex - 1; index >= 0; index -= 1) {
      const difference = compareAtSharedRow(orderedTrips[index], trip, rows);
      if (difference === null) continue;
      if (difference <= 0) break;
      insertionIndex = index;
    }
    orderedTrips.splice(insertionIndex, 0, trip);
  }
  return orderedTrips;
}

/** Returns the grid of `ScheduledTrip`s: one of `rows` for each stop, and one of `trips` for each column. */
export function buildTimetableGrid(trips) {
  const rows = alignPatterns([...new Set(trips.map((trip) => trip.pattern))]);
  return { rows, trips: orderTrips(trips, rows) };
}
