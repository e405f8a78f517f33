import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon={WifiOff} title={t('offline.title')} message={message} style={style} />;
}
