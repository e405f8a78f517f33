import { useTimetable } from '../../hooks/timetable/useTimetable';
import { TimetablePlaceholder } from './TimetablePlaceholder';

/** Renders `children` once a timetable is open, and until then explains the wait. */
export function TimetableGate({ children }) {
  return useTimetable() ? children : <TimetablePlaceholder />;
}
