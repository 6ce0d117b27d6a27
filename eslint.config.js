const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/jest/**'];
const UI_LAYERS = ['./src/app', './src/features', './src/components', './src/hooks'];

/** Imports run one way: app, features, store and render, services, pipeline, domain, utils. */
const IMPORT_ZONES = [
  { target: ['./src', './engine', './index.tsx'], from: ['./dev', './e2e', './benchmarks'] },
  { target: './src', from: './engine' },
  { target: [...UI_LAYERS, './src/store', './src/render', './dev'], from: './src/services/device' },
  { target: './src/features', from: './src/app' },
  { target: ['./src/components', './src/hooks'], from: ['./src/app', './src/features'] },
  { target: ['./src/store', './src/render'], from: UI_LAYERS },
  { target: './src/render', from: './src/store' },
  { target: './src/services', from: [...UI_LAYERS, './src/store'] },
  {
    target: ['./src/pipeline', './engine'],
    from: './src',
    except: ['./pipeline', './domain', './utils'],
  },
  { target: './src/domain', from: './src', except: ['./domain', './utils'] },
  { target: './src/utils', from: './src', except: ['./utils'] },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.cache/',
      'ios/',
      'android/',
      'src/generated/',
      'test-results/',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [
            // A native mock must be installed before the package that uses it is loaded.
            { pattern: '@dev/jest/native-*', group: 'builtin', position: 'before' },
            { pattern: '@/**', group: 'internal' },
            { pattern: '@dev/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'crypto', 'Buffer'],
        '__DEV__',
      ],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
]);
