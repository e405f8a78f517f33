import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const HEAD_SIZE = 30;
const STEM_HEIGHT = 16;
const LIFT_HEIGHT = 10;

/** A pin whose tip marks the centre of its parent. It lifts off the map while `isLifted`. */
export function CenterPin({ isLifted }) {
  const styles = useStyles();
  const translateY = -(HEAD_SIZE + STEM_HEIGHT) / 2 - (isLifted ? LIFT_HEIGHT : 0);
  return (
    <View style={styles.container}>
      <View style={styles.tip} />
      <View style={[styles.pin, { transform: [{ translateY }] }]}>
        <View style={styles.head} />
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  tip: { position: 'absolute', width: 10, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  pin: { alignItems: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 10,
    borderColor: colors.error,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.error },
}));
