import { type CanvasContext, createCanvasContext, releaseCanvas } from './canvas';
import type { Raster } from './raster';
import type { Size } from '../effects/geometry';

/** A lower priority is evicted first. From `canvas` up, a scene cannot be drawn without the entry. */
const PRIORITIES = { animationRaster: 0, stillRaster: 1, mergedRaster: 2, canvas: 3, artwork: 4 };

type ResourceType = keyof typeof PRIORITIES;
export type RasterType = Exclude<ResourceType, 'canvas' | 'artwork'>;
/** Rasters by frame index, which the caller adds as it draws them. */
export type RasterFrames = Map<number, Raster>;

interface Resource<Value> {
  value: Value;
  dispose(): void;
}

interface Entry extends Resource<unknown> {
  byteCount: number;
  priority: number;
  lastSceneIndex: number;
}

function getByteCount({ width, height }: Size): number {
  return 4 * width * height;
}

/**
 * Holds all of a compositor's memory within `maxByteCount`. An entry that the current or previous
 * scene used yields only to a higher priority: with LRU alone, scenes that need more than the limit
 * would evict every entry just before its next use.
 */
export class ResourceCache {
  private readonly entries = new Map<string, Entry>();
  private byteCount = 0;
  private sceneIndex = 0;

  constructor(private readonly maxByteCount: number) {}

  startScene(): void {
    this.sceneIndex++;
  }

  /** Returns an opaque context with undefined content. */
  getScratchContext(purpose: string, size: Size): CanvasContext {
    return this.getContext(`scratch ${purpose}`, size, () =>
      createCanvasContext(size.width, size.height, { alpha: false }),
    );
  }

  /** Returns a context that keeps its content. A new one is transparent until `initialize` runs. */
  getLayerContext(
    name: string,
    size: Size,
    initialize?: (context: CanvasContext) => void,
  ): CanvasContext {
    return this.getContext(`layer ${name}`, size, () => {
      const context = createCanvasContext(size.width, size.height);
      initialize?.(context);
      return context;
    });
  }

  /** Reserves `frameCount` canvases of `size`. Returns null if they do not fit. */
  reserveRaster(
    key: string,
    type: RasterType,
    size: Size,
    frameCount: number,
  ): RasterFrames | null {
    const byteCount = getByteCount(size) * frameCount;
    if (!this.entries.has(key) && byteCount > this.getAvailableByteCount(type)) return null;
    return this.getResource(key, type, byteCount, () => {
      const frames: RasterFrames = new Map();
      return {
        value: frames,
        dispose: () => frames.forEach(({ context }) => releaseCanvas(context)),
      };
    });
  }

  /** Counts an artwork that the caller holds until `onEvict` is called, and marks it as used. */
  retainArtwork(key: string, byteCount: number, onEvict: () => void): void {
    this.getResource(key, 'artwork', byteCount, () => ({ value: null, dispose: onEvict }));
  }

  dispose(): void {
    this.entries.forEach((entry, key) => this.evictEntry(key, entry));
  }

  private getContext(name: string, size: Size, createContext: () => CanvasContext): CanvasContext {
    const key = `${name} ${size.width}x${size.height}`;
    return this.getResource(key, 'canvas', getByteCount(size), () => {
      const context = createContext();
      return { value: context, dispose: () => releaseCanvas(context) };
    });
  }

  private getResource<Value>(
    key: string,
    type: ResourceType,
    byteCount: number,
    createResource: () => Resource<Value>,
  ): Value {
    let entry = this.entries.get(key);
    if (!entry) {
      for (const evictable of this.listEvictable(type)) {
        if (this.byteCount + byteCount <= this.maxByteCount) break;
        this.evictEntry(...evictable);
      }
      entry = { ...createResource(), byteCount, priority: PRIORITIES[type], lastSceneIndex: 0 };
      this.entries.set(key, entry);
      this.byteCount += byteCount;
    }
    entry.lastSceneIndex = this.sceneIndex;
    return entry.value as Value;
  }

  /** Returns the entries that a new one of `type` can replace, in order of eviction. */
  private listEvictable(type: ResourceType): [string, Entry][] {
    const isInUse = (entry: Entry): boolean => entry.lastSceneIndex >= this.sceneIndex - 1;
    const minKeptPriority = Math.min(PRIORITIES[type], PRIORITIES.canvas);
    return [...this.entries]
      .filter(([, entry]) => !isInUse(entry) || entry.priority < minKeptPriority)
      .sort(
        ([, first], [, second]) =>
          Number(isInUse(first)) - Number(isInUse(second)) ||
          first.priority - second.priority ||
          first.lastSceneIndex - second.lastSceneIndex,
      );
  }

  private getAvailableByteCount(type: ResourceType): number {
    return this.listEvictable(type).reduce(
      (sum, [, entry]) => sum + entry.byteCount,
      this.maxByteCount - this.byteCount,
    );
  }

  private evictEntry(key: string, entry: Entry): void {
    this.entries.delete(key);
    this.byteCount -= entry.byteCount;
    entry.dispose();
  }
}
