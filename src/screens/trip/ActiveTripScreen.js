import { ReminderList } from '../../components/trip/ReminderList';
import { TripGuide } from '../../components/trip/TripGuide';
import { useGuidance } from '../../hooks/trip/useGuidance';

export function ActiveTripScreen() {
  const { active, reminders } = useGuidance();
  return active ? <TripGuide guidance={active} /> : <ReminderList reminders={reminders} />;
}
