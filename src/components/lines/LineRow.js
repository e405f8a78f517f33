import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { LineAlertIcon } from '../alerts/LineAlertIcon';
import { Divider, LineBadge, ListRow } from '../common';

/** A line in the card of its network. The first and last rows round the card's corners. */
export const LineRow = memo(function LineRow({ line, isFirst, isLast, onPress }) {
  const { t } = useTranslation('lines');
  const styles = useStyles();
  const [origin, destination] = line.termini;
  const details = [origin === destination ? t('loop') : destination, line.needsBooking && t('common:booking.required')];
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        leading={<LineBadge line={line} size="large" />}
        title={origin}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<LineAlertIcon lineId={line.id} />}
        hasChevron
        onPress={() => onPress(line)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
