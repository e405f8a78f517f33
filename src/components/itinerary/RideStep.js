import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeBoardingPoint, describeLeg, describeRideStatus } from '../../utils/itinerary/itineraryText';
import { getLegDelayMinutes, isNamedAfterNetwork } from '../../utils/itinerary/legs';
import { LegAlertLinks } from '../alerts/LegAlertLinks';
import { AppText, BookingNotice, LineBadge } from '../common';
import { IntermediateStops } from './IntermediateStops';
import { getLastOfDayTag } from './itineraryTags';
import { StepRow } from './StepRow';

function getRideStatus({ cancellation, realtime }) {
  if (cancellation) return 'cancelled';
  return realtime ? 'live' : 'scheduled';
}

export function RideStep({ step: { leg }, accessTag, onPress }) {
  const { t } = useTranslation('itinerary');
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const delayMinutes = leg.cancellation ? null : getLegDelayMinutes(leg);
  const boardingPoint = describeBoardingPoint(leg, t);
  const directionKey = isNamedAfterNetwork(leg) ? 'headsign' : 'direction';

  const summary = (
    <>
      <View style={isLargeText ? styles.stackedLine : styles.line}>
        <LineBadge line={leg.line} mode={leg.mode} />
        <AppText variant="callout" color="textSecondary" isStruck={Boolean(leg.cancellation)} style={styles.direction}>
          {t(directionKey, { network: leg.network.name, headsign: leg.headsign })}
        </AppText>
      </View>
      {(delayMinutes !== null || boardingPoint) && (
        <AppText variant="caption" color="textSecondary">
          {delayMinutes !== null && (
            <AppText variant="caption" weight="medium" color={delayMinutes === 0 ? 'textSecondary' : 'error'}>
              {format.formatDelay(delayMinutes)}
            </AppText>
          )}
          {delayMinutes !== null && boardingPoint && ' · '}
          {boardingPoint}
        </AppText>
      )}
    </>
  );

  return (
    <StepRow
      time={leg.start}
      scheduledTime={delayMinutes ? leg.scheduledStart : undefined}
      name={leg.from.name}
      accessTag={leg.isInSeatTransfer ? null : accessTag}
      status={getRideStatus(leg)}
      rail={{ kind: 'solid', color: leg.line.colour }}
      summary={summary}
      descriptions={[describeLeg(leg, t, format), describeRideStatus(leg, t, format), boardingPoint]}
      tags={[
        leg.isInSeatTransfer && { label: t('stayOnBoard'), tone: 'primary', icon: Link2 },
        leg.isLastOfDay && getLastOfDayTag(t),
      ]}
      onPress={onPress}
    >
      {leg.bookingRule && <BookingNotice rule={leg.bookingRule} />}
      <LegAlertLinks alertIds={leg.alertIds} />
      {leg.cancellation !== 'cancelled' && <IntermediateStops leg={leg} />}
    </StepRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedLine: { alignItems: 'flex-start' },
  direction: { flexShrink: 1 },
});
