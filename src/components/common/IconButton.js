import { RADIUS, TOUCH_TARGET } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is read by screen readers; `variant` is `surface`, `tint` or `plain`. */
export function IconButton({ icon, label, variant = 'surface', color, fill, disabled, style, ...touchableProps }) {
  const styles = useStyles();
  const enabledColor = color ?? (variant === 'tint' ? 'primary' : 'text');
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={22} color={disabled ? 'control' : enabledColor} fill={fill} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  surface: { backgroundColor: colors.surface, ...shadows.card },
  tint: { backgroundColor: colors.primaryTint },
  plain: {},
}));
