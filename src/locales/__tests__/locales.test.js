import { resolveLanguage } from '..';
import * as en from '../en';
import * as fr from '../fr';

/** Lists the path of each text, without its plural suffix. */
function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|many|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
}

test('French and English have the same keys', () => {
  expect(new Set(listKeys(fr))).toEqual(new Set(listKeys(en)));
});

test.each([
  ['system', 'fr', 'fr'],
  ['system', 'it', 'en'],
  ['en', 'fr', 'en'],
])('the preference %s on a phone in %s gives %s', (preference, phoneLanguage, expectedLanguage) => {
  expect(resolveLanguage(preference, { getLanguage: () => phoneLanguage })).toBe(expectedLanguage);
});
