import { getRegionDate } from '../../utils/regionTime';
import { coversDate } from '../../utils/timetable/validity';
import { useTimetable } from '../timetable/useTimetable';
import { useClockValue } from '../useClockValue';

/** Returns why `stop` has no departure left: 'noTimetable' for today, 'arrivalsOnly' or 'noService'. */
export function useNoDepartureReason(stop) {
  const timetable = useTimetable();
  const today = useClockValue(getRegionDate);
  if (!coversDate(stop.network, today)) return 'noTimetable';
  return timetable.getBoardingCalls(stop.id).length === 0 ? 'arrivalsOnly' : 'noService';
}
