import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getVehiclesQuery } from '../../services/departures/liveQueries';
import { isEstimateFresh } from '../../utils/liveStatus';
import { useRealtimeTopics } from '../realtime/useRealtimeTopics';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';
import { useNow } from '../useNow';

/** Returns the vehicles that run in `direction` and whose position is recent enough to be called live. */
export function useLineVehicles(line, direction) {
  const { hasRealtime } = line.network;
  const isEnabled = useIsScreenActive() && hasRealtime;
  const { data: vehicles } = useQuery({ ...getVehiclesQuery(useApi(), line.id), enabled: isEnabled });
  useRealtimeTopics({ lineIds: hasRealtime ? [line.id] : [] });
  const now = useNow();
  return useMemo(
    () =>
      (vehicles ?? []).filter(
        (vehicle) => (vehicle.direction ?? direction) === direction && isEstimateFresh(vehicle.updatedAt, now),
      ),
    [vehicles, direction, now],
  );
}
