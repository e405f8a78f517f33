import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText, LineBadge } from '../common';

/** Small badges for the first `maxCount` of `lines`, followed by the number of the others. */
export function LineBadgeList({ lines, maxCount = 6, style }) {
  const hiddenCount = lines.length - maxCount;
  return (
    <View style={[styles.list, style]}>
      {lines.slice(0, maxCount).map((line) => (
        <LineBadge key={line.id} line={line} size="small" />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" weight="semiBold" color="textSecondary">
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs, paddingTop: 3 },
});
