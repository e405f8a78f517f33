import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../dev/testing/appState';
import { renderApp, renderWithApp } from '../../../../dev/testing/render';
import { createConnectivity } from '../../../../dev/testing/standins/connectivity';
import { createLocation } from '../../../../dev/testing/standins/location';
import { createNotifications } from '../../../../dev/testing/standins/notifications';
import {
  buildItinerary,
  buildTripStatus,
  FIRST_RIDE,
  PLAN_REQUEST,
  toPosition,
  toTime,
  toTimeText,
  TWO_RIDE_ITINERARY,
} from '../../../../dev/testing/tripFixtures';
import { LeaveReminderButton } from '../../../components/trip/LeaveReminderButton';
import { StartTripButton } from '../../../components/trip/StartTripButton';
import * as planService from '../../../services/plan/planService';
import { erasePersonalState } from '../../../store/storedState';
import {
  reminderAdded,
  selectActiveTrip,
  selectReminders,
  tripStarted,
  tripStatusReceived,
} from '../../../store/tripsSlice';
import { applyTripStatus } from '../../../utils/trip/legTimes';
import { createTrip } from '../../../utils/trip/trip';

const TRIP = createTrip(TWO_RIDE_ITINERARY, PLAN_REQUEST);

const setClock = (clockTime) =>
  act(async () => {
    jest.setSystemTime(toTime(clockTime));
    await jest.advanceTimersByTimeAsync(1000);
  });

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const findHeading = (name) => screen.findByRole('heading', { name });
const listScheduledNotifications = ({ platform }) =>
  platform.notifications.getScheduled().map(({ title, timestampMs }) => [title, timestampMs]);

function renderButtons(options) {
  const props = { itinerary: TWO_RIDE_ITINERARY, request: PLAN_REQUEST };
  const buttons = (
    <>
      <StartTripButton {...props} />
      <LeaveReminderButton {...props} />
    </>
  );
  return renderWithApp(buttons, options);
}

async function startTrip(overrides) {
  const location = createLocation({ permission: 'granted', position: null });
  const app = await renderButtons({ platform: { location, ...overrides } });
  await pressButton('Start trip');
  const moveRider = (offset) => act(async () => location.update({ position: toPosition(offset) }));
  return { ...app, location, moveRider };
}

function receiveFirstRideStatus({ store }, options) {
  const status = buildTripStatus(FIRST_RIDE, { receivedAt: new Date().toISOString(), ...options });
  return act(async () => store.dispatch(tripStatusReceived({ status, now: Date.now() })));
}

beforeEach(() => jest.useFakeTimers({ now: toTime('07:48:30'), doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(async () => {
  await setAppState('active');
  jest.useRealTimers();
});

describe('a started trip', () => {
  test('shows one step at a time as the clock advances', async () => {
    await startTrip();
    for (const [clockTime, title] of [
      ['07:48:30', 'Leave in 11 min'],
      ['08:01', 'Walk to Inria'],
      ['08:11', 'Get off in 2 stops'],
      ['08:23:30', 'Bus B in 2 min'],
      ['08:41', 'You’ve arrived'],
    ]) {
      await setClock(clockTime);
      expect(await findHeading(title)).toBeOnTheScreen();
    }
  });

  test('schedules a notification before leaving and before each stop to get off', async () => {
    expect(listScheduledNotifications(await startTrip())).toEqual([
      ['Leave at 08:00', toTime('07:55')],
      ['Get ready to get off', toTime('08:18')],
      ['Get ready to get off', toTime('08:34')],
    ]);
  });

  test('vibrates and notifies when the position nears the stop to get off', async () => {
    const { platform, moveRider } = await startTrip();
    await setClock('08:17:20');
    await moveRider([300, 2500]);
    expect(platform.haptics.warn).toHaveBeenCalledTimes(1);
    expect(platform.notifications.getShown()).toMatchObject([{ body: 'You reach Dugommier at 08:20.' }]);
  });

  test('releases the receiver and the screen in the background, and keeps its notifications', async () => {
    const app = await startTrip();
    await setClock('08:11');
    expect([app.location.getState().watcherCount, app.platform.keepAwake.isActive()]).toEqual([1, true]);
    await setAppState('background');
    expect([app.location.getState().watcherCount, app.platform.keepAwake.isActive()]).toEqual([0, false]);
    expect(listScheduledNotifications(app)).toHaveLength(2);
  });

  test('resumes from its banner after a restart, with the delay of the last fix', async () => {
    const { platform, moveRider, unmount } = await startTrip();
    await setClock('08:10');
    await moveRider([300, 400]);
    unmount();
    jest.setSystemTime(toTime('08:11'));
    await renderApp({ platform: { storage: platform.storage } });
    await pressButton(/Get off in 3 stops/);
    expect(await screen.findByText('Next: Trianon')).toBeOnTheScreen();
  });

  test('says that an alternative needs the network when a delay breaks the transfer offline', async () => {
    const app = await startTrip({ connectivity: createConnectivity({ isOnline: false }) });
    await receiveFirstRideStatus(app, { delayMin: 6 });
    expect(await screen.findByText('Your connection is at risk')).toBeOnTheScreen();
    expect(screen.getByText(/as soon as you’re back online/)).toBeOnTheScreen();
  });

  test('says to leave at the scheduled time once a delay has expired offline', async () => {
    const app = await startTrip({ connectivity: createConnectivity({ isOnline: false }) });
    await receiveFirstRideStatus(app, { delayMin: 3, receivedAt: toTimeText('07:48') });
    await findHeading('Leave in 14 min');
    await setClock('07:50:30');
    expect(await findHeading('Leave in 9 min')).toBeOnTheScreen();
  });

  test('keeps a delay that expires offline during the ride', async () => {
    const app = await startTrip({ connectivity: createConnectivity({ isOnline: false }) });
    await setClock('08:09');
    await receiveFirstRideStatus(app, { delayMin: 3 });
    await setClock('08:12');
    expect(await screen.findByText('estimated')).toBeOnTheScreen();
  });

  test('offers an alternative at its scheduled time once its delay has expired offline', async () => {
    const status = buildTripStatus(FIRST_RIDE, { delayMin: 2, receivedAt: toTimeText('07:48') });
    const alternative = applyTripStatus(buildItinerary([FIRST_RIDE]), status, Date.now());
    jest.spyOn(planService, 'fetchPlan').mockResolvedValueOnce({ itineraries: [alternative] });
    const app = await startTrip();
    await receiveFirstRideStatus(app, { isCancelled: true });
    await screen.findByText('08:07 – 08:22');
    await act(async () => app.platform.connectivity.setOnline(false));
    await setClock('07:50:30');
    expect(screen.getByText('08:05 – 08:20')).toBeOnTheScreen();
  });

  test('no longer says to leave for a cancelled ride', async () => {
    await receiveFirstRideStatus(await startTrip(), { isCancelled: true });
    expect(await screen.findByText('Bus A is cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /^Leave/ })).toBeNull();
  });

  test('warns that notifications are off', async () => {
    await startTrip({ notifications: createNotifications({ permission: 'denied' }) });
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('cancels its notifications when the rider ends it', async () => {
    const app = await startTrip();
    await pressButton('End');
    await pressButton('End trip');
    expect(selectActiveTrip(app.store.getState())).toBeNull();
    expect(listScheduledNotifications(app)).toEqual([]);
  });

  test('returns to Plan when it is done', async () => {
    const { navigationRef } = await startTrip();
    await setClock('08:41');
    await pressButton('Done');
    expect(navigationRef.getCurrentRoute().name).toBe('Plan');
  });

  test('closes its list of steps when another screen opens', async () => {
    const { navigationRef } = await startTrip();
    await pressButton('All steps');
    await act(async () => navigationRef.navigate('AlertDetail', { alertId: 'envibus:works' }));
    expect(screen.queryByText('Dugommier', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps a rider who has left the route in view', async () => {
    const { moveRider } = await startTrip();
    await moveRider([-600, 0]);
    const [west] = (await screen.findByTestId('map-view', { includeHiddenElements: true })).props.camera.bounds;
    expect(west).toBe(toPosition([-600, 0]).lon);
  });

  test('stops polling its rides in the background', async () => {
    const { queryClient } = await startTrip();
    const countPolledRides = () =>
      queryClient.getQueryCache().findAll({ queryKey: ['tripStatus'], type: 'active' }).length;
    expect(countPolledRides()).toBe(2);
    await setAppState('background');
    expect(countPolledRides()).toBe(0);
  });

  test('ends by itself 30 minutes after the arrival', async () => {
    const { store } = await startTrip();
    await setClock('09:11');
    expect(selectActiveTrip(store.getState())).toBeNull();
  });

  test('is erased with the personal state', async () => {
    const app = await startTrip();
    await act(() => app.store.dispatch(erasePersonalState()));
    expect(await app.platform.storage.getItem('mimosa/trips')).toBeNull();
    expect(listScheduledNotifications(app)).toEqual([]);
  });

  test('replaces another trip only after confirmation', async () => {
    const otherTrip = createTrip(buildItinerary([FIRST_RIDE]), PLAN_REQUEST);
    const { store } = await renderButtons({ actions: [tripStarted(otherTrip)] });
    await pressButton('Start trip');
    expect(selectActiveTrip(store.getState()).id).toBe(otherTrip.id);
    await pressButton('Start this trip');
    expect(selectActiveTrip(store.getState()).id).toBe(TRIP.id);
  });
});

describe('a leave reminder', () => {
  async function addReminder(options) {
    const app = await renderButtons(options);
    await pressButton('Remind me to leave');
    return app;
  }

  test('moves with a delay of the first ride', async () => {
    const app = await addReminder();
    await receiveFirstRideStatus(app, { delayMin: 3 });
    expect(listScheduledNotifications(app)).toEqual([['Leave at 08:03', toTime('07:58')]]);
  });

  test('notifies when the first ride is cancelled', async () => {
    const app = await addReminder();
    await receiveFirstRideStatus(app, { isCancelled: true });
    expect(app.platform.notifications.getShown()).toMatchObject([{ title: 'Bus A is cancelled' }]);
  });

  test('repeats a cancellation at its time, instead of saying to leave', async () => {
    const app = await addReminder();
    await receiveFirstRideStatus(app, { isCancelled: true });
    expect(listScheduledNotifications(app)).toEqual([['Bus A is cancelled', toTime('07:55')]]);
  });

  test('is scheduled again once its banner has led to allowing exact alarms', async () => {
    const notifications = createNotifications({ allowsExactAlarms: false });
    await addReminder({ platform: { notifications } });
    await pressButton(/Reminders may come late/);
    await setAppState('background');
    await setAppState('active');
    expect(notifications.getScheduled()).toMatchObject([{ isExact: true }]);
  });

  test('still says to leave after its departure time, in the banner', async () => {
    await renderApp({ actions: [reminderAdded(TRIP)] });
    await setClock('08:10');
    expect(await screen.findByRole('button', { name: /Leave now/ })).toBeOnTheScreen();
  });

  test('reads out its legs as one sentence', async () => {
    await renderApp({ actions: [reminderAdded(TRIP)] });
    await pressButton(/Leave in/);
    expect(await screen.findByLabelText(/^Walk 5.*; Bus A \(Envibus\) to Dugommier, scheduled; /)).toBeOnTheScreen();
  });

  test('is removed by a second press', async () => {
    const app = await addReminder();
    await pressButton('Reminder at 07:55');
    expect(listScheduledNotifications(app)).toEqual([]);
  });

  test('is not set without permission to notify', async () => {
    const { store } = await addReminder({ platform: { notifications: createNotifications({ permission: 'denied' }) } });
    expect(await screen.findByText('Turn on notifications to get a reminder')).toBeOnTheScreen();
    expect(selectReminders(store.getState())).toEqual([]);
  });

  test('is not offered once its time has passed', async () => {
    await renderButtons();
    await setClock('07:56');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Remind me to leave' })).toBeNull());
  });
});
