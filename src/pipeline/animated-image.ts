import { BYTES_PER_MB } from '@/utils/units';

import { parseGif } from './gif';
import { parseWebp } from './webp';

export const MAX_ANIMATION_BYTE_COUNT = 10 * BYTES_PER_MB;
/** In pixels, on either side. */
export const MAX_ANIMATION_SIZE = 2048;
export const MAX_ANIMATION_FRAME_COUNT = 300;
/** For the imported files of one video: their sizes, and one decoded frame for each overlay. */
export const MAX_TOTAL_ANIMATION_BYTE_COUNT = 100 * BYTES_PER_MB;

/** Browsers and image viewers show a frame of up to 10 ms for 100 ms, and files rely on it. */
const MAX_UNSPECIFIED_DELAY_MS = 10;
const DEFAULT_DELAY_MS = 100;

export interface AnimationFrame {
  x: number;
  y: number;
  width: number;
  height: number;
  delayMs: number;
  /** What happens to the frame's rectangle before the next frame is drawn. */
  disposal: 'keep' | 'clear' | 'restore';
  /** False when the frame's transparent pixels replace the pixels below. */
  isBlended: boolean;
  /** Returns the rectangle as a still image file: its top `rowCount` rows, if it can be cut. */
  createStill(rowCount: number): Blob;
}

export interface AnimatedImage {
  width: number;
  height: number;
  /** At least one. */
  frames: AnimationFrame[];
}

export type AnimationErrorCode = 'format' | 'damaged' | 'byteCount' | 'size' | 'frameCount';

export class AnimationError extends Error {
  constructor(
    readonly code: AnimationErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'AnimationError';
  }
}

function parseContainer(bytes: Uint8Array): AnimatedImage {
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  const isGif = signature.startsWith('GIF8');
  if (!isGif && !(signature.startsWith('RIFF') && signature.endsWith('WEBP'))) {
    throw new AnimationError('format', 'The file has no GIF or WebP signature');
  }
  try {
    return isGif ? parseGif(bytes) : parseWebp(bytes);
  } catch (error) {
    throw new AnimationError('damaged', String(error));
  }
}

function requireAtMost(code: AnimationErrorCode, value: number, limit: number): void {
  if (value > limit) throw new AnimationError(code, `${code} (${value}) must be at most ${limit}`);
}

/** Refuses an oversized file before it is read. */
export function checkAnimationByteCount(byteCount: number): void {
  requireAtMost('byteCount', byteCount, MAX_ANIMATION_BYTE_COUNT);
}

/** Reads the structure of a GIF or WebP file, and decodes no pixel. Throws an `AnimationError`. */
export function parseAnimatedImage(bytes: Uint8Array): AnimatedImage {
  const image = parseContainer(bytes);
  requireAtMost('frameCount', image.frames.length, MAX_ANIMATION_FRAME_COUNT);
  for (const { width, height } of [image, ...image.frames]) {
    requireAtMost('size', Math.max(width, height), MAX_ANIMATION_SIZE);
  }
  return image;
}

/** Returns the time within one loop at which each frame ends. */
export function getFrameEndTimesMs({ frames }: AnimatedImage): number[] {
  let endMs = 0;
  return frames.map(
    ({ delayMs }) => (endMs += delayMs > MAX_UNSPECIFIED_DELAY_MS ? delayMs : DEFAULT_DELAY_MS),
  );
}
