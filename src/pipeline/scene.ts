import type { Appearance, EffectSelection } from '@/domain/edit';
import { isOverlayVisible } from '@/domain/overlay-rules';

import { OUTPUT_FRAME_RATE, type OverlayPlan, type VideoPlan } from './plan';
/** All that determines one output frame. */
export interface Scene {
  frameIndex: number;
  /** Output time. */
  timeMs: number;
  /** Index in the plan's `segments`. */
  segmentIndex: number;
  fileId: string;
  /** On the file's own clock. */
  sourceTimeMs: number;
  appearance: Appearance;
  effects: EffectSelection;
  /** Only those that are visible, lowest first. */
  overlays: OverlayPlan[];
}

/** Returns the index of the output frame that starts nearest to `timeMs`. */
export function getFrameIndex(timeMs: number): number {
  return Math.round((timeMs * OUTPUT_FRAME_RATE) / 1000);
}

export function getFrameTimeMs(frameIndex: number): number {
  return (frameIndex * 1000) / OUTPUT_FRAME_RATE;
}

/** Describes the frame `requestedIndex`, or the last one after the end, for preview and export. */
export function evaluateScene(plan: VideoPlan, requestedIndex: number): Scene {
  const frameIndex = Math.min(requestedIndex, getFrameIndex(plan.durationMs) - 1);
  const timeMs = getFrameTimeMs(frameIndex);
  const segmentIndex = plan.segments.findIndex(
    ({ outputEndMs }) => frameIndex < getFrameIndex(outputEndMs),
  );
  const { fileId, sourceStartMs, outputStartMs, speedFactor, appearance } =
    plan.segments[segmentIndex];
  // A segment starts on the nearest output frame, which shows exactly its first source frame.
  const elapsedMs = getFrameTimeMs(frameIndex - getFrameIndex(outputStartMs));
  return {
    frameIndex,
    timeMs,
    segmentIndex,
    fileId,
    sourceTimeMs: sourceStartMs + elapsedMs * speedFactor,
    appearance,
    effects: plan.effects,
    overlays: plan.overlays.filter((overlay) => isOverlayVisible(overlay, timeMs)),
  };
}
