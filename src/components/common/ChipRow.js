import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';

/** A horizontally scrolling row of chips that spans the screen's full width. */
export function ChipRow({ style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
