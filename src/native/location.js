import * as IntentLauncher from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

// The settings dialog would reopen on every request while Android's network provider is off.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
const WATCH_OPTIONS = { ...POSITION_OPTIONS, timeInterval: 3000, distanceInterval: 0 };

// iOS ignores `timeInterval` and reports every second.
const MIN_FIX_INTERVAL_MS = 2500;

// Android reports an expired "Only this time" grant as denied with `canAskAgain`, like a first
// refusal. Both count as not asked, except for a refusal since the app started.
let wasRefusedSinceLaunch = false;

function toPosition({ coords, timestamp }) {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0, timestamp };
}

function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain && !wasRefusedSinceLaunch ? 'notAsked' : 'denied';
}

async function getAccess() {
  const [isEnabled, permission] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
  ]);
  return {
    // iOS reports the permission as denied while location services are off, so `off` comes first.
    status: isEnabled ? getPermissionStatus(permission) : 'off',
    isApproximate: permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
  };
}

export const location = {
  getAccess,

  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    wasRefusedSinceLaunch = !permission.granted;
    return getAccess();
  },

  async getLastKnownPosition(maxAgeMs) {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return fix && toPosition(fix);
  },

  async getCurrentPosition() {
    return toPosition(await Location.getCurrentPositionAsync(POSITION_OPTIONS));
  },

  /** Resolves with a subscription that has a `remove` method. */
  watchPosition(onPosition) {
    let lastTimestamp = -Infinity;
    return Location.watchPositionAsync(WATCH_OPTIONS, (fix) => {
      if (Math.abs(fix.timestamp - lastTimestamp) < MIN_FIX_INTERVAL_MS) return;
      lastTimestamp = fix.timestamp;
      onPosition(toPosition(fix));
    });
  },

  /** Opens the system page that changes `status`. iOS can open only the app's own page. */
  async openSettings(status) {
    if (status === 'off' && Platform.OS === 'android') {
      await IntentLauncher.startActivityAsync(IntentLauncher.ActivityAction.LOCATION_SOURCE_SETTINGS);
    } else {
      await Linking.openSettings();
    }
  },
};
