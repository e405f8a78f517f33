import fs from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from '../../dev/lib/paths';

/** Returns a `t` function over the app's own texts, so that one locator works in both languages. */
export function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/locales', language);
  const namespaces = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')),
    ]);

  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`src/locales/${language} has no key "${key}"`);
    },
  });
  return i18n.t;
}
