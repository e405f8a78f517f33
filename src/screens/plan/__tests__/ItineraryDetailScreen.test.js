import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  buildItinerary,
  buildPlanResponse,
  buildRide,
  buildTripStatus,
  buildWalk,
  delayRide,
  toTime,
} from '../../../../dev/testing/buildItinerary';
import { DEFAULT_PREFERENCES, preferencesChanged } from '../../../store/preferencesSlice';
import { buildPlanRequest } from '../../../utils/plan/planRequest';
import { findButton, getButton, HOME, OFFICE, setUpPlanTests } from './planTestSetup';

const { openScreen, setResponse, listRequests } = setUpPlanTests();

const RIDE = buildRide('A', '08:20', '08:35');
const STEP_FREE = { actions: [preferencesChanged({ stepFreeOnly: true })] };

function openItinerary(legs, options) {
  const search = { origin: HOME, destination: OFFICE };
  const request = buildPlanRequest(search, DEFAULT_PREFERENCES);
  return openScreen('ItineraryDetail', { itinerary: buildItinerary(...legs), request, search }, options);
}

test('reads out a ride with its time, stop, line, network and platform', async () => {
  await openItinerary([{ ...RIDE, from: { ...RIDE.from, platform: '2' } }]);

  expect(await findButton('08:20, A start, Bus A (Envibus) to Valbonne, scheduled, Stand 2')).toBeOnTheScreen();
});

test('lists the intermediate stops on demand', async () => {
  const stop = { stopId: 'envibus:inria', name: 'Inria', coord: [43.6, 7.05], time: toTime('08:25'), isSkipped: false };
  await openItinerary([{ ...RIDE, intermediateStops: [stop] }]);

  fireEvent.press(await screen.findByText(/^2 stops · 15\smin$/));

  expect(screen.getByText('Inria')).toBeOnTheScreen();
});

test('shares the itinerary as plain text', async () => {
  const { platform } = await openItinerary([buildWalk('08:14', '08:20'), RIDE]);

  fireEvent.press(getButton('Share'));

  expect(platform.shareText.mock.calls[0][0].replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'Home → A end',
    'Tuesday 1 December, 08:14 – 08:35 (21 min)',
    '',
    '08:14 Home',
    '  Walk 6 min · 430 m',
    '08:20 A start',
    '  Bus A (Envibus) to Valbonne',
    '08:35 A end',
  ]);
});

test('still offers Buy ticket, once, with large text', async () => {
  const defaultWindow = Dimensions.get('window');
  const dimensionsSpy = jest.spyOn(Dimensions, 'get').mockReturnValue({ ...defaultWindow, fontScale: 2 });
  await openItinerary([RIDE]);

  const buttons = await screen.findAllByRole('button', { name: 'Buy ticket' });
  dimensionsSpy.mockRestore();

  expect(buttons).toHaveLength(1);
});

describe('live updates', () => {
  test('a delay moves the ride and the walk before it', async () => {
    setResponse('GET /trip', { body: buildTripStatus(delayRide(RIDE, 4, '08:00')) });
    await openItinerary([buildWalk('08:14', '08:20'), RIDE]);

    expect(await screen.findByText('08:18 – 08:39')).toBeOnTheScreen();
    expect(screen.getByText(/4 min late/)).toBeOnTheScreen();
  });

  test('a cancellation replaces Start trip', async () => {
    setResponse('GET /trip', { body: buildTripStatus(RIDE, { isCancelled: true }) });
    await openItinerary([RIDE]);

    expect(await screen.findByText('Your ride on line A from A start is cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start trip' })).toBeNull();
  });

  test('a delay that breaks a transfer is announced', async () => {
    setResponse('GET /trip', { body: buildTripStatus(delayRide(RIDE, 10, '08:00')) });
    await openItinerary([RIDE, buildRide('B', '08:42', '09:00')]);

    expect(await screen.findByText('You would now miss line B at B start')).toBeOnTheScreen();
  });
});

describe('transfers', () => {
  test('a tight transfer states the cost of missing it', async () => {
    setResponse('POST /plan', { body: buildPlanResponse([buildItinerary(buildRide('B', '08:47', '09:11'))]) });
    await openItinerary([RIDE, buildRide('B', '08:37', '09:00')]);

    expect(await screen.findByText(/^Next: 08:47, arriving 11\smin later$/)).toBeOnTheScreen();
    expect(listRequests('/plan')[0].body).toMatchObject({
      origin: { stopId: 'envibus:B-start' },
      time: '2026-12-01T07:38:00.000Z',
    });
  });

  test('a comfortable transfer states its wait and has no warning', async () => {
    await openItinerary([RIDE, buildWalk('08:35', '08:38'), buildRide('B', '08:47', '09:00')]);

    expect(await screen.findByText(/then wait 9\smin$/)).toBeOnTheScreen();
    expect(screen.queryByText('Tight transfer')).toBeNull();
  });

  test('an in-seat transfer says to stay on board', async () => {
    await openItinerary([RIDE, buildRide('B', '08:36', '09:00', { isInSeatTransfer: true })]);

    expect(await screen.findByText('Stay on board')).toBeOnTheScreen();
    expect(screen.queryByText(/Get off|Tight transfer/)).toBeNull();
  });
});

test('marks the last ride of the day', async () => {
  await openItinerary([{ ...RIDE, isLastOfDay: true }]);

  expect(await screen.findByText('Last of the day')).toBeOnTheScreen();
});

test('dials the phone number of a booking rule', async () => {
  const bookingRule = { message: 'Book the day before.', phoneNumber: '04 93 00 00 00', url: '' };
  const { platform } = await openItinerary([{ ...RIDE, bookingRule }]);

  fireEvent.press(await findButton('Call 04 93 00 00 00'));

  expect(platform.linking.getOpenedUrls()).toEqual(['tel:0493000000']);
});

test.each([
  [7, 'Leave it at Gare · 7 free docks'],
  [null, 'Leave it at Gare · parking zone'],
])('a bike leg to a station with emptySlots %s reads "%s"', async (emptySlots, expectedText) => {
  const from = { name: 'Port', bikeStation: { freeBikes: 4 } };
  await openItinerary([
    buildWalk('08:10', '08:20', { mode: 'bike', from, to: { name: 'Gare', bikeStation: { emptySlots } } }),
  ]);

  expect(await screen.findByText('Take a bike here · 4 available')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a bike leg says when its station has emptied since the search', async () => {
  const station = { id: 'port', freeBikes: 4, emptySlots: 2 };
  const endpoint = { name: 'Port', bikeStation: station };
  setResponse('GET /bikes', { body: { stations: [{ ...station, freeBikes: 0 }] } });
  await openItinerary([buildWalk('08:10', '08:20', { mode: 'bike', from: endpoint, to: endpoint })]);

  expect(await screen.findByText('No bike left here')).toBeOnTheScreen();
});

describe('with step-free on', () => {
  test('marks each stop whose access is unknown', async () => {
    await openItinerary([RIDE], STEP_FREE);

    expect(await screen.findAllByText('Access unknown')).toHaveLength(2);
  });

  test('marks a walk that was not routed on streets', async () => {
    await openItinerary([buildWalk('08:14', '08:20', { followsStreets: false })], STEP_FREE);

    expect(await screen.findByText('Walk not checked for steps')).toBeOnTheScreen();
  });
});
