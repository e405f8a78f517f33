import { getCountdownMinutes } from '../../utils/departures/countdown';
import { getRegionDate } from '../../utils/regionTime';
import { useClockValue } from '../useClockValue';

/**
 * Returns the `minutes` until `time` (null when a clock time is shown instead) and, with a clock time on a later day,
 * that `laterDate`. It re-renders only when one of them changes.
 */
export function useCountdown(time) {
  const minutes = useClockValue((now) => getCountdownMinutes(time, now));
  const date = getRegionDate(time);
  const isLaterDate = useClockValue((now) => minutes === null && date > getRegionDate(now));
  return { minutes, laterDate: isLaterDate ? date : null };
}
