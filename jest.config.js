/** Packages that ship untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@exodus/bytes',
  '@noble/hashes',
  'p-map',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/engine', '<rootDir>/dev'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/dev/jest/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      // Its CommonJS build, which needs no transpilation.
      '^mediabunny$': require.resolve('mediabunny'),
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // With a cold cache, the first test that renders the app also waits for its transpilation.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // Every test runs under the iOS preset. A `*.platform.test` file also runs under Android's.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.platform.test.{ts,tsx}']),
  ],
};
