import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export function MapSheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
