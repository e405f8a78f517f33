const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@maplibre',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** Code that does not depend on the operating system is tested with one preset. */
const PLATFORM_INDEPENDENT_PATTERNS = ['<rootDir>/dev/', '<rootDir>/src/(locales|services|store|utils)/'];

function createProject(platformName, testPathIgnorePatterns = []) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platformName}/jest-preset`);
  return {
    ...preset,
    displayName: platformName,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.js', `**/__tests__/**/*.test.${platformName}.js`],
    testPathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The icons' React Native build is `.mjs`, and that of axios needs an XMLHttpRequest, which Jest lacks.
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // Phones load these sources; the handlers of the CommonJS builds are not worklets.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
    transform: { ...preset.transform, '\\.pmtiles$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/dev/testing/mockNativeViews.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/checkEachTest.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android', PLATFORM_INDEPENDENT_PATTERNS)],
  testTimeout: 60_000,
};
