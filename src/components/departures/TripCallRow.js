import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getDepartureDelayMinutes } from '../../utils/departures/departure';
import { AppText, TIME_COLORS } from '../common';
import { TimelineRow } from '../lines/TimelineRow';

/** One `TripCall`. Other props go to `TimelineRow`. */
export function TripCallRow({ call, isTripCancelled, ...timelineProps }) {
  const { t } = useTranslation('departures');
  const { formatDelay, formatTime } = useFormat();
  const isLargeText = useIsLargeText();
  const isMajor = timelineProps.isHighlighted || timelineProps.isLast;
  const isCancelled = call.status === 'cancelled';
  const isSkipped = isCancelled && !isTripCancelled;
  const delayMinutes = getDepartureDelayMinutes(call);
  const labelParts = [
    call.name,
    formatTime(call.expectedAt),
    isSkipped ? t('trip.notServed') : t(`common:status.${call.status}`),
    delayMinutes !== 0 && formatDelay(delayMinutes),
  ];

  const times = (
    <View style={styles.times}>
      {delayMinutes !== 0 && (
        <AppText variant="caption" color="textSecondary" tabular isStruck>
          {formatTime(call.scheduledAt)}
        </AppText>
      )}
      <AppText variant="headline" color={TIME_COLORS[call.status]} tabular isStruck={isCancelled}>
        {formatTime(call.expectedAt)}
      </AppText>
    </View>
  );
  return (
    <TimelineRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      marker={isMajor ? 'major' : 'minor'}
      {...timelineProps}
    >
      <View style={styles.texts}>
        <AppText
          variant={isMajor ? 'headline' : 'body'}
          color={isCancelled ? 'textSecondary' : 'text'}
          isStruck={isCancelled}
        >
          {call.name}
        </AppText>
        {isSkipped && (
          <AppText variant="caption" weight="semiBold" color="error">
            {t('trip.notServed')}
          </AppText>
        )}
        {isLargeText && times}
      </View>
      {!isLargeText && times}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
