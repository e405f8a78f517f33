/** Returns the table whose cell [row][call] is the longest common subsequence of the two lists from those indexes on. */
function buildCommonLengths(rows, stops) {
  const lengths = Array.from({ length: rows.length + 1 }, () => new Uint16Array(stops.length + 1));
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex -= 1) {
    const [current, next] = [lengths[rowIndex], lengths[rowIndex + 1]];
    const { stop } = rows[rowIndex];
    for (let callIndex = stops.length - 1; callIndex >= 0; callIndex -= 1) {
      current[callIndex] =
        stop === stops[callIndex] ? next[callIndex + 1] + 1 : Math.max(next[callIndex], current[callIndex + 1]);
    }
  }
  return lengths;
}

/** Returns the shortest list that contains `rows` and the calls of `pattern`, both in their order. */
function mergePattern(rows, pattern) {
  const { stops } = pattern;
  const lengths = buildCommonLengths(rows, stops);
  const mergedRows = [];
  let rowIndex = 0;

  function shouldSkipRow(callIndex) {
    const length = lengths[rowIndex][callIndex];
    if (length === 0 || rows[rowIndex].stop === stops[callIndex]) return false;
    // Stops before the first shared one go just above it, so rows are skipped for as long as no match is lost.
    const isBeforeFirstMatch = length === lengths[0][0];
    return isBeforeFirstMatch ? lengths[rowIndex + 1][callIndex] === length : lengths[rowIndex][callIndex + 1] < length;
  }

  stops.forEach((stop, callIndex) => {
    while (shouldSkipRow(callIndex)) mergedRows.push(rows[rowIndex++]);
    const row = rows[rowIndex]?.stop === stop ? rows[rowIndex++] : { stop, callIndexes: new Map() };
    row.callIndexes.set(pattern, callIndex);
    mergedRows.push(row);
  });
  return [...mergedRows, ...rows.slice(rowIndex)];
}

/**
 * Merges the stops of `patterns` into one list, down which every pattern runs in order. A branch follows the stop at
 * which it leaves the line. A stop has two rows when a pattern calls twice, or when two patterns disagree on the order.
 *
 * @returns {{stop: object, callIndexes: Map<object, number>}[]} `callIndexes` maps each pattern that calls to its call.
 */
export function alignPatterns(patterns) {
  return [...patterns]
    .sort((a, b) => b.stops.length - a.stops.length || b.tripCount - a.tripCount)
    .reduce(mergePattern, []);
}
