import type { Segment } from '@/domain/edit';

export interface PickedFile {
  /** The caller owns this copy, and moves or deletes it. */
  cacheUri: string;
  name: string;
  byteCount: number | null;
}

/** System pickers. Cancelling gives an empty array or null. */
export interface MediaPicker {
  /** Returns library videos in the order picked. */
  pickVideos(): Promise<PickedFile[]>;
  pickImage(): Promise<PickedFile | null>;
  pickDocument(mimeTypes: readonly string[]): Promise<PickedFile | null>;
}

/** Produces image files in the cache, which the caller moves or deletes. Sizes are in pixels. */
export interface ThumbnailExtractor {
  /**
   * Returns a JPEG's cache URI per entry of `timesMs`, each at most `maxSize` on its longer side.
   * The times count from `timeOrigin`, like trim points; the default is `playback`.
   */
  extractFrames(
    videoPath: string,
    timesMs: readonly number[],
    maxSize: number,
    timeOrigin?: Segment['timeOrigin'],
  ): Promise<string[]>;
  /** Returns the cache URI of a PNG copy with alpha, at most `maxSize` on its longer side. */
  scaleImage(cacheUri: string, maxSize: number): Promise<string>;
}
