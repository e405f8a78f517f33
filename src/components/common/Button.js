import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'onError', background: 'error' },
  text: { foreground: 'primary' },
};
const DISABLED_COLORS = { foreground: 'control', background: 'fill' };

/** A pill around one line of text, and a rounded rectangle around several. */
const MAX_RADIUS = 30;

/** With large text, the decorative `icon` is omitted. */
export function Button({ label, variant = 'primary', icon, disabled, isLoading, style, ...touchableProps }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={foreground} />
      )}
      <AppText variant="headline" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: MAX_RADIUS,
  },
  label: { flexShrink: 1 },
});
