import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { getDepartureDelayMinutes } from '../../utils/departures/departure';
import { AppText } from '../common';

/** "On time", or "4 min late · was 07:31". Nothing without a live estimate. */
export function DelayText({ departure }) {
  const { t } = useTranslation('departures');
  const { formatDelay, formatTime } = useFormat();
  if (departure.status !== 'live') return null;

  const delayMinutes = getDepartureDelayMinutes(departure);
  return (
    <AppText variant="caption" color="textSecondary">
      <AppText variant="caption" color={delayMinutes === 0 ? 'textSecondary' : 'error'}>
        {formatDelay(delayMinutes)}
      </AppText>
      {delayMinutes !== 0 && ` · ${t('was', { time: formatTime(departure.scheduledAt) })}`}
    </AppText>
  );
}
