import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export function SkeletonRows({ count = 5, style }) {
  const { t } = useTranslation();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('loading')} style={style}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={32} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '55%' : '70%'} height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg, height: 60 },
  lines: { flex: 1, gap: SPACING.sm },
});
