import { getCalendars, getLocales } from 'expo-localization';

import { LANGUAGES } from '../store/preferencesSlice';

export const locale = {
  /** Returns the first of the phone's languages that the app has, which the system's prompts use too, or undefined. */
  getLanguage: () => getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
