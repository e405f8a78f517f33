import { useTranslation } from 'react-i18next';

import { describeAlertPeriod } from '../../utils/alerts/alertPeriod';
import { getRegionDate } from '../../utils/regionTime';
import { useFormat } from '../useFormat';
import { useClockValue } from '../useClockValue';

export function useAlertPeriod(alert) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const today = useClockValue(getRegionDate);
  return describeAlertPeriod(alert, { today, t, format });
}
