import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getNow } from '../../services/clock';
import { getTripStatusQuery } from '../../services/departures/liveQueries';
import { isRide } from '../../utils/itinerary/legs';
import { applyTripStatuses } from '../../utils/itinerary/liveItinerary';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';
import { useFreshItineraries } from './useFreshItineraries';

const selectStatuses = (queries) => queries.map((query) => query.data);

/** Keeps the delays and cancellations of a planned itinerary current while the screen is active. */
export function useLiveItinerary(itinerary) {
  const api = useApi();
  const isScreenActive = useIsScreenActive();
  const tripStatuses = useQueries({
    queries: itinerary.legs
      .filter(isRide)
      .map((leg) => ({ ...getTripStatusQuery(api, leg.tripId, leg.serviceDate), enabled: isScreenActive })),
    combine: selectStatuses,
  });
  const itineraries = useMemo(() => [applyTripStatuses(itinerary, tripStatuses, getNow())], [itinerary, tripStatuses]);
  return useFreshItineraries(itineraries)[0];
}
