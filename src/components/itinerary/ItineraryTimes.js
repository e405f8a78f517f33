import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatTimeRange } from '../../utils/itinerary/itineraryText';
import { AppText } from '../common';

/** The departure and arrival times, and the duration. */
export function ItineraryTimes({ itinerary, isPast }) {
  const format = useFormat();
  const color = isPast ? 'textSecondary' : 'text';
  return (
    <View style={styles.row}>
      <AppText variant="title" color={color} tabular style={styles.times}>
        {formatTimeRange(itinerary, format)}
      </AppText>
      <AppText variant="title" color={color} aria-label={format.formatSpokenDuration(itinerary.durationMin)}>
        {format.formatDuration(itinerary.durationMin)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  times: { flexShrink: 1 },
});
