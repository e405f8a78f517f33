import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectPreferences } from '../../store/preferencesSlice';
import { getUsableModes } from '../../utils/plan/planRequest';
import { getRegionDate } from '../../utils/regionTime';
import { StackHeader } from '../common';

/** A longer title would wrap in the middle of a name, and could lose the destination. */
const MAX_SINGLE_LINE_LENGTH = 28;

export function ResultsHeader({ search }) {
  const { t } = useTranslation('plan');
  const { formatDay, formatTime } = useFormat();
  const isLargeText = useIsLargeText();
  const getPlaceLabel = usePlaceLabel();
  const preferences = useSelector(selectPreferences);
  const { timeMode = 'now', time, modes = preferences.defaultModes } = search;

  const labels = { origin: getPlaceLabel(search.origin), destination: getPlaceLabel(search.destination) };
  const titleLines = [labels.origin, `→ ${labels.destination}`];
  const title = titleLines.join(' ');
  const isLongTitle = isLargeText || title.length > MAX_SINGLE_LINE_LENGTH;
  const schedule = timeMode === 'now' ? {} : { day: formatDay(getRegionDate(time)), time: formatTime(time) };
  const modeNames = getUsableModes(modes, preferences).map((mode) => t(`common:modes.${mode}`));
  const subtitleParts = [
    t(`results.schedule.${timeMode}`, schedule),
    modeNames.join(', '),
    preferences.stepFreeOnly && t('results.stepFree'),
  ];

  return (
    <StackHeader
      title={isLongTitle ? titleLines : title}
      titleLabel={t('results.spokenTitle', labels)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
    />
  );
}
