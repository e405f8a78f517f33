import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

export function IconCircle({ icon, tone = 'neutral', size = 40 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
