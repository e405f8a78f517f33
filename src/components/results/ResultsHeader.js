import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { useFormat } from '../../hooks/useFormat';
import { selectPreferences } from '../../store/preferencesSlice';
import { getUsableModes } from '../../utils/plan/planRequest';
import { getRegionDate } from '../../utils/regionTime';
import { StackHeader } from '../common';

export function ResultsHeader({ search }) {
  const { t } = useTranslation('plan');
  const { formatDay, formatTime } = useFormat();
  const getPlaceLabel = usePlaceLabel();
  const preferences = useSelector(selectPreferences);
  const { timeMode = 'now', time, modes = preferences.defaultModes } = search;

  const labels = { origin: getPlaceLabel(search.origin), destination: getPlaceLabel(search.destination) };
  const schedule = timeMode === 'now' ? {} : { day: formatDay(getRegionDate(time)), time: formatTime(time) };
  const modeNames = getUsableModes(modes, preferences).map((mode) => t(`common:modes.${mode}`));
  const subtitleParts = [
    t(`results.schedule.${timeMode}`, schedule),
    modeNames.join(', '),
    preferences.stepFreeOnly && t('results.stepFree'),
  ];

  return (
    <StackHeader
      title={`${labels.origin} → ${labels.destination}`}
      titleLabel={t('results.spokenTitle', labels)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
    />
  );
}
