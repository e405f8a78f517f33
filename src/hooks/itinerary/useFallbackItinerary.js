import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../config/constants';
import { getPlanQuery } from '../../services/plan/planService';
import { buildMissedRideRequest, findFallbackItinerary } from '../../utils/plan/missedRide';
import { useApi } from '../useApi';

/**
 * Plans the rest of the trip for a rider who misses `leg` at `missedAt`.
 * Returns undefined without a `request` or until the response arrives, and null when there is no other way.
 */
export function useFallbackItinerary(request, leg, missedAt) {
  const api = useApi();
  const { data } = useQuery({
    ...getPlanQuery(api, buildMissedRideRequest(request, leg, missedAt)),
    enabled: Boolean(request),
    staleTime: MINUTE_MS,
  });
  return data && (findFallbackItinerary(data.itineraries, leg) ?? null);
}
