import { resolveLanguage } from '..';
import * as en from '../en';
import * as fr from '../fr';

/** Maps each key, without its plural suffix, to the sorted names of its placeholders other than `count`. */
function listPlaceholdersByKey(texts, prefix = '') {
  return Object.entries(texts).reduce((result, [key, value]) => {
    if (typeof value !== 'string') return { ...result, ...listPlaceholdersByKey(value, `${prefix}${key}.`) };
    const names = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]).filter((name) => name !== 'count');
    return { ...result, [prefix + key.replace(/_(zero|one|many|other)$/, '')]: [...new Set(names)].sort() };
  }, {});
}

test('French and English have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
});

test.each([
  ['system', 'fr', 'fr'],
  ['system', 'it', 'en'],
  ['en', 'fr', 'en'],
])('the preference %s on a phone in %s gives %s', (preference, phoneLanguage, expectedLanguage) => {
  expect(resolveLanguage(preference, { getLanguage: () => phoneLanguage })).toBe(expectedLanguage);
});
