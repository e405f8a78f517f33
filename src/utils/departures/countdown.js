import { MINUTE_MS } from '../../config/constants';

const MAX_COUNTDOWN_MINUTES = 60;

/** Returns the whole minutes until `time`, rounded down so that a rider is never late, or null past 60 minutes. */
export function getCountdownMinutes(time, now) {
  const minutes = Math.max(0, Math.floor((time - now) / MINUTE_MS));
  return minutes > MAX_COUNTDOWN_MINUTES ? null : minutes;
}
