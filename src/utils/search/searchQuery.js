import { expandAbbreviation, normalizeSearchText, splitWords } from './normalizeSearchText';

const ARTICLES = new Set(['d', 'de', 'des', 'du', 'l', 'la', 'le', 'les']);
const MAX_QUERY_LENGTH = 100;
const MIN_TYPO_WORD_LENGTH = 4;

/** Returns the text that a query is matched against: each normalised word follows a space. */
export function toSearchableText(text) {
  return ` ${normalizeSearchText(text)}`;
}

/** Returns the words of a query, without its articles unless it has nothing else. */
export function parseQuery(text) {
  const words = splitWords(text.slice(0, MAX_QUERY_LENGTH));
  const significantWords = words.filter((word) => !ARTICLES.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns a test that each of `words` starts a word of a searchable text. "ch" starts both "chateau" and "chemin". */
export function createPrefixMatcher(words) {
  const prefixes = words.map((word) => ({ typed: ` ${word}`, expanded: ` ${expandAbbreviation(word)}` }));
  return (text) => prefixes.every(({ typed, expanded }) => text.includes(typed) || text.includes(expanded));
}

/** Lists the regular expressions for `word` with one letter replaced, added, omitted or transposed. */
function listTypoVariants(word) {
  const letters = [...word];
  return letters.flatMap((letter, index) => {
    const before = letters.slice(0, index).join('');
    const [next = '', ...rest] = letters.slice(index + 1);
    const after = rest.join('');
    return [`${before}.?${next}${after}`, `${before}.${letter}${next}${after}`, `${before}${next}${letter}${after}`];
  });
}

/** Like `createPrefixMatcher`, but allows one typo in each long word. */
export function createTypoMatcher(words) {
  const matchesShortWords = createPrefixMatcher(words.filter((word) => word.length < MIN_TYPO_WORD_LENGTH));
  const expressions = words
    .filter((word) => word.length >= MIN_TYPO_WORD_LENGTH)
    .map((word) => new RegExp(` (?:${listTypoVariants(word).join('|')})`));
  return (text) => matchesShortWords(text) && expressions.every((expression) => expression.test(text));
}
