import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '../config/constants';
import { subscribeToAppActivity } from './appActivity';

export const QUERY_CACHE_KEY = 'mimosa.queryCache';
const QUERY_CACHE_MAX_AGE_MS = 7 * DAY_MS;

/** Retries once, except after a 4xx response, which the same request would get again. */
function shouldRetry(failureCount, error) {
  const isClientError = error.response?.status < 500;
  return failureCount < 1 && !isClientError;
}

export function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { retry: shouldRetry } } });
}

/** Only queries with `meta: { persist: true }` are stored, so that positions and search text never are. */
export function createPersistOptions({ storage, appVersion }) {
  return {
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY }),
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    buster: appVersion,
    dehydrateOptions: {
      // The data of a query whose last refresh failed is stored too.
      shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: QUERY_CACHE_MAX_AGE_MS } } },
  };
}

/** Makes queries pause while offline or in the background, and refetch afterwards. */
export function connectQueryManagers({ connectivity }) {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener(subscribeToAppActivity);
}
