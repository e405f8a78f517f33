import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/common';
import { LineList } from '../../components/lines/LineList';
import { TimetableGate } from '../../components/timetable/TimetableGate';

export function LinesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.lines')} />
      <TimetableGate>
        <LineList />
      </TimetableGate>
    </Screen>
  );
}
