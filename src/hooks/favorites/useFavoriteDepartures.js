import { useDepartures } from '../departures/useDepartures';
import { useTimetable } from '../timetable/useTimetable';

const DEPARTURE_COUNT = 2;

/** `useDepartures` for the stops among `favorites` that the timetable has. */
export function useFavoriteDepartures(favorites) {
  const timetable = useTimetable();
  const stopIds = favorites
    .filter(({ kind, refId }) => kind === 'stop' && timetable?.getParentStop(refId))
    .map(({ refId }) => refId);
  return useDepartures(stopIds, { limit: DEPARTURE_COUNT });
}
