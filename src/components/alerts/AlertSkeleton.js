import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { Card, Skeleton } from '../common';

const TITLE_WIDTHS = ['90%', '70%', '80%'];

export function AlertSkeleton() {
  const { t } = useTranslation('alerts');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <Skeleton width={72} height={12} style={styles.heading} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <Skeleton width={84} height={23} radius={RADIUS.pill} />
          <Skeleton width={width} height={21} />
          <Skeleton width={32} height={22} radius={RADIUS.badge} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  heading: { marginLeft: SPACING.xs },
  card: { gap: SPACING.sm },
});
