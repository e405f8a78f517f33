import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { Card, Skeleton } from '../common';

const CARD_COUNT = 4;

export function ResultsSkeleton({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.stack}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.row}>
            <Skeleton width={132} height={22} />
            <Skeleton width={56} height={22} />
          </View>
          <Skeleton width={index % 2 ? '50%' : '68%'} height={26} />
          <Skeleton width="42%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
