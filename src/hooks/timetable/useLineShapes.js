import { queryShapes } from '../../services/timetable/shapeQueries';
import { selectCoveringPatterns } from '../../utils/lines/patterns';
import { useTimetableQuery } from './useTimetableQuery';

const NO_SHAPES = [];

function queryNetworkShapes(timetable) {
  const patterns = timetable.lines.flatMap((line) => selectCoveringPatterns(timetable.getLinePatterns(line.id)));
  return queryShapes(timetable, patterns);
}

/** Returns encoded polylines that together cover every line; none while they load. */
export function useLineShapes() {
  return useTimetableQuery(['networkShapes'], queryNetworkShapes).data ?? NO_SHAPES;
}
