import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useDepartureStatus } from '../../hooks/itinerary/useDepartureStatus';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useClockValue';
import { describeEffort } from '../../utils/itinerary/itineraryText';
import { findBrokenRide } from '../../utils/itinerary/legs';
import { getRegionDate } from '../../utils/regionTime';
import { AppText, Banner, OfflineBanner, Tag } from '../common';
import { getDepartureTag } from './itineraryTags';
import { ItineraryTimes } from './ItineraryTimes';

/** The top of Itinerary detail: the times, the countdown, and a banner when the itinerary no longer works. */
export function ItinerarySummary({ itinerary }) {
  const { t } = useTranslation('itinerary');
  const { formatDay } = useFormat();
  const status = useDepartureStatus(itinerary);
  const today = useClockValue(getRegionDate);

  const disruption = findBrokenRide(itinerary.legs);
  const departureTag = !disruption && getDepartureTag(status, t);
  const date = getRegionDate(itinerary.departAt);
  const details = [date !== today && formatDay(date), describeEffort(itinerary, t)].filter(Boolean).join(' · ');

  return (
    <>
      <View style={styles.overview}>
        <ItineraryTimes itinerary={itinerary} isPast={status.kind === 'departed'} />
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" style={styles.detailsText}>
            {details}
          </AppText>
          {departureTag && <Tag {...departureTag} />}
        </View>
      </View>
      <OfflineBanner hasLiveTimes={itinerary.legs.some((leg) => leg.realtime)} />
      {disruption && (
        <Banner
          tone="error"
          title={t(`disruption.${disruption.kind}`, {
            line: disruption.leg.line.shortName,
            stop: disruption.leg.from.name,
            alightingStop: disruption.leg.to.name,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
  detailsText: { flexGrow: 1, flexShrink: 1 },
});
