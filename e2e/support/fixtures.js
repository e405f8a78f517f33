/** The options and fixtures of every browser test. docs/development.md lists them. */
import fs from 'node:fs';

import { test as base, expect } from '@playwright/test';
import serveStaticFiles from 'serve-handler';

import { startFakeApi } from '../../dev/fake-api';
import { startFeeds } from '../../dev/feeds';
import { startHttpServer } from '../../dev/lib/httpServer';
import { findPostgresUrl } from '../../dev/lib/postgres';
import { buildRealRegionFile } from '../../dev/lib/realRegion';
import { toStorageItems } from '../../dev/testing/riderData';
import { ApiGate } from './ApiGate';
import { AppDriver } from './AppDriver';
import { watchPage } from './pageGuard';
import { PREVIEW_BUILD_DIRECTORY } from './runDirectory';
import { TestDatabases } from './TestDatabases';
import { createApiClient, startTestServer } from './testServer';
import { createTranslator } from './translations';

const SERVER_SETUP_TIMEOUT_MS = 180_000;

/** Runs in the page before the app. Storage is seeded once, so that a reload keeps what the app has saved. */
function preparePreview({ config, location, storage }) {
  if (!window.location.protocol.startsWith('http')) return;
  window.mimosaPreviewConfig = config;
  window.mimosaPreviewLocation = location;
  if (sessionStorage.getItem('isStorageSeeded')) return;
  sessionStorage.setItem('isStorageSeeded', 'true');
  for (const [key, value] of Object.entries(storage)) localStorage.setItem(key, value);
}

export const test = base.extend({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  startTime: ['2026-12-01T08:00:00+01:00', { option: true }],
  region: [
    ({}, use, { titlePath: [fileName] }) => use(fileName.includes('.real.') ? 'real' : 'sample'),
    { option: true },
  ],
  backend: ['server', { option: true }],
  realtime: ['demo', { option: true }],
  position: [null, { option: true }],
  location: [{}, { option: true }],
  preferences: [null, { option: true }],
  storage: [{}, { option: true }],

  locale: ({ language }, use) => use({ en: 'en-GB', fr: 'fr-FR' }[language]),

  previewUrl: [
    async ({}, use) => {
      const options = { public: PREVIEW_BUILD_DIRECTORY, rewrites: [{ source: '**', destination: '/index.html' }] };
      const preview = await startHttpServer((request, response) => serveStaticFiles(request, response, options));
      await use(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  databases: [
    async ({}, use) => {
      const databases = new TestDatabases(await findPostgresUrl());
      await use(databases);
      await databases.dropAll();
    },
    { scope: 'worker', timeout: SERVER_SETUP_TIMEOUT_MS },
  ],

  async feeds({ startTime, realtime }, use) {
    const feeds = await startFeeds({ startTime, hasDemoScenario: realtime === 'demo' });
    await use(feeds);
    await feeds.close();
  },

  async fakeApi({}, use) {
    const fakeApi = await startFakeApi();
    await use(fakeApi);
    await fakeApi.close();
  },

  server: [
    async ({ backend, region, startTime, feeds, databases }, use, testInfo) => {
      if (backend === 'fake') return use(null);

      const regionPath = testInfo.outputPath('region.yaml');
      const isReal = region === 'real';
      fs.writeFileSync(
        regionPath,
        isReal ? buildRealRegionFile(process.env.MIMOSA_TESTDATA_DIR) : feeds.regionFileText,
      );
      const databaseUrl = await databases.createImported({ region, regionPath, startTime });
      const server = await startTestServer({ databaseUrl, regionPath, startTime });
      try {
        await server.waitUntilReady();
        await use(server);
      } finally {
        await server.stop();
        fs.writeFileSync(testInfo.outputPath('server.log'), server.logLines.join('\n'));
      }
    },
    { timeout: SERVER_SETUP_TIMEOUT_MS },
  ],

  api: ({ server, fakeApi }, use) => use(createApiClient((server ?? fakeApi).url)),

  async app(
    {
      page,
      previewUrl,
      server,
      fakeApi,
      feeds,
      startTime,
      language,
      fontScale,
      position,
      location,
      preferences,
      storage,
    },
    use,
  ) {
    const apiUrl = (server ?? fakeApi).url;
    const pageGuard = watchPage(page);
    await page.addInitScript(preparePreview, {
      config: { apiUrl, fontScale },
      location: { permission: position ? 'granted' : 'denied', position, ...location },
      storage: { ...(preferences && toStorageItems({ preferences })), ...storage },
    });
    await page.clock.install({ time: startTime });
    const apiGate = new ApiGate();
    await apiGate.install(page, apiUrl);

    const app = new AppDriver({
      page,
      previewUrl,
      apiUrl,
      apiGate,
      feeds,
      server,
      pageGuard,
      translate: createTranslator(language),
    });
    await app.setTime(startTime);
    await use(app);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageGuard.listProblems(), 'console errors and remote requests').toEqual([]);
  },
});

export { expect };
