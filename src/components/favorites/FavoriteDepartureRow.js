import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useDepartureLabel } from '../../hooks/departures/useDepartureLabel';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText, LineBadge } from '../common';
import { DepartureTime } from '../departures/DepartureTime';

export const FavoriteDepartureRow = memo(function FavoriteDepartureRow({ departure }) {
  const line = useTimetable().getLine(departure.lineId);
  const label = useDepartureLabel(departure);
  const isLargeText = useIsLargeText();

  return (
    <View accessible role="group" aria-label={label} style={[styles.row, isLargeText && styles.stackedRow]}>
      <View style={[styles.destination, !isLargeText && styles.inlineDestination]}>
        <View style={styles.badge}>{line && <LineBadge line={line} />}</View>
        <AppText variant="callout" isStruck={departure.status === 'cancelled'} style={styles.headsign}>
          {departure.headsign}
        </AppText>
      </View>
      <DepartureTime departure={departure} size="small" isInline={isLargeText} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingTop: SPACING.sm },
  destination: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  inlineDestination: { flex: 1 },
  badge: { minWidth: 40, alignItems: 'center' },
  headsign: { flex: 1 },
});
