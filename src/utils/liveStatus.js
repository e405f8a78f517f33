import { LIVE_ESTIMATE_MAX_AGE_MS } from '../config/constants';
import { toEpochMs } from './regionTime';

/** Whether an estimate received at `receivedAt` (null without one) may still be displayed as live. */
export function isEstimateFresh(receivedAt, now) {
  return Boolean(receivedAt) && now - toEpochMs(receivedAt) < LIVE_ESTIMATE_MAX_AGE_MS;
}

/** Converts a delay to whole minutes, negative when early. A delay under 60 s is 0, on time. */
export function getDelayMinutes(delaySec) {
  return Math.abs(delaySec) < 60 ? 0 : Math.round(delaySec / 60);
}
