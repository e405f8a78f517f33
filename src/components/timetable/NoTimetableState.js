import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { EmptyState } from '../common';

/** Says that `date` is outside the validity of the network's timetable, which is not the same as "no service". */
export function NoTimetableState({ network, date }) {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormat();
  const message =
    date < network.validFrom
      ? t('noTimetable.notStarted', { network: network.name, date: formatDate(network.validFrom) })
      : t('noTimetable.ended', { network: network.name, date: formatDate(network.validUntil) });
  return <EmptyState icon={CalendarOff} tone="warning" title={t('noTimetable.title')} message={message} />;
}
