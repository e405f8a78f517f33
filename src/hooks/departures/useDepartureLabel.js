import { useTranslation } from 'react-i18next';

import { getDepartureDelayMinutes } from '../../utils/departures/departure';
import { useTimetable } from '../timetable/useTimetable';
import { useFormat } from '../useFormat';
import { useCountdown } from './useCountdown';

/** Returns a departure as one sentence, for screen readers. */
export function useDepartureLabel(departure) {
  const { t } = useTranslation('departures');
  const { formatDay, formatDelay, formatSpokenDuration, formatTime } = useFormat();
  const line = useTimetable()?.getLine(departure.lineId);
  const { minutes, laterDate } = useCountdown(departure.expectedAt);

  function describeTime() {
    if (minutes === 0) return t('now');
    if (minutes !== null) return t('spoken.inDuration', { duration: formatSpokenDuration(minutes) });
    const clockTime = t('spoken.atTime', { time: formatTime(departure.expectedAt) });
    return laterDate ? `${formatDay(laterDate)} ${clockTime}` : clockTime;
  }

  const parts = [
    line ? t('spoken.departure', { line: line.shortName, headsign: departure.headsign }) : departure.headsign,
    describeTime(),
    t(`common:status.${departure.status}`),
    departure.status === 'live' && formatDelay(getDepartureDelayMinutes(departure)),
    departure.bookingRule && t('common:booking.required'),
  ];
  return parts.filter(Boolean).join(', ');
}
