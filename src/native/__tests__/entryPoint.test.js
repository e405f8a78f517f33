// Loads the phone's entry point with every real adapter. Only the libraries that Jest's preset lacks are mocked.
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import '../../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('gives the app every adapter that the tests replace', () => {
  const [Root] = registerRootComponent.mock.lastCall;
  const { apiUrl, ...adapters } = Root().props.platform;
  const { apiUrl: testApiUrl, ...standIns } = createTestPlatform();
  const listTypes = (platform) => Object.entries(platform).map(([name, value]) => `${name}: ${typeof value}`);

  expect(listTypes(adapters).sort()).toEqual(listTypes(standIns).sort());
});

test('defines the background task before anything renders', () => {
  expect(defineTask).toHaveBeenCalledWith('alertRefresh', expect.any(Function));
});
