import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { countRideStops, getLegMinutes } from '../../utils/itinerary/legs';
import { AppText, Icon, Touchable } from '../common';

/** `8 stops · 48 min`, which expands to the stops of a ride. */
export function IntermediateStops({ leg }) {
  const { t } = useTranslation('itinerary');
  const { formatDuration, formatTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const stops = leg.intermediateStops;

  const label = (
    <AppText variant="caption" weight="medium" color="textSecondary" style={styles.label}>
      {t('stopCount', { count: countRideStops(leg) })} · {formatDuration(getLegMinutes(leg))}
    </AppText>
  );
  if (stops.length === 0) return label;

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        {label}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        stops.map((stop, index) => (
          <View key={index} accessible style={styles.stop}>
            <AppText
              variant="callout"
              color={stop.isSkipped ? 'textSecondary' : 'text'}
              isStruck={stop.isSkipped}
              style={styles.name}
            >
              {stop.name}
            </AppText>
            <AppText variant="caption" color={stop.isSkipped ? 'error' : 'textSecondary'} tabular>
              {stop.isSkipped ? t('notServed') : formatTime(stop.time)}
            </AppText>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins keep the 44 dp target from adding space around a single line of text.
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
  stop: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
});
