import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { MAX_GRID_FONT_SCALE, useGridMetrics } from '../../hooks/lines/useGridMetrics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockValue } from '../../hooks/useNow';
import { createThemedStyles } from '../../hooks/useTheme';
import { getCallTime } from '../../utils/departures/tripCalls';
import { findNextTripIndex } from '../../utils/lines/buildTimetableGrid';
import { addDays, getRegionDate, getRegionTime } from '../../utils/regionTime';
import { AppText, Card, Touchable } from '../common';
import { TripColumn } from './TripColumn';

const getTripKey = (trip) => `${trip.tripId}|${trip.serviceDate}`;

/** One day's trips as columns that scroll beside the pinned stop names. Today's grid opens at the next trip. */
export function TimetableGrid({ grid: { rows, trips }, date }) {
  const { t } = useTranslation('lines');
  const styles = useStyles();
  const { pushScreen } = useAppNavigation();
  const metrics = useGridMetrics();
  const isToday = useClockValue((now) => getRegionDate(now) === date);
  const nextTripIndex = useClockValue((now) => (isToday ? findNextTripIndex(trips, now) : -1));
  const [initialIndex] = useState(isToday && nextTripIndex === -1 ? trips.length - 1 : Math.max(nextTripIndex, 0));
  const dayEnd = getRegionTime(addDays(date, 1));
  const openTrip = useCallback(
    ({ tripId, serviceDate }) => pushScreen('DepartureDetail', { tripId, serviceDate, callIndex: 0 }),
    [pushScreen],
  );

  // Short runs can leave the first screen of the grid without a time, so a header gives each trip's start.
  const hasHeader = trips.some((trip) => !rows[0].callIndexes.has(trip.pattern));
  const rowCount = rows.length + (hasHeader ? 1 : 0);
  const legend = [
    t('grid.hint'),
    hasHeader && t('grid.startsLater'),
    trips.some((trip) => trip.departures.length < rows.length) && t('grid.notServed'),
    trips.some((trip) => getCallTime(trip, trip.departures.length - 1) >= dayEnd) && t('grid.afterMidnight'),
  ];

  return (
    <>
      <Card style={[styles.card, { height: rowCount * metrics.rowHeight }]}>
        <View style={{ width: metrics.nameWidth }}>
          {hasHeader && (
            <View style={[styles.name, styles.header, { height: metrics.rowHeight }]}>
              <AppText
                variant="label"
                color="textSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {t('grid.tripStart')}
              </AppText>
            </View>
          )}
          {rows.map(({ stop }, rowIndex) => (
            <Touchable
              key={rowIndex}
              onPress={() => pushScreen('StopDepartures', { stopId: stop.id })}
              style={[styles.name, { height: metrics.rowHeight }]}
            >
              <AppText variant="label" weight="medium" numberOfLines={2} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                {stop.name}
              </AppText>
            </Touchable>
          ))}
        </View>
        <View style={styles.columns}>
          <FlashList
            horizontal
            data={trips}
            keyExtractor={getTripKey}
            initialScrollIndex={initialIndex}
            drawDistance={2 * metrics.columnWidth}
            renderItem={({ item, index }) => (
              <TripColumn
                trip={item}
                rows={rows}
                dayEnd={dayEnd}
                hasHeader={hasHeader}
                isNext={index === nextTripIndex}
                metrics={metrics}
                onPress={openTrip}
              />
            )}
          />
        </View>
        {Array.from({ length: rowCount - 1 }, (_, index) => (
          <View key={index} style={[styles.divider, { top: (index + 1) * metrics.rowHeight }]} />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary" style={styles.legend}>
        {legend.filter(Boolean).join('\n')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  name: { justifyContent: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  header: { backgroundColor: colors.fill },
  columns: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  legend: { paddingHorizontal: SPACING.xs },
}));
