const NUMBER_WIDTH = 8;

/** Lettered lines are the main ones, so they come first; then numbered lines; then the other names. */
function getSortKey(name) {
  const rank = /^[a-z]$/i.test(name) ? 0 : /^\d/.test(name) ? 1 : 2;
  return rank + name.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Compares the short names of lines in natural order: A, B, 2, 10, 10A, N2, N10. */
export function compareLineNames(first, second) {
  const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

export function getLineName(line) {
  return line.longName || line.shortName;
}
