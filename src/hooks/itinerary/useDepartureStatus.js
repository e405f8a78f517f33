import { getDepartureStatus } from '../../utils/itinerary/departureStatus';
import { useClockValue } from '../useClockValue';

/** Returns the current `getDepartureStatus` of an itinerary, and re-renders only when it changes. */
export function useDepartureStatus(itinerary, maxCountdownMin) {
  const kind = useClockValue((now) => getDepartureStatus(itinerary, now, maxCountdownMin).kind);
  const minutes = useClockValue((now) => getDepartureStatus(itinerary, now, maxCountdownMin).minutes);
  return { kind, minutes };
}
