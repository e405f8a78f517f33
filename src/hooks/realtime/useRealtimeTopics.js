import { useContext, useEffect } from 'react';

import { useIsScreenActive } from '../useIsScreenActive';
import { RealtimeClientContext } from './RealtimeClientContext';

/** Subscribes the socket to stops and lines while the screen is visible. */
export function useRealtimeTopics({ stopIds = [], lineIds = [] }) {
  const client = useContext(RealtimeClientContext);
  const isEnabled = useIsScreenActive() && stopIds.length + lineIds.length > 0;
  const serialisedTopics = JSON.stringify({ stopIds, lineIds });
  useEffect(
    () => (isEnabled ? client.addTopics(JSON.parse(serialisedTopics)) : undefined),
    [client, isEnabled, serialisedTopics],
  );
}
