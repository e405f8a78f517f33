import { useQuery } from '@tanstack/react-query';

import { getTripStatusQuery } from '../../services/departures/liveQueries';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';

/** Returns the query of a trip's `TripStatus`, which refreshes while the screen is visible. */
export function useTripStatus(tripId, serviceDate) {
  return useQuery({ ...getTripStatusQuery(useApi(), tripId, serviceDate), enabled: useIsScreenActive() });
}
