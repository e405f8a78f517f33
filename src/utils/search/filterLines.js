import { createPrefixMatcher, parseQuery, toSearchableText } from './searchQuery';

/** Adds each number on its own, so that "5" finds line 05 and "13" finds PAD13. */
function getSearchableName({ shortName }) {
  const numbers = (shortName.match(/\d+/g) ?? []).map(Number);
  return toSearchableText([shortName, ...numbers].join(' '));
}

function getSearchableDescription({ shortName, longName, termini, network }) {
  return toSearchableText(['ligne line', shortName, longName, ...termini, network.name, network.area].join(' '));
}

const isLineName = (word) => word.length === 1 || /^\d+$/.test(word);

/** Returns the lines that match `text`, in their order. A single letter or a number matches only a line's short name. */
export function filterLines(lines, text) {
  const words = parseQuery(text);
  if (words.length === 0) return lines;
  const matchesName = createPrefixMatcher(words.filter(isLineName));
  const matchesDescription = createPrefixMatcher(words.filter((word) => !isLineName(word)));
  const matches = lines.filter(
    (line) => matchesName(getSearchableName(line)) && matchesDescription(getSearchableDescription(line)),
  );
  if (matches.length > 0) return matches;

  // The letter may be the start of a word that is being typed, as in "gare s".
  const matchesEveryWord = createPrefixMatcher(words);
  return lines.filter((line) => matchesEveryWord(getSearchableDescription(line)));
}
