import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { LIGHT_THEME, RADIUS } from '../../config/theme';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 };

/** A row that is one switch: the whole row is the touch target and the accessibility element. */
export function SwitchRow({ title, subtitle, value, onValueChange, ...rowProps }) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const isMotionReduced = useReducedMotion();

  function toggleValue() {
    haptics.select();
    onValueChange(!value);
  }

  const thumbPosition = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition, !isMotionReduced && THUMB_TRANSITION]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_THEME.colors.surface,
    ...LIGHT_THEME.shadows.card,
  },
}));
