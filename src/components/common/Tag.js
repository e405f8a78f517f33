import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small pill that states a fact. `tone` is a key of TONES. */
export function Tag({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText variant="caption" weight="semiBold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.banner,
  },
  label: { flexShrink: 1 },
});
