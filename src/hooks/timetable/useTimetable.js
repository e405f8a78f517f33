import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useApi } from '../useApi';
import { TimetableStoreContext } from './TimetableStoreContext';

/** @returns {import('../../utils/timetable/createTimetable').Timetable | null} Null until a copy is installed and open. */
export function useTimetable() {
  const store = useContext(TimetableStoreContext);
  return useSyncExternalStore(store.subscribe, () => store.getState().timetable);
}

/** Returns the `TimetableState`, and `refresh`, which checks for a new version now. */
export function useTimetableStatus() {
  const store = useContext(TimetableStoreContext);
  const api = useApi();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const refresh = useCallback(() => store.refresh(api), [store, api]);
  return { ...state, refresh };
}
