import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

/** A padded surface, which is a button when it has `onPress`. */
export function Card({ style, onPress, ...props }) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return <Touchable onPress={onPress} style={[styles.card, style]} pressedStyle={styles.pressed} {...props} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface, ...shadows.card },
  pressed: { backgroundColor: colors.pressed },
}));
