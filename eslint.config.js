const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf-test.tsx', 'test/**', 'e2e/**'];

/** A layer imports only from the layers that follow it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'sync',
  'documents',
  'services',
  'domain',
  'catalog',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [
    ...LAYERS.slice(index + 1).map((allowedLayer) => `./${allowedLayer}`),
    ...(['domain', 'catalog'].includes(layer) ? [] : ['./config', './i18n', './theme']),
    ...(['screens', 'hooks'].includes(layer) ? ['./components', './navigation/routes.ts'] : []),
  ],
}));

const componentZone = {
  target: './src/components',
  from: ['navigation', 'screens', 'hooks', 'store', 'sync'].map((layer) => `./src/${layer}`),
};

const SHIPPED_FILES = ['./src', './App.tsx', './index.ts'];
const devZone = { target: SHIPPED_FILES, from: './dev' };
const testZone = { target: SHIPPED_FILES, from: './test' };

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig(
  globalIgnores(['dist', 'server', '.expo', 'playwright-report', 'src/sync/apiTypes.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, componentZone, devZone, testZone] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, componentZone, devZone] }],
    },
  },
  {
    files: ['src/domain/**', 'src/catalog/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
);
