import { useSyncExternalStore } from 'react';

import { getTickTime, subscribeToClock } from '../services/clock';

/**
 * Evaluates `selectValue(now)` every second in the foreground, and re-renders only when its result changes.
 * The result must be a primitive.
 */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getTickTime()));
}
