import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../../dev/testing/render';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { createLocation } from '../../../../dev/testing/standins/location';
import { selectSavedPlaces } from '../../../store/savedPlacesSlice';
import { ChooseOnMapScreen } from '../ChooseOnMapScreen';

const rider = setUpRiderPlatform();

async function openScreen(overrides) {
  const platform = await rider.createPlatform(overrides);
  const app = await renderWithApp(<ChooseOnMapScreen />, { platform, params: { target: 'home' } });
  await screen.findByText(/from the nearest stop/);
  const map = await screen.findByTestId('map-view', { includeHiddenElements: true });
  return { ...app, map, moveMap: (center) => act(async () => map.props.onMoveEnd({ center, zoom: 15 })) };
}

const getConfirmButton = () => screen.getByRole('button', { name: 'Choose this point' });

test('stores the centre of the map, named after the nearest stop', async () => {
  const { store, moveMap } = await openScreen();
  await moveMap([7.051, 43.6]);
  await act(async () => fireEvent.press(getConfirmButton()));
  expect(selectSavedPlaces(store.getState()).home).toEqual({
    label: 'Near Inria',
    lat: 43.6,
    lon: 7.051,
    stopId: null,
  });
});

test('cannot confirm while the map is moving', async () => {
  const { map } = await openScreen();
  await act(async () => map.props.onGestureStart());
  expect(getConfirmButton()).toBeDisabled();
});

test('cannot confirm a point outside the served area', async () => {
  const { moveMap } = await openScreen();
  await moveMap([5.4, 43.3]);
  expect(screen.getByText('This point is outside the served area')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test('says why it cannot centre on the rider', async () => {
  await openScreen({ location: createLocation({ isEnabled: false }) });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Centre on my location' })));
  expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
});
