import { openApplication } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),

  /** Rejects when the package is not installed. Android 11 and later need a `<queries>` entry in the manifest. */
  openAndroidApp: async (packageName) => openApplication(packageName),

  openSettings: () => Linking.openSettings(),

  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
