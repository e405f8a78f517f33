import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../hooks/useTheme';

/** The root of a screen: its background, inside the safe area. */
export function Screen({ children, style }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
