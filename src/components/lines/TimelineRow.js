import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getContrastRatio } from '../../utils/color';
import { Touchable } from '../common';

/** A track with less contrast than this against the card gets a casing. */
const MIN_TRACK_CONTRAST = 1.6;

/**
 * One stop on a vertical track in the line's `colour`. `marker` is 'major' for a terminus or the rider's stop,
 * 'minor' for an ordinary stop, or 'occasional' for a stop that most trips do not serve.
 */
export function TimelineRow({ colour, marker = 'minor', isFirst, isLast, isHighlighted, children, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const needsCasing = getContrastRatio(colour, colors.surface) < MIN_TRACK_CONTRAST;
  const trackStyle = [styles.track, { backgroundColor: colour }, needsCasing && styles.casing];
  return (
    <Touchable
      style={[styles.row, isHighlighted && styles.highlighted]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      <View style={styles.gutter}>
        <View style={[trackStyle, isFirst && styles.hidden]} />
        <View style={[trackStyle, isLast && styles.hidden]} />
        <View style={styles.markerFrame}>
          <View style={[styles.marker, styles[marker]]} />
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  highlighted: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.pressed },
  gutter: { width: 20, alignItems: 'center' },
  track: { flex: 1, width: 6 },
  casing: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.control },
  hidden: { opacity: 0 },
  markerFrame: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  marker: { borderRadius: RADIUS.pill, borderColor: colors.text, backgroundColor: colors.surface },
  major: { width: 18, height: 18, borderWidth: 4 },
  minor: { width: 12, height: 12, borderWidth: 2 },
  occasional: { width: 10, height: 10, borderWidth: 2, borderColor: colors.control },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
}));
