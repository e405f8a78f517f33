import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useClockValue';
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
      <ListRow accessible icon={CalendarClock} title={describeTime(alert.startsAt)} subtitle={t('detail.start')} />
      <ListRow
        accessible
        icon={CalendarCheck}
        title={alert.endsAt === null ? t('period.noEnd') : describeTime(alert.endsAt)}
        subtitle={t('detail.end')}
      />
    </RowGroup>
  );
}
