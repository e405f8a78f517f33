import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createLocation } from '../../../../dev/testing/standins/location';
import { findButton, setUpPlanTests } from './planTestSetup';

const { openScreen, setResponse, listRequests } = setUpPlanTests();

const openPlaceSearch = (options) => openScreen('PlaceSearch', { target: 'destination' }, options);
const typeText = (text) => fireEvent.changeText(screen.getByPlaceholderText('To: stop or address'), text);

function buildGeocodeResponse(name) {
  return { places: [{ label: name, name, locality: 'Biot', kind: 'street', lat: 43.62, lon: 7.09, stopId: null }] };
}

test('lists stops and addresses together', async () => {
  await openPlaceSearch();

  typeText('st philippe');

  expect(await screen.findByText('Saint-Philippe')).toBeOnTheScreen();
  expect(await screen.findByText('Route des Lucioles')).toBeOnTheScreen();
});

test('fills the field with the selected stop', async () => {
  await openPlaceSearch();
  typeText('st philippe');

  fireEvent.press(await screen.findByText('Saint-Philippe'));

  expect(await findButton('To, Saint-Philippe')).toBeOnTheScreen();
});

test('removes the addresses of the previous text as soon as it changes', async () => {
  await openPlaceSearch();
  typeText('lucioles');
  await screen.findByText('Route des Lucioles');

  typeText('lucioles x');

  expect(screen.queryByText('Route des Lucioles')).toBeNull();
});

test('ignores a slow response to an older text', async () => {
  const slowDelayMs = 1000;
  await openPlaceSearch();
  setResponse('GET /geocode', { delayMs: slowDelayMs, body: buildGeocodeResponse('Old Street') });
  typeText('old');
  await waitFor(() => expect(listRequests('/geocode')).toHaveLength(1));

  setResponse('GET /geocode', { body: buildGeocodeResponse('New Street') });
  typeText('new');
  await screen.findByText('New Street');
  await act(() => new Promise((resolve) => setTimeout(resolve, slowDelayMs)));

  expect(screen.queryByText('Old Street')).toBeNull();
});

test('keeps the stops when the geocoder fails', async () => {
  setResponse('GET /geocode', { status: 500 });
  await openPlaceSearch();

  typeText('st philippe');

  expect(await screen.findByText('Addresses are unavailable right now')).toBeOnTheScreen();
  expect(await screen.findByText('Saint-Philippe')).toBeOnTheScreen();
});

test('sends the position to the geocoder with two decimals', async () => {
  const location = createLocation({ permission: 'granted', position: { lat: 43.55123, lon: 7.01789 } });
  await openPlaceSearch({ platform: { location } });

  typeText('lucioles');
  await screen.findByText('Route des Lucioles');

  expect(Object.fromEntries(listRequests('/geocode').at(-1).query)).toEqual({
    q: 'lucioles',
    lat: '43.55',
    lon: '7.02',
  });
});

test('does not offer "My location" when location is denied', async () => {
  await openPlaceSearch({ platform: { location: createLocation({ permission: 'denied' }) } });

  await waitFor(() => expect(screen.queryByText('My location')).toBeNull());
  expect(screen.getByText('Choose on the map')).toBeOnTheScreen();
});
