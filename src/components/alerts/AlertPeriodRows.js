import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { appendDistantYear } from '../../utils/alerts/alertPeriod';
import { getRegionDate } from '../../utils/regionTime';
import { ListRow, RowGroup } from '../common';

export function AlertPeriodRows({ alert }) {
  const { t } = useTranslation('alerts');
  const { formatDate, formatTime } = useFormat();
  const today = useClockValue(getRegionDate);

  function describeTime(time) {
    const date = getRegionDate(time);
    return t('detail.dateTime', { date: appendDistantYear(formatDate(date), date, today), time: formatTime(time) });
  }

  return (
    <RowGroup>
      <ListRow icon={CalendarClock} title={t('detail.start')} subtitle={describeTime(alert.startsAt)} />
      <ListRow
        icon={CalendarCheck}
        title={t('detail.end')}
        subtitle={alert.endsAt === null ? t('period.noEnd') : describeTime(alert.endsAt)}
      />
    </RowGroup>
  );
}
