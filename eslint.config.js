const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_SOURCE = ['index.ts', '{app,components,constants,hooks,lib,types}/**/*.{ts,tsx}'];

/** From the top layer to the bottom. A layer may import only from itself and the layers below. */
const LAYERS = [
  ['dev', 'test'],
  ['index.ts'],
  ['app'],
  ['components'],
  ['hooks'],
  ['lib/store', 'lib/forms', 'lib/charts', 'lib/haptics.ts'],
  ['lib/services', 'lib/i18n'],
  ['lib/db', 'constants'],
  ['lib/core', 'types'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['app', 'components', 'hooks'], from: 'lib/db', message: 'Use the store.' },
  {
    target: ['app', 'components', 'hooks', 'lib/store'],
    from: ['lib/services/device', 'lib/services/remote'],
    message: 'Only an entry point imports a service implementation.',
  },
];

// Node and Chromium have these, so no test would notice that the phones' engine does not.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'It is not available on Hermes.' }));

const RESTRICTED_IMPORTS = [
  ...['lucide-react-native', 'date-fns', 'date-fns-tz'].map((name) => ({
    name,
    message: 'Import a subpath: the index bundles the whole package.',
  })),
  { name: 'zod', message: 'Import zod/v3: the index bundles every locale and slows the launch.' },
  { name: 'expo/fetch', message: 'Use the HTTP client.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'lib/db/migrations/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: APP_SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
    },
  },
  { files: ['lib/services/remote/http-client.ts'], rules: { 'no-restricted-globals': 'off' } },
  {
    files: ['lib/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: [
            { regex: '^@?(react|expo|drizzle|redux)', message: 'The core is pure TypeScript.' },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.config.js', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
