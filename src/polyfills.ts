import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder lacks UTF-16, which mediabunny needs for the tags of audio files.
Object.assign(globalThis, { TextDecoder });
