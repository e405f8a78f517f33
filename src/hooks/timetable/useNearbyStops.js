import { useMemo } from 'react';

import { findNearbyStops, findNearestStop } from '../../utils/timetable/findNearbyStops';
import { useTimetable } from './useTimetable';

/** Returns the stops within `radiusM` of `position`, nearest first, and the nearest stop at any distance. */
export function useNearbyStops(position, radiusM) {
  const timetable = useTimetable();
  const { lat, lon } = position ?? {};
  return useMemo(() => {
    if (!timetable || lat === undefined) return { nearby: [], nearest: null };
    const nearby = findNearbyStops(timetable.stops, { lat, lon }, radiusM);
    return { nearby, nearest: nearby[0] ?? findNearestStop(timetable.stops, { lat, lon }) };
  }, [timetable, lat, lon, radiusM]);
}
