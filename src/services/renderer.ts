import type { Ref } from 'react';

import type { Edit } from '@/domain/edit';

export type TrackMode = 'copy' | 'transcode';

export interface RenderResult {
  /** Path of the finished MP4 in app storage. */
  outputUri: string;
  /** `mixed` has encoded spans between copied ones. */
  videoMode: TrackMode | 'mixed';
  audioMode: TrackMode;
  /** The frames of the video that are not copied, cached ones included. */
  encodedFrameCount: number;
}

/** The largest size to use, 9:16 in even pixels, and the bits per second. */
export interface VideoTarget {
  width: number;
  height: number;
  bitrate: number;
}

export interface VideoRenderer {
  /**
   * Renders `edit` to a new file. `onProgress` receives a non-decreasing fraction from 0 to 1.
   * With a `target`, every frame is encoded. Rejects with a `RenderError`, and leaves no file.
   */
  render(
    edit: Edit,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
    target?: VideoTarget,
  ): Promise<RenderResult>;
  /** Renders and caches the audio track, if `edit` needs one transcoded, ahead of `render`. */
  prepareAudio(edit: Edit, signal: AbortSignal): Promise<void>;
  /** Encodes and caches the missing spans of `edit`. Those that finish before an abort are kept. */
  prepareVideo(edit: Edit, signal: AbortSignal): Promise<void>;
  /** Deletes every cached file, after the running job. */
  clearCache(): Promise<void>;
}

export interface EngineViewHandle {
  postMessage(message: string): void;
}

/** Props of the view that hosts the engine page. The view fills its parent and ignores touches. */
export interface EngineViewProps {
  ref: Ref<EngineViewHandle>;
  onMessage(message: string): void;
  /** The page's process ended. The view is unusable until it is remounted. */
  onCrash(): void;
}
