import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { MAX_GRID_FONT_SCALE, useGridMetrics } from '../../hooks/lines/useGridMetrics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockValue } from '../../hooks/useClockValue';
import { createThemedStyles } from '../../hooks/useTheme';
import { getNow } from '../../services/clock';
import { findNextTripIndex, getInitialViewport } from '../../utils/lines/gridViewport';
import { addDays, getRegionDate, getRegionTime } from '../../utils/regionTime';
import { AppText, Card, Divider, Touchable } from '../common';
import { EarlierStopsButton } from './EarlierStopsButton';
import { EdgeFade } from './EdgeFade';
import { GridLegend } from './GridLegend';
import { TripColumn } from './TripColumn';

/** Hiding fewer rows than this would save no more room than their button takes. */
const MIN_HIDDEN_ROW_COUNT = 2;

const getTripKey = (trip) => `${trip.tripId}|${trip.serviceDate}`;

/**
 * One day's trips as columns that scroll beside the pinned stop names. Today's grid opens at the next trips. When
 * they all start further down the line, the stops before them are shown on request.
 */
export function TimetableGrid({ grid, date }) {
  const styles = useStyles();
  const { pushScreen } = useAppNavigation();
  const metrics = useGridMetrics();
  const { rows, trips } = grid;
  const isToday = useClockValue((now) => getRegionDate(now) === date);
  const [{ columnIndex, rowIndex }] = useState(() =>
    getInitialViewport(grid, isToday ? getNow() : getRegionTime(date), metrics.columnCount),
  );
  const [hiddenRowCount, setHiddenRowCount] = useState(rowIndex >= MIN_HIDDEN_ROW_COUNT ? rowIndex : 0);
  const nextTripIndex = useClockValue((now) => (isToday ? findNextTripIndex(trips, rows[rowIndex], now) : -1));
  const openTrip = useCallback(
    ({ tripId, serviceDate }) => pushScreen('DepartureDetail', { tripId, serviceDate, callIndex: 0 }),
    [pushScreen],
  );
  const visibleRows = rows.slice(hiddenRowCount);
  const dayEnd = getRegionTime(addDays(date, 1));

  return (
    <>
      <Card style={styles.card}>
        {hiddenRowCount > 0 && (
          <>
            <EarlierStopsButton count={hiddenRowCount} onPress={() => setHiddenRowCount(0)} />
            <Divider />
          </>
        )}
        <View style={[styles.table, { height: visibleRows.length * metrics.rowHeight }]}>
          <View style={{ width: metrics.nameWidth }}>
            {visibleRows.map(({ stop }, index) => (
              <Touchable
                key={hiddenRowCount + index}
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
              initialScrollIndex={columnIndex}
              snapToInterval={metrics.columnWidth}
              ListFooterComponent={<View style={{ width: metrics.partialColumnWidth }} />}
              drawDistance={2 * metrics.columnWidth}
              renderItem={({ item, index }) => (
                <TripColumn
                  trip={item}
                  rows={rows}
                  hiddenRowCount={hiddenRowCount}
                  dayEnd={dayEnd}
                  isNext={index === nextTripIndex}
                  metrics={metrics}
                  onPress={openTrip}
                />
              )}
            />
            <EdgeFade width={metrics.partialColumnWidth} />
          </View>
          {visibleRows.slice(1).map((_, index) => (
            <Divider key={index} style={[styles.rowDivider, { top: (index + 1) * metrics.rowHeight }]} />
          ))}
        </View>
      </Card>
      <GridLegend rows={rows} trips={trips} dayEnd={dayEnd} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  table: { flexDirection: 'row' },
  name: { justifyContent: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  columns: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  rowDivider: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
}));
