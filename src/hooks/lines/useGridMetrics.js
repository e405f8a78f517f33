import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { SCREEN_PADDING, TOUCH_TARGET } from '../../config/theme';
import { useFormat } from '../useFormat';

/** Beyond this scale, no time column would fit beside the stop names on a small phone. */
export const MAX_GRID_FONT_SCALE = 1.4;

const COLUMN_WIDTH_24H = 62;
const COLUMN_WIDTH_12H = 84;
const MIN_NAME_WIDTH = 124;
/** Part of one more column stays visible, to show that the grid scrolls. */
const PARTIAL_COLUMN = 0.55;

/** Returns the fixed sizes that keep the pinned stop names aligned with the scrolling times, and the visible `columnCount`. */
export function useGridMetrics() {
  const { width, fontScale } = useWindowDimensions();
  const { is24Hour } = useFormat();
  return useMemo(() => {
    const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
    const columnWidth = Math.round((is24Hour ? COLUMN_WIDTH_24H : COLUMN_WIDTH_12H) * scale);
    const gridWidth = width - 2 * SCREEN_PADDING;
    const columnCount = Math.max(1, Math.floor((gridWidth - MIN_NAME_WIDTH) / columnWidth - PARTIAL_COLUMN));
    const nameWidth = Math.max(MIN_NAME_WIDTH, Math.round(gridWidth - (columnCount + PARTIAL_COLUMN) * columnWidth));
    const partialColumnWidth = gridWidth - nameWidth - columnCount * columnWidth;
    return { rowHeight: Math.round(TOUCH_TARGET * scale), columnWidth, columnCount, partialColumnWidth, nameWidth };
  }, [width, fontScale, is24Hour]);
}
