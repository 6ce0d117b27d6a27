import { EngineClient } from '@/render/bridge/engine-client';
import { createVideoRenderer } from '@/render/video-renderer';
import type { Services } from '@/services/services';

import { fakeBundledAssets } from './fake-bundled-assets';
import { createFakeCamera, GRANTED } from './fake-camera';
import { createFakeEngineView } from './fake-engine';
import { createMemoryFileStorage, type MemoryFileStorage } from './memory-file-storage';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './memory-key-value-store';

const JPEG_MARKERS = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface FakeServices extends Services {
  keyValueStore: MemoryKeyValueStore;
  fileStorage: MemoryFileStorage;
}

let idCount = 0;

function createId(): string {
  return `id-${++idCount}`;
}

/** In-memory services with the real renderer, which can copy tracks but not transcode them. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const { fileStorage = createMemoryFileStorage(), bundledAssets = fakeBundledAssets } = overrides;
  const { engineClient = new EngineClient(fileStorage, bundledAssets) } = overrides;
  const createJpeg = (): string => fileStorage.addCachedFile(`${createId()}.jpg`, JPEG_MARKERS);
  const services: Omit<FakeServices, 'videoRenderer'> = {
    keyValueStore: createMemoryKeyValueStore(),
    fileStorage,
    bundledAssets,
    camera: createFakeCamera(fileStorage),
    mediaPicker: {
      pickVideos: async () => [],
      pickImage: async () => null,
      pickDocument: async () => null,
    },
    thumbnailExtractor: {
      extractFrames: async (_, timesMs) => timesMs.map(createJpeg),
      scaleImage: async () => createJpeg(),
    },
    photoLibrary: {
      getPermission: async () => GRANTED,
      requestPermission: async () => GRANTED,
      saveVideo: async () => undefined,
    },
    shareSheet: { isAvailable: async () => true, shareVideo: async () => undefined },
    systemSettings: { openSettings: async () => undefined },
    haptics: { playPattern: () => undefined },
    wakeLock: { acquireLock: () => () => undefined },
    EngineView: createFakeEngineView(),
    engineClient,
    createId,
    ...overrides,
  };
  return { videoRenderer: createVideoRenderer(services), ...services };
}
