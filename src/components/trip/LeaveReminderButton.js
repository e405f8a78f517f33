import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE_MS } from '../../config/constants';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { useClockValue } from '../../hooks/useClockValue';
import { usePlatform } from '../../hooks/usePlatform';
import { reminderAdded, reminderRemoved, selectActiveTrip, selectReminders } from '../../store/tripsSlice';
import { getReminderTime } from '../../utils/trip/notices';
import { createTrip, getTripId } from '../../utils/trip/trip';
import { Button, useToast } from '../common';
import { ExactAlarmBanner } from './ExactAlarmBanner';

const MIN_REMINDER_DELAY_MS = MINUTE_MS;

/** Sets or removes the leave reminder of `itinerary`. Renders nothing once it is too late for one, or the trip is active. */
export function LeaveReminderButton({ itinerary, request }) {
  const { t, format } = useTripTranslator();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics, notifications } = usePlatform();

  const tripId = getTripId(itinerary);
  const isActive = useSelector(selectActiveTrip)?.id === tripId;
  const reminder = useSelector(selectReminders).find(({ id }) => id === tripId);
  const reminderTime = getReminderTime((reminder?.itinerary ?? itinerary).legs);
  const isTooLate = useClockValue((now) => reminderTime - now < MIN_REMINDER_DELAY_MS);
  if (isActive || isTooLate) return null;

  const time = format.formatTime(reminderTime);

  async function addReminder() {
    if ((await notifications.requestPermission()) !== 'granted') {
      showToast({
        message: t('reminder.needsPermission'),
        action: { label: t('common:actions.openSettings'), onPress: () => notifications.openSettings() },
      });
      return;
    }
    haptics.confirm();
    dispatch(reminderAdded(createTrip(itinerary, request)));
    showToast({ message: t('reminder.added', { time }) });
  }

  function removeReminder() {
    dispatch(reminderRemoved(tripId));
    showToast({ message: t('reminder.removed') });
  }

  return (
    <>
      <Button
        label={reminder ? t('reminder.setFor', { time }) : t('reminder.add')}
        accessibilityHint={reminder && t('reminder.remove')}
        icon={reminder ? BellRing : Bell}
        variant="secondary"
        onPress={reminder ? removeReminder : addReminder}
      />
      {reminder && <ExactAlarmBanner />}
    </>
  );
}
