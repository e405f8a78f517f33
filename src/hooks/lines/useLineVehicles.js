import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getVehiclesQuery } from '../../services/departures/liveQueries';
import { isEstimateFresh } from '../../utils/liveStatus';
import { useRealtimeTopics } from '../realtime/useRealtimeTopics';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';
import { useClockValue } from '../useClockValue';

const NO_VEHICLES = [];

/** Returns the vehicles that run in `direction` and whose position is recent enough to be called live. */
export function useLineVehicles(line, direction) {
  const { hasRealtime } = line.network;
  const isEnabled = useIsScreenActive() && hasRealtime;
  const { data: vehicles = NO_VEHICLES } = useQuery({ ...getVehiclesQuery(useApi(), line.id), enabled: isEnabled });
  useRealtimeTopics({ lineIds: hasRealtime ? [line.id] : [] });
  // A primitive, so that the map is redrawn only when a position expires.
  const freshIds = useClockValue((now) =>
    JSON.stringify(vehicles.filter((vehicle) => isEstimateFresh(vehicle.updatedAt, now)).map(({ id }) => id)),
  );
  return useMemo(() => {
    const ids = JSON.parse(freshIds);
    return vehicles.filter((vehicle) => ids.includes(vehicle.id) && (vehicle.direction ?? direction) === direction);
  }, [vehicles, direction, freshIds]);
}
