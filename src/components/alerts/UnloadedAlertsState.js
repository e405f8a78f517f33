import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState, ErrorState } from '../common';
import { AlertSkeleton } from './AlertSkeleton';

/** The offline, error or loading state of a screen whose alerts are not in the cache. */
export function UnloadedAlertsState() {
  const { t } = useTranslation('alerts');
  const { isError, isFetching, refetch } = useAlertsQuery();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <EmptyState icon={WifiOff} tone="warning" title={t('offline.title')} message={t('offline.message')} />;
  }
  if (isError && !isFetching) return <ErrorState title={t('error.title')} onRetry={refetch} />;
  return <AlertSkeleton />;
}
