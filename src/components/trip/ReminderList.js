import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, EmptyState, Screen, ScreenScrollView, StackHeader } from '../common';
import { ExactAlarmBanner } from './ExactAlarmBanner';
import { ReminderCard } from './ReminderCard';

/** What the trip screen shows when no trip is in progress: the guidance of each of `reminders`. */
export function ReminderList({ reminders }) {
  const { t } = useTranslation('trip');
  const { openTab } = useAppNavigation();
  return (
    <Screen>
      <StackHeader title={t('upcoming')} />
      <ScreenScrollView>
        {reminders.length > 0 && <ExactAlarmBanner />}
        {reminders.map((guidance) => (
          <ReminderCard key={guidance.trip.id} guidance={guidance} />
        ))}
        {reminders.length === 0 && (
          <EmptyState icon={Navigation} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => openTab('PlanTab')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
