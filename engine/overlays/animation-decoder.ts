import type { AnimatedImage, AnimationFrame } from '@/pipeline/animated-image';

import { callApp } from '../app-bridge';
import type { CanvasContext } from '../compositor/canvas';
import type { ResourceCache } from '../compositor/resource-cache';
import { createRect, type Rect } from '../effects/geometry';

/** A jump to a late frame of a large file decodes for many seconds. */
const ACTIVITY_INTERVAL_MS = 500;

/** Returns the top `rowCount` rows of the frame's rectangle, or null if they are damaged. */
async function decodeRows(frame: AnimationFrame, rowCount: number): Promise<ImageBitmap | null> {
  if (rowCount === 0) return null;
  try {
    return await createImageBitmap(frame.createStill(rowCount));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'InvalidStateError') return null;
    throw error;
  }
}

/** Chromium refuses all of a damaged image, so a binary search finds the rows that are whole. */
async function countIntactRows(frame: AnimationFrame): Promise<number> {
  let [intactCount, damagedCount] = [0, frame.height];
  while (damagedCount - intactCount > 1) {
    const rowCount = (intactCount + damagedCount) >> 1;
    const patch = await decodeRows(frame, rowCount);
    patch?.close();
    if (patch) intactCount = rowCount;
    else damagedCount = rowCount;
  }
  return intactCount;
}

function clearRect(context: CanvasContext, { x, y, width, height }: Rect): void {
  context.clearRect(x, y, width, height);
}

/**
 * Composes the frames of a GIF or WebP file on demand, at full resolution, on one canvas for each
 * reader. The browser decodes the pixels, one still image per frame, since iOS has no `ImageDecoder`.
 */
export class AnimationDecoder {
  private readonly bounds: Rect;
  private readonly frames: AnimationFrame[];
  /** The last frame composed on each reader's canvas. A `restore` frame is not drawn there. */
  private readonly composedIndexes = new WeakMap<CanvasContext, number>();

  constructor(
    image: AnimatedImage,
    private readonly cache: ResourceCache,
  ) {
    this.bounds = createRect(image);
    this.frames = [...image.frames];
  }

  /** Rejects if no row of the first frame can be decoded. */
  async checkFirstFrame(): Promise<void> {
    const patch = await this.decodePatch(0);
    if (!patch) throw new Error('The first frame cannot be decoded');
    patch.close();
  }

  /** Returns frame `index`, until the next call. A later frame for the same `readerId` is fastest. */
  async decodeFrame(index: number, readerId: string): Promise<CanvasContext> {
    const context = this.cache.getLayerContext(`animation ${readerId}`, this.bounds);
    const keyframeIndex = this.findKeyframeIndex(index);
    const composedIndex = this.composedIndexes.get(context) ?? -1;
    const canContinue = keyframeIndex <= composedIndex && composedIndex <= index;
    this.composedIndexes.delete(context);
    let reportedAtMs = performance.now();
    for (let next = canContinue ? composedIndex + 1 : keyframeIndex; next <= index; next++) {
      const previous = this.frames[next - 1];
      if (next === keyframeIndex) clearRect(context, this.bounds);
      else if (previous.disposal === 'clear') clearRect(context, previous);
      if (this.frames[next].disposal !== 'restore') await this.drawPatch(context, next);
      if (performance.now() - reportedAtMs < ACTIVITY_INTERVAL_MS) continue;
      await callApp('reportActivity', {});
      reportedAtMs = performance.now();
    }
    // A keyframe that turned out to be damaged depends on the frames before it.
    if (this.findKeyframeIndex(index) !== keyframeIndex) return this.decodeFrame(index, readerId);
    this.composedIndexes.set(context, index);
    if (this.frames[index].disposal !== 'restore') return context;

    const copy = this.cache.getLayerContext('animation copy', this.bounds);
    clearRect(copy, this.bounds);
    copy.drawImage(context.canvas, 0, 0);
    await this.drawPatch(copy, index);
    return copy;
  }

  /** Returns the last frame up to `index` from which composing can start on an empty canvas. */
  private findKeyframeIndex(index: number): number {
    const isFullSize = ({ x, y, width, height }: Rect): boolean =>
      x === 0 && y === 0 && width >= this.bounds.width && height >= this.bounds.height;
    for (let candidate = index; candidate > 0; candidate--) {
      const [previous, frame] = [this.frames[candidate - 1], this.frames[candidate]];
      if (isFullSize(previous) && previous.disposal === 'clear') return candidate;
      if (isFullSize(frame) && !frame.isBlended && frame.disposal !== 'restore') return candidate;
    }
    return 0;
  }

  /** Shortens a damaged frame to its intact rows, below which the previous picture stays. */
  private async decodePatch(index: number): Promise<ImageBitmap | null> {
    const frame = this.frames[index];
    const patch = await decodeRows(frame, frame.height);
    if (patch) return patch;
    const height = await countIntactRows(frame);
    this.frames[index] = { ...frame, height };
    return decodeRows(frame, height);
  }

  private async drawPatch(context: CanvasContext, index: number): Promise<void> {
    const patch = await this.decodePatch(index);
    if (!patch) return;
    const frame = this.frames[index];
    if (!frame.isBlended) clearRect(context, frame);
    context.drawImage(patch, frame.x, frame.y);
    patch.close();
  }
}
