import { randomUUID } from 'expo-crypto';

import { EngineClient } from '@/render/bridge/engine-client';
import { createVideoRenderer } from '@/render/video-renderer';
import type { Services } from '@/services/services';
import type { FileStorage, KeyValueStore } from '@/services/storage';
import { displayNotice } from '@/store/notice-store';
import { BYTES_PER_MB } from '@/utils/units';

import { browserBundledAssets } from './bundled-assets';
import { createBrowserCamera } from './camera/browser-camera';
import type { DevOptions } from './dev-options';
import { createBrowserPhotoLibrary, createBrowserShareSheet } from './downloads';
import { EngineFrame } from './engine-frame';
import { browserMediaPicker } from './media-picker';
import { createOpfsFileStorage } from './opfs-file-storage';
import { createBrowserThumbnailExtractor } from './thumbnail-extractor';
import { createFakeRenderer } from '../fakes/fake-renderer';

function createLocalKeyValueStore({ storage }: DevOptions): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    async setItem(key, value) {
      if (storage === 'failing') throw new Error(`Simulated write failure for key ${key}`);
      localStorage.setItem(key, value);
    },
    removeItem: async (key) => localStorage.removeItem(key),
    listKeys: async () => Object.keys(localStorage),
  };
}

function createFileStorage({ freeSpaceMb }: DevOptions): FileStorage {
  const fileStorage = createOpfsFileStorage();
  if (freeSpaceMb === undefined) return fileStorage;
  return { ...fileStorage, getFreeByteCount: async () => freeSpaceMb * BYTES_PER_MB };
}

export function createBrowserServices(options: DevOptions): Services {
  const fileStorage = createFileStorage(options);
  const engineClient = new EngineClient(fileStorage, browserBundledAssets);
  const services: Omit<Services, 'videoRenderer'> = {
    keyValueStore: createLocalKeyValueStore(options),
    fileStorage,
    bundledAssets: browserBundledAssets,
    camera: createBrowserCamera(options.camera),
    mediaPicker: browserMediaPicker,
    thumbnailExtractor: createBrowserThumbnailExtractor(fileStorage),
    photoLibrary: createBrowserPhotoLibrary(fileStorage, options.photoLibrary),
    shareSheet: createBrowserShareSheet(fileStorage, options.sharing),
    systemSettings: {
      openSettings: async () => displayNotice('On a phone, this opens Takelet’s system settings.'),
    },
    haptics: { playPattern: () => undefined },
    wakeLock: { acquireLock: () => () => undefined },
    EngineView: EngineFrame,
    engineClient,
    createId: randomUUID,
  };
  return {
    ...services,
    videoRenderer: options.renderer
      ? createFakeRenderer(fileStorage, { failureCount: options.renderer === 'failing' ? 1 : 0 })
      : createVideoRenderer(services),
  };
}
