import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { QUERY_CACHE_KEY } from '../services/queryClient';
import { usePlatform } from './usePlatform';

/** Returns a function that erases cached server data, in memory and in storage. Mounted queries are refetched. */
export function useClearQueryCache() {
  const queryClient = useQueryClient();
  const { storage } = usePlatform();
  return useCallback(async () => {
    queryClient.getMutationCache().clear();
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    // Not awaited: the promise includes the refetches, which are paused while offline.
    queryClient.resetQueries();
    await storage.removeItem(QUERY_CACHE_KEY);
  }, [queryClient, storage]);
}
