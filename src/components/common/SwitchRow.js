import { StyleSheet, Switch, View } from 'react-native';

import { usePlatform } from '../../hooks/usePlatform';
import { LIGHT_THEME } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

/** A row that is one switch: the whole row is the touch target and the accessibility element. */
export function SwitchRow({ title, subtitle, value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  const { haptics } = usePlatform();

  function toggleValue() {
    haptics.select();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={toggleValue}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.control, true: colors.primary }}
            thumbColor={LIGHT_THEME.colors.surface}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
