import { OUTPUT_FRAME_RATE, type VideoPlan } from '@/pipeline/plan';
import { evaluateScene, getFrameIndex, getFrameTimeMs, type Scene } from '@/pipeline/scene';

/** A frame's start time can arrive rounded to whole milliseconds. */
const ROUNDING_ERROR_MS = 0.5;

export function getContainingFrameIndex(timeMs: number): number {
  return Math.floor(((timeMs + ROUNDING_ERROR_MS) * OUTPUT_FRAME_RATE) / 1000);
}

/**
 * Returns the frame at a playhead. A join can lie within a frame, so a time inside one shows the
 * nearest frame of the segment under the playhead.
 */
export function findScene(plan: VideoPlan, timeMs: number): Scene {
  const frameIndex = getContainingFrameIndex(timeMs);
  const { outputStartMs, outputEndMs } =
    plan.segments.findLast((segment) => segment.outputStartMs <= timeMs) ?? plan.segments[0];
  const isFrameStart = timeMs - getFrameTimeMs(frameIndex) <= ROUNDING_ERROR_MS;
  const lastIndex = isFrameStart ? frameIndex : getFrameIndex(outputEndMs) - 1;
  return evaluateScene(
    plan,
    Math.max(getFrameIndex(outputStartMs), Math.min(frameIndex, lastIndex)),
  );
}
