import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { toServerTime } from '../../services/clock';
import { getRegionDate } from '../../utils/regionTime';
import { Banner } from '../common';

/** Gives the age of the cached list while it cannot be refreshed. */
export function StaleAlertsBanner({ style }) {
  const { t } = useTranslation('alerts');
  const { formatShortDate, formatTime } = useFormat();
  const { data, dataUpdatedAt, isError, refetch } = useAlertsQuery();
  const isOnline = useIsOnline();
  if (!data || (isOnline && !isError)) return null;

  const updatedAt = toServerTime(dataUpdatedAt);
  const message = t('stale.message', { date: formatShortDate(getRegionDate(updatedAt)), time: formatTime(updatedAt) });
  if (!isOnline) return <Banner icon={WifiOff} title={t('offline.title')} message={message} style={style} />;
  return (
    <Banner
      icon={CloudAlert}
      title={t('stale.title')}
      message={message}
      action={{ label: t('common:actions.retry'), onPress: () => refetch() }}
      style={style}
    />
  );
}
