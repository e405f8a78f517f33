export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const API_TIMEOUT_MS = 10 * SECOND_MS;
export const PLAN_TIMEOUT_MS = 15 * SECOND_MS;

/** From this age on, a realtime estimate is replaced by the scheduled time. */
export const LIVE_ESTIMATE_MAX_AGE_MS = 120 * SECOND_MS;
