import { useMemo } from 'react';

import { getStopSearchIndex, searchStops } from '../../utils/search/searchStops';
import { useTimetable } from './useTimetable';

/** Returns the parent stops that match `text`, best first. `near` orders stops that match equally well. */
export function useStopSearch(text, { limit = 20, near } = {}) {
  const timetable = useTimetable();
  const { lat, lon } = near ?? {};
  return useMemo(() => {
    if (!timetable) return [];
    return searchStops(getStopSearchIndex(timetable), text, { limit, near: lat === undefined ? null : { lat, lon } });
  }, [timetable, text, limit, lat, lon]);
}
