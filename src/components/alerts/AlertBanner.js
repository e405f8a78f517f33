import { useTranslation } from 'react-i18next';

import { useAlertPeriod } from '../../hooks/alerts/useAlertPeriod';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { Banner } from '../common';
import { SEVERITY_STYLES } from './severityStyles';

/** `lines` are the lines to name beside the validity period. */
export function AlertBanner({ alert, lines }) {
  const { t } = useTranslation('alerts');
  const openAlert = useOpenAlert();
  const period = useAlertPeriod(alert);
  const names = lines.map((line) => line.shortName || line.longName).join(', ');

  return (
    <Banner
      title={alert.header}
      message={names ? `${t('lineNames', { count: lines.length, names })} · ${period}` : period}
      onPress={() => openAlert(alert.id)}
      {...SEVERITY_STYLES[alert.severity]}
    />
  );
}
