import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useClockValue';
import { DEPARTED_GRACE_MS } from '../../utils/departures/mergeDepartures';
import { AppText, Card, TimeStatus } from '../common';
import { DelayText } from './DelayText';
import { DepartureTime } from './DepartureTime';

/** When the trip leaves the rider's stop, which is `call`. */
export function DepartureSummary({ call }) {
  const { t } = useTranslation('departures');
  const { formatTime } = useFormat();
  const isLargeText = useIsLargeText();
  const isPast = useClockValue((now) => now > call.expectedAt + DEPARTED_GRACE_MS);
  return (
    <Card accessible style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {t(isPast ? 'trip.wasDueFrom' : 'trip.leavesFrom')}
        </AppText>
        <AppText variant="headline">{call.name}</AppText>
        <DelayText departure={call} />
      </View>
      {isPast ? (
        <View style={!isLargeText && styles.pastTime}>
          <AppText variant="figure" color="textSecondary" tabular>
            {formatTime(call.expectedAt)}
          </AppText>
          <TimeStatus status={call.status} />
        </View>
      ) : (
        <DepartureTime departure={call} isInline={isLargeText} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  pastTime: { alignItems: 'flex-end' },
});
