const TIME_ZONE = 'Europe/Paris';
const DAY_MS = 24 * 60 * 60 * 1000;

const dateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: TIME_ZONE });
const offsetFormat = new Intl.DateTimeFormat('en', { timeZone: TIME_ZONE, timeZoneName: 'longOffset' });

/** Returns the region's date, YYYY-MM-DD, `dayOffset` days after `timeMs`. */
function getServiceDate(timeMs, dayOffset = 0) {
  return new Date(Date.parse(dateFormat.format(timeMs)) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the instant from which GTFS times count on `date`: noon minus 12 hours. */
function getServiceDayStartMs(date) {
  const utcOffset = offsetFormat.format(Date.parse(`${date}T12:00:00Z`)).split('GMT')[1];
  return Date.parse(`${date}T00:00:00${utcOffset}`);
}

function isServiceActive(service, date) {
  const weekday = new Date(date).getUTCDay();
  return service === 'daily' || (weekday >= 1 && weekday <= 5);
}

function formatGtfsDate(date) {
  return date.replaceAll('-', '');
}

module.exports = { TIME_ZONE, formatGtfsDate, getServiceDate, getServiceDayStartMs, isServiceActive };
