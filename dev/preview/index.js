import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { version as appVersion } from '../../package.json';
import { App } from '../../src/App';
import { openSocket } from '../../src/native/socket';
import { navigationRef } from '../../src/navigation/navigationRef';
import { defineAlertRefreshTask } from '../../src/services/alerts/alertRefreshTask';
import { accessibilityInfo } from '../testing/standins/accessibilityInfo';
import { createBackgroundTask } from '../testing/standins/backgroundTask';
import { createKeepAwake } from '../testing/standins/keepAwake';
import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { emulateFontScale } from './emulateFontScale';
import { exposeToTests } from './exposeToTests';
import { connectivity } from './standins/connectivity';
import { openDatabase } from './standins/database';
import { DateTimePicker } from './standins/DateTimePicker';
import { linking } from './standins/linking';
import { locale } from './standins/locale';
import { location } from './standins/location';
import { loadMapAssets } from './standins/mapAssets';
import { MapView } from './standins/MapView';
import { notifications } from './standins/notifications';
import { shareText } from './standins/shareText';

// Each option comes from the query string, such as `?fontScale=2`, or from a test's init script.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, fontScale = 1 } = {
  ...window.mimosaPreviewConfig,
  ...Object.fromEntries(new URLSearchParams(window.location.search)),
};

const doNothing = () => {};

const platform = {
  apiUrl,
  appVersion,
  system: { name: 'android', version: 'preview' },
  storage: AsyncStorage,
  accessibilityInfo,
  backgroundTask: createBackgroundTask(),
  connectivity,
  createUuid: () => crypto.randomUUID(),
  DateTimePicker,
  haptics: { select: doNothing, confirm: doNothing, warn: doNothing },
  hideSplashScreen: doNothing,
  keepAwake: createKeepAwake(),
  linking,
  loadMapAssets,
  locale,
  location,
  MapView,
  notifications,
  openDatabase,
  openSocket,
  setNativeTheme: doNothing,
  shareText,
};

if (Number(fontScale) !== 1) emulateFontScale(Number(fontScale));
cancelClickAfterDrag();
exposeToTests('navigationRef', navigationRef);
defineAlertRefreshTask(platform);
registerRootComponent(() => <App platform={platform} />);
