import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { useFreshItineraries } from '../../hooks/itinerary/useFreshItineraries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClockValue } from '../../hooks/useClockValue';
import { findFirstArrival, isCatchable } from '../../utils/itinerary/departureStatus';
import { sortItineraries } from '../../utils/plan/sortItineraries';
import { addDays, getRegionDate, toEpochMs } from '../../utils/regionTime';
import { Banner, Button, ButtonRow } from '../common';
import { ItineraryCard } from './ItineraryCard';

/** One page of itineraries. The first that can still be caught is highlighted, and another is tagged if it arrives sooner. */
export function ItineraryList({ plan, request, sortOrder, isFirstPage, onOpenPage, onSelect }) {
  const { t } = useTranslation('plan');
  const { formatDate, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const itineraries = sortItineraries(useFreshItineraries(plan.itineraries), sortOrder, request.timeMode);
  const highlightedId = useClockValue((now) => itineraries.find((itinerary) => isCatchable(itinerary, now))?.id);
  const firstArrivalId = useClockValue((now) => findFirstArrival(itineraries, now)?.id);
  const today = useClockValue(getRegionDate);

  useAnnouncement(t('results.found', { count: itineraries.length }));

  const searchDate = request.time ? getRegionDate(request.time) : today;
  const firstDeparture = Math.min(...itineraries.map((itinerary) => toEpochMs(itinerary.departAt)));
  const firstDate = getRegionDate(firstDeparture);
  const startsOnLaterDay = isFirstPage && firstDate > searchDate;

  const renderPageButton = (label, icon, cursor) => (
    <Button
      variant="secondary"
      label={label}
      icon={icon}
      disabled={!cursor || !isOnline}
      onPress={() => onOpenPage(cursor)}
    />
  );

  return (
    <>
      {startsOnLaterDay && (
        <Banner
          icon={Moon}
          title={t(searchDate === today ? 'notices.laterDay.noneToday' : 'notices.laterDay.noneThatDay')}
          message={t(firstDate === addDays(today, 1) ? 'notices.laterDay.tomorrow' : 'notices.laterDay.onDate', {
            date: formatDate(firstDate),
            time: formatTime(firstDeparture),
          })}
        />
      )}
      {itineraries.map((itinerary) => (
        <ItineraryCard
          key={itinerary.id}
          itinerary={itinerary}
          searchDate={searchDate}
          isHighlighted={itinerary.id === highlightedId}
          arrivesFirst={
            request.timeMode !== 'arriveBy' && itinerary.id === firstArrivalId && itinerary.id !== highlightedId
          }
          isStepFreeSearch={request.stepFree}
          onSelect={onSelect}
        />
      ))}
      <ButtonRow>
        {renderPageButton(t('results.earlier'), ChevronUp, plan.earlierCursor)}
        {renderPageButton(t('results.later'), ChevronDown, plan.laterCursor)}
      </ButtonRow>
    </>
  );
}
