import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { nativeVideoModule } from './native-video';

globalThis.expo.modules.ExpoVideo = nativeVideoModule;

// The preset installs Expo's UTF-8-only TextDecoder, which `src/polyfills.ts` replaces on phones.
Object.assign(globalThis, { TextDecoder });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
