import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const APPEARANCES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  large: { colorScheme: 'light', fontScale: 2, viewport: { width: 320, height: 640 } },
};

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: '../support/globalSetup.js',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: ['fr', 'en'].flatMap((language) =>
    Object.entries(APPEARANCES).map(([name, options]) => ({
      name: `${language}-${name}`,
      use: { language, ...options },
    })),
  ),
});
