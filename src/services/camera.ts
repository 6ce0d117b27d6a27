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
  /** `facing` and `isMuted` must not change while the view is mounted. */
  facing: CameraFacing;
  isMuted: boolean;
  /** Stabilisation delays and crops the recorded frames, unlike those of the live picture. */
  allowsStabilization: boolean;
  isTorchOn: boolean;
  /** Approximate magnification, from 1. */
  zoomFactor: number;
  /** Called at least once per mount, and not necessarily on return from the background. */
  onReady(): void;
  onError(): void;
}

export interface CachedRecording {
  cacheUri: string;
  /** Unix time. Android may report the last write instead, rounded down to a second. */
  createdAtMs: number;
}

/** Plays a sound beside the camera, and leaves the audio session active afterwards. */
export interface SoundPlayer {
  /** Resolves once playback can start at `positionMs`. It may never settle for a damaged file. */
  seekToPosition(positionMs: number): Promise<void>;
  /** `rate` is from 0.25 to 2, and keeps the pitch. */
  startPlayback(rate: number): void;
  pausePlayback(): void;
  getPositionMs(): number;
  /** Ends playback. No method may be called afterwards. */
  dispose(): void;
}

export interface AudioSessionOptions {
  isMuted: boolean;
  /** Monotonic time at which the last video player was released. */
  playbackEndMs: number;
}

export interface Camera {
  getPermissions(): Promise<CameraPermissions>;
  requestPermissions(): Promise<CameraPermissions>;
  /** Sets the audio session that the next mount of `Preview` needs. */
  prepareAudioSession(options: AudioSessionOptions): Promise<void>;
  /** `source` is a URI or a bundled asset's module. */
  createSoundPlayer(source: string | number, options: { isLooping: boolean }): SoundPlayer;
  /** Returns the recordings that were never moved to app storage, oldest first. */
  listCachedRecordings(): Promise<CachedRecording[]>;
  /** The live picture. It fills its parent and mirrors the front camera. */
  Preview: ComponentType<CameraPreviewProps>;
}
