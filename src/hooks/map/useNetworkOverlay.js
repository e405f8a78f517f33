import { useMemo } from 'react';

import { queryShapes } from '../../services/timetable/shapeQueries';
import { createLineFeature } from '../../utils/geo/geometry';
import { selectCoveringPatterns } from '../../utils/lines/patterns';
import { createNetworkOverlay } from '../../utils/map/networkOverlay';
import { useTimetableQuery } from '../timetable/useTimetableQuery';
import { useMapPalette } from './useMapPalette';

async function queryLineRoutes(timetable, line) {
  const shapes = await queryShapes(timetable, selectCoveringPatterns(timetable.getLinePatterns(line.id)));
  return shapes.map((shape) => ({ line, feature: createLineFeature(shape) }));
}

async function queryNetworkRoutes(timetable) {
  return (await Promise.all(timetable.lines.map((line) => queryLineRoutes(timetable, line)))).flat();
}

/** Returns the overlay of the whole network, which is empty while it loads. Every map shares the decoded shapes. */
export function useNetworkOverlay(showsLines) {
  const palette = useMapPalette();
  const { data: routes } = useTimetableQuery(['networkRoutes'], queryNetworkRoutes);
  return useMemo(() => createNetworkOverlay(routes ?? [], palette, showsLines), [routes, palette, showsLines]);
}
