import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../dev/testing/appState';
import {
  buildItinerary,
  buildPlanResponse,
  buildRide,
  buildWalk,
  delayRide,
  setClock,
} from '../../../../dev/testing/buildItinerary';
import { createConnectivity } from '../../../../dev/testing/standins/connectivity';
import { createLocation } from '../../../../dev/testing/standins/location';
import { MINUTE_MS, PLAN_TIMEOUT_MS, SECOND_MS } from '../../../config/constants';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { findButton, getButton, HOME, OFFICE, setUpPlanTests } from './planTestSetup';

const { openScreen, setResponse, listRequests } = setUpPlanTests();

afterEach(() => jest.useRealTimers());

const DIRECT = buildItinerary(buildWalk('08:11', '08:20'), buildRide('A', '08:20', '09:20'));
const WITH_TRANSFER = buildItinerary(buildRide('B', '08:30', '08:40'), buildRide('C', '08:50', '09:00'));

const setPlan = (itineraries, fields) => setResponse('POST /plan', { body: buildPlanResponse(itineraries, fields) });
const openResults = (options, search) =>
  openScreen('Results', { search: { origin: HOME, destination: OFFICE, ...search } }, options);
const findCards = () => screen.findAllByRole('button', { name: /Leave at/ });
const listTimeRanges = () => screen.getAllByText(/^\d\d:\d\d – \d\d:\d\d$/).map((text) => text.props.children);
const getLastPlanRequest = () => listRequests('/plan').at(-1).body;

describe('itineraries', () => {
  test('are each read out as one sentence', async () => {
    setClock('08:00:30');
    setPlan([DIRECT]);
    await openResults();

    const [card] = await findCards();

    expect(card).toHaveAccessibleName(
      /^Leave in 10 min; Leave at 08:11, arrive at 09:20, 1 hour 9 minutes; Direct, 9 min walk; Walk 9\smin, 430\sm; Bus A \(Envibus\) to Valbonne, scheduled$/,
    );
  });

  test('are reordered by a sort option', async () => {
    setPlan([DIRECT, WITH_TRANSFER]);
    await openResults();
    await findCards();
    expect(listTimeRanges()).toEqual(['08:30 – 09:00', '08:11 – 09:20']);

    fireEvent.press(screen.getByRole('radio', { name: 'Fewest transfers' }));

    expect(listTimeRanges()).toEqual(['08:11 – 09:20', '08:30 – 09:00']);
  });

  test('start with the first to arrive, even when a later one is faster', async () => {
    setPlan([buildItinerary(buildRide('X', '10:00', '10:20')), DIRECT]);
    await openResults();
    await findCards();

    expect(listTimeRanges()).toEqual(['08:11 – 09:20', '10:00 – 10:20']);
  });

  test('are marked as departed when their first ride has gone', async () => {
    setPlan([DIRECT]);
    await openResults();
    await findCards();

    act(() => setClock('08:20:01'));

    expect(screen.getByText('Departed')).toBeOnTheScreen();
    expect(screen.queryByText(/^Leave/)).toBeNull();
  });

  test('return to scheduled times when an estimate is 120 s old', async () => {
    setPlan([buildItinerary(delayRide(buildRide('A', '08:20', '08:50'), 4, '08:00'))]);
    await openResults();
    expect(await screen.findByText('Live')).toBeOnTheScreen();

    act(() => setClock('08:02'));

    expect(screen.queryByText('Live')).toBeNull();
    expect(listTimeRanges()).toEqual(['08:20 – 08:50']);
  });

  test('have a note in the offline banner while one is still live', async () => {
    setPlan([buildItinerary(delayRide(buildRide('A', '08:20', '08:50'), 4, '08:00'))]);
    const { platform } = await openResults();
    await findCards();

    act(() => platform.connectivity.setOnline(false));

    expect(screen.getByText(/^Recent live times stay/)).toBeOnTheScreen();
  });

  test('are tagged when a transfer no longer works', async () => {
    setPlan([
      buildItinerary(delayRide(buildRide('B', '08:30', '08:40'), 15, '08:00'), buildRide('C', '08:50', '09:00')),
    ]);
    await openResults();

    expect(await screen.findByText('Not enough time to change')).toBeOnTheScreen();
  });

  test('stop refreshing in the background', async () => {
    const { queryClient } = await openResults();
    await findCards();

    await setAppState('background');
    const activeQueries = queryClient.getQueryCache().findAll({ queryKey: ['plan'], type: 'active' });
    await setAppState('active');

    expect(activeQueries).toEqual([]);
  });

  test('open an alert from the icon on its leg', async () => {
    setPlan([buildItinerary(buildRide('A', '08:20', '08:50', { alertIds: ['sillages:town-centre-works'] }))]);
    const { navigationRef } = await openResults();

    fireEvent.press(await screen.findByTestId('legAlertIcon'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AlertDetail',
      params: { alertId: 'sillages:town-centre-works' },
    });
  });

  test('come with a warning when the first one is tomorrow', async () => {
    setPlan([buildItinerary(buildRide('A', '2026-12-02T05:43:00+01:00', '2026-12-02T06:10:00+01:00'))]);
    await openResults();

    expect(await screen.findByText('The first option leaves tomorrow at 05:43.')).toBeOnTheScreen();
  });

  test('come with the networks that have no timetable for the date', async () => {
    setPlan([DIRECT], { networksWithoutTimetable: [{ id: 'ter', name: 'TER' }] });
    await openResults();

    expect(await screen.findByText('Not included: TER')).toBeOnTheScreen();
  });
});

describe('pages', () => {
  async function openLaterPage() {
    setPlan([DIRECT], { laterCursor: 'after-0811' });
    const app = await openResults();
    await findCards();
    setPlan([WITH_TRANSFER]);
    fireEvent.press(getButton('Later'));
    await screen.findByText('08:30 – 09:00');
    return app;
  }

  test('Later replaces the list with the page of its cursor', async () => {
    await openLaterPage();

    expect(getLastPlanRequest().cursor).toBe('after-0811');
    expect(listTimeRanges()).toEqual(['08:30 – 09:00']);
  });

  test('a change of preference plans again from the first page', async () => {
    const { store } = await openLaterPage();

    act(() => store.dispatch(preferencesChanged({ walkSpeedKmh: 3 })));

    await waitFor(() => expect(getLastPlanRequest()).toMatchObject({ walkSpeedKmh: 3, cursor: null }));
  });
});

describe('without itineraries', () => {
  test.each([
    ['outsideServiceArea', 'Outside the served area'],
    ['noStopNearOrigin', 'No stop near your starting point'],
    ['noStopNearDestination', 'No stop near your destination'],
    ['noService', 'No trip found'],
  ])('%s reads "%s"', async (noResultReason, expectedTitle) => {
    setPlan([], { noResultReason });
    await openResults();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('the next date with service can be searched', async () => {
    setPlan([], { noResultReason: 'noService', nextServiceDate: '2026-12-03' });
    await openResults();

    fireEvent.press(await findButton('Show trips on 3 Dec'));

    await waitFor(() =>
      expect(getLastPlanRequest()).toMatchObject({ timeMode: 'departAt', time: '2026-12-02T23:00:00.000Z' }),
    );
  });

  test('the step-free banner names the network that lacks access data', async () => {
    setPlan([], { noResultReason: 'noStepFreeRoute', networksWithoutAccessData: [{ id: 'envibus', name: 'Envibus' }] });
    await openResults({ actions: [preferencesChanged({ stepFreeOnly: true })] });

    expect(await screen.findByText('Envibus does not publish which of its stops are step-free.')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a slow response shows the skeleton first', async () => {
    setResponse('POST /plan', { delayMs: 500 });
    await openResults();

    expect(screen.getByRole('progressbar', { name: 'Planning your trip' })).toBeOnTheScreen();
    expect(await findCards()).toHaveLength(1);
  });

  test('no response within 15 s reads "Planning took too long"', async () => {
    setResponse('POST /plan', { hang: true });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await openResults();
    await waitFor(() => expect(listRequests('/plan')).toHaveLength(1));
    expect(screen.queryByText('Planning took too long')).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(PLAN_TIMEOUT_MS));

    expect(await screen.findByText('Planning took too long', {}, { timeout: SECOND_MS })).toBeOnTheScreen();
    expect(listRequests('/plan')).toHaveLength(1);
  });

  test('Retry plans again after a refusal', async () => {
    setResponse('POST /plan', { status: 500 });
    await openResults();
    const retryButton = await findButton('Retry');
    setPlan([DIRECT]);

    fireEvent.press(retryButton);

    expect(await findCards()).toHaveLength(1);
  });

  test('the problem noTimetable reads "No timetable for this date"', async () => {
    setResponse('POST /plan', { status: 422, body: { code: 'noTimetable' } });
    await openResults();

    expect(await screen.findByText('No timetable for this date')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the itineraries', async () => {
    const { queryClient } = await openResults();
    await findCards();
    setResponse('POST /plan', { status: 503 });

    await act(() => queryClient.refetchQueries({ queryKey: ['plan'] }));

    expect(await screen.findByText('These results couldn’t be updated')).toBeOnTheScreen();
    expect(await findCards()).toHaveLength(1);
  });

  test('an offline search runs when the connection returns', async () => {
    const connectivity = createConnectivity({ isOnline: false });
    await openResults({ platform: { connectivity } });
    expect(screen.getByText('Planning needs a connection')).toBeOnTheScreen();

    act(() => connectivity.setOnline(true));

    expect(await findCards()).toHaveLength(1);
  });

  test('the position is read again on return to the app 10 minutes later', async () => {
    const location = createLocation({ permission: 'granted' });
    await openResults({ platform: { location } }, { origin: { isMyLocation: true } });
    await findCards();

    await setAppState('background');
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * MINUTE_MS);
    location.update({ position: { lat: 43.58, lon: 7.12 } });
    await setAppState('active');
    dateSpy.mockRestore();

    await waitFor(() => expect(getLastPlanRequest().origin).toMatchObject({ lat: 43.58, lon: 7.12 }));
  });

  test('a denied location prompt leads to Plan with the destination kept', async () => {
    const location = createLocation({ promptAnswer: 'denied' });
    await openResults({ platform: { location } }, { origin: { isMyLocation: true } });

    fireEvent.press(await findButton('Enter a place'));

    expect(await findButton('From, Where from?')).toBeOnTheScreen();
    expect(getButton('To, Office')).toBeOnTheScreen();
  });
});
