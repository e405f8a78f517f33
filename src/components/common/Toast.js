import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_PADDING, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Clears the tab bar, and the action bar of a screen without one. */
const BOTTOM_OFFSET = 84;

export function Toast({ message, actionLabel, onAction }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { bottom } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.toast, isLargeText && styles.wrappingToast, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <AppText role="alert" color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {actionLabel ? (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="headline" color="accent">
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  wrappingToast: { flexWrap: 'wrap', paddingVertical: SPACING.sm },
  message: { flexShrink: 1, paddingVertical: 13 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, marginLeft: 'auto', justifyContent: 'center' },
}));
