import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: '../support/globalSetup.js',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: ['fr', 'en'].flatMap((language) => [
    // Arranging a scene costs more than capturing it, so both colour schemes share one page.
    {
      name: language,
      use: { language },
      metadata: { colorSchemeByVariant: { [`${language}-light`]: 'light', [`${language}-dark`]: 'dark' } },
    },
    {
      name: `${language}-large`,
      use: { language, fontScale: 2, viewport: { width: 320, height: 640 } },
      metadata: { colorSchemeByVariant: { [`${language}-large`]: 'light' } },
    },
  ]),
});
