import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Lays out buttons side by side at equal widths, or one above the other with large text. */
export function ButtonRow({ children, style }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={[styles.column, style]}>{children}</View>;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
});
