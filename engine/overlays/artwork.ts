import { FULL_HD_SIZE } from '@/render/plan';

import type { CanvasContext } from '../compositor/canvas';

/** Artwork is measured and drawn in pixels of this frame, whatever the size of the canvas. */
export const REFERENCE_SIZE = FULL_HD_SIZE;

export interface Size {
  width: number;
  height: number;
}

/** The different pictures that an artwork shows. */
export interface FrameSequence {
  count: number;
  getIndex(elapsedMs: number): number;
}

export const SINGLE_FRAME: FrameSequence = { count: 1, getIndex: () => 0 };

/** The content of an overlay at scale 1, without its position, rotation and time range. */
export interface Artwork extends Size {
  /** Null when the picture changes continuously. */
  frames: FrameSequence | null;
  /** Draws with the top left corner at the origin. The caller restores the state of `context`. */
  drawContent(context: CanvasContext, elapsedMs: number): void;
}

/** Scales `size` so that its longer side is `length`. */
export function fitSize({ width, height }: Size, length: number): Size {
  const scale = length / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

/** Returns `size` times `scale`, in whole pixels and at least one. */
export function scalePixelSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
