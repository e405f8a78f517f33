import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { queryShapes } from '../../services/timetable/shapeQueries';
import { useTimetable } from '../timetable/useTimetable';
import { getTimetableQuery } from '../timetable/useTimetableQuery';

/** Returns the query of the encoded polylines of `patterns`. The previous ones stay while it loads, so that a map stays mounted. */
export function usePatternShapes(patterns) {
  const patternIndexes = patterns.map((pattern) => pattern.index);
  const query = getTimetableQuery(useTimetable(), ['shapes', patternIndexes], (timetable) =>
    queryShapes(timetable, patterns),
  );
  return useQuery({ ...query, placeholderData: keepPreviousData });
}
