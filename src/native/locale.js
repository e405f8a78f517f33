import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  /** Returns the ISO 639 code of the phone's first language. */
  getLanguage: () => getLocales()[0].languageCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
