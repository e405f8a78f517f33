import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeLeg } from '../../utils/itinerary/itineraryText';
import { AppText, Icon, MODE_ICONS } from '../common';
import { StepRow } from './StepRow';

/** A step outside any vehicle: a walk, a bike leg, or a change at one stop. `notes` are further lines. */
export function StreetStep({ step, isStepFreeSearch, accessTag, notes = [], onPress, children }) {
  const { t } = useTranslation('itinerary');
  const format = useFormat();
  const palette = useMapPalette();
  const isLargeText = useIsLargeText();
  const { kind, leg, transfer } = step;

  const movement = kind === 'change' ? t('transfer.change') : describeLeg(leg, t, format);
  const action =
    transfer?.waitMin > 0
      ? t('transfer.thenWait', { movement, duration: format.formatDuration(transfer.waitMin) })
      : movement;
  const isUnverified = kind === 'walk' && isStepFreeSearch && !leg.followsStreets;

  const summary = (
    <View style={styles.summary}>
      {!isLargeText && (
        <Icon icon={MODE_ICONS[kind] ?? ArrowLeftRight} size={16} color="textSecondary" style={styles.icon} />
      )}
      <View style={styles.texts}>
        {[action, ...notes].map((text) => (
          <AppText key={text} variant="callout" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );

  return (
    <StepRow
      time={step.time}
      name={step.endpoint.name}
      rail={kind === 'bike' ? { kind: 'solid', color: palette.bike } : { kind: 'dotted' }}
      summary={summary}
      descriptions={[action, ...notes]}
      accessTag={accessTag}
      tags={[isUnverified && { label: t('unverifiedWalk'), tone: 'neutral' }]}
      onPress={onPress}
    >
      {children}
    </StepRow>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  texts: { flex: 1, gap: SPACING.xs },
});
