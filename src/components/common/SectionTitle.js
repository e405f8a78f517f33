import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText } from './AppText';

export function SectionTitle({ title, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="footnote" weight="semiBold" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    // In the 12 dp gaps of a screen, this leaves 16 dp above the title and 8 dp below it.
    paddingTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  title: { flexShrink: 1, letterSpacing: 0.7, textTransform: 'uppercase' },
});
