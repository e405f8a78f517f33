import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { notifyNewAlerts } from '../../services/alerts/alertNotifications';
import { ALERT_REFRESH_TASK } from '../../services/alerts/alertRefreshTask';
import { selectFavorites } from '../../store/favoritesSlice';
import { selectPreferences } from '../../store/preferencesSlice';
import { useTimetable } from '../timetable/useTimetable';
import { usePlatform } from '../usePlatform';
import { useAlertsQuery } from './useAlertsQuery';

const selectIsEnabled = (state) => selectPreferences(state).alertNotifications;

/** Announces new alerts after each refresh, and keeps the background task registered while the preference is on. */
export function useAlertNotifications() {
  const platform = usePlatform();
  const timetable = useTimetable();
  const isEnabled = useSelector(selectIsEnabled);
  const favorites = useSelector(selectFavorites);
  const { data: alerts } = useAlertsQuery({ refetchOnMount: true });

  useEffect(() => {
    if (!alerts || !timetable) return;
    // While the preference is off, alerts are still marked as seen, so turning it on announces no backlog.
    const watchedFavorites = isEnabled ? favorites : [];
    // After a storage failure the alerts stay unseen, and the next refresh announces them.
    notifyNewAlerts(platform, { alerts, favorites: watchedFavorites, timetable }).catch(() => {});
  }, [alerts, favorites, isEnabled, platform, timetable]);

  useEffect(() => {
    const { register, unregister } = platform.backgroundTask;
    // When the system refuses background work, foreground refreshes still announce alerts.
    (isEnabled ? register : unregister)(ALERT_REFRESH_TASK).catch(() => {});
  }, [isEnabled, platform]);
}
