import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/common';
import { StopDepartures } from '../../components/departures/StopDepartures';
import { FavoriteButton } from '../../components/favorites/FavoriteButton';
import { NotFoundScreen } from '../../components/timetable/NotFoundScreen';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeStop } from '../../utils/timetable/stopPlace';

export function StopDeparturesScreen({ route }) {
  const { t } = useTranslation('departures');
  const { openTab } = useAppNavigation();
  const stop = useTimetable()?.getParentStop(route.params.stopId);

  if (!stop) {
    return (
      <NotFoundScreen
        screenTitle={t('stop')}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => openTab('AroundMeTab', { screen: 'AroundMe', pop: true }),
        }}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title={stop.name} subtitle={describeStop(stop)} actions={<FavoriteButton stop={stop} />} />
      <StopDepartures stop={stop} />
    </Screen>
  );
}
