import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toTime } from '../../../../dev/testing/buildItinerary';
import { createLocation } from '../../../../dev/testing/standins/location';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { recordSearch, selectRecents } from '../../../store/recentsSlice';
import { savedPlaceChanged, selectSavedPlaces } from '../../../store/savedPlacesSlice';
import { findButton, getButton, HOME, OFFICE, setUpPlanTests } from './planTestSetup';

const { openScreen, listRequests } = setUpPlanTests();

const openPlan = (params, options) =>
  openScreen('Tabs', { screen: 'PlanTab', params: { screen: 'Plan', params } }, options);
const getChip = (name) => screen.getByRole('checkbox', { name });

async function waitForPlanRequest() {
  await screen.findByRole('button', { name: /Leave at/ });
  return listRequests('/plan').at(-1).body;
}

function pickTime(timeModeName, time) {
  fireEvent.press(screen.getByRole('radio', { name: timeModeName }));
  fireEvent.press(getButton(/^Date and time/));
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', Date.parse(time));
}

describe('location', () => {
  test('is not requested when Plan opens', async () => {
    const { platform } = await openPlan({});

    expect(await findButton('From, My location')).toBeOnTheScreen();
    expect(platform.location.getState().promptCount).toBe(0);
  });

  test('is requested by the first search, and becomes its origin', async () => {
    const location = createLocation({ position: { lat: 43.55, lon: 7.01 } });
    await openPlan({ destination: OFFICE }, { platform: { location } });

    fireEvent.press(getButton('Search'));

    expect((await waitForPlanRequest()).origin).toEqual({ label: 'My location', lat: 43.55, lon: 7.01, stopId: null });
    expect(location.getState().promptCount).toBe(1);
  });

  test('is removed from the origin field when denied', async () => {
    await openPlan({}, { platform: { location: createLocation({ permission: 'denied' }) } });

    expect(await findButton('From, Where from?')).toBeOnTheScreen();
  });
});

test('swaps the origin and the destination', async () => {
  await openPlan({ destination: OFFICE });

  fireEvent.press(getButton('Swap origin and destination'));

  expect(getButton('From, Office')).toBeOnTheScreen();
  expect(getButton('To, My location')).toBeOnTheScreen();
});

test('marks the destination on the map', async () => {
  await openPlan({ destination: OFFICE });

  const { overlays } = (await screen.findByTestId('map-view', { includeHiddenElements: true })).props;

  expect(overlays.find(({ id }) => id === 'endpoints').data.features).toMatchObject([
    { properties: { kind: 'destination' }, geometry: { coordinates: [OFFICE.lon, OFFICE.lat] } },
  ]);
});

test('opens the place search when Search is pressed without a destination', async () => {
  await openPlan({});

  fireEvent.press(getButton('Search'));

  expect(await screen.findByPlaceholderText('To: stop or address')).toBeOnTheScreen();
});

test('disables Search while the origin equals the destination', async () => {
  await openPlan({ origin: OFFICE, destination: OFFICE });

  expect(screen.getByText('Origin and destination must differ')).toBeOnTheScreen();
  expect(getButton('Search')).toBeDisabled();
});

test('disables Search while offline', async () => {
  const { platform } = await openPlan({ origin: HOME, destination: OFFICE });

  act(() => platform.connectivity.setOnline(false));

  expect(screen.getByText("You're offline — showing scheduled times")).toBeOnTheScreen();
  expect(getButton('Search')).toBeDisabled();
});

test('sends the picked arrival time', async () => {
  await openPlan({ origin: HOME, destination: OFFICE });

  pickTime('Arrive by', toTime('18:30'));
  fireEvent.press(getButton('Search'));

  expect(await waitForPlanRequest()).toMatchObject({ timeMode: 'arriveBy', time: '2026-12-01T17:30:00.000Z' });
});

test('disables Search on a date that no timetable covers', async () => {
  await openPlan({ origin: HOME, destination: OFFICE });

  pickTime('Depart at', '2027-06-01T08:00:00+02:00');

  expect(await screen.findByText('No timetable for this date')).toBeOnTheScreen();
  expect(getButton('Search')).toBeDisabled();
});

describe('modes', () => {
  test('follow a change of the default modes', async () => {
    const { store } = await openPlan({});
    fireEvent.press(getChip('Train'));

    act(() => store.dispatch(preferencesChanged({ defaultModes: ['train'] })));

    expect(getChip('Bus')).not.toBeChecked();
    expect(getChip('Train')).toBeChecked();
  });

  test('keep the last selected mode', async () => {
    await openPlan({}, { actions: [preferencesChanged({ defaultModes: ['bus'] })] });

    fireEvent.press(getChip('Bus'));

    expect(getChip('Bus')).toBeChecked();
  });

  test('include Bike only after bike legs are allowed', async () => {
    await openPlan({});
    fireEvent.press(getChip('Bike'));
    expect(getChip('Bike')).not.toBeChecked();

    fireEvent.press(getButton('Turn on'));

    expect(getChip('Bike')).toBeChecked();
  });
});

describe('recent searches', () => {
  test('store "My location" without its coordinates', async () => {
    const { store } = await openPlan({ destination: OFFICE });

    fireEvent.press(getButton('Search'));
    await waitForPlanRequest();

    expect(selectRecents(store.getState())[0].origin).toEqual({ isMyLocation: true });
  });

  test('run again on a press', async () => {
    await openPlan({}, { actions: [recordSearch({ origin: HOME, destination: OFFICE })] });

    fireEvent.press(screen.getByText('from Home'));

    expect(await waitForPlanRequest()).toMatchObject({ origin: HOME, destination: OFFICE, timeMode: 'now' });
  });

  test('say why they do not run while offline', async () => {
    const { platform } = await openPlan({}, { actions: [recordSearch({ origin: HOME, destination: OFFICE })] });
    act(() => platform.connectivity.setOnline(false));

    fireEvent.press(screen.getByText('from Home'));

    expect(await screen.findByText('Planning needs a connection')).toBeOnTheScreen();
  });

  test('return on Undo after they are cleared', async () => {
    await openPlan({}, { actions: [recordSearch({ origin: HOME, destination: OFFICE })] });
    fireEvent.press(getButton('Clear recent searches'));

    fireEvent.press(await findButton('Undo'));

    expect(screen.getByText('from Home')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await openPlan({}, { actions: [recordSearch({ origin: HOME, destination: OFFICE })] });

    fireEvent.press(getButton('Clear recent searches'));

    expect(screen.queryByText('from Home')).toBeNull();
  });
});

describe('Home and Work', () => {
  test('plan a trip with one press', async () => {
    await openPlan({}, { actions: [savedPlaceChanged({ name: 'work', place: OFFICE })] });

    fireEvent.press(getButton('Work, Office'));

    expect((await waitForPlanRequest()).destination).toEqual(OFFICE);
  });

  test('are set through the place search, which keeps the form', async () => {
    const { store } = await openPlan({ destination: OFFICE });

    fireEvent.press(getButton('Home, Add address'));
    fireEvent.changeText(await screen.findByPlaceholderText('Home: stop or address'), 'croisette');
    fireEvent.press(await screen.findByText('1 Boulevard de la Croisette'));

    await waitFor(() => expect(selectSavedPlaces(store.getState()).home).toMatchObject({ lat: 43.5519 }));
    expect(await findButton('To, Office')).toBeOnTheScreen();
  });
});
