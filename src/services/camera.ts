import type { ComponentType, Ref } from 'react';

import type { CameraFacing } from '@/domain/edit';

import type { PermissionState } from './system';

export interface CameraPermissions {
  camera: PermissionState;
  microphone: PermissionState;
}

export interface CameraHandle {
  /** Resolves with the file's cache URI once the recording ends. It may never settle. */
  startRecording(maxDurationSeconds: number): Promise<string | null>;
  /** Has no effect when the camera has not started writing yet. */
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  isTorchOn: boolean;
  /** Approximate magnification, from 1. */
  zoomFactor: number;
  /** Called at least once per mount, and not necessarily after `facing` changes. */
  onReady(): void;
  onError(): void;
}

export interface CachedRecording {
  cacheUri: string;
  /** Unix time. Android may report the last write instead, rounded down to a second. */
  createdAtMs: number;
}

export interface Camera {
  getPermissions(): Promise<CameraPermissions>;
  requestPermissions(): Promise<CameraPermissions>;
  /** Restores the recording audio session. Call it after players are released, before mounting. */
  prepareAudioSession(): Promise<void>;
  /** Returns the recordings that were never moved to app storage, oldest first. */
  listCachedRecordings(): Promise<CachedRecording[]>;
  /** The live picture. It fills its parent and mirrors the front camera. */
  Preview: ComponentType<CameraPreviewProps>;
}
