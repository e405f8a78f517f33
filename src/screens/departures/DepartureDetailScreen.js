import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { LineAlertBanners } from '../../components/alerts/LineAlertBanners';
import {
  Banner,
  BookingNotice,
  Button,
  LineBadge,
  OfflineBanner,
  RefreshIndicator,
  RetryButton,
  Screen,
  ScreenScrollView,
  SkeletonRows,
  StackHeader,
} from '../../components/common';
import { DepartureSummary } from '../../components/departures/DepartureSummary';
import { TripCallList } from '../../components/departures/TripCallList';
import { TripMap } from '../../components/departures/TripMap';
import { NotFoundScreen } from '../../components/timetable/NotFoundScreen';
import { useDepartureDetail } from '../../hooks/departures/useDepartureDetail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { isLive } from '../../utils/departures/departure';
import { getRegionDate } from '../../utils/regionTime';

export function DepartureDetailScreen({ route }) {
  const { t } = useTranslation('departures');
  const { formatDay } = useFormat();
  const isLargeText = useIsLargeText();
  const { pushScreen } = useAppNavigation();
  const { callIndex } = route.params;
  const { detail, isLoading, refresh } = useDepartureDetail(route.params);

  if (isLoading) {
    return (
      <Screen>
        <StackHeader title={t('trip.title')} />
        <ScreenScrollView>
          <SkeletonRows />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (!detail) {
    return (
      <NotFoundScreen
        screenTitle={t('trip.title')}
        title={t('trip.notFound.title')}
        message={t('trip.notFound.message')}
      >
        <RetryButton onPress={refresh} />
      </NotFoundScreen>
    );
  }

  const { line, pattern, headsign, calls, isCancelled, vehicle, bookingRule } = detail;
  const call = calls[callIndex];
  const cancellationTitle = isCancelled ? t('trip.cancelled') : t('trip.skipped', { name: call.name });
  // With large text, the badge would leave no room for a long headsign.
  const lineText = isLargeText ? t('common:lineName', { name: line.shortName }) : line.network.name;
  return (
    <Screen>
      <StackHeader
        leading={!isLargeText && <LineBadge line={line} size="large" />}
        title={headsign}
        titleLabel={t('trip.to', { headsign })}
        subtitle={`${lineText} · ${formatDay(getRegionDate(call.expectedAt))}`}
      />
      <ScreenScrollView refreshControl={<RefreshIndicator onRefresh={refresh} />}>
        <OfflineBanner hasLiveTimes={calls.some(isLive)} />
        {call.status === 'cancelled' && <Banner tone="error" icon={CircleX} title={cancellationTitle} />}
        <DepartureSummary call={call} />
        {bookingRule && <BookingNotice rule={bookingRule} />}
        <LineAlertBanners lineId={line.id} />
        {pattern && <TripMap pattern={pattern} callIndex={callIndex} vehicle={vehicle} />}
        <TripCallList line={line} calls={calls} callIndex={callIndex} isCancelled={isCancelled} />
        <Button
          variant="secondary"
          label={t('trip.seeLine')}
          onPress={() => pushScreen('LineDetail', { lineId: line.id, direction: pattern?.direction })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
