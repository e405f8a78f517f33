// The server has the same rules in its `searchtext` package. Both pass testdata/search-normalisation.json.

const EXPANSIONS = new Map([
  ['av', 'avenue'],
  ['bd', 'boulevard'],
  ['ch', 'chemin'],
  ['pl', 'place'],
  ['rte', 'route'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD = /[\p{Ll}\p{Lo}\p{Nd}]+/gu;

/** Returns the runs of letters and digits in `text`, in lower case and without accents. */
export function splitWords(text) {
  const foldedText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
  return foldedText.match(WORD) ?? [];
}

export function expandAbbreviation(word) {
  return EXPANSIONS.get(word) ?? word;
}

export function normalizeSearchText(text) {
  return splitWords(text).map(expandAbbreviation).join(' ');
}
