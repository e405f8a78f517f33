import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/lib/prerequisites';
import { RUN_NAME } from './e2e/support/runDirectory';

const DISABLED_CHROMIUM_FEATURES = [
  // The address bar's pop-ups cost a second of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats the entries that affect navigation and contexts.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  testIgnore: process.env.MIMOSA_TESTDATA_DIR ? [] : '*.real.*.js',
  outputDir: `test-results/${RUN_NAME}`,
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Each worker runs a browser that draws the map without a GPU, and a server. Raise it with --workers.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    // A page that was loaded offline has no network address, so Chromium would block its requests to loopback.
    permissions: ['local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        '--enable-unsafe-swiftshader',
        // No host name resolves, so neither the page nor the browser can leave this machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
