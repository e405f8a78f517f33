import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { SettingsButton } from './SettingsButton';

/** The header of a tab's root screen. */
export function TabHeader({ title }) {
  return (
    <HeaderBar>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      <SettingsButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
