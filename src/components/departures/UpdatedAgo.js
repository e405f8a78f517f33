import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../config/constants';
import { useClockValue } from '../../hooks/useClockValue';
import { isEstimateFresh } from '../../utils/liveStatus';
import { AppText } from '../common';

const STEP_SECONDS = 5;

/** The age of the server's last answer. Nothing once it is too old to hold live times. */
export function UpdatedAgo({ time }) {
  const { t } = useTranslation('departures');
  const text = useClockValue((now) => {
    if (!isEstimateFresh(time, now)) return null;
    const seconds = Math.floor((now - time) / SECOND_MS / STEP_SECONDS) * STEP_SECONDS;
    if (seconds <= 0) return t('updatedNow');
    return seconds < 60 ? t('updatedSeconds', { count: seconds }) : t('updatedMinute');
  });
  return (
    text && (
      <AppText variant="caption" color="textSecondary" tabular>
        {text}
      </AppText>
    )
  );
}
