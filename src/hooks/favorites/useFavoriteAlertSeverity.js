import { useCallback } from 'react';

import { affectsFavorite } from '../../utils/alerts/alertMatching';
import { useMatchingAlerts } from '../alerts/useAlerts';
import { useTimetable } from '../timetable/useTimetable';

/** Returns the severity of the most severe active alert that affects `favorite`, or null. */
export function useFavoriteAlertSeverity(favorite) {
  const timetable = useTimetable();
  const [alert] = useMatchingAlerts(
    useCallback((candidate) => affectsFavorite(candidate, favorite, timetable), [favorite, timetable]),
  );
  return alert?.state === 'active' ? alert.severity : null;
}
