import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { SECOND_MS } from '../../config/constants';
import { useActiveGuidance } from '../../hooks/trip/useActiveGuidance';
import { GuidanceContext } from '../../hooks/trip/useGuidance';
import { useLiveTripTimes } from '../../hooks/trip/useLiveTripTimes';
import { useTripExpiry } from '../../hooks/trip/useTripExpiry';
import { useTripNotices } from '../../hooks/trip/useTripNotices';
import { useClockValue } from '../../hooks/useClockValue';
import { selectActiveTrip, selectReminders } from '../../store/tripsSlice';
import { computeReminderGuidance } from '../../utils/trip/guidance';

const CLOCK_STEP_MS = 5 * SECOND_MS;

/** Monitors the active trip and the leave reminders, whichever screen is open. */
export function TripProvider({ children }) {
  const reminderTrips = useSelector(selectReminders);
  const hasTrips = useSelector(selectActiveTrip) !== null || reminderTrips.length > 0;
  const now = useClockValue((time) => (hasTrips ? time - (time % CLOCK_STEP_MS) : 0));

  const active = useActiveGuidance(now);
  const reminders = useMemo(
    () => reminderTrips.map((trip) => computeReminderGuidance(trip, now)),
    [reminderTrips, now],
  );
  const guidances = useMemo(() => (active ? [active, ...reminders] : reminders), [active, reminders]);
  useLiveTripTimes(guidances, now);
  useTripNotices(guidances, now);
  useTripExpiry(guidances, now);

  const value = useMemo(() => ({ active, reminders }), [active, reminders]);
  return <GuidanceContext value={value}>{children}</GuidanceContext>;
}
