import { FULL_HD_SIZE } from '@/pipeline/plan';

import type { CanvasContext } from '../compositor/canvas';
import type { Size } from '../effects/geometry';

/** Artwork is measured and drawn in pixels of this frame, whatever the size of the canvas. */
export const REFERENCE_SIZE = FULL_HD_SIZE;

/** The different pictures that an artwork shows. */
export interface FrameSequence {
  /** The elapsed time at which each is first shown. */
  startTimesMs: readonly number[];
  getIndex(elapsedMs: number): number;
}

export const SINGLE_FRAME: FrameSequence = { startTimesMs: [0], getIndex: () => 0 };

/** The content of an overlay at scale 1, without its position, rotation and time range. */
export interface Artwork extends Size {
  /** Null when the picture changes continuously. */
  frames: FrameSequence | null;
  /** The size of the file that it keeps in memory. */
  fileByteCount?: number;
  /**
   * Draws with the top left corner at the origin. The caller restores the state of `context`.
   * Overlays with equal content share an artwork, and `overlayId` distinguishes them.
   */
  drawContent(context: CanvasContext, elapsedMs: number, overlayId: string): void | Promise<void>;
}
