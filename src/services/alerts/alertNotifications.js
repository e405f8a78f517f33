import { i18n } from '../../locales';
import { affectsFavorite } from '../../utils/alerts/alertMatching';
import { getAlertState } from '../../utils/alerts/alertState';
import { buildDeepLink } from '../../utils/deepLinks';
import { getNow } from '../clock';
import { markAlertsAsSeen } from './seenAlerts';

/**
 * Shows one notification for each alert that is new to this phone and affects one of `favorites`. Every alert is
 * marked as seen first, so neither a restart nor a later favorite announces it again.
 */
export async function notifyNewAlerts(platform, { alerts, favorites, timetable }) {
  const now = getNow();
  const currentAlerts = alerts.filter((alert) => getAlertState(alert, now) !== 'expired');

  for (const alert of await markAlertsAsSeen(platform, currentAlerts, now)) {
    const affectedFavorites = favorites.filter((favorite) => affectsFavorite(alert, favorite, timetable));
    if (affectedFavorites.length === 0) continue;
    const labels = affectedFavorites.map((favorite) => favorite.label).join(', ');
    await platform.notifications.show({
      id: `alert:${alert.id}`,
      channel: { id: 'alerts', name: i18n.t('alerts:notificationChannel') },
      title: `${i18n.t(`alerts:severityLabel.${alert.severity}`)} · ${labels}`,
      body: alert.header,
      url: buildDeepLink('alert', alert.id),
    });
  }
}
