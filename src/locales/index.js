// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './en';
import * as fr from './fr';

const resources = { en: { ...en }, fr: { ...fr } };
const FALLBACK_LANGUAGE = 'en';

export const i18n = createInstance();

i18n.init({
  resources,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // Translations are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Returns the language for a `preference` of `system`, `en` or `fr`, given the platform's `locale`. */
export function resolveLanguage(preference, locale) {
  const language = preference === 'system' ? locale.getLanguage() : preference;
  return language in resources ? language : FALLBACK_LANGUAGE;
}
