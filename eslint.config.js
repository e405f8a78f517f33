const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const JEST_FILES = ['**/__tests__/**', '**/*.test.js'];

const iconIndex = {
  name: 'lucide-react-native',
  message: "Import each icon by its own path ('lucide-react-native/icons/bus'): the index bundles every icon.",
};
const nativeAdapters = {
  regex: '^\\.{1,2}/(.+/)?native(/|$)',
  message: 'Only index.js imports src/native/. Read the adapter from usePlatform().',
};
const developmentCode = {
  regex: '^\\.{1,2}/(.+/)?(dev|e2e|bench)(/|$)',
  message: 'Shipped code must not import dev/, e2e/ or bench/.',
};
const WEB_CHECK_MESSAGE = 'Shipped code has no web branch. Hand a stand-in to the app in dev/preview instead.';

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: [iconIndex], patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'server/',
    'test-results/',
    'dev/preview/public/',
    'src/services/api.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' }, rules: restrictImports() },
  {
    files: ['index.js', 'src/**'],
    ignores: JEST_FILES,
    rules: {
      ...restrictImports(developmentCode),
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        { selector: ":matches(BinaryExpression, SwitchCase) > Literal[value='web']", message: WEB_CHECK_MESSAGE },
        {
          selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          message: WEB_CHECK_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**', ...JEST_FILES],
    rules: restrictImports(developmentCode, nativeAdapters),
  },
  {
    files: ['**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: WEB_CHECK_MESSAGE }] },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', ...JEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/testing/**', ...JEST_FILES], languageOptions: { globals: globals.jest } },
  // This benchmark installs minotor from its own package.json, which `npm ci` does not read.
  { files: ['bench/minotor/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^minotor'] }] } },
  // Playwright fixtures receive a callback named `use`, and declare "no dependency" with an empty pattern.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
