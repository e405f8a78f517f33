import { useAlertsByIds } from '../../hooks/alerts/useAlerts';
import { SeverityIcon } from './SeverityIcon';

/** The server has already matched `alertIds` to the leg, so the icon shows even before the list is loaded. */
export function LegAlertIcon({ alertIds }) {
  const [alert] = useAlertsByIds(alertIds);
  return alertIds.length > 0 ? <SeverityIcon severity={alert?.severity ?? 'warning'} /> : null;
}
