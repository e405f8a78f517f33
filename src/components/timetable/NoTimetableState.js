import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { EmptyState } from '../common';

/** Says that `date` is outside the validity of the network's timetable, which is not the same as "no service". */
export function NoTimetableState({ network, date }) {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormat();
  const { name, validFrom, validUntil } = network;

  function getMessage() {
    if (date < validFrom) return t('noTimetable.notStarted', { network: name, date: formatDate(validFrom) });
    if (date > validUntil) return t('noTimetable.ended', { network: name, date: formatDate(validUntil) });
    return t('noTimetable.missing', { network: name, date: formatDate(date) });
  }

  return <EmptyState icon={CalendarOff} tone="warning" title={t('noTimetable.title')} message={getMessage()} />;
}
