import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { addDays, getRegionDate } from '../../utils/regionTime';
import { findFirstUncoveredDate } from '../../utils/timetable/validity';
import { EmptyState } from '../common';
import { NoTimetableState } from '../timetable/NoTimetableState';

/** Says why the timetable has no departure left at `stop`. */
export function NoDepartures({ stop }) {
  const { t } = useTranslation('departures');
  const { formatDate } = useFormat();
  const timetable = useTimetable();
  const today = useClockValue(getRegionDate);
  const uncoveredDate = findFirstUncoveredDate(stop.network, today);

  if (uncoveredDate === today) return <NoTimetableState network={stop.network} date={today} />;
  if (timetable.getBoardingCalls(stop.id).length === 0) {
    return <EmptyState icon={LogOut} title={t('arrivalsOnly.title')} message={t('arrivalsOnly.message')} />;
  }
  const date = formatDate(addDays(uncoveredDate, -1));
  return <EmptyState icon={Clock} title={t('none.title')} message={t('none.message', { date })} />;
}
