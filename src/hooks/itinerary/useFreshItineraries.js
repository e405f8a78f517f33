import { useMemo } from 'react';

import { expireEstimates, getLatestExpiry } from '../../utils/itinerary/liveItinerary';
import { useClockValue } from '../useClockValue';

/** Returns `itineraries` with each estimate replaced by its scheduled time from the second that it expires. */
export function useFreshItineraries(itineraries) {
  // Unlike the current time, this value changes only when another estimate expires.
  const latestExpiry = useClockValue((now) => getLatestExpiry(itineraries, now));
  return useMemo(
    () => itineraries.map((itinerary) => expireEstimates(itinerary, latestExpiry)),
    [itineraries, latestExpiry],
  );
}
