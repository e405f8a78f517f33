import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { accessibilityInfo } from './standins/accessibilityInfo';
import { createBackgroundTask } from './standins/backgroundTask';
import { createConnectivity } from './standins/connectivity';
import { createOpenDatabase } from './standins/database';
import { DateTimePicker } from './standins/DateTimePicker';
import { createKeepAwake } from './standins/keepAwake';
import { createLinking } from './standins/linking';
import { createLocation } from './standins/location';
import { loadMapAssets } from './standins/mapAssets';
import { MapView } from './standins/MapView';
import { createNotifications } from './standins/notifications';
import { createSocketStandIn } from './standins/socket';
import { createStorage } from './standins/storage';

/** An online phone in English with a 24-hour clock. Without an `apiUrl` override, every request fails. */
export function createTestPlatform(overrides) {
  return {
    // Not an HTTP address, so axios rejects each request without opening a connection.
    apiUrl: 'unreachable://api',
    appVersion: '1.0.0',
    system: { name: Platform.OS, version: 'test' },
    storage: createStorage(),
    accessibilityInfo,
    backgroundTask: createBackgroundTask(),
    connectivity: createConnectivity(),
    createUuid: randomUUID,
    DateTimePicker,
    haptics: { select: jest.fn(), confirm: jest.fn(), warn: jest.fn() },
    hideSplashScreen: jest.fn(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    loadMapAssets,
    locale: { getLanguage: () => 'en', uses24HourClock: () => true },
    location: createLocation(),
    MapView,
    notifications: createNotifications(),
    openDatabase: createOpenDatabase(),
    openSocket: createSocketStandIn().openSocket,
    setNativeTheme: jest.fn(),
    shareText: jest.fn(async () => {}),
    ...overrides,
  };
}
