import { alignPatterns } from './alignPatterns';
import { countCalls } from './patterns';

/** A stop is occasional when less than this share of the trips calls there. */
const MAIN_ROUTE_SHARE = 0.5;
/** A short run is mentioned when at least this share of the trips ends at the stop. */
const SHORT_RUN_SHARE = 0.05;

const countTrips = (patterns) => patterns.reduce((count, pattern) => count + pattern.tripCount, 0);

const getRowWeight = (row) => [...row.callIndexes.keys()].reduce((weight, pattern) => weight + countCalls(pattern), 0);

/** Keeps, for each stop, as many rows as one pattern has calls there: the rows of the main patterns. */
function removeRepeats(rows, patterns) {
  return rows.filter((row) => {
    const stopRows = rows.filter(({ stop }) => stop === row.stop);
    if (stopRows.length === 1) return true;
    const visitCounts = patterns.map((pattern) => pattern.stops.filter((stop) => stop === row.stop).length);
    stopRows.sort((a, b) => getRowWeight(b) - getRowWeight(a));
    return stopRows.indexOf(row) < Math.max(...visitCounts);
  });
}

/**
 * Returns the stops of one direction in travel order, with branches and short runs merged.
 *
 * @returns {{stop: object, isOccasional: boolean, isShortRunEnd: boolean}[]}
 */
export function listLineStops(patterns) {
  const tripCount = countTrips(patterns);
  const rows = removeRepeats(alignPatterns(patterns), patterns);

  function getShare(stop) {
    return countTrips(patterns.filter((pattern) => pattern.stops.includes(stop))) / tripCount;
  }

  return rows.map(({ stop, callIndexes }, index) => {
    const endingPatterns = [...callIndexes.keys()].filter(
      (pattern) => callIndexes.get(pattern) === pattern.stops.length - 1,
    );
    return {
      stop,
      isOccasional: getShare(stop) < MAIN_ROUTE_SHARE,
      isShortRunEnd: index < rows.length - 1 && countTrips(endingPatterns) / tripCount >= SHORT_RUN_SHARE,
    };
  });
}
