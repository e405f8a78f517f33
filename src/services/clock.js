import { SECOND_MS } from '../config/constants';
import { getIsAppActive, subscribeToAppActivity } from './appActivity';

/** A smaller difference between two offsets is network jitter, and would make countdowns flicker. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

const listeners = new Set();
let offsetMs = 0;
/** The phone's time of the response that last confirmed `offsetMs`. */
let measuredAt = null;
let timer = null;
let unsubscribeFromAppActivity = null;

/** Returns the current time in epoch milliseconds, corrected by the offset from the server's clock. */
export function getNow() {
  return toServerTime(Date.now());
}

/** Converts a time that was read from the phone's clock to the clock of `getNow`. */
export function toServerTime(phoneTime) {
  return phoneTime + offsetMs;
}

export function toPhoneTime(serverTime) {
  return serverTime - offsetMs;
}

/** Returns `getNow()` rounded down to the second, so that it is stable during a render. */
export function getTickTime() {
  const now = getNow();
  return now - (now % SECOND_MS);
}

/**
 * Corrects the clock from one response. The server read `serverTime` between `sentAt` and `receivedAt`, both on the
 * phone's clock, so the offset changes only when it contradicts that interval: a slow response never shifts it.
 */
export function synchronizeClock({ serverTime, sentAt, receivedAt }) {
  measuredAt = receivedAt;
  const minimumOffsetMs = serverTime - receivedAt;
  const maximumOffsetMs = serverTime - sentAt;
  if (offsetMs < minimumOffsetMs - OFFSET_TOLERANCE_MS || offsetMs > maximumOffsetMs + OFFSET_TOLERANCE_MS) {
    offsetMs = Math.round((minimumOffsetMs + maximumOffsetMs) / 2);
    notifyListeners();
  }
}

/** @returns {{offsetMs: number, measuredAt: number} | null} Null until the offset has been measured or restored. */
export function getClockMeasurement() {
  return measuredAt === null ? null : { offsetMs, measuredAt };
}

/** Applies the measurement of an earlier launch, unless a response has already given a newer one. */
export function restoreClockMeasurement(measurement) {
  if (measuredAt !== null) return;
  ({ offsetMs, measuredAt } = measurement);
  notifyListeners();
}

/** Calls `listener` every second while the app is in the foreground. Returns the function that unsubscribes. */
export function subscribeToClock(listener) {
  listeners.add(listener);
  if (listeners.size === 1) {
    setTimerEnabled(getIsAppActive());
    unsubscribeFromAppActivity = subscribeToAppActivity((isActive) => {
      setTimerEnabled(isActive);
      notifyListeners();
    });
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      setTimerEnabled(false);
      unsubscribeFromAppActivity();
    }
  };
}

function setTimerEnabled(isEnabled) {
  clearInterval(timer);
  timer = isEnabled ? setInterval(notifyListeners, SECOND_MS) : null;
}

function notifyListeners() {
  listeners.forEach((listener) => listener());
}
