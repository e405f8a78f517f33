import { measureDistanceM } from '../geo/distance';
import { createPrefixMatcher, createTypoMatcher, parseQuery, toSearchableText } from './searchQuery';

// Railway stations are named after their town alone, and riders type "gare d'Antibes".
const STATION_KEYWORDS = toSearchableText('gare SNCF station');

const indexesByTimetable = new WeakMap();

function createEntry(stop) {
  const name = toSearchableText(stop.name);
  const codes = stop.platforms.map((platform) => platform.code);
  const nameWithKeywords = stop.mode === 'train' ? name + STATION_KEYWORDS : name;
  const context = toSearchableText([stop.locality, stop.network.name, ...codes].join(' '));
  return { stop, name, nameWithKeywords, nameWithContext: nameWithKeywords + context };
}

export function getStopSearchIndex(timetable) {
  if (!indexesByTimetable.has(timetable)) indexesByTimetable.set(timetable, timetable.stops.map(createEntry));
  return indexesByTimetable.get(timetable);
}

/**
 * Returns the stops that match `text`: the exact name first, then names that start with it, then names that contain
 * its words, then matches on the town, network or stop code. Typos are considered only when nothing else matches.
 * Equal matches are ordered by distance from `near`, or by their number of lines.
 */
export function searchStops(index, text, { limit, near }) {
  const words = parseQuery(text);
  if (words.length === 0) return [];

  const findEntries = (isMatch) => index.filter((entry) => isMatch(entry.nameWithContext));
  const prefixEntries = findEntries(createPrefixMatcher(words));
  const createMatcher = prefixEntries.length > 0 ? createPrefixMatcher : createTypoMatcher;
  const entries = prefixEntries.length > 0 ? prefixEntries : findEntries(createTypoMatcher(words));

  const phrase = toSearchableText(text);
  const wordMatchers = words.map((word) => createMatcher([word]));
  function getRank({ name, nameWithKeywords }) {
    if (name === phrase) return 0;
    if (name.startsWith(phrase)) return 1;
    return 2 + wordMatchers.filter((isMatch) => !isMatch(nameWithKeywords)).length;
  }
  return entries
    .map((entry) => ({
      stop: entry.stop,
      rank: getRank(entry),
      tieBreaker: near ? measureDistanceM(near, entry.stop) : -entry.stop.lines.length,
    }))
    .sort((a, b) => a.rank - b.rank || a.tieBreaker - b.tieBreaker)
    .slice(0, limit)
    .map(({ stop }) => stop);
}
