import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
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

export function Button({ label, variant = 'primary', icon, disabled, isLoading, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { foreground, background } = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon icon={icon} color={foreground} />}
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
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
