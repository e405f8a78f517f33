import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AccessibilityInfo, Platform } from 'react-native';

import { App } from './src/App';
import { backgroundTask } from './src/native/backgroundTask';
import { connectivity } from './src/native/connectivity';
import { openDatabase } from './src/native/database';
import { DateTimePicker } from './src/native/DateTimePicker';
import { haptics } from './src/native/haptics';
import { keepAwake } from './src/native/keepAwake';
import { linking } from './src/native/linking';
import { locale } from './src/native/locale';
import { location } from './src/native/location';
import { loadMapAssets } from './src/native/mapAssets';
import { MapView } from './src/native/MapView';
import { setNativeTheme } from './src/native/nativeTheme';
import { notifications } from './src/native/notifications';
import { shareText } from './src/native/shareText';
import { openSocket } from './src/native/socket';
import { hideSplashScreen, retainSplashScreen } from './src/native/splashScreen';
import { createUuid } from './src/native/uuid';
import { defineAlertRefreshTask } from './src/services/alerts/alertRefreshTask';

const platform = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appVersion: Constants.expoConfig.version,
  system: { name: Platform.OS, version: String(Platform.Version) },
  storage: AsyncStorage,
  accessibilityInfo: AccessibilityInfo,
  backgroundTask,
  connectivity,
  createUuid,
  DateTimePicker,
  haptics,
  hideSplashScreen,
  keepAwake,
  linking,
  loadMapAssets,
  locale,
  location,
  MapView,
  notifications,
  openDatabase,
  openSocket,
  setNativeTheme,
  shareText,
};

defineAlertRefreshTask(platform);
retainSplashScreen();
registerRootComponent(() => <App platform={platform} />);
