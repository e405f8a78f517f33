import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_PADDING, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Clears the tab bar, and the action bar of a screen without one. */
const BOTTOM_OFFSET = 84;

export function Toast({ message, action, clearance, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { bottom } = useSafeAreaInsets();

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.toast, isLargeText && styles.wrappingToast, { bottom: bottom + BOTTOM_OFFSET + clearance }]}
    >
      <AppText role="alert" variant={isLargeText ? 'callout' : 'body'} color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.buttons}>
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="headline" color="accent">
              {action.label}
            </AppText>
          </Touchable>
          <IconButton icon={X} variant="plain" color="onInverse" label={t('toast.dismiss')} onPress={onDismiss} />
        </View>
      )}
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
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginLeft: 'auto',
    marginRight: -SPACING.md,
  },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
}));
