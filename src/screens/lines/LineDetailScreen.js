import { useTranslation } from 'react-i18next';

import { Button, LineBadge, Screen, StackHeader } from '../../components/common';
import { FavoriteButton } from '../../components/favorites/FavoriteButton';
import { LineDetail } from '../../components/lines/LineDetail';
import { NotFoundScreen } from '../../components/timetable/NotFoundScreen';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function LineDetailScreen({ route }) {
  const { t } = useTranslation('lines');
  const { openTab } = useAppNavigation();
  const { lineId, direction } = route.params;
  const line = useTimetable()?.getLine(lineId);

  if (!line) {
    return (
      <NotFoundScreen screenTitle={t('line')} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => openTab('LinesTab')} />
      </NotFoundScreen>
    );
  }
  return (
    <Screen>
      <StackHeader
        leading={<LineBadge line={line} size="large" />}
        title={line.network.name}
        actions={<FavoriteButton line={line} />}
      />
      <LineDetail key={lineId} line={line} initialDirection={direction} />
    </Screen>
  );
}
