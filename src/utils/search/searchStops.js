import { measureDistanceM } from '../geo/distance';
import { createPrefixMatcher, createTypoMatcher, parseQuery, toSearchableText } from './searchQuery';

// Railway stations are named after their town alone, and riders type "gare d'Antibes".
const STATION_KEYWORDS = 'gare sncf station';

const indexesByTimetable = new WeakMap();

function createEntry(stop) {
  const name = toSearchableText(stop.name);
  const codes = stop.platforms.map((platform) => platform.code);
  const context = [stop.locality, stop.network.name, stop.mode === 'train' ? STATION_KEYWORDS : '', ...codes];
  return { stop, name, nameWithContext: name + toSearchableText(context.join(' ')) };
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

  let isMatch = createPrefixMatcher(words);
  let entries = index.filter((entry) => isMatch(entry.nameWithContext));
  if (entries.length === 0) {
    isMatch = createTypoMatcher(words);
    entries = index.filter((entry) => isMatch(entry.nameWithContext));
  }

  const phrase = toSearchableText(text);
  function getRank({ name }) {
    if (name === phrase) return 0;
    if (name.startsWith(phrase)) return 1;
    return isMatch(name) ? 2 : 3;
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
