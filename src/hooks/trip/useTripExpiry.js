import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { MINUTE_MS } from '../../config/constants';
import { reminderRemoved, tripEnded } from '../../store/tripsSlice';
import { toEpochMs } from '../../utils/regionTime';

const KEPT_AFTER_ARRIVAL_MS = 30 * MINUTE_MS;

/** A rider who leaves on the reminder can still start the trip from it. */
const KEPT_AFTER_DEPARTURE_MS = 15 * MINUTE_MS;

/** Removes each of `guidances` that the rider can no longer need. */
export function useTripExpiry(guidances, now) {
  const dispatch = useDispatch();
  useEffect(() => {
    for (const { trip, isStarted, progress } of guidances) {
      if (isStarted && now > toEpochMs(progress.legs.at(-1).end) + KEPT_AFTER_ARRIVAL_MS) dispatch(tripEnded());
      if (!isStarted && now > toEpochMs(trip.itinerary.departAt) + KEPT_AFTER_DEPARTURE_MS) {
        dispatch(reminderRemoved(trip.id));
      }
    }
  }, [guidances, now, dispatch]);
}
