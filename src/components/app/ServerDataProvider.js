import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useLayoutEffect, useState } from 'react';

import { ApiContext } from '../../hooks/useApi';
import { usePlatform } from '../../hooks/usePlatform';
import { useStoredClockOffset } from '../../hooks/useStoredClockOffset';
import { createApiClient } from '../../services/apiClient';
import { connectQueryManagers, createPersistOptions, createQueryClient } from '../../services/queryClient';

/** Provides the API client and the query cache. */
export function ServerDataProvider({ children }) {
  const platform = usePlatform();
  const [api] = useState(() => createApiClient(platform.apiUrl));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(platform));

  useLayoutEffect(() => connectQueryManagers(platform), [platform]);
  useStoredClockOffset();

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
