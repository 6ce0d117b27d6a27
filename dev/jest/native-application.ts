// Import this file before expo-constants and expo-crypto are loaded.
globalThis.expo.modules.ExponentConstants = {
  executionEnvironment: 'bare',
  manifest: { scheme: 'takelet' },
};

// jest-expo prefers a package's own mock of its native module, and this one returns no UUID.
jest.mock('expo-crypto/build/ExpoCrypto', () => jest.requireActual('node:crypto'));
