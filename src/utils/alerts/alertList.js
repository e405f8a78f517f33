import { affectsFavorite } from './alertMatching';

export const NO_ALERT_FILTER = { isFavoritesOnly: false, networkIds: [] };

export function hasAlertFilter({ isFavoritesOnly, networkIds }) {
  return isFavoritesOnly || networkIds.length > 0;
}

export function filterAlerts(alerts, { isFavoritesOnly, networkIds }, favorites, timetable) {
  return alerts.filter(
    (alert) =>
      (networkIds.length === 0 || alert.networkIds.some((id) => networkIds.includes(id))) &&
      (!isFavoritesOnly || favorites.some((favorite) => affectsFavorite(alert, favorite, timetable))),
  );
}

/** Returns the rows of the Alerts list: each state's name (a string), followed by its alerts. */
export function buildAlertRows(alerts) {
  return ['active', 'upcoming'].flatMap((state) => {
    const sectionAlerts = alerts.filter((alert) => alert.state === state);
    return sectionAlerts.length > 0 ? [state, ...sectionAlerts] : [];
  });
}
