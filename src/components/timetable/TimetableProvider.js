import { useEffect, useState } from 'react';

import { TimetableStoreContext } from '../../hooks/timetable/TimetableStoreContext';
import { useDailyTimetableCheck } from '../../hooks/timetable/useDailyTimetableCheck';
import { usePlatform } from '../../hooks/usePlatform';
import { createTimetableStore } from '../../services/timetable/timetableStore';

export function TimetableProvider({ children }) {
  const { openDatabase } = usePlatform();
  const [store] = useState(() => createTimetableStore(openDatabase));
  useEffect(() => {
    store.open();
  }, [store]);
  useDailyTimetableCheck(store);
  return <TimetableStoreContext value={store}>{children}</TimetableStoreContext>;
}
