import type { VideoSample } from 'mediabunny';

import type { ClipTiming } from '@/render/plan';

import { FrameReader } from './frame-reader';

/** The following clip's decoder opens this long before the join. */
const PRELOAD_MS = 600;

function getRangeKey({ fileId, sourceStartMs, sourceEndMs }: ClipTiming): string {
  return `${fileId} ${sourceStartMs} ${sourceEndMs}`;
}

/** Supplies the decoded frames of a sequence of clips, with at most two decoders open. */
export class TimelineReader {
  private readonly readers = new Map<string, FrameReader>();

  /**
   * Returns the frame shown `elapsedMs` of output time into `clip`; it stays open until the next
   * call. `nextClip` is preloaded near the end of `clip`.
   */
  getFrame(clip: ClipTiming, elapsedMs: number, nextClip?: ClipTiming): Promise<VideoSample> {
    const isNearEnd = clip.outputEndMs - clip.outputStartMs - elapsedMs <= PRELOAD_MS;
    const preloadedClip = isNearEnd ? nextClip : undefined;
    this.closeReaders((preloadedClip ? [clip, preloadedClip] : [clip]).map(getRangeKey));

    const sourceTimeMs = clip.sourceStartMs + elapsedMs * clip.speedFactor;
    const frame = this.openReader(clip, sourceTimeMs).getFrame(sourceTimeMs);
    if (preloadedClip) this.openReader(preloadedClip, preloadedClip.sourceStartMs);
    return frame;
  }

  closeReaders(keptKeys: readonly string[] = []): void {
    for (const [key, reader] of this.readers) {
      if (keptKeys.includes(key)) continue;
      reader.close();
      this.readers.delete(key);
    }
  }

  private openReader(clip: ClipTiming, startMs: number): FrameReader {
    const key = getRangeKey(clip);
    const reader = this.readers.get(key) ?? new FrameReader(clip.fileId, startMs, clip.sourceEndMs);
    this.readers.set(key, reader);
    return reader;
  }
}
