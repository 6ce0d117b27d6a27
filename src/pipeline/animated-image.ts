import { GifReader } from 'omggif';

import { BYTES_PER_MB } from '@/utils/units';

import { parseWebp, type WebpFrame } from './webp';

export const MAX_ANIMATION_BYTE_COUNT = 10 * BYTES_PER_MB;
/** In pixels, on either side. */
export const MAX_ANIMATION_SIZE = 2048;
export const MAX_ANIMATION_FRAME_COUNT = 300;

/** Browsers and image viewers show a frame of up to 10 ms for 100 ms, and files rely on it. */
const MAX_UNSPECIFIED_DELAY_MS = 10;
const DEFAULT_DELAY_MS = 100;
const GIF_DISPOSALS: Record<number, AnimationFrame['disposal']> = { 2: 'clear', 3: 'restore' };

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
}

export type AnimatedImage = { width: number; height: number } & (
  | { format: 'gif'; frames: AnimationFrame[]; reader: GifReader }
  | { format: 'webp'; frames: WebpFrame[] }
);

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

function parseGif(bytes: Uint8Array): AnimatedImage {
  const reader = new GifReader(bytes);
  const frames = Array.from({ length: reader.numFrames() }, (_, index): AnimationFrame => {
    const { x, y, width, height, delay, disposal } = reader.frameInfo(index);
    const timing = { delayMs: delay * 10, disposal: GIF_DISPOSALS[disposal] ?? 'keep' };
    return { x, y, width, height, ...timing, isBlended: true };
  });
  return { format: 'gif', width: reader.width, height: reader.height, frames, reader };
}

function parseContainer(bytes: Uint8Array): AnimatedImage {
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  const isGif = signature.startsWith('GIF8');
  if (!isGif && !(signature.startsWith('RIFF') && signature.endsWith('WEBP'))) {
    throw new AnimationError('format', 'The file has no GIF or WebP signature');
  }
  try {
    return isGif ? parseGif(bytes) : { format: 'webp', ...parseWebp(bytes) };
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
  const isInsideImage = ({ x, y, width, height }: AnimationFrame): boolean =>
    width * height > 0 && x + width <= image.width && y + height <= image.height;
  if (image.frames.length === 0 || !image.frames.every(isInsideImage)) {
    throw new AnimationError(
      'damaged',
      `frames (${image.frames.length}) must not be empty, and must lie within ${image.width}x${image.height}`,
    );
  }
  requireAtMost('size', Math.max(image.width, image.height), MAX_ANIMATION_SIZE);
  requireAtMost('frameCount', image.frames.length, MAX_ANIMATION_FRAME_COUNT);
  return image;
}

/** Returns the time within one loop at which each frame ends. */
export function getFrameEndTimesMs({ frames }: AnimatedImage): number[] {
  let endMs = 0;
  return frames.map(
    ({ delayMs }) => (endMs += delayMs > MAX_UNSPECIFIED_DELAY_MS ? delayMs : DEFAULT_DELAY_MS),
  );
}
