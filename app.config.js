const { version } = require('./package.json');

const APPLICATION_ID = 'app.mimosa.riviera';
const BUILD_NUMBER = 1;
const BRAND_BLUE = '#0A6FC2';

const LOCATION_PURPOSE = {
  en: 'Mimosa uses your location to show nearby stops, start a trip from where you are and follow your progress.',
  fr: 'Mimosa utilise votre position pour afficher les arrêts proches, partir de là où vous êtes et suivre votre trajet.',
};

function assertHttpsApiUrl(apiUrl = '') {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A release needs EXPO_PUBLIC_API_URL to be an https:// address, but it is "${apiUrl}".`);
  }
}

const config = {
  name: 'Mimosa',
  slug: 'mimosa',
  description: 'Bus, vélo et train sur la Côte d’Azur',
  version,
  scheme: 'mimosa',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_BLUE,
  icon: './assets/icons/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
    fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.fr } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Favorites and recent searches name places, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_BLUE,
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WAKE_LOCK'],
    // Expo's template and the libraries request these, and the app uses none of them.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    'expo-status-bar',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PURPOSE) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: BRAND_BLUE,
        dark: { image: './assets/icons/splash.png', backgroundColor: '#0F1724' },
      },
    ],
    // Notifee ships its Android core as a local Maven repository. The path is relative to android/app.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    './plugins/withLauncherQuery',
    ['./plugins/withNotificationIcon', { icon: './assets/icons/notification.png' }],
  ],
};

// Expo loads this module before it sets NODE_ENV to production for a release, so the check must be in a function.
module.exports = () => {
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return config;
};
