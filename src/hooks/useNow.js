import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '../config/constants';
import { getTickTime, subscribeToClock } from '../services/clock';

/**
 * Evaluates `selectValue(now)` every second in the foreground, and re-renders only when its result changes.
 * The result must be a primitive.
 */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getTickTime()));
}

/** Returns the server-corrected time in epoch milliseconds, rounded down to `stepMs`. */
export function useNow(stepMs = 10 * SECOND_MS) {
  return useClockValue((now) => now - (now % stepMs));
}
