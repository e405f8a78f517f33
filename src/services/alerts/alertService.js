import { toEpochMs } from '../../utils/regionTime';

export const ALERTS_QUERY_KEY = ['alerts'];

/** @returns {Promise<import('../../utils/alerts/alertState').Alert[]>} The alerts of every network. */
export async function fetchAlerts(api, signal) {
  const { data } = await api.get('/alerts', { signal });
  return data.alerts.map((alert) => ({
    ...alert,
    startsAt: toEpochMs(alert.start),
    endsAt: alert.end === null ? null : toEpochMs(alert.end),
  }));
}
