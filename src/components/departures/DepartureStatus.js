import { useTranslation } from 'react-i18next';

import { AppText, LiveMarker } from '../common';

export function DepartureStatus({ status, hasLiveLabel = true }) {
  const { t } = useTranslation();
  if (status === 'live') return <LiveMarker hasLabel={hasLiveLabel} />;
  const isCancelled = status === 'cancelled';
  return (
    <AppText
      variant="caption"
      weight={isCancelled ? 'semiBold' : 'regular'}
      color={isCancelled ? 'error' : 'textSecondary'}
    >
      {t(`status.${status}`)}
    </AppText>
  );
}
