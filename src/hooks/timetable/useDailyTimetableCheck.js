import { useEffect, useSyncExternalStore } from 'react';

import { MINUTE_MS, SECOND_MS } from '../../config/constants';
import { isCheckDue } from '../../utils/timetable/validity';
import { useApi } from '../useApi';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';
import { useClockValue } from '../useClockValue';

const FIRST_INSTALL_RETRY_MS = 30 * SECOND_MS;
const UPDATE_RETRY_MS = 15 * MINUTE_MS;

/** Refreshes `store` once a day, while the app is online and in the foreground, and retries until it succeeds. */
export function useDailyTimetableCheck(store) {
  const api = useApi();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { phase, confirmedAt } = useSyncExternalStore(store.subscribe, store.getState);
  const isDue = useClockValue((now) => isCheckDue(confirmedAt, now));
  const shouldCheck = phase !== 'opening' && isDue && isOnline && isAppActive;
  const retryIntervalMs = confirmedAt === null ? FIRST_INSTALL_RETRY_MS : UPDATE_RETRY_MS;

  useEffect(() => {
    if (!shouldCheck) return undefined;
    store.refresh(api);
    const timer = setInterval(() => store.refresh(api), retryIntervalMs);
    return () => clearInterval(timer);
  }, [store, api, shouldCheck, retryIntervalMs]);
}
