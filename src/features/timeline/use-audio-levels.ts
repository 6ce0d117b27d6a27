import type { TimeRange } from '@/domain/edit';
import { LEVEL_INTERVAL_MS, MAX_AUDIO_LEVEL } from '@/pipeline/audio-analysis';
import { type AudioSource, readAudioLevels } from '@/render/analyze-audio';
import { type Services, useServices } from '@/services/services';
import { memoizeByIdentity } from '@/utils/memoize';

import { DemandCache, type Urgency, useDemand } from './demand-cache';

/** Levels are cached in blocks of source time, so that a cut or a trim decodes nothing again. */
const BLOCK_DURATION_MS = 10_000;
const BLOCK_LEVEL_COUNT = BLOCK_DURATION_MS / LEVEL_INTERVAL_MS;
const MAX_BLOCK_COUNT = 500;
const BATCH_BLOCK_COUNT = 6;

/** A range in source time. */
export interface AudioRange extends TimeRange, Urgency {
  source: AudioSource;
}

interface Block extends Urgency {
  source: AudioSource;
  blockIndex: number;
}

function getBlockKey({ source, blockIndex }: Block): string {
  const name = typeof source === 'string' ? source : `${source.fileUri} (${source.timeOrigin})`;
  return `audio levels ${blockIndex} of ${name}`;
}

const getLevelCache = memoizeByIdentity(
  (services: Services) =>
    new DemandCache<Block, Uint8Array>({
      maxEntryCount: MAX_BLOCK_COUNT,
      getKey: getBlockKey,
      loadBatch: (missing) =>
        missing.slice(0, BATCH_BLOCK_COUNT).map((block) => {
          const startMs = block.blockIndex * BLOCK_DURATION_MS;
          const range = { startMs, endMs: startMs + BLOCK_DURATION_MS };
          return [block, readAudioLevels(services, block.source, range)];
        }),
    }),
);

function listBlocks({ source, startMs, endMs, isOffScreen }: AudioRange): Block[] {
  const firstIndex = Math.floor(startMs / BLOCK_DURATION_MS);
  const length = Math.ceil(endMs / BLOCK_DURATION_MS) - firstIndex;
  return Array.from({ length }, (_, index) => ({
    source,
    isOffScreen,
    blockIndex: firstIndex + index,
  }));
}

/**
 * Has the screen's engine measure `ranges`, in order. Returns a function that gives the highest
 * level of any range, from 0 to 1; 0 until it is measured.
 */
export function useAudioLevels(ranges: readonly AudioRange[]): (range: AudioRange) => number {
  const entries = useDemand(getLevelCache(useServices()), ranges.flatMap(listBlocks));
  return (range) => {
    let maxLevel = 0;
    for (const block of listBlocks(range)) {
      const levels = entries.get(getBlockKey(block))?.value ?? [];
      const offset = block.blockIndex * BLOCK_LEVEL_COUNT;
      const start = Math.max(0, Math.floor(range.startMs / LEVEL_INTERVAL_MS) - offset);
      const end = Math.min(levels.length, range.endMs / LEVEL_INTERVAL_MS - offset);
      for (let index = start; index < end; index++) maxLevel = Math.max(maxLevel, levels[index]);
    }
    return maxLevel / MAX_AUDIO_LEVEL;
  };
}
