import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useTimetableQuery } from '../../hooks/timetable/useTimetableQuery';
import { useFormat } from '../../hooks/useFormat';
import { queryTimetableGrid } from '../../services/timetable/gridQueries';
import { coversDate } from '../../utils/timetable/validity';
import { Button, EmptyState, ErrorState, SkeletonRows } from '../common';
import { NoTimetableState } from '../timetable/NoTimetableState';
import { TimetableGrid } from './TimetableGrid';

/** The grid of one direction on `date`, or the reason why there is none. */
export function LineTimetable({ line, direction, patterns, date, onChangeDate }) {
  const { t } = useTranslation('lines');
  const { formatDate } = useFormat();
  const gridQuery = useTimetableQuery(['grid', line.id, direction, date], (timetable) =>
    queryTimetableGrid(timetable, patterns, date),
  );
  const grid = gridQuery.data;
  // The grid keeps its viewport in state, which is valid for one set of rows only.
  const gridKey = `${useTimetable().version}:${direction}:${date}`;

  if (!coversDate(line.network, date)) return <NoTimetableState network={line.network} date={date} />;
  if (!grid) return gridQuery.isError ? <ErrorState onRetry={gridQuery.refetch} /> : <SkeletonRows count={8} />;
  if (grid.trips.length > 0) return <TimetableGrid key={gridKey} grid={grid} date={date} />;

  const { nextServiceDate } = grid;
  const message = nextServiceDate
    ? t('grid.noService.next', { date: formatDate(nextServiceDate) })
    : t('grid.noService.none');
  return (
    <EmptyState icon={CalendarX} title={t('grid.noService.title')} message={message}>
      {nextServiceDate && (
        <Button variant="secondary" label={t('grid.noService.action')} onPress={() => onChangeDate(nextServiceDate)} />
      )}
    </EmptyState>
  );
}
