import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAlternative } from '../../hooks/trip/useAlternative';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../hooks/usePlatform';
import { formatTimeRange } from '../../utils/itinerary/itineraryText';
import { getMinutesBetween } from '../../utils/itinerary/legs';
import { getRegionDate } from '../../utils/regionTime';
import { AppText, Button, RetryButton, Skeleton } from '../common';
import { SpokenLegChain } from '../itinerary/SpokenLegChain';

/** The best route that avoids the disruption of `guidance`, with the button that switches to it. */
export function AlternativeOffer({ guidance }) {
  const { t } = useTranslation('trip');
  const format = useFormat();
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const { query, alternative, originName, acceptAlternative } = useAlternative(guidance);

  if (!alternative) {
    if (isOnline && query.isPending) {
      return (
        <View accessible role="progressbar" aria-label={t('alternative.searching')} style={styles.offer}>
          <Skeleton width="60%" />
          <Skeleton height={26} width="80%" />
          <Skeleton height={50} radius={25} />
        </View>
      );
    }
    const failureKey = query.isError ? 'failed' : 'none';
    return (
      <View style={styles.offer}>
        <AppText variant="callout">{t(`alternative.${isOnline ? failureKey : 'offline'}`)}</AppText>
        {isOnline && query.isError && <RetryButton isLoading={query.isFetching} onPress={query.refetch} />}
      </View>
    );
  }

  const { departAt, arriveAt, legs } = alternative;
  const extraMinutes = getMinutesBetween(guidance.trip.itinerary.arriveAt, arriveAt);
  const departureDate = getRegionDate(departAt);
  const day = departureDate === getRegionDate(guidance.now) ? '' : `${format.formatDay(departureDate)}, `;

  function handleAccept() {
    haptics.confirm();
    acceptAlternative();
  }

  return (
    <View style={styles.offer}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {originName ? t('alternative.from', { stop: originName }) : t('alternative.title')}
        </AppText>
        <View style={styles.times}>
          <AppText variant="title" tabular>
            {day + formatTimeRange(alternative, format)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {extraMinutes > 0
              ? t('alternative.later', { duration: format.formatDuration(extraMinutes) })
              : t('alternative.noLater')}
          </AppText>
        </View>
      </View>
      <SpokenLegChain legs={legs} />
      <Button label={t('alternative.accept')} onPress={handleAccept} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.md },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
