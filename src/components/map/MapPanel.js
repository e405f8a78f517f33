import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** A fixed panel over the bottom of a full-screen map, as high as its content. */
export function MapPanel({ children, onLayout, style }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '78%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
