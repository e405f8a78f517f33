import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../config/constants';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';
import { useClockValue } from '../useClockValue';

const MAX_STATUS_AGE_MS = 10 * MINUTE_MS;
const NO_STATIONS = [];

/** Returns the bike stations, refreshed while the screen is visible. Counts that are too old to trust are withheld. */
export function useBikeStations() {
  const api = useApi();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['bikeStations'],
    queryFn: async ({ signal }) => (await api.get('/bikes', { signal })).data.stations,
    enabled: useIsScreenActive(),
    refetchInterval: MINUTE_MS,
    staleTime: MINUTE_MS / 2,
  });
  const isFresh = useClockValue(() => Date.now() - dataUpdatedAt < MAX_STATUS_AGE_MS);
  return isFresh ? data : NO_STATIONS;
}
