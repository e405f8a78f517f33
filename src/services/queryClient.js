import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '../config/constants';
import { subscribeToAppActivity } from './appActivity';

export const QUERY_CACHE_KEY = 'mimosa.queryCache';
export const QUERY_CACHE_MAX_AGE_MS = 7 * DAY_MS;

/** Retries once, except after a 4xx response, which the same request would get again. */
function shouldRetry(failureCount, error) {
  const isClientError = error.response?.status < 500;
  return failureCount < 1 && !isClientError;
}

export function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { retry: shouldRetry } } });
}

/**
 * Only a query with `meta: { persistForMs }` is stored, so that positions and search text never are. Garbage
 * collection restarts at each launch, so without that limit the stored cache would only grow. The data of a query
 * whose last refresh failed is stored too.
 */
function shouldPersistQuery({ meta, state }) {
  if (!meta?.persistForMs || state.data === undefined) return false;
  return Date.now() - state.dataUpdatedAt < meta.persistForMs;
}

export function createPersistOptions({ storage, appVersion }) {
  return {
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY }),
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    buster: appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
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
