import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useClockValue } from '../../hooks/useClockValue';
import { listLineStops } from '../../utils/lines/listLineStops';
import { findBookingRule, findMainPattern } from '../../utils/lines/patterns';
import { getRegionDate } from '../../utils/regionTime';
import { LineAlertBanners } from '../alerts/LineAlertBanners';
import { BookingNotice, ScreenScrollView, SegmentedControl } from '../common';
import { TimetableBanner } from '../timetable/TimetableBanner';
import { DateSelector } from './DateSelector';
import { DirectionCard } from './DirectionCard';
import { LineRouteMap } from './LineRouteMap';
import { LineStopList } from './LineStopList';
import { LineTimetable } from './LineTimetable';

const VIEWS = ['stops', 'map', 'timetable'];

/** The content of the Line detail screen: one direction as a stop list, a map or a timetable. */
export function LineDetail({ line, initialDirection }) {
  const { t } = useTranslation('lines');
  const linePatterns = useTimetable().getLinePatterns(line.id);
  const today = useClockValue(getRegionDate);
  const [chosenDirection, setChosenDirection] = useState(initialDirection);
  const [chosenDate, setChosenDate] = useState(null);
  const [view, setView] = useState('stops');

  const isReversible = new Set(linePatterns.map((pattern) => pattern.direction)).size > 1;
  const direction = isReversible ? (chosenDirection ?? 0) : linePatterns[0].direction;
  const date = chosenDate ?? today;
  const patterns = useMemo(
    () => linePatterns.filter((pattern) => pattern.direction === direction),
    [linePatterns, direction],
  );
  const lineStops = useMemo(() => listLineStops(patterns), [patterns]);
  const bookingRule = findBookingRule(patterns);

  return (
    // Bouncing would take vertical drags from the map.
    <ScreenScrollView bounces={view !== 'map'}>
      <DirectionCard
        pattern={findMainPattern(patterns)}
        onReverse={isReversible ? () => setChosenDirection(1 - direction) : undefined}
      />
      <SegmentedControl
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view !== 'map' && (
        <>
          <TimetableBanner />
          <LineAlertBanners lineId={line.id} />
          {bookingRule && <BookingNotice rule={bookingRule} />}
        </>
      )}
      {view === 'stops' && <LineStopList line={line} lineStops={lineStops} />}
      {view === 'map' && <LineRouteMap line={line} direction={direction} patterns={patterns} lineStops={lineStops} />}
      {view === 'timetable' && (
        <>
          <DateSelector network={line.network} date={date} onChange={setChosenDate} />
          <LineTimetable
            line={line}
            direction={direction}
            patterns={patterns}
            date={date}
            onChangeDate={setChosenDate}
          />
        </>
      )}
    </ScreenScrollView>
  );
}
