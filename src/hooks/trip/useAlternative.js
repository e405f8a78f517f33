import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { SECOND_MS } from '../../config/constants';
import { getNow } from '../../services/clock';
import { fetchPlan } from '../../services/plan/planService';
import { reminderAdded, reminderRemoved, tripStarted } from '../../store/tripsSlice';
import { expireEstimates } from '../../utils/itinerary/liveItinerary';
import { chooseAlternative, getReplanning, joinAlternative } from '../../utils/trip/alternative';
import { createTrip } from '../../utils/trip/trip';
import { useApi } from '../useApi';
import { useIsScreenActive } from '../useIsScreenActive';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Plans the best route that avoids the disruption of `guidance`. `alternative` is null when there is none.
 * `acceptAlternative` replaces the trip, keeping the ride that the rider is on.
 */
export function useAlternative(guidance) {
  const { trip, isStarted, progress, disruption, now } = guidance;
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const { keptLegs, origin, time } = getReplanning({ ...guidance, hereLabel: t('myLocation') });

  const query = useQuery({
    // The position and the clock are left out: the interval follows them, without an empty state at each step.
    queryKey: ['alternative', trip.id, disruption, origin.stopId, keptLegs.length],
    async queryFn({ signal }) {
      const departureTime = new Date(Math.max(time, getNow())).toISOString();
      const request = { ...trip.request, origin, timeMode: 'departAt', time: departureTime };
      return chooseAlternative((await fetchPlan(api, request, signal)).itineraries, keptLegs);
    },
    enabled: useIsScreenActive(),
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
  const alternative = query.data ? expireEstimates(query.data, now) : null;

  function acceptAlternative() {
    const newTrip = createTrip(joinAlternative(keptLegs, alternative), trip.request);
    if (isStarted) {
      dispatch(tripStarted({ ...newTrip, anchor: keptLegs.length > 0 ? progress.anchor : null }));
    } else {
      dispatch(reminderRemoved(trip.id));
      dispatch(reminderAdded(newTrip));
    }
  }

  return { query, alternative, originName: keptLegs.length > 0 ? origin.label : null, acceptAlternative };
}
