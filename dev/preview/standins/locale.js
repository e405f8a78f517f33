export const locale = {
  getLanguage: () => navigator.language.split('-')[0],
  uses24HourClock: () => !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
};
