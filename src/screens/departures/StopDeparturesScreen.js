import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, Screen, StackHeader } from '../../components/common';
import { StopDepartures } from '../../components/departures/StopDepartures';
import { FavoriteButton } from '../../components/favorites/FavoriteButton';
import { NotFoundScreen } from '../../components/timetable/NotFoundScreen';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectPreferences } from '../../store/preferencesSlice';
import { getStopAccess } from '../../utils/timetable/stopAccess';
import { describeStop } from '../../utils/timetable/stopPlace';

export function StopDeparturesScreen({ route }) {
  const { t } = useTranslation('departures');
  const { openTab } = useAppNavigation();
  const { stepFreeOnly } = useSelector(selectPreferences);
  const stop = useTimetable()?.getParentStop(route.params.stopId);

  if (!stop) {
    return (
      <NotFoundScreen screenTitle={t('stop')} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => openTab('AroundMeTab')} />
      </NotFoundScreen>
    );
  }

  // Most stops have no access data, which matters only to a rider who needs step-free access.
  const access = getStopAccess(stop);
  const accessText = access === 'partial' ? t('partlyStepFree') : t(`common:access.${access}`);
  const subtitle = access !== 'unknown' || stepFreeOnly ? `${describeStop(stop)} · ${accessText}` : describeStop(stop);
  return (
    <Screen>
      <StackHeader title={stop.name} subtitle={subtitle} actions={<FavoriteButton stop={stop} />} />
      <StopDepartures stop={stop} />
    </Screen>
  );
}
