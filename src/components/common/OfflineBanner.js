import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/**
 * Renders nothing while online. Set `hasLiveTimes` while the screen still shows an estimate: it stays until it
 * expires, because the scheduled time would make the rider miss an early bus, or hide a late one.
 */
export function OfflineBanner({ hasLiveTimes, message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      icon={WifiOff}
      title={t('offline.title')}
      message={hasLiveTimes ? t('offline.liveMessage') : message}
      style={style}
    />
  );
}
