import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../config/theme';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `role` is `checkbox`, `radio` or `button`. */
export function Chip({ label, isSelected = false, onPress, icon, role = 'checkbox', ...touchableProps }) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const color = isSelected ? 'primary' : 'text';

  function handlePress() {
    haptics.select();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The thicker border shows the selection without colour. The padding keeps the chip's size.
  selected: {
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
