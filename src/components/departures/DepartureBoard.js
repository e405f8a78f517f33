import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useClockValue';
import { DEPARTURE_WINDOW_MS } from '../../utils/departures/mergeDepartures';
import { addDays, getRegionDate } from '../../utils/regionTime';
import { Banner, BookingNotice, RowGroup, SectionTitle } from '../common';
import { DepartureRow } from './DepartureRow';
import { UpdatedAgo } from './UpdatedAgo';

const LATER_DEPARTURE_COUNT = 3;

function listBookingRules(departures) {
  const rules = departures.map((departure) => departure.bookingRule).filter(Boolean);
  return [...new Map(rules.map((rule) => [JSON.stringify(rule), rule]))];
}

/** The departures of the next 90 minutes and, when none of them runs, the first ones after that. */
export function DepartureBoard({ departures, updatedAt }) {
  const { t } = useTranslation('departures');
  const { formatDate, formatTime } = useFormat();
  const { pushScreen } = useAppNavigation();
  const today = useClockValue(getRegionDate);
  const inWindowCount = useClockValue(
    (now) => departures.filter((departure) => departure.expectedAt <= now + DEPARTURE_WINDOW_MS).length,
  );
  const openDeparture = useCallback(
    ({ tripId, serviceDate, callIndex }) => pushScreen('DepartureDetail', { tripId, serviceDate, callIndex }),
    [pushScreen],
  );

  function describeNextService({ expectedAt }) {
    const date = getRegionDate(expectedAt);
    const time = formatTime(expectedAt);
    if (date === today) return t('noneSoon.today', { time });
    if (date === addDays(today, 1)) return t('noneSoon.tomorrow', { time });
    return t('noneSoon.otherDay', { date: formatDate(date), time });
  }

  const firstRunningIndex = departures.findIndex((departure) => departure.status !== 'cancelled');
  const isNextServiceLater = firstRunningIndex >= inWindowCount;
  const visibleDepartures = departures.slice(
    0,
    isNextServiceLater ? firstRunningIndex + LATER_DEPARTURE_COUNT : inWindowCount,
  );
  return (
    <>
      {isNextServiceLater && (
        <Banner
          tone="primary"
          icon={Clock}
          title={t('noneSoon.title')}
          message={describeNextService(departures[firstRunningIndex])}
        />
      )}
      <SectionTitle title={t(inWindowCount > 0 ? 'next' : 'later')} trailing={<UpdatedAgo time={updatedAt} />} />
      <RowGroup>
        {visibleDepartures.map((departure) => (
          <DepartureRow key={departure.key} departure={departure} onPress={openDeparture} />
        ))}
      </RowGroup>
      {listBookingRules(visibleDepartures).map(([key, rule]) => (
        <BookingNotice key={key} rule={rule} />
      ))}
    </>
  );
}
