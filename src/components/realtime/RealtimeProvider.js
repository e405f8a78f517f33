import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { RealtimeClientContext } from '../../hooks/realtime/RealtimeClientContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../hooks/usePlatform';
import { createMessageHandler } from '../../services/realtime/createMessageHandler';
import { createRealtimeClient } from '../../services/realtime/realtimeClient';

/** Keeps the realtime socket open while the app is online and in the foreground. */
export function RealtimeProvider({ children }) {
  const { apiUrl, openSocket } = usePlatform();
  const queryClient = useQueryClient();
  const [client] = useState(() =>
    createRealtimeClient({ apiUrl, openSocket, onMessage: createMessageHandler(queryClient) }),
  );
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isOnline || !isAppActive) return undefined;
    client.start();
    return client.stop;
  }, [client, isOnline, isAppActive]);

  return <RealtimeClientContext value={client}>{children}</RealtimeClientContext>;
}
