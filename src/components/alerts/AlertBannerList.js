import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../common';
import { AlertBanner } from './AlertBanner';

/** More banners than this would push the departures off a small screen. */
const COLLAPSED_BANNER_COUNT = 2;
const LARGE_TEXT_COLLAPSED_BANNER_COUNT = 1;

/** Each banner names those of `lines` that its alert affects. */
export function AlertBannerList({ alerts, lines = [], style }) {
  const { t } = useTranslation('alerts');
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  // Opening a stop or a line refreshes a stale list.
  useAlertsQuery({ refetchOnMount: true, retryOnMount: true });
  if (alerts.length === 0) return null;

  const collapsedCount = isLargeText ? LARGE_TEXT_COLLAPSED_BANNER_COUNT : COLLAPSED_BANNER_COUNT;
  const extraCount = alerts.length - collapsedCount;
  return (
    <View style={[styles.list, style]}>
      {(isExpanded ? alerts : alerts.slice(0, collapsedCount)).map((alert) => (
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
