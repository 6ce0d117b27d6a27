const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/jest/**'];
const UI_LAYERS = ['./src/app', './src/features', './src/components', './src/hooks'];

/** Imports run one way: app -> features -> store, render -> service interfaces -> domain. */
const IMPORT_ZONES = [
  { target: ['./src', './engine', './index.tsx'], from: ['./dev', './e2e', './benchmarks'] },
  { target: './src', from: './engine' },
  { target: [...UI_LAYERS, './src/store', './src/render', './dev'], from: './src/services/device' },
  { target: './src/features', from: './src/app' },
  { target: ['./src/components', './src/hooks'], from: ['./src/app', './src/features'] },
  { target: ['./src/store', './src/render', './src/utils'], from: UI_LAYERS },
  { target: './src/render', from: './src/store' },
  { target: './src/services', from: [...UI_LAYERS, './src/store'] },
  { target: './src/domain', from: './src', except: ['./domain'] },
  {
    target: './engine',
    from: './src',
    except: [
      './domain',
      './render/plan.ts',
      './render/read-ahead.ts',
      './render/render-error.ts',
      './render/run-tasks.ts',
      './render/bridge/protocol.ts',
      './render/bridge/rpc-peer.ts',
    ],
  },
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
  { rules: { 'no-empty': 'error' } },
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
