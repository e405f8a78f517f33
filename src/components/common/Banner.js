import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A notice. It has either `onPress`, which makes all of it a button, or an `action` of `{label, onPress}`. */
export function Banner({ title, message, tone = 'warning', icon = TriangleAlert, onPress, action, style, ...props }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONES[tone];
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { 'aria-live': 'polite' };
  return (
    <Container style={[styles.banner, { backgroundColor: colors[background] }, style]} {...containerProps} {...props}>
      {!isLargeText && <Icon icon={icon} color={foreground} style={action && styles.topIcon} />}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tone === 'neutral' ? 'text' : foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} size={16} color={foreground} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.banner,
  },
  topIcon: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
