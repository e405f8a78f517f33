import { useStopAlerts } from '../../hooks/alerts/useAlerts';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { AlertBannerList } from './AlertBannerList';

export function StopAlertBanners({ stopId }) {
  const lines = useTimetable()?.getParentStop(stopId)?.lines;
  return <AlertBannerList alerts={useStopAlerts(stopId)} lines={lines} />;
}
