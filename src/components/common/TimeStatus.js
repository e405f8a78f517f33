import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { LiveMarker } from './LiveMarker';

/** The colour token of a time with each status. */
export const TIME_COLORS = { live: 'live', scheduled: 'text', cancelled: 'textSecondary' };

/** Says whether a time is `live`, `scheduled` or `cancelled`. */
export function TimeStatus({ status, hasLiveLabel = true }) {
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
