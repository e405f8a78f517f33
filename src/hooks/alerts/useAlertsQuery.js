import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../config/constants';
import { ALERTS_QUERY_KEY, fetchAlerts } from '../../services/alerts/alertService';
import { QUERY_CACHE_MAX_AGE_MS } from '../../services/queryClient';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';

const REFRESH_INTERVAL_MS = MINUTE_MS;

/**
 * One persisted query serves every screen, and filters apply on the phone. Mounting this hook neither refreshes
 * nor retries the query, because list rows mount it as they scroll into view.
 */
export function useAlertsQuery(options) {
  const api = useApi();
  return useQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: ({ signal }) => fetchAlerts(api, signal),
    staleTime: REFRESH_INTERVAL_MS,
    refetchOnMount: false,
    retryOnMount: false,
    meta: { persistForMs: QUERY_CACHE_MAX_AGE_MS },
    ...options,
  });
}

/** Refreshes a stale list when the screen becomes visible, then every minute until it is hidden. */
export function usePolledAlertsQuery() {
  return useAlertsQuery({
    enabled: useIsScreenActive(),
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnMount: true,
    retryOnMount: true,
  });
}
