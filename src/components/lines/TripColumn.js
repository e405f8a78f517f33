import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { FONTS } from '../../config/fonts';
import { SCROLL_PRESS_DELAY_MS, TYPOGRAPHY } from '../../config/theme';
import { MAX_GRID_FONT_SCALE } from '../../hooks/lines/useGridMetrics';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import { getCallTime } from '../../utils/departures/tripCalls';
import { getCellTime } from '../../utils/lines/buildTimetableGrid';
import { findFirstRowIndex } from '../../utils/lines/gridViewport';
import { Touchable } from '../common';

/** One trip of the timetable grid, without its first `hiddenRowCount` rows. Times from `dayEnd` on are marked +1. */
export const TripColumn = memo(function TripColumn({ trip, rows, hiddenRowCount, dayEnd, isNext, metrics, onPress }) {
  const { t } = useTranslation('lines');
  const { formatTime } = useFormat();
  const styles = useStyles();
  const { stops } = trip.pattern;
  const label = t('grid.trip', {
    origin: stops[0].name,
    start: formatTime(getCallTime(trip, 0)),
    destination: stops.at(-1).name,
    end: formatTime(getCallTime(trip, stops.length - 1)),
  });
  const cellStyle = [styles.cell, { height: metrics.rowHeight }];
  const timeStyle = [styles.time, isNext && styles.nextTime];
  const firstRowIndex = findFirstRowIndex(trip, rows);

  // A column has dozens of cells and is recycled while scrolling, so cells are plain Text without hooks.
  function renderCell(row, index) {
    const time = getCellTime(trip, row);
    const placeholder = index < firstRowIndex ? '↓' : '–';
    return (
      <View key={index} style={cellStyle}>
        <Text maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={time === null ? styles.note : timeStyle}>
          {time === null ? placeholder : formatTime(time)}
        </Text>
        {time >= dayEnd && (
          <Text maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={[styles.note, styles.dayOffset]}>
            +1
          </Text>
        )}
      </View>
    );
  }

  return (
    <Touchable
      aria-label={isNext ? `${t('grid.nextTrip')}. ${label}` : label}
      onPress={() => onPress(trip)}
      unstable_pressDelay={SCROLL_PRESS_DELAY_MS}
      style={[{ width: metrics.columnWidth }, isNext && styles.next]}
      pressedStyle={styles.pressed}
    >
      {rows.map(renderCell).slice(hiddenRowCount)}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  next: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.pressed },
  cell: { alignItems: 'center', justifyContent: 'center' },
  time: { ...TYPOGRAPHY.callout, color: colors.text, fontVariant: ['tabular-nums'] },
  nextTime: { fontFamily: FONTS.bold, color: colors.primary },
  note: { ...TYPOGRAPHY.footnote, color: colors.textSecondary },
  dayOffset: { position: 'absolute', bottom: 0, lineHeight: 14 },
}));
