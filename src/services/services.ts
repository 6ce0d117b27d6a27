import { type ComponentType, createContext, use } from 'react';

import type { EngineClient } from '@/render/bridge/engine-client';

import type { BundledAssets } from './bundled-assets';
import type { Camera } from './camera';
import type { MediaPicker, ThumbnailExtractor } from './media';
import type { EngineViewProps, VideoRenderer } from './renderer';
import type { FileStorage, KeyValueStore } from './storage';
import type { Haptics, PhotoLibrary, ShareSheet, SystemSettings, WakeLock } from './system';

/** Everything through which screens reach the device. The entry point supplies it. */
export interface Services {
  keyValueStore: KeyValueStore;
  fileStorage: FileStorage;
  bundledAssets: BundledAssets;
  camera: Camera;
  mediaPicker: MediaPicker;
  thumbnailExtractor: ThumbnailExtractor;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  haptics: Haptics;
  wakeLock: WakeLock;
  EngineView: ComponentType<EngineViewProps>;
  engineClient: EngineClient;
  videoRenderer: VideoRenderer;
  /** Returns a UUID. */
  createId(): string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
