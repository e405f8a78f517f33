import { compareLineNames } from '../lines/lineName';
import { findMainPattern, getLoopMidpointName } from '../lines/patterns';

/** @typedef {import('../../services/api').components['schemas']} Schemas */
/** @typedef {Schemas['Line'] & {network: Schemas['Network']} & ReturnType<typeof describeRoute>} Line */
/** @typedef {Schemas['Stop'] & {network: Schemas['Network'], lines: Line[], mode: string, platforms: Stop[]}} Stop */
/** @typedef {ReturnType<typeof createTimetable>} Timetable */

function appendToList(listsByKey, key, item) {
  const list = listsByKey.get(key);
  if (list) list.push(item);
  else listsByKey.set(key, [item]);
}

const indexById = (items) => new Map(items.map((item) => [item.id, item]));

function sortLines(lines, networks) {
  return networks.flatMap((network) =>
    lines.filter((line) => line.network === network).sort((a, b) => compareLineNames(a.shortName, b.shortName)),
  );
}

function describeRoute(patterns) {
  const outboundPatterns = patterns.filter((pattern) => pattern.direction === 0);
  const mainPattern = findMainPattern(outboundPatterns.length > 0 ? outboundPatterns : patterns);
  return {
    termini: [mainPattern.stops[0].name, mainPattern.stops.at(-1).name],
    loopMidpointName: getLoopMidpointName(mainPattern),
    needsBooking: patterns.every((pattern) => pattern.bookingRulesByCall.size > 0),
  };
}

/**
 * Builds the in-memory part of the timetable: stops, lines and patterns, linked to each other.
 *
 * @param catalog A `TimetableBundle` without its shapes, services, profiles and trips.
 */
export function createTimetable(catalog) {
  const { version, region, networks, serviceDays, bookingRules } = catalog;
  const networksById = indexById(networks);

  const stops = catalog.stops.map((stop) => ({
    ...stop,
    network: networksById.get(stop.networkId),
    lines: [],
    mode: 'bus',
    platforms: [],
  }));
  const stopsById = indexById(stops);
  const getParent = (stop) => (stop?.parentId ? stopsById.get(stop.parentId) : stop);
  for (const stop of stops) {
    if (stop.parentId) getParent(stop).platforms.push(stop);
  }

  const allLines = catalog.lines.map((line) => ({ ...line, network: networksById.get(line.networkId) }));
  const patternsByLineId = new Map();
  const patternsByParentId = new Map();
  const patterns = catalog.patterns.map((source, index) => {
    const platforms = source.stopIndexes.map((stopIndex) => stops[stopIndex]);
    const pattern = {
      ...source,
      index,
      line: allLines[source.lineIndex],
      platforms,
      stops: platforms.map(getParent),
      bookingRulesByCall: new Map(
        source.bookingCalls.map(({ callIndex, bookingRuleIndex }) => [callIndex, bookingRules[bookingRuleIndex]]),
      ),
    };
    appendToList(patternsByLineId, pattern.line.id, pattern);
    return pattern;
  });

  const servedLines = allLines.filter((line) => patternsByLineId.has(line.id));
  const lines = sortLines(servedLines, networks);
  for (const line of lines) {
    Object.assign(line, describeRoute(patternsByLineId.get(line.id)));
    for (const pattern of patternsByLineId.get(line.id)) {
      for (const stop of new Set(pattern.stops)) {
        appendToList(patternsByParentId, stop.id, pattern);
        if (stop.lines.at(-1) !== line) stop.lines.push(line);
        if (pattern.mode === 'train') stop.mode = 'train';
      }
    }
  }
  const linesById = indexById(lines);

  /** Lists the calls at a parent stop or a platform where riders can board. */
  function getBoardingCalls(stopId) {
    const calls = [];
    for (const pattern of patternsByParentId.get(getParent(stopsById.get(stopId))?.id) ?? []) {
      pattern.platforms.forEach((platform, callIndex) => {
        const isAtStop = platform.id === stopId || platform.parentId === stopId;
        if (isAtStop && !pattern.noBoardingCalls.includes(callIndex)) calls.push({ pattern, callIndex });
      });
    }
    return calls;
  }

  return {
    version,
    region,
    networks,
    serviceDays,
    patterns,
    /** @type {Line[]} By network, then in natural order. */
    lines,
    /** @type {Stop[]} The parent stops that some line serves. */
    stops: stops.filter((stop) => stop.lines.length > 0),
    getNetwork: (networkId) => networksById.get(networkId),
    getLine: (lineId) => linesById.get(lineId),
    getStop: (stopId) => stopsById.get(stopId),
    getParentStop: (stopId) => getParent(stopsById.get(stopId)),
    getLinePatterns: (lineId) => patternsByLineId.get(lineId) ?? [],
    getBoardingCalls,
  };
}
