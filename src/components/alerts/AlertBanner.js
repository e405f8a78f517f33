import { useTranslation } from 'react-i18next';

import { useAlertPeriod } from '../../hooks/alerts/useAlertPeriod';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Banner } from '../common';
import { SEVERITY_STYLES } from './severityStyles';

/** `lines` are the lines to name beside the validity period. An upcoming alert is grey, as service is still normal. */
export function AlertBanner({ alert, lines }) {
  const { t } = useTranslation('alerts');
  const openAlert = useOpenAlert();
  const isLargeText = useIsLargeText();
  const period = useAlertPeriod(alert);
  const names = lines.map((line) => line.shortName).join(', ');

  const { icon, tone } = SEVERITY_STYLES[alert.severity];
  const isUpcoming = alert.state === 'upcoming';
  const severityLabel = t(`severityLabel.${alert.severity}`);
  const details = [
    isUpcoming && t('state.upcoming'),
    names && t('lineNames', { count: lines.length, names }),
    period,
  ].filter(Boolean);
  // With large text the banner has no icon, so its message names the severity.
  const message = (isLargeText ? [severityLabel, ...details] : details).join(' · ');

  return (
    <Banner
      aria-label={[severityLabel, alert.header, ...details].join(', ')}
      icon={icon}
      tone={isUpcoming ? 'neutral' : tone}
      title={alert.header}
      message={message}
      onPress={() => openAlert(alert.id)}
    />
  );
}
