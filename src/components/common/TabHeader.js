import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { SettingsButton } from './SettingsButton';

/** The header of a tab's root screen. */
export function TabHeader({ title }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
