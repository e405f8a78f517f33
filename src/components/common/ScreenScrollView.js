import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';

export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
