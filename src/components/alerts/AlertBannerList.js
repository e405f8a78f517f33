import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Banner, Button } from '../common';
import { AlertBanner } from './AlertBanner';
import { getBannerTone } from './severityStyles';

/** More banners than this would push the departures off a small screen. */
const COLLAPSED_BANNER_COUNT = 2;

/** Each banner names those of `lines` that its alert affects. */
export function AlertBannerList({ alerts, lines = [] }) {
  const { t } = useTranslation('alerts');
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  // Opening a stop or a line refreshes a stale list.
  useAlertsQuery({ refetchOnMount: true, retryOnMount: true });
  if (alerts.length === 0) return null;

  // With large text, a single banner can fill the screen.
  if (isLargeText && !isExpanded) {
    const title = t('alertCount', { count: alerts.length });
    return <Banner tone={getBannerTone(alerts[0])} title={title} onPress={() => setIsExpanded(true)} />;
  }

  const extraCount = alerts.length - COLLAPSED_BANNER_COUNT;
  return (
    <View style={styles.list}>
      {(isExpanded ? alerts : alerts.slice(0, COLLAPSED_BANNER_COUNT)).map((alert) => (
        <AlertBanner key={alert.id} alert={alert} lines={lines.filter((line) => alert.lineIds.includes(line.id))} />
      ))}
      {extraCount > 0 && (
        <Button
          variant="text"
          label={isExpanded ? t('showFewer') : t('showMore', { count: extraCount })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
