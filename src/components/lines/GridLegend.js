import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { getCallTime } from '../../utils/departures/tripCalls';
import { findFirstRowIndex } from '../../utils/lines/gridViewport';
import { AppText } from '../common';

/** Explains the symbols that the grid of `rows` and `trips` uses. */
export function GridLegend({ rows, trips, dayEnd }) {
  const { t } = useTranslation('lines');
  const startsLater = (trip) => findFirstRowIndex(trip, rows) > 0;
  const skipsRow = (trip) => findFirstRowIndex(trip, rows) + trip.departures.length < rows.length;
  const endsNextDay = (trip) => getCallTime(trip, trip.departures.length - 1) >= dayEnd;
  const lines = [
    t('grid.hint'),
    trips.some(startsLater) && t('grid.startsLater'),
    trips.some(skipsRow) && t('grid.notServed'),
    trips.some(endsNextDay) && t('grid.afterMidnight'),
  ];
  return (
    <AppText variant="caption" color="textSecondary" style={styles.legend}>
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACING.xs },
});
