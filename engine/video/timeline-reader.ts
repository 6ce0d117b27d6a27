import type { VideoSample } from 'mediabunny';

import type { SourceRange } from '@/pipeline/plan';

import type { AccessPattern } from '../bridge-files';
import { FrameReader } from './frame-reader';

/** The following segment's decoder opens this long before the join. */
const PRELOAD_MS = 600;

function getRangeKey({ fileId, sourceStartMs, sourceEndMs }: SourceRange): string {
  return `${fileId} ${sourceStartMs} ${sourceEndMs}`;
}

/** Supplies the decoded frames of a sequence of segments, with at most two decoders open. */
export class TimelineReader {
  private readonly readers = new Map<string, FrameReader>();

  constructor(private readonly access?: AccessPattern) {}

  /**
   * Returns the frame of `segment` at `sourceTimeMs`; it stays open until the next call.
   * `nextSegment` is preloaded near the end of `segment`.
   */
  getFrame(
    segment: SourceRange,
    sourceTimeMs: number,
    nextSegment?: SourceRange,
  ): Promise<VideoSample> {
    const isNearEnd = (segment.sourceEndMs - sourceTimeMs) / segment.speedFactor <= PRELOAD_MS;
    const preloadedSegment = isNearEnd ? nextSegment : undefined;
    this.closeReaders(
      (preloadedSegment ? [segment, preloadedSegment] : [segment]).map(getRangeKey),
    );

    const reader = this.openReader(segment);
    if (preloadedSegment && !this.readers.has(getRangeKey(preloadedSegment))) {
      const nextReader = this.openReader(preloadedSegment);
      // A failure here recurs in that reader's `getFrame` call, which reports it.
      void Promise.allSettled([nextReader.preload(preloadedSegment.sourceStartMs, reader)]);
    }
    return reader.getFrame(sourceTimeMs);
  }

  closeReaders(keptKeys: readonly string[] = []): void {
    for (const [key, reader] of this.readers) {
      if (keptKeys.includes(key)) continue;
      reader.close();
      this.readers.delete(key);
    }
  }

  private openReader(segment: SourceRange): FrameReader {
    const key = getRangeKey(segment);
    const reader =
      this.readers.get(key) ?? new FrameReader(segment.fileId, segment.sourceEndMs, this.access);
    this.readers.set(key, reader);
    return reader;
  }
}
