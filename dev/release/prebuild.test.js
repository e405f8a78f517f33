const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');

const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const { runExpo } = require('../lib/commands');
const { ROOT_DIRECTORY } = require('../lib/paths');

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'mimosa-prebuild-'));
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);
const readText = (...segments) => fs.readFileSync(resolvePath(...segments), 'utf8');

// Prebuild writes into the project, so it runs on a copy and leaves a developer's android/ and ios/ alone.
before(async () => {
  for (const name of ['app.config.js', 'package.json']) {
    fs.copyFileSync(path.join(ROOT_DIRECTORY, name), resolvePath(name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    fs.symlinkSync(path.join(ROOT_DIRECTORY, name), resolvePath(name));
  }
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const RESOURCES = 'android/app/src/main/res';
  const getName = (element) => element.$['android:name'];
  let manifest;

  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map((permission) => getName(permission).replace('android.permission.', ''));
  }

  before(async () => {
    const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  });

  test('has the application id', () => {
    assert.match(readText('android/app/build.gradle'), /applicationId 'app\.mimosa\.riviera'/);
  });

  test('requests only the permissions that the app uses', () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the unused permissions that libraries merge in', () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), [
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('handles the mimosa URL scheme only', () => {
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest({ manifest }), ['mimosa']);
  });

  test('can query launchable apps, to open a ticketing app', () => {
    const queries = manifest.queries[0].intent.map(({ action, category }) => [...action, ...category].map(getName));
    assert.deepEqual(queries.at(-1), ['android.intent.action.MAIN', 'android.intent.category.LAUNCHER']);
  });

  test('allows neither cleartext traffic nor backups', () => {
    const attributes = manifest.application[0].$;
    assert.equal(attributes['android:usesCleartextTraffic'], undefined);
    assert.equal(attributes['android:allowBackup'], 'false');
  });

  test("points Gradle at Notifee's Maven repository", () => {
    const [{ url }] = JSON.parse(readText('android/gradle.properties').match(/^android\.extraMavenRepos=(.*)$/m)[1]);
    assert.ok(fs.existsSync(resolvePath('android/app', url, 'app/notifee/core/maven-metadata.xml')), url);
  });

  test('has an adaptive icon with a monochrome layer', () => {
    assert.match(readText(RESOURCES, 'mipmap-anydpi-v26/ic_launcher.xml'), /<background.*<foreground.*<monochrome/s);
  });

  test('has the notification icon that the adapter names', () => {
    const adapterSource = fs.readFileSync(path.join(ROOT_DIRECTORY, 'src/native/notifications.js'), 'utf8');
    const [, iconName] = adapterSource.match(/smallIcon: '(\w+)'/);
    assert.ok(fs.existsSync(resolvePath(RESOURCES, `drawable-xxxhdpi/${iconName}.png`)), iconName);
  });

  test('has a light and a dark splash screen', () => {
    assert.match(readText(RESOURCES, 'values/colors.xml'), /"splashscreen_background">#0A6FC2</);
    assert.match(readText(RESOURCES, 'values-night/colors.xml'), /"splashscreen_background">#0F1724</);
    assert.ok(fs.existsSync(resolvePath(RESOURCES, 'drawable-xxxhdpi/splashscreen_logo.png')));
  });
});

describe('the iOS project', () => {
  const IMAGES = 'ios/Mimosa/Images.xcassets';
  const readInfoPlist = () => plist.parse(readText('ios/Mimosa/Info.plist'));
  const readXcodeProject = () => readText('ios/Mimosa.xcodeproj/project.pbxproj');

  test('has the bundle id', () => {
    assert.match(readXcodeProject(), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.mimosa\.riviera"?;/);
  });

  test('asks for location while in use, and for the local network in development builds only', () => {
    const permissionKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(permissionKeys, ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
    assert.match(readXcodeProject(), /Strip Local Network Keys for Release/);
  });

  for (const [language, expectedText] of [
    ['en', /NSLocationWhenInUseUsageDescription"? = "Mimosa uses your location/],
    ['fr', /NSLocationWhenInUseUsageDescription"? = "Mimosa utilise votre position/],
  ]) {
    test(`explains the location permission in "${language}"`, () => {
      assert.match(readText(`ios/Mimosa/Supporting/${language}.lproj/InfoPlist.strings`), expectedText);
    });
  }

  test('handles the mimosa URL scheme', () => {
    assert.ok(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes.includes('mimosa'));
  });

  test('runs in the background to refresh alerts, never for location', () => {
    assert.deepEqual(readInfoPlist().UIBackgroundModes.toSorted(), ['fetch', 'processing']);
  });

  test('allows no arbitrary cleartext traffic', () => {
    assert.equal(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test('has a 1024 px icon without an alpha channel, as the App Store requires', () => {
    const png = fs.readFileSync(resolvePath(IMAGES, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png'));
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), hasAlpha: Boolean(png[25] & 4) };
    assert.deepEqual(header, { width: 1024, height: 1024, hasAlpha: false });
  });

  test('has a light and a dark splash screen', () => {
    const imageNames = fs.readdirSync(resolvePath(IMAGES, 'SplashScreenLogo.imageset'));
    assert.ok(imageNames.includes('image@3x.png') && imageNames.includes('dark_image@3x.png'), imageNames.join());
  });
});
