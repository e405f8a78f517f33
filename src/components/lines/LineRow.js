import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { LineAlertIcon } from '../alerts/LineAlertIcon';
import { AppText, Divider, LineBadge, ListRow, Touchable } from '../common';

/** A line in the card of its network. The first and last rows round the card's corners. */
export const LineRow = memo(function LineRow({ line, isFirst, isLast, onPress }) {
  const { t } = useTranslation('lines');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [origin, destination] = line.termini;
  const route = line.loopMidpointName ? t('loop', { name: line.loopMidpointName }) : destination;
  const details = [route, line.needsBooking && t('common:booking.required')];
  const subtitle = details.filter(Boolean).join(' · ');
  const badge = <LineBadge line={line} size="large" />;
  const alertIcon = <LineAlertIcon lineId={line.id} />;

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {isLargeText ? (
        <Touchable onPress={() => onPress(line)} style={styles.stackedRow}>
          <View style={styles.symbols}>
            {badge}
            {alertIcon}
          </View>
          <AppText variant="headline">{origin}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </Touchable>
      ) : (
        <ListRow
          leading={badge}
          title={origin}
          subtitle={subtitle}
          trailing={alertIcon}
          hasChevron
          onPress={() => onPress(line)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  stackedRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  symbols: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
}));
