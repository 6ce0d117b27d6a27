import type { VideoSample } from 'mediabunny';

import type { Appearance } from '@/domain/edit';

import { createCanvasContext } from '../compositor/canvas';

/** Of 255. Effects cannot be told apart on a darker picture. */
const MIN_BRIGHTNESS = 40;
const SEARCH_DISTANCES_MS = [250, 500, 1000, 2000, 4000, 8000, 16_000, 32_000];
const GRID_SIZE = 16;

/** A decoded frame, with the appearance of its segment. */
export interface SourceFrame {
  sample: VideoSample;
  appearance: Appearance;
}

/** Returns the mean of each pixel's strongest channel, so that a saturated blue counts as bright. */
function measureBrightness(sample: VideoSample): number {
  const context = createCanvasContext(GRID_SIZE, GRID_SIZE);
  sample.draw(context, 0, 0, GRID_SIZE, GRID_SIZE);
  const { data } = context.getImageData(0, 0, GRID_SIZE, GRID_SIZE);
  let sum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    sum += Math.max(data[offset], data[offset + 1], data[offset + 2]);
  }
  return sum / GRID_SIZE ** 2;
}

/**
 * Returns the frame at `timeMs` if it is bright, or else the first bright one at growing distances,
 * or else the brightest of those. The caller closes the result; this closes the other frames.
 */
export async function findBrightFrame(
  timeMs: number,
  durationMs: number,
  readFrame: (timeMs: number) => Promise<SourceFrame>,
): Promise<SourceFrame> {
  const candidateTimesMs = SEARCH_DISTANCES_MS.flatMap((distanceMs) => [
    Math.min(timeMs + distanceMs, durationMs),
    Math.max(timeMs - distanceMs, 0),
  ]).filter((candidateMs) => candidateMs !== timeMs);
  let bestFrame = await readFrame(timeMs);
  try {
    let maxBrightness = measureBrightness(bestFrame.sample);
    for (const candidateMs of new Set(candidateTimesMs)) {
      if (maxBrightness >= MIN_BRIGHTNESS) break;
      let frame = await readFrame(candidateMs);
      const brightness = measureBrightness(frame.sample);
      if (brightness > maxBrightness) [bestFrame, frame] = [frame, bestFrame];
      maxBrightness = Math.max(maxBrightness, brightness);
      frame.sample.close();
    }
    return bestFrame;
  } catch (error) {
    bestFrame.sample.close();
    throw error;
  }
}
