import { DAY_MS } from '../../config/constants';
import { addDays, getRegionDate, getRegionTime } from '../regionTime';

/** Beyond this distance from today, a date without its year could be read as the wrong one. */
const MAX_YEARLESS_DISTANCE_MS = 180 * DAY_MS;

/** Appends the year of `date` to `text` when `date` is far from `today`. */
export function appendDistantYear(text, date, today) {
  const isDistant = Math.abs(getRegionTime(date) - getRegionTime(today)) > MAX_YEARLESS_DISTANCE_MS;
  return isDistant ? `${text} ${date.slice(0, 4)}` : text;
}

/**
 * Returns a short validity period, such as "Until tomorrow 05:00" or "5 Dec – 3 Jan".
 *
 * @param {import('./alertState').Alert} alert
 * @param {{ today: string, t: Function, format: object }} context `t` reads the `alerts` namespace.
 */
export function describeAlertPeriod({ state, startsAt, endsAt }, { today, t, format }) {
  const tomorrow = addDays(today, 1);
  const describeDate = (date) => appendDistantYear(format.formatShortDate(date), date, today);

  function describeBoundary(boundary, time) {
    const date = getRegionDate(time);
    if (date === today) return t(`period.${boundary}Today`, { time: format.formatTime(time) });
    if (date === tomorrow) return t(`period.${boundary}Tomorrow`, { time: format.formatTime(time) });
    return t(`period.${boundary}Date`, { date: describeDate(date) });
  }

  if (state === 'active') return endsAt === null ? t('period.noEnd') : describeBoundary('until', endsAt);
  if (endsAt === null) return describeBoundary('from', startsAt);

  const startDate = getRegionDate(startsAt);
  if (endsAt - startsAt < DAY_MS) {
    const day = startDate <= tomorrow ? format.formatDay(startDate) : describeDate(startDate);
    return `${day}, ${format.formatTime(startsAt)} – ${format.formatTime(endsAt)}`;
  }
  return `${describeDate(startDate)} – ${describeDate(getRegionDate(endsAt))}`;
}
