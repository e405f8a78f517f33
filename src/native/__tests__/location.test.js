import * as IntentLauncher from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { location } from '../location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

const createFix = (timestamp) => ({ coords: { latitude: 43.6, longitude: 7.05, accuracy: 12 }, timestamp });

function setSystemState(permission, isEnabled = true) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(async () => {
  // A grant clears the adapter's memory of a refusal.
  setSystemState(GRANTED);
  await location.requestAccess();
  jest.clearAllMocks();
});

test.each([
  ['granted', GRANTED, true],
  ['notAsked', ASKABLE, true],
  ['denied', BLOCKED, true],
  ['off', BLOCKED, false],
])('getAccess reports %s without prompting', async (status, permission, isEnabled) => {
  setSystemState(permission, isEnabled);
  expect(await location.getAccess()).toEqual({ status, isApproximate: false });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'getAccess reports %j as approximate',
  async (details) => {
    setSystemState({ ...GRANTED, ...details });
    expect(await location.getAccess()).toEqual({ status: 'granted', isApproximate: true });
  },
);

test('requestAccess reports a first refusal as denied although Android would ask again', async () => {
  setSystemState(ASKABLE);
  expect(await location.requestAccess()).toMatchObject({ status: 'denied' });
});

test('getLastKnownPosition converts a fix of the given maximum age', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(createFix(5));
  expect(await location.getLastKnownPosition(30_000)).toEqual({ lat: 43.6, lon: 7.05, accuracyM: 12, timestamp: 5 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 30_000 });
});

test('watchPosition passes on one fix in three when they come every second', () => {
  const onPosition = jest.fn();
  location.watchPosition(onPosition);
  const [, emitFix] = Location.watchPositionAsync.mock.lastCall;
  [0, 1000, 2000, 3000].map(createFix).forEach(emitFix);
  expect(onPosition.mock.calls.map(([{ timestamp }]) => timestamp)).toEqual([0, 3000]);
});

test('openSettings opens the system location page for `off` on Android only', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await location.openSettings('off');
  const isAndroid = Platform.OS === 'android';
  expect(IntentLauncher.startActivityAsync.mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
