import { useLineAlerts } from '../../hooks/alerts/useAlerts';
import { SeverityIcon } from './SeverityIcon';

/** Shows the severity of the line's most severe active alert. */
export function LineAlertIcon({ lineId }) {
  const [alert] = useLineAlerts(lineId);
  return alert?.state === 'active' ? <SeverityIcon severity={alert.severity} /> : null;
}
