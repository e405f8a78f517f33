import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { appendDistantYear } from '../../utils/alerts/alertPeriod';
import { capitalizeText } from '../../utils/formatter';
import { getRegionDate } from '../../utils/regionTime';
import { ListRow, RowGroup } from '../common';

export function AlertPeriodRows({ alert }) {
  const { t } = useTranslation('alerts');
  const { formatDate, formatTime } = useFormat();
  const today = useClockValue(getRegionDate);

  function describeTime(time) {
    const date = getRegionDate(time);
    const dateText = capitalizeText(appendDistantYear(formatDate(date), date, today));
    return t('detail.dateTime', { date: dateText, time: formatTime(time) });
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
