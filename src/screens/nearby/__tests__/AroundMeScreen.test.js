import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBundle } from '../../../../dev/testing/buildBundle';
import { renderWithApp } from '../../../../dev/testing/render';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { createLocation } from '../../../../dev/testing/standins/location';
import { toPosition } from '../../../../dev/testing/tripFixtures';
import { AroundMeScreen } from '../AroundMeScreen';

const STOPS = { Inria: toPosition([0, 110]), Templiers: toPosition([390, 0]), Tulipes: toPosition([0, -510]) };
const HERE = toPosition([0, 0]);

const rider = setUpRiderPlatform();

const createStation = (name, offset, fields) => ({
  id: name,
  name,
  ...toPosition(offset),
  freeBikes: 4,
  emptySlots: 7,
  ...fields,
});

async function openAroundMe(locationOptions, bikeResponse = { body: { stations: [] } }) {
  const lines = [{ name: 'A', patterns: [{ stops: ['Tulipes', 'Templiers', 'Inria'], times: ['08:00'] }] }];
  const location = createLocation({ permission: 'granted', position: HERE, ...locationOptions });
  const platform = await rider.createPlatform({ bundle: buildBundle({ lines, stops: STOPS }), location });
  rider.fakeApi.setResponse('GET /bikes', bikeResponse);
  return { ...(await renderWithApp(<AroundMeScreen />, { platform })), location };
}

const listRowLabels = () =>
  screen
    .queryAllByRole('button', { name: /min walk/ })
    .map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));
const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const getMap = () => screen.getByTestId('map-view', { includeHiddenElements: true });
const pressMapStop = (feature) =>
  act(async () =>
    getMap()
      .props.overlays.find(({ id }) => id === 'stops')
      .onFeaturePress(feature),
  );

test('lists the stops and bike stations within 500 m, nearest first', async () => {
  const stations = [createStation('Campus', [240, 0]), createStation('Far', [600, 0])];
  await openAroundMe({}, { body: { stations } });
  await waitFor(() =>
    expect(listRowLabels()).toEqual([
      'Inria, 110 m, 2 min walk, Envibus, line A',
      'Campus, 240 m, 5 min walk, Bike station, 4 bikes · 7 free docks',
      'Templiers, 390 m, 7 min walk, Envibus, line A',
    ]),
  );
});

test('describes a parking zone without a dock count', async () => {
  await openAroundMe({}, { body: { stations: [createStation('Zone', [50, 0], { freeBikes: 0, emptySlots: null })] } });
  expect(await screen.findByText('No bikes · open parking')).toBeOnTheScreen();
});

test('lists the stops when the bike request fails', async () => {
  await openAroundMe({}, { status: 500 });
  await waitFor(() => expect(listRowLabels()).toHaveLength(2));
});

test('reorders the rows when the rider moves', async () => {
  const { location } = await openAroundMe();
  await screen.findByText('Inria');
  await act(async () => location.update({ position: toPosition([300, 0]) }));
  expect(listRowLabels()[0]).toMatch(/^Templiers, 90 m/);
});

test('offers the nearest stop when none is within 500 m', async () => {
  await openAroundMe({ position: toPosition([0, 1610]) });
  await screen.findByText('No stops within 500 m');
  expect(listRowLabels()).toEqual([expect.stringMatching(/^Inria, 1.5 km/)]);
});

test.each([
  ['49 km', 44.39, 'No stops within 500 m'],
  ['51 km', 44.41, "You're outside the served area"],
])('at %s from the served area shows the matching state', async (_distance, lat, expectedText) => {
  await openAroundMe({ position: { lat, lon: 7 } });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([{ permission: 'denied' }, { isEnabled: false }])('with %j opens the system settings', async (options) => {
  const { location } = await openAroundMe(options);
  await pressButton('Open settings');
  expect(location.getState().settingsOpenCount).toBe(1);
});

test('finds a stop by name when location is denied', async () => {
  const { navigationRef } = await openAroundMe({ permission: 'denied' });
  fireEvent.changeText(await screen.findByPlaceholderText('Search a stop'), 'tulip');
  await pressButton(/Tulipes/);
  await screen.findByRole('button', { name: 'Go here' });
  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { stopId: 'envibus:Tulipes' } });
});

test('recovers from no fix when the watch delivers one', async () => {
  const { location } = await openAroundMe({ position: null });
  await screen.findByText('We can’t find your position');
  await act(async () => location.update({ position: HERE }));
  expect(await screen.findByText('Inria')).toBeOnTheScreen();
});

test('warns about an approximate position', async () => {
  await openAroundMe({ isApproximate: true });
  expect(await screen.findByText('Your location is approximate')).toBeOnTheScreen();
});

test('stops the watch when a stop is opened from the map', async () => {
  const { location, navigationRef } = await openAroundMe();
  await screen.findByText('Inria');
  await pressMapStop({ properties: { stopId: 'envibus:Inria' } });
  await screen.findByRole('button', { name: 'Go here' });
  expect(navigationRef.getCurrentRoute().name).toBe('StopDepartures');
  expect(location.getState().watcherCount).toBe(0);
});

test('zooms in on a tapped cluster', async () => {
  await openAroundMe();
  await screen.findByText('Inria');
  getMap().props.onMoveEnd({ center: [7, 43.6], zoom: 10 });
  await pressMapStop({ properties: { cluster: true }, geometry: { coordinates: [7.1, 43.5] } });
  expect(getMap().props.camera).toMatchObject({ center: [7.1, 43.5], zoom: 12 });
});

test('leaves the camera alone after a gesture, until the rider recentres', async () => {
  const { location } = await openAroundMe();
  await screen.findByText('Inria');
  await act(async () => getMap().props.onGestureStart());
  await act(async () => location.update({ position: toPosition([100, 0]) }));
  expect(getMap().props.camera).toBeNull();
  await pressButton('Centre on my location');
  expect(getMap().props.camera).toHaveProperty('bounds');
});
