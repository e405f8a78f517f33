export const countCalls = (pattern) => pattern.tripCount * pattern.stops.length;

/** Returns the pattern that best represents a line or a direction: the one with the most calls over all its trips. */
export function findMainPattern(patterns) {
  return patterns.reduce((main, pattern) => (countCalls(pattern) > countCalls(main) ? pattern : main));
}

/** Returns the few patterns that together reach every stop of `patterns`, to draw a line without overdrawing it. */
export function selectCoveringPatterns(patterns) {
  const coveredStops = new Set();
  return [...patterns]
    .sort((a, b) => b.stops.length - a.stops.length)
    .filter((pattern) => {
      const coveredCount = coveredStops.size;
      pattern.stops.forEach((stop) => coveredStops.add(stop));
      return coveredStops.size > coveredCount;
    });
}

/** Returns the first booking rule of `patterns`, or null when they need no reservation. */
export function findBookingRule(patterns) {
  return patterns.flatMap((pattern) => [...pattern.bookingRulesByCall.values()])[0] ?? null;
}

/** Returns the destination that the vehicle displays at a call. */
export function getCallHeadsign(pattern, callIndex) {
  return pattern.callHeadsigns.find((call) => call.callIndex === callIndex)?.headsign ?? pattern.headsign;
}

/** Returns the name of the stop halfway round a loop, or null when `pattern` does not end where it starts. */
export function getLoopMidpointName({ stops }) {
  return stops[0] === stops.at(-1) ? stops[Math.floor(stops.length / 2)].name : null;
}
