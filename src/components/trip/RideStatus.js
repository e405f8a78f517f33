import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../../config/constants';
import { SPACING } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { getDelayMinutes, isEstimateFresh } from '../../utils/liveStatus';
import { toEpochMs } from '../../utils/regionTime';
import { AppText, LineBadge, LiveMarker } from '../common';

/** A ride's line, its delay, and where its times come from. The delay is that of the arrival once `isOnBoard`. */
export function RideStatus({ ride, isOnBoard, now }) {
  const { t } = useTranslation('trip');
  const { formatDelay } = useFormat();
  const [time, scheduledTime] = isOnBoard ? [ride.end, ride.scheduledEnd] : [ride.start, ride.scheduledStart];
  const delayMinutes = getDelayMinutes((toEpochMs(time) - toEpochMs(scheduledTime)) / SECOND_MS);
  const isLive = ride.realtime && isEstimateFresh(ride.receivedAt, now);

  return (
    <View style={styles.row}>
      <LineBadge line={ride.line} mode={ride.mode} />
      {delayMinutes !== 0 && (
        <AppText variant="label" color="error">
          {formatDelay(delayMinutes)}
        </AppText>
      )}
      <View style={styles.source}>
        {isLive ? (
          <LiveMarker />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {delayMinutes === 0 ? t('common:status.scheduled') : t('estimated')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  source: { marginLeft: 'auto' },
});
