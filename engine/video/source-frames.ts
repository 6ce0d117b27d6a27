import type { VideoSample } from 'mediabunny';

import type { VideoPlan } from '@/pipeline/plan';
import { evaluateScene, getFrameIndex, type Scene } from '@/pipeline/scene';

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
  scene: Scene;
  sample: VideoSample;
  pixels: Promise<ImageData | null>;
}

/**
 * Yields the source of each frame in `range`, which stays open until the next is requested. It
 * reads ahead, so that the next frames are converted while the caller draws this one.
 */
export async function* readSourceFrames(
  plan: VideoPlan,
  range: FrameRange,
  frameCopier: FrameCopier,
): AsyncGenerator<SourceFrame, void> {
  const { segments, durationMs } = plan;
  const timelineReader = new TimelineReader();
  // Ranges that are read side by side get one decoder each.
  const canPreload = range.end - range.start === getFrameIndex(durationMs);
  const queue: SourceFrame[] = [];
  try {
    for (let frameIndex = range.start; frameIndex < range.end; frameIndex++) {
      const scene = evaluateScene(plan, frameIndex);
      const { segmentIndex, sourceTimeMs } = scene;
      const nextSegment = canPreload ? segments[segmentIndex + 1] : undefined;
      const decoded = await timelineReader.getFrame(
        segments[segmentIndex],
        sourceTimeMs,
        nextSegment,
      );
      const sample = decoded.clone();
      queue.push({ scene, sample, pixels: frameCopier.readPixels(sample) });
      if (queue.length <= READ_AHEAD_FRAME_COUNT) continue;
      yield queue[0];
      queue.shift()?.sample.close();
    }
    yield* queue;
  } finally {
    queue.forEach(({ sample }) => sample.close());
    timelineReader.closeReaders();
    // The worker closes the frame that it holds.
    await Promise.allSettled(queue.map(({ pixels }) => pixels));
  }
}
