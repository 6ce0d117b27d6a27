import { CanvasSource } from 'mediabunny';

import type { RequestContext } from '@/render/bridge/rpc-peer';
import { OUTPUT_FRAME_RATE, type VideoPlan } from '@/render/plan';
import { throwIfAborted } from '@/render/render-error';

import { callApp } from '../app-bridge';
import { writeMp4Output } from '../bridge-files';
import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';
import { createCompositor } from '../compositor/compositor';
import { selectEncoderSettings } from './encoder-settings';
import { TimelineReader } from './timeline-reader';

const PROGRESS_INTERVAL_FRAME_COUNT = 10;
const DISPLAY_SIZE = { width: 360, height: 640 } as const;

function getFrameIndex(timeMs: number): number {
  return Math.round((timeMs * OUTPUT_FRAME_RATE) / 1000);
}

function getFrameTimeMs(frameIndex: number): number {
  return (frameIndex * 1000) / OUTPUT_FRAME_RATE;
}

/** Draws and encodes every output frame at a constant rate, and shows some on `displayContext`. */
export async function renderVideo(
  displayContext: CanvasContext,
  plan: VideoPlan,
  outputId: number,
  { signal, onProgress }: RequestContext,
): Promise<void> {
  const [{ width, height, encoding }, compositor] = await Promise.all([
    selectEncoderSettings(plan.height),
    createCompositor(plan),
  ]);
  // A displayed canvas would also be copied to the screen, at full size, after every frame.
  const context = createCanvasContext(width, height, { alpha: false });
  resizeCanvas(displayContext, DISPLAY_SIZE.width, DISPLAY_SIZE.height);
  const frameCount = getFrameIndex(plan.durationMs);
  const timelineReader = new TimelineReader();
  try {
    await writeMp4Output(outputId, async (output) => {
      const source = new CanvasSource(context.canvas, encoding);
      output.addVideoTrack(source, { frameRate: OUTPUT_FRAME_RATE });
      await output.start();

      for (const [clipIndex, clip] of plan.clips.entries()) {
        // A clip starts on the nearest output frame, which shows exactly its first source frame.
        const firstIndex = getFrameIndex(clip.outputStartMs);
        for (let index = firstIndex; index < getFrameIndex(clip.outputEndMs); index++) {
          const elapsedMs = getFrameTimeMs(index - firstIndex);
          const sample = await timelineReader.getFrame(clip, elapsedMs, plan.clips[clipIndex + 1]);
          throwIfAborted(signal);
          compositor.drawFrame(context, sample, clipIndex, getFrameTimeMs(index));
          if (index % PROGRESS_INTERVAL_FRAME_COUNT === 0) {
            displayContext.drawImage(context.canvas, 0, 0, DISPLAY_SIZE.width, DISPLAY_SIZE.height);
            onProgress(index / frameCount);
          }
          // Tells the Export screen that the canvas now has a picture to show.
          if (index === 0) void callApp('reportPlayback', { timeMs: 0, isPlaying: false });
          await source.add(index / OUTPUT_FRAME_RATE, 1 / OUTPUT_FRAME_RATE);
        }
      }
    });
  } finally {
    timelineReader.closeReaders();
    // iOS limits total canvas memory, and frees a canvas only when it is collected or emptied.
    resizeCanvas(context, 0, 0);
  }
}
