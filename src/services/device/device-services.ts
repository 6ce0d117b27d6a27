import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { EngineClient } from '@/render/bridge/engine-client';
import { createVideoRenderer } from '@/render/video-renderer';

import type { Services } from '../services';
import { deviceBundledAssets } from './bundled-assets';
import { deviceCamera } from './camera';
import { DIRECT_ROOT_URI, EngineWebView } from './engine-web-view';
import { deviceHaptics, deviceWakeLock } from './feedback';
import { deviceFileStorage } from './file-storage';
import { createDeviceKeyValueStore } from './key-value-store';
import { deviceMediaPicker } from './media-picker';
import { devicePhotoLibrary } from './photo-library';
import { deviceShareSheet } from './share-sheet';
import { deviceThumbnailExtractor } from './thumbnail-extractor';

export function createDeviceServices(): Services {
  const engineClient = new EngineClient(deviceFileStorage, deviceBundledAssets, DIRECT_ROOT_URI);
  const services: Omit<Services, 'videoRenderer'> = {
    keyValueStore: createDeviceKeyValueStore(randomUUID),
    fileStorage: deviceFileStorage,
    bundledAssets: deviceBundledAssets,
    camera: deviceCamera,
    mediaPicker: deviceMediaPicker,
    thumbnailExtractor: deviceThumbnailExtractor,
    photoLibrary: devicePhotoLibrary,
    shareSheet: deviceShareSheet,
    systemSettings: { openSettings: () => Linking.openSettings() },
    haptics: deviceHaptics,
    wakeLock: deviceWakeLock,
    EngineView: EngineWebView,
    engineClient,
    createId: randomUUID,
  };
  return { ...services, videoRenderer: createVideoRenderer(services) };
}
