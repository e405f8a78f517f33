import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useNoDepartureReason } from '../../hooks/departures/useNoDepartureReason';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useClockValue';
import { addDays, getRegionDate } from '../../utils/regionTime';
import { findFirstUncoveredDate } from '../../utils/timetable/validity';
import { EmptyState } from '../common';
import { NoTimetableState } from '../timetable/NoTimetableState';

/** Says why the timetable has no departure left at `stop`. */
export function NoDepartures({ stop }) {
  const { t } = useTranslation('departures');
  const { formatDate } = useFormat();
  const today = useClockValue(getRegionDate);
  const reason = useNoDepartureReason(stop);

  if (reason === 'noTimetable') return <NoTimetableState network={stop.network} date={today} />;
  if (reason === 'arrivalsOnly') {
    return <EmptyState icon={LogOut} title={t('arrivalsOnly.title')} message={t('arrivalsOnly.message')} />;
  }
  const date = formatDate(addDays(findFirstUncoveredDate(stop.network, today), -1));
  return <EmptyState icon={Clock} title={t('none.title')} message={t('none.message', { date })} />;
}
