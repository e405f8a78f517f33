import { useTranslation } from 'react-i18next';

import { useNoDepartureReason } from '../../hooks/departures/useNoDepartureReason';
import { AppText } from '../common';

const TEXT_KEYS = {
  noTimetable: 'timetable:noTimetable.title',
  arrivalsOnly: 'departures:arrivalsOnly.title',
  noService: 'departures:none.title',
};

export function NoDeparturesText({ stop }) {
  const { t } = useTranslation();
  const reason = useNoDepartureReason(stop);
  return (
    <AppText variant="callout" color="textSecondary">
      {t(TEXT_KEYS[reason])}
    </AppText>
  );
}
