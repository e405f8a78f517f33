/** An in-memory stand-in for src/native/linking.js: a phone with a browser and only `installedApps` besides. */
export function createLinking({ initialUrl = null, installedApps = [] } = {}) {
  const openedUrls = [];
  const urlListeners = new Set();

  return {
    async openUrl(url) {
      const [scheme] = url.split(':');
      if (!['http', 'https', 'tel', ...installedApps].includes(scheme)) throw new Error(`No app handles url ${url}`);
      openedUrls.push(url);
    },
    async openAndroidApp(packageName) {
      if (!installedApps.includes(packageName)) throw new Error(`Package ${packageName} is not installed`);
      openedUrls.push(`android-app://${packageName}`);
    },
    async openSettings() {
      openedUrls.push('app-settings:');
    },
    getInitialUrl: async () => initialUrl,
    subscribeToUrls(listener) {
      urlListeners.add(listener);
      return () => urlListeners.delete(listener);
    },

    getOpenedUrls: () => [...openedUrls],
    receiveUrl: (url) => urlListeners.forEach((listener) => listener(url)),
  };
}
