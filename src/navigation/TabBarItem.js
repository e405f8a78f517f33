import { Platform, View } from 'react-native';

import { AppText, Icon, Touchable } from '../components/common';
import { RADIUS, SPACING } from '../config/theme';
import { createThemedStyles } from '../hooks/useTheme';

export function TabBarItem({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      // iOS has no accessibility trait for the role `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      // Five labels cannot grow with the font scale; iOS enlarges one on a long press instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      {isSelected && <View style={styles.indicator} />}
      <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
        <Icon icon={icon} size={22} color={color} />
      </View>
      <AppText
        variant="footnote"
        weight={isSelected ? 'semiBold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 24,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  iconFrame: { width: 48, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.banner },
  selectedIconFrame: { backgroundColor: colors.primaryTint },
}));
