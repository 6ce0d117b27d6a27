import type { VideoSample } from 'mediabunny';

import { OUTPUT_FRAME_RATE, type VideoPlan } from '@/pipeline/plan';

import type { FrameCopier } from './frame-copier';
import { TimelineReader } from './timeline-reader';

const READ_AHEAD_FRAME_COUNT = 2;

/** Output frame indexes; `end` is exclusive. */
export interface FrameRange {
  start: number;
  end: number;
}

/** The decoded picture for one output frame. */
export interface SourceFrame {
  frameIndex: number;
  segmentIndex: number;
  sample: VideoSample;
  pixels: Promise<ImageData | null>;
}

export function getFrameIndex(timeMs: number): number {
  return Math.round((timeMs * OUTPUT_FRAME_RATE) / 1000);
}

export function getFrameTimeMs(frameIndex: number): number {
  return (frameIndex * 1000) / OUTPUT_FRAME_RATE;
}

/**
 * Yields the source of each frame in `range`, which stays open until the next is requested. It
 * reads ahead, so that the next frames are converted while the caller draws this one.
 */
export async function* readSourceFrames(
  { segments, durationMs }: VideoPlan,
  range: FrameRange,
  frameCopier: FrameCopier,
): AsyncGenerator<SourceFrame, void> {
  const timelineReader = new TimelineReader();
  // Ranges that are read side by side get one decoder each.
  const canPreload = range.end - range.start === getFrameIndex(durationMs);
  const queue: SourceFrame[] = [];
  try {
    for (const [segmentIndex, segment] of segments.entries()) {
      // A segment starts on the nearest output frame, which shows exactly its first source frame.
      const firstIndex = getFrameIndex(segment.outputStartMs);
      const endIndex = Math.min(range.end, getFrameIndex(segment.outputEndMs));
      const nextSegment = canPreload ? segments[segmentIndex + 1] : undefined;
      for (
        let frameIndex = Math.max(range.start, firstIndex);
        frameIndex < endIndex;
        frameIndex++
      ) {
        const elapsedMs = getFrameTimeMs(frameIndex - firstIndex);
        const decoded = await timelineReader.getFrame(segment, elapsedMs, nextSegment);
        const sample = decoded.clone();
        queue.push({ frameIndex, segmentIndex, sample, pixels: frameCopier.readPixels(sample) });
        if (queue.length <= READ_AHEAD_FRAME_COUNT) continue;
        yield queue[0];
        queue.shift()?.sample.close();
      }
    }
    yield* queue;
  } finally {
    queue.forEach(({ sample }) => sample.close());
    timelineReader.closeReaders();
    // The worker closes the frame that it holds.
    await Promise.allSettled(queue.map(({ pixels }) => pixels));
  }
}
