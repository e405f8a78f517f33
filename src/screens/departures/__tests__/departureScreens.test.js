import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { startFakeApi } from '../../../../dev/fake-api';
import { setAppState } from '../../../../dev/testing/appState';
import { buildBundle } from '../../../../dev/testing/buildBundle';
import { renderHookWithApp, renderWithApp } from '../../../../dev/testing/render';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createConnectivity } from '../../../../dev/testing/standins/connectivity';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { createSocketStandIn } from '../../../../dev/testing/standins/socket';
import { DepartureRow } from '../../../components/departures/DepartureRow';
import { FavoriteDepartureRow } from '../../../components/favorites/FavoriteDepartureRow';
import { useDepartureDetail } from '../../../hooks/departures/useDepartureDetail';
import { useDepartures } from '../../../hooks/departures/useDepartures';
import { preferencesChanged } from '../../../store/preferencesSlice';

const TODAY = '2026-12-01';
const STOP_ID = 'envibus:Inria';
const STOPS = ['Inria', 'Trianon', 'Chancel'];

const toTime = (clockTime) => `${TODAY}T${clockTime}:00+01:00`;

function createApiDeparture(clockTime, fields) {
  return {
    tripId: `envibus:A@${clockTime}`,
    serviceDate: TODAY,
    callIndex: 0,
    lineId: 'envibus:A',
    stopId: `${STOP_ID}:1`,
    parentStopId: STOP_ID,
    headsign: 'Chancel',
    scheduledTime: toTime(clockTime),
    estimatedTime: null,
    receivedAt: new Date().toISOString(),
    bookingRule: null,
    ...fields,
  };
}

async function createPlatform({ times = ['08:11'], dates = [TODAY, '2026-12-02'], needsBooking, ...overrides } = {}) {
  const openDatabase = createOpenDatabase();
  const { openSocket, sockets } = createSocketStandIn();
  await seedTimetable(
    openDatabase,
    buildBundle({ dates, lines: [{ name: 'A', patterns: [{ stops: STOPS, times, needsBooking }] }] }),
  );
  return { openDatabase, openSocket, sockets, ...overrides };
}

async function openStop({ stopId = STOP_ID, ...options } = {}) {
  const app = await renderWithApp(null, { platform: await createPlatform(options) });
  await act(async () => app.navigationRef.navigate('StopDepartures', { stopId }));
  const [socket] = app.platform.sockets;
  await act(async () => socket?.accept());
  const pushDepartures = (...departures) => act(async () => socket.push({ type: 'departures', stopId, departures }));
  return { ...app, socket, pushDepartures };
}

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const pressTwice = (element) => [element, element].forEach((target) => fireEvent.press(target));
const listRouteNames = (navigationRef) => navigationRef.getRootState().routes.map((route) => route.name);
const findDeparture = (description) => screen.findByRole('button', { name: `Line A to Chancel, ${description}` });

beforeEach(() => {
  // Half a minute past, so that the time that `findBy` queries advance does not change a countdown.
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T08:00:30+01:00`), doNotFake: ['nextTick', 'setImmediate'] });
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.useRealTimers());

describe('Stop departures', () => {
  test('shows scheduled times offline', async () => {
    await openStop({ connectivity: createConnectivity({ isOnline: false }) });
    expect(await findDeparture('in 10 minutes, scheduled')).toBeOnTheScreen();
    expect(screen.getByText("You're offline — showing scheduled times")).toBeOnTheScreen();
  });

  test('shows "Now" under a minute and a clock time past an hour', async () => {
    await openStop({ times: ['08:01', '09:15'] });
    expect(await screen.findByText('Now')).toBeOnTheScreen();
    expect(screen.getByText('09:15')).toBeOnTheScreen();
  });

  test('shows at most 10 departures', async () => {
    await openStop({ times: Array.from({ length: 12 }, (_, index) => `08:${10 + index}`) });
    expect(await screen.findAllByText('scheduled')).toHaveLength(10);
  });

  test('omits departures beyond 90 minutes', async () => {
    await openStop({ times: ['09:30', '09:32'] });
    expect(await screen.findAllByText('scheduled')).toHaveLength(1);
  });

  test.each([
    ['2026-12-02', 'Service resumes tomorrow at 06:10.'],
    ['2026-12-03', 'Service resumes on Thursday 3 December at 06:10.'],
  ])('gives the next service, on %s, when nothing leaves within 90 minutes', async (date, expectedText) => {
    await openStop({ times: ['06:10'], dates: [TODAY, date] });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('gives the next service when the only departure within 90 minutes is cancelled', async () => {
    const { pushDepartures } = await openStop({ times: ['08:11', '11:00'] });
    await pushDepartures(createApiDeparture('08:11', { status: 'cancelled' }));
    expect(await screen.findByText('Service resumes at 11:00.')).toBeOnTheScreen();
  });

  test.each([
    ['has ended', ['2026-11-20']],
    ['has not started', ['2026-12-10']],
  ])('says that there is no timetable when it %s', async (_, dates) => {
    await openStop({ dates });
    expect(await screen.findByText('No timetable for this date')).toBeOnTheScreen();
  });

  test('says that a terminus has arrivals only', async () => {
    await openStop({ stopId: 'envibus:Chancel' });
    expect(await screen.findByText('Arrivals only')).toBeOnTheScreen();
  });

  test('shows the booking rule of a departure that needs a reservation', async () => {
    await openStop({ needsBooking: true });
    expect(await screen.findByText('Book by 16:00 the day before.')).toBeOnTheScreen();
  });

  test('says that access is unknown to a rider who needs step-free access', async () => {
    const { store } = await openStop();
    await screen.findByText('Envibus');
    await act(async () => store.dispatch(preferencesChanged({ stepFreeOnly: true })));
    expect(screen.getByText('Envibus · Access unknown')).toBeOnTheScreen();
  });

  test('explains an unknown stop id', async () => {
    await openStop({ stopId: 'envibus:Nowhere' });
    expect(await screen.findByText("This stop isn't in the timetable")).toBeOnTheScreen();
  });

  test('reverts a live time to scheduled after 120 s without a response', async () => {
    const { pushDepartures } = await openStop();
    await pushDepartures(createApiDeparture('08:11', { status: 'live', estimatedTime: toTime('08:15') }));
    await findDeparture('in 14 minutes, Live, 4 min late');
    await advanceSeconds(121);
    expect(await findDeparture('in 8 minutes, scheduled')).toBeOnTheScreen();
  });

  test('offline, keeps an estimate until it expires and says so in the banner', async () => {
    const { pushDepartures, platform } = await openStop();
    await pushDepartures(createApiDeparture('08:11', { status: 'live', estimatedTime: toTime('08:09') }));
    await findDeparture('in 8 minutes, Live, 2 min early');
    await act(async () => platform.connectivity.setOnline(false));
    expect(screen.getByText("You're offline — showing scheduled times")).toBeOnTheScreen();
    expect(screen.getByText(/^Recent live times stay/)).toBeOnTheScreen();
    await advanceSeconds(121);
    expect(screen.queryByText(/^Recent live times stay/)).toBeNull();
  });

  test('opens one screen on a double tap', async () => {
    const { navigationRef } = await openStop();
    const row = await findDeparture('in 10 minutes, scheduled');
    await act(async () => pressTwice(row));
    expect(listRouteNames(navigationRef)).toEqual(['Test', 'StopDepartures', 'DepartureDetail']);
  });

  test('keeps a cancellation without a response', async () => {
    const { pushDepartures } = await openStop();
    await pushDepartures(createApiDeparture('08:11', { status: 'cancelled' }));
    await advanceSeconds(300);
    const row = await findDeparture('in 5 minutes, Cancelled');
    expect(within(row).getByText('Chancel')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('unsubscribes from the stop when another screen covers it', async () => {
    const { socket } = await openStop();
    const row = await findDeparture('in 10 minutes, scheduled');
    expect(socket.sentMessages.at(-1).stopIds).toEqual([STOP_ID]);
    await act(async () => fireEvent.press(row));
    expect(socket.sentMessages.at(-1).stopIds).toEqual([]);
  });

  test('closes the socket in the background', async () => {
    const { socket } = await openStop();
    await setAppState('background');
    expect(socket.isClosed).toBe(true);
  });

  test('opens Plan with the stop as the destination', async () => {
    const { navigationRef } = await openStop();
    const button = await screen.findByRole('button', { name: 'Go here' });
    await act(async () => fireEvent.press(button));
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Plan' });
    expect(await screen.findByText('Inria')).toBeOnTheScreen();
  });
});

describe('Departure detail', () => {
  test('lists the remaining stops offline, and the earlier ones on request', async () => {
    await openStop({ stopId: 'envibus:Trianon', connectivity: createConnectivity({ isOnline: false }) });
    fireEvent.press(await findDeparture('in 15 minutes, scheduled'));
    expect(await screen.findByRole('button', { name: 'Chancel, 08:21, scheduled' })).toBeOnTheScreen();
    expect(screen.queryByText('Inria')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Show 1 earlier stop' }));
    expect(screen.getByRole('button', { name: 'Inria, 08:11, scheduled' })).toBeOnTheScreen();
  });

  test("shows the stop's cancellation when the trip cannot be fetched", async () => {
    const { pushDepartures } = await openStop();
    await pushDepartures(createApiDeparture('08:11', { status: 'cancelled' }));
    fireEvent.press(await findDeparture('in 10 minutes, Cancelled'));
    expect(await screen.findByText('This trip will not stop at Inria')).toBeOnTheScreen();
  });

  test("shows the stop's estimate when the trip cannot be fetched", async () => {
    const { pushDepartures } = await openStop();
    await pushDepartures(createApiDeparture('08:11', { status: 'live', estimatedTime: toTime('08:09') }));
    fireEvent.press(await findDeparture('in 8 minutes, Live, 2 min early'));
    expect(await screen.findByRole('button', { name: 'Inria, 08:09, Live, 2 min early' })).toBeOnTheScreen();
  });

  test('changes the day of the departure from "Tomorrow" to "Today" at midnight', async () => {
    jest.setSystemTime(Date.parse(`${TODAY}T23:59:00+01:00`));
    await openStop({ times: ['06:10'], connectivity: createConnectivity({ isOnline: false }) });
    fireEvent.press(await findDeparture('Tomorrow at 06:10, scheduled'));
    await screen.findByText('Envibus · Tomorrow');
    await advanceSeconds(61);
    expect(screen.getByText('Envibus · Today')).toBeOnTheScreen();
  });

  test('closes one screen on a double tap of Back', async () => {
    const { navigationRef } = await openStop();
    fireEvent.press(await findDeparture('in 10 minutes, scheduled'));
    await screen.findByText('Leaves from');
    await act(async () => pressTwice(screen.getByRole('button', { name: 'Back' })));
    expect(listRouteNames(navigationRef)).toEqual(['Test', 'StopDepartures']);
  });

  test('is not re-rendered by the clock while no estimate expires', async () => {
    const params = { tripId: 'envibus:A@08:11', serviceDate: TODAY, callIndex: 0 };
    const platform = await createPlatform({ connectivity: createConnectivity({ isOnline: false }) });
    const { result } = await renderHookWithApp(() => useDepartureDetail(params), { platform });
    await waitFor(() => expect(result.current.detail).not.toBeNull());
    const { detail } = result.current;
    await advanceSeconds(60);
    expect(result.current.detail).toBe(detail);
  });
});

describe('useDepartures', () => {
  test.each([
    ['Stop departures', DepartureRow],
    ['Favorites', FavoriteDepartureRow],
  ])('re-renders only the row of %s whose countdown changes', async (_, Row) => {
    const onRender = jest.fn();
    const onPress = jest.fn();
    function ProfiledRows() {
      const departures = useDepartures([STOP_ID]).departuresByStopId[STOP_ID] ?? [];
      return departures.map((departure) => (
        <Profiler key={departure.key} id={departure.tripId} onRender={onRender}>
          <Row departure={departure} onPress={onPress} />
        </Profiler>
      ));
    }
    const connectivity = createConnectivity({ isOnline: false });
    await renderWithApp(<ProfiledRows />, {
      platform: await createPlatform({ times: ['08:11', '09:20'], connectivity }),
    });
    await screen.findByLabelText(/in 10 minutes/);
    onRender.mockClear();
    for (let second = 0; second < 60; second += 1) await advanceSeconds(1);
    expect(onRender.mock.calls.map(([tripId]) => tripId)).toEqual(['envibus:A@08:11']);
  });

  describe('polling', () => {
    let fakeApi;
    const listRequests = () => fakeApi.requests.filter((request) => request.path === '/departures');

    async function startPolling() {
      const platform = await createPlatform({ apiUrl: fakeApi.url });
      const app = await renderHookWithApp(() => useDepartures([STOP_ID, 'envibus:Trianon']), { platform });
      await waitFor(() => expect(app.result.current.updatedAt).not.toBe(0), { interval: 1 });
      return app;
    }

    beforeEach(async () => {
      fakeApi = await startFakeApi();
    });
    afterEach(() => fakeApi.close());

    test('requests several stops at once', async () => {
      await startPolling();
      expect(listRequests().map((request) => request.query.getAll('stopId'))).toEqual([[STOP_ID, 'envibus:Trianon']]);
    });

    test('refreshes after 30 s', async () => {
      await startPolling();
      await advanceSeconds(30);
      await waitFor(() => expect(listRequests()).toHaveLength(2), { interval: 1 });
    });

    test('does not refresh in the background', async () => {
      const { queryClient } = await startPolling();
      await setAppState('background');
      await advanceSeconds(90);
      expect(queryClient.isFetching()).toBe(0);
      expect(listRequests()).toHaveLength(1);
    });
  });
});
