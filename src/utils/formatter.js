import { addDays, getRegionClock } from './regionTime';

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const NO_BREAK_SPACE = '\u00A0';

const padNumber = (number) => String(number).padStart(2, '0');
/** The first of the month is an ordinal, and the day stays on the line of its month. */
const applyFrenchDayStyle = (text) => text.replace(/(\d+)\s/, (_, day) => (day === '1' ? '1er' : day) + NO_BREAK_SPACE);
export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Creates the functions that format times, dates and quantities. Times are in the region's time zone. */
export function createFormatter({ t, language, is24Hour, today }) {
  const locale = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function createDateFormatter(options) {
    const format = new Intl.DateTimeFormat(locale, { ...options, day: 'numeric', timeZone: 'UTC' });
    return (date) => {
      const text = format.format(Date.parse(date)).replace(',', '');
      return language === 'fr' ? applyFrenchDayStyle(text) : text;
    };
  }
  const formatDate = createDateFormatter({ weekday: 'long', month: 'long' });
  const formatShortDate = createDateFormatter({ month: 'short' });
  const formatWeekdayDate = createDateFormatter({ weekday: 'short', month: 'short' });
  const formatNumber = (number) => numberFormat.format(number);

  return {
    is24Hour,
    formatNumber,
    /** `Tuesday 1 December`. French weekdays are in lower case, for use inside a sentence. */
    formatDate,
    /** `1 Dec` */
    formatShortDate,

    /** `Today`, `Tomorrow` or `Tue 1 Dec` */
    formatDay(date) {
      if (date === today) return t('common:days.today');
      if (date === addDays(today, 1)) return t('common:days.tomorrow');
      return capitalizeText(formatWeekdayDate(date));
    },

    /** `19:05` or `7:05 PM` */
    formatTime(time) {
      const { hour, minute } = getRegionClock(time);
      if (is24Hour) return `${padNumber(hour)}:${padNumber(minute)}`;
      return `${hour % 12 || 12}:${padNumber(minute)}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
    },

    /** `48 min`, `1 h 05` or `2 h` */
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return [minutes, 'min'].join(NO_BREAK_SPACE);
      return (minutes === 0 ? [hours, 'h'] : [hours, 'h', padNumber(minutes)]).join(NO_BREAK_SPACE);
    },

    /** `1 hour 5 minutes`, for screen readers. */
    formatSpokenDuration(totalMinutes) {
      const hourCount = Math.floor(totalMinutes / 60);
      const minuteCount = totalMinutes % 60;
      const hours = t('common:units.hours', { count: hourCount });
      const minutes = t('common:units.minutes', { count: minuteCount });
      if (hourCount === 0) return minutes;
      return minuteCount === 0 ? hours : `${hours} ${minutes}`;
    },

    /** `430 m`, to the nearest 10 m, or `1.2 km` */
    formatDistance(distanceM) {
      const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
      return (roundedM < 1000 ? [roundedM, 'm'] : [formatNumber(distanceM / 1000), 'km']).join(NO_BREAK_SPACE);
    },

    /** `On time`, `4 min late` or `2 min early` */
    formatDelay(delayMinutes) {
      if (delayMinutes === 0) return t('common:delay.onTime');
      return t(delayMinutes > 0 ? 'common:delay.late' : 'common:delay.early', { minutes: Math.abs(delayMinutes) });
    },
  };
}
