import { useTranslation } from 'react-i18next';

import { useAlertPeriod } from '../../hooks/alerts/useAlertPeriod';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Banner } from '../common';
import { getBannerTone, SEVERITY_STYLES } from './severityStyles';

/** `lines` are the lines to name beside the validity period. */
export function AlertBanner({ alert, lines }) {
  const { t } = useTranslation('alerts');
  const openAlert = useOpenAlert();
  const isLargeText = useIsLargeText();
  const period = useAlertPeriod(alert);
  const names = lines.map((line) => line.shortName).join(', ');

  const severityLabel = t(`severityLabel.${alert.severity}`);
  const details = [
    alert.state === 'upcoming' && t('state.upcoming'),
    names && t('lineNames', { count: lines.length, names }),
    period,
  ].filter(Boolean);
  // With large text the banner has no icon, so its message names the severity.
  const message = (isLargeText ? [severityLabel, ...details] : details).join(' · ');

  return (
    <Banner
      aria-label={[severityLabel, alert.header, ...details].join(', ')}
      icon={SEVERITY_STYLES[alert.severity].icon}
      tone={getBannerTone(alert)}
      title={alert.header}
      message={message}
      onPress={() => openAlert(alert.id)}
    />
  );
}
