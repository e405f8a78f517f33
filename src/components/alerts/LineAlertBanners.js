import { useLineAlerts } from '../../hooks/alerts/useAlerts';
import { AlertBannerList } from './AlertBannerList';

export function LineAlertBanners({ lineId }) {
  return <AlertBannerList alerts={useLineAlerts(lineId)} />;
}
