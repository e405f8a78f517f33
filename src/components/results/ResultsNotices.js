import Accessibility from 'lucide-react-native/icons/accessibility';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useClockValue } from '../../hooks/useClockValue';
import { hasLiveTimes } from '../../utils/itinerary/liveItinerary';
import { Banner, OfflineBanner } from '../common';

const describeNetworks = (networks) => ({
  count: networks.length,
  networks: networks.map(({ name }) => name).join(', '),
});

/** The banners that qualify a plan response, with or without itineraries. */
export function ResultsNotices({ plan, request, hasRefreshFailed, onRetry }) {
  const { t } = useTranslation('plan');
  const isOnline = useIsOnline();
  const isLive = useClockValue((now) => hasLiveTimes(plan.itineraries, now));
  const { networksWithoutTimetable, networksWithoutAccessData } = plan;
  return (
    <>
      <OfflineBanner hasLiveTimes={isLive} />
      {hasRefreshFailed && isOnline && (
        <Banner
          tone="neutral"
          title={t('notices.refreshFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => onRetry() }}
        />
      )}
      {plan.noResultReason === 'noStepFreeRoute' && (
        <Banner
          icon={Accessibility}
          title={t('notices.noStepFreeRoute')}
          message={
            networksWithoutAccessData.length > 0 && !request.allowUnknownAccess
              ? t('notices.noAccessData', describeNetworks(networksWithoutAccessData))
              : undefined
          }
        />
      )}
      {request.allowUnknownAccess && plan.itineraries.length > 0 && (
        <Banner
          icon={Accessibility}
          title={t('notices.unconfirmed.title')}
          message={t('notices.unconfirmed.message')}
        />
      )}
      {networksWithoutTimetable.length > 0 && (
        <Banner
          icon={CalendarX}
          title={t('notices.missingTimetable.title', describeNetworks(networksWithoutTimetable))}
          message={t('notices.missingTimetable.message')}
        />
      )}
    </>
  );
}
