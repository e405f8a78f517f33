import { i18n, resolveLanguage } from '../../locales';
import { favoritesRecord } from '../../store/favoritesSlice';
import { readRecord } from '../../store/persistence/records';
import { preferencesRecord } from '../../store/preferencesSlice';
import { createApiClient } from '../apiClient';
import { createTimetableStore } from '../timetable/timetableStore';
import { notifyNewAlerts } from './alertNotifications';
import { fetchAlerts } from './alertService';

export const ALERT_REFRESH_TASK = 'alertRefresh';

/** Runs without the React tree, so it reads the rider's records from storage and never writes them. */
async function refreshAlerts(platform) {
  const preferences = await readRecord(platform.storage, preferencesRecord);
  const favorites = await readRecord(platform.storage, favoritesRecord);
  if (!preferences?.alertNotifications || !favorites?.length) return;

  const language = resolveLanguage(preferences.language, platform.locale);
  if (language !== i18n.language) await i18n.changeLanguage(language);
  const timetableStore = createTimetableStore(platform.openDatabase);
  const [alerts] = await Promise.all([fetchAlerts(createApiClient(platform.apiUrl)), timetableStore.open()]);
  const { timetable } = timetableStore.getState();
  // Without the timetable, an alert on a favorite stop would be marked as seen without being matched.
  if (timetable) await notifyNewAlerts(platform, { alerts, favorites, timetable });
}

/** Call from the entry point, before the app renders. */
export function defineAlertRefreshTask(platform) {
  platform.backgroundTask.define(ALERT_REFRESH_TASK, () => refreshAlerts(platform));
}
