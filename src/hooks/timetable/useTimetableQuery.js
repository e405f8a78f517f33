import { useQuery } from '@tanstack/react-query';

import { useTimetable } from './useTimetable';

/** Returns the React Query options of `read(timetable)`, a SQLite read whose result is fixed for each version. */
export function getTimetableQuery(timetable, key, read) {
  return {
    queryKey: ['timetable', timetable?.version, ...key],
    queryFn: () => read(timetable),
    enabled: timetable !== null,
    networkMode: 'always',
    // A retry would read the same `timetable`, whose file is gone when the failure was corruption.
    retry: false,
    staleTime: Infinity,
    structuralSharing: false,
  };
}

export function useTimetableQuery(key, read) {
  return useQuery(getTimetableQuery(useTimetable(), key, read));
}
