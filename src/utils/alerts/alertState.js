/**
 * An API alert with its period in epoch milliseconds.
 *
 * @typedef {import('../../services/api').components['schemas']['Alert'] &
 *   { startsAt: number, endsAt: number | null }} Alert
 */

const SEVERITY_ORDER = ['severe', 'warning', 'info'];

/** The server's `state` is as old as the cached list, so the phone derives its own. */
export function getAlertState({ startsAt, endsAt }, now) {
  if (now < startsAt) return 'upcoming';
  return endsAt !== null && now >= endsAt ? 'expired' : 'active';
}

/** Orders active alerts by severity and then newest first, followed by upcoming alerts, soonest first. */
export function compareAlerts(first, second) {
  if (first.state !== second.state) return first.state === 'active' ? -1 : 1;
  const severityOrder = SEVERITY_ORDER.indexOf(first.severity) - SEVERITY_ORDER.indexOf(second.severity);
  return first.state === 'active'
    ? severityOrder || second.startsAt - first.startsAt
    : first.startsAt - second.startsAt || severityOrder;
}
