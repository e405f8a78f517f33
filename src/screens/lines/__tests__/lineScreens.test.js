import { act, fireEvent, screen } from '@testing-library/react-native';

import { startFakeApi } from '../../../../dev/fake-api';
import { buildBundle } from '../../../../dev/testing/buildBundle';
import { renderWithApp } from '../../../../dev/testing/render';
import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createConnectivity } from '../../../../dev/testing/standins/connectivity';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import { createSocketStandIn } from '../../../../dev/testing/standins/socket';
import { DAY_MS } from '../../../config/constants';
import { LinesScreen } from '../LinesScreen';

const NOW = Date.parse('2026-12-01T08:10:00+01:00');
const DATES = ['2026-12-01', '2026-12-02', '2026-12-03'];
const STOPS = ['Inria', 'Trianon', 'Chancel'];

const LINES = [
  { name: '10', patterns: [{ stops: ['Bel Air', 'Inria'], times: ['09:00'], dates: [DATES[2]], needsBooking: true }] },
  {
    name: '2',
    patterns: [
      { stops: STOPS, times: ['08:00', '08:30'] },
      { stops: [...STOPS].reverse(), times: ['09:00'], direction: 1 },
    ],
  },
  { name: '21', networkId: 'palmbus', patterns: [{ stops: ['Gare', 'Port', 'Gare'], times: ['08:00'] }] },
];

async function renderLines({ dates = DATES, lines = LINES, confirmedAt = NOW, platform } = {}) {
  const openDatabase = createOpenDatabase();
  await seedTimetable(openDatabase, buildBundle({ dates, lines }), confirmedAt);
  return renderWithApp(<LinesScreen />, { platform: { openDatabase, ...platform } });
}

async function openLine(lineId, viewName, options) {
  const { navigationRef } = await renderLines(options);
  await act(async () => navigationRef.navigate('LineDetail', { lineId }));
  if (viewName) fireEvent.press(await screen.findByRole('radio', { name: viewName }));
  return navigationRef;
}

const getLineNames = () => screen.getAllByLabelText(/^Line \d+$/).map((badge) => badge.props.children);

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('Lines', () => {
  test('groups lines by network, in natural order', async () => {
    await renderLines();
    expect(await screen.findByText('Palm Bus · Cannes')).toBeOnTheScreen();
    expect(getLineNames()).toEqual(['2', '10', '21']);
  });

  test('filters lines by terminus', async () => {
    await renderLines();
    fireEvent.changeText(await screen.findByPlaceholderText('Line number or name'), 'bel air');
    expect(getLineNames()).toEqual(['10']);
  });

  test('filters lines by network', async () => {
    await renderLines();
    fireEvent.press(await screen.findByRole('radio', { name: 'Palm Bus' }));
    expect(getLineNames()).toEqual(['21']);
  });

  test('searches every network when the filter text changes', async () => {
    await renderLines();
    fireEvent.press(await screen.findByRole('radio', { name: 'Palm Bus' }));
    fireEvent.changeText(screen.getByPlaceholderText('Line number or name'), '10');
    expect(getLineNames()).toEqual(['10']);
  });

  test('warns about a copy that was not confirmed for more than 7 days', async () => {
    await renderLines({ confirmedAt: NOW - 8 * DAY_MS });
    expect(await screen.findByText('Timetables may be out of date')).toBeOnTheScreen();
  });

  test('offers Retry when the first download fails', async () => {
    await renderWithApp(<LinesScreen />);
    expect(await screen.findByText('The timetables could not be downloaded')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('explains an offline first launch, and installs once online', async () => {
    jest.useRealTimers();
    const fakeApi = await startFakeApi();
    const connectivity = createConnectivity({ isOnline: false });
    try {
      await renderWithApp(<LinesScreen />, { platform: { apiUrl: fakeApi.url, connectivity } });
      await screen.findByText('Connect once to get the timetables');
      act(() => connectivity.setOnline(true));
      expect(await screen.findByPlaceholderText('Line number or name')).toBeOnTheScreen();
    } finally {
      await act(() => fakeApi.close());
    }
  });
});

describe('Line detail', () => {
  const getStopNames = () => screen.getAllByText(/^(Inria|Trianon|Chancel)$/).map((text) => text.props.children);

  test('reverses the stop list with the direction', async () => {
    await openLine('envibus:2', 'Stops');
    expect(getStopNames()).toEqual(STOPS);
    fireEvent.press(screen.getByRole('button', { name: 'Reverse direction' }));
    expect(getStopNames()).toEqual([...STOPS].reverse());
  });

  test('has no direction toggle on a one-way loop', async () => {
    await openLine('palmbus:21', 'Stops');
    expect(screen.getByText('Loop from Gare')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reverse direction' })).toBeNull();
  });

  test('opens the departures of a stop', async () => {
    const navigationRef = await openLine('envibus:2', 'Stops');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Trianon' })));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'StopDepartures',
      params: { stopId: 'envibus:Trianon' },
    });
  });

  test('marks the next trip in the grid', async () => {
    await openLine('envibus:2', 'Timetable');
    const name = 'Next departure. Leaves Inria at 08:30, arrives at Chancel at 08:40';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens the grid at the first stop of the next trips, and shows the earlier stops on request', async () => {
    const patterns = [
      { stops: ['Bel Air', ...STOPS], times: ['08:00'] },
      { stops: STOPS.slice(1), times: ['08:30'] },
    ];
    await openLine('envibus:2', 'Timetable', { lines: [{ name: '2', patterns }] });
    const column = await screen.findByRole('button', { name: /Leaves Trianon/ });
    expect(column).toHaveTextContent('08:3008:35');
    fireEvent.press(screen.getByRole('button', { name: 'Show 2 earlier stops' }));
    expect(column).toHaveTextContent('↓↓08:3008:35');
  });

  test('shows the grid of a picked date', async () => {
    await openLine('envibus:10', 'Timetable');
    fireEvent.press(screen.getByRole('button', { name: /choose another date/ }));
    fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', NOW + 2 * DAY_MS);
    expect(await screen.findByText('09:05')).toBeOnTheScreen();
  });

  test('offers the next service date on a day without service', async () => {
    await openLine('envibus:10', 'Timetable');
    fireEvent.press(await screen.findByRole('button', { name: 'Show that day' }));
    expect(await screen.findByText('Thursday 3 December')).toBeOnTheScreen();
  });

  test('does not call an expired timetable "no service"', async () => {
    await openLine('envibus:2', 'Timetable', { dates: ['2026-11-20'], lines: [LINES[1]] });
    expect(await screen.findByText('No timetable for this date')).toBeOnTheScreen();
  });

  test('shows the booking rule of an on-demand line', async () => {
    await openLine('envibus:10');
    expect(await screen.findByText('Book by 16:00 the day before.')).toBeOnTheScreen();
  });

  test('counts only the recent vehicles of the chosen direction', async () => {
    const { openSocket, sockets } = createSocketStandIn();
    await openLine('envibus:2', 'Map', { platform: { openSocket } });
    const createVehicle = (id, direction, ageMs) => ({
      id,
      direction,
      lat: 43.6,
      lon: 7.05,
      bearing: null,
      updatedAt: new Date(NOW - ageMs).toISOString(),
    });
    const vehicles = [createVehicle('a', 0, 0), createVehicle('b', 1, 0), createVehicle('c', 0, 180_000)];
    await act(async () => sockets[0].push({ type: 'vehicles', lineId: 'envibus:2', vehicles }));
    expect(await screen.findByText('1 bus live')).toBeOnTheScreen();
  });

  test('explains an unknown line id', async () => {
    await openLine('envibus:99');
    expect(await screen.findByText("This line isn't in the timetable")).toBeOnTheScreen();
  });
});
