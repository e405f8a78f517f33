import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '../../config/constants';
import { getPlanQuery } from '../../services/plan/planService';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

const omitCoordinates = (key, value) => (key === 'lat' || key === 'lon' ? undefined : value);
const differsOnlyByPosition = (firstKey, secondKey) =>
  JSON.stringify(firstKey, omitCoordinates) === JSON.stringify(secondKey, omitCoordinates);

/** Plans `request` (null to wait), on the page of `cursor`. Results refresh while the screen is active. */
export function usePlanQuery(request, cursor) {
  const api = useApi();
  const isScreenActive = useIsScreenActive();
  const planQuery = getPlanQuery(api, { ...request, cursor });
  return useQuery({
    ...planQuery,
    // Pull to refresh reads the position again, which must not empty the list.
    placeholderData: (data, query) => (differsOnlyByPosition(query?.queryKey, planQuery.queryKey) ? data : undefined),
    enabled: request !== null && isScreenActive,
    staleTime: 5 * SECOND_MS,
    // A repeated "Leave now" search must not start from the itineraries of minutes ago.
    gcTime: REFRESH_INTERVAL_MS,
    // A failed search waits for Retry, so that its message is not replaced while it is being read.
    refetchInterval: (query) => query.state.data !== undefined && REFRESH_INTERVAL_MS,
  });
}
