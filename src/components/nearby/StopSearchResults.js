import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { useLocation } from '../../hooks/location/useLocation';
import { useStopSearch } from '../../hooks/timetable/useStopSearch';
import { EmptyState, RowGroup, ScreenScrollView } from '../common';
import { StopRow } from '../timetable/StopRow';
import { TimetableGate } from '../timetable/TimetableGate';

export function StopSearchResults({ query, onStopPress }) {
  const { t } = useTranslation('nearby');
  const { position } = useLocation();
  const stops = useStopSearch(query, { near: position ?? undefined });

  return (
    <TimetableGate>
      <ScreenScrollView>
        {stops.length === 0 ? (
          <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
        ) : (
          <RowGroup>
            {stops.map((stop) => (
              <StopRow key={stop.id} stop={stop} onPress={() => onStopPress(stop.id)} />
            ))}
          </RowGroup>
        )}
      </ScreenScrollView>
    </TimetableGate>
  );
}
