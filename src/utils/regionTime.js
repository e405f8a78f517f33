// A `time` is epoch milliseconds or an RFC 3339 string. A `date` is `YYYY-MM-DD` in the region's time zone.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../config/constants';

/** Applies only until a timetable is open, since each one names the time zone of the server's region file. */
const INITIAL_TIME_ZONE = 'Europe/Paris';

const createWallClockFormat = (name) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

let timeZone = INITIAL_TIME_ZONE;
let wallClockFormat = createWallClockFormat(timeZone);

// On Hermes each `Intl` call crosses into native code. The region's offset changes only on a whole UTC hour.
const offsetsByHour = new Map();

/** Returns the IANA time zone in which times are displayed and picked, whatever the phone's own. */
export function getRegionTimeZone() {
  return timeZone;
}

export function setRegionTimeZone(name) {
  if (name === timeZone) return;
  wallClockFormat = createWallClockFormat(name);
  timeZone = name;
  offsetsByHour.clear();
}

function getUtcOffsetMs(epochMs) {
  const hourStart = epochMs - (epochMs % HOUR_MS);
  if (!offsetsByHour.has(hourStart)) {
    const [month, day, year, hour, minute] = wallClockFormat.format(hourStart).match(/\d+/g).map(Number);
    // With `hour12: false`, some engines write midnight as 24.
    offsetsByHour.set(hourStart, Date.UTC(year, month - 1, day, hour % 24, minute) - hourStart);
  }
  return offsetsByHour.get(hourStart);
}

/** Returns a Date whose UTC fields are the region's wall clock at `time`. */
function toWallClock(time) {
  const epochMs = toEpochMs(time);
  return new Date(epochMs + getUtcOffsetMs(epochMs));
}

export function toEpochMs(time) {
  return typeof time === 'number' ? time : Date.parse(time);
}

export function getRegionDate(time) {
  return toWallClock(time).toISOString().slice(0, 10);
}

export function getRegionClock(time) {
  const wallClock = toWallClock(time);
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds of a wall-clock time. A time that daylight saving skips moves forward. */
export function getRegionTime(date, hour = 0, minute = 0) {
  const wallClockMs = Date.parse(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const estimate = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimate);
}
