import { useLineAlerts } from '../../hooks/alerts/useAlerts';
import { AlertBannerList } from './AlertBannerList';

export function LineAlertBanners({ lineId, style }) {
  return <AlertBannerList alerts={useLineAlerts(lineId)} style={style} />;
}
