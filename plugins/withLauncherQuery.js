const { withAndroidManifest } = require('expo/config-plugins');

const LAUNCHER_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
};

/**
 * Lets Android 11 and later open an installed ticketing app. The query names an intent, not packages, because the
 * packages come from the server's region file and can change without a new build.
 */
module.exports = function withLauncherQuery(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const [queries] = manifestConfig.modResults.manifest.queries;
    const otherIntents = queries.intent.filter(
      ({ action }) => action[0].$['android:name'] !== 'android.intent.action.MAIN',
    );
    queries.intent = [...otherIntents, LAUNCHER_INTENT];
    return manifestConfig;
  });
};
