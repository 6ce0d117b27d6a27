import type { Appearance, EffectSelection } from '@/domain/edit';
import { isOverlayVisible } from '@/domain/overlay-rules';
import { DEFAULT_APPEARANCE, EMPTY_EDIT } from '@/domain/record-factories';

import {
  isDefaultAppearance,
  OUTPUT_FRAME_RATE,
  type OverlayPlan,
  type SegmentTiming,
  type VideoPlan,
} from './plan';

/** All that determines one output frame, apart from its source picture. */
export interface Drawing {
  /** Output time. */
  timeMs: number;
  appearance: Appearance;
  effects: EffectSelection;
  /** Only those that are visible, lowest first. */
  overlays: OverlayPlan[];
}

/** All that determines one output frame. */
export interface Scene extends Drawing {
  frameIndex: number;
  /** Index in the plan's `segments`. */
  segmentIndex: number;
  fileId: string;
  /** On the file's own clock. */
  sourceTimeMs: number;
}

export const EMPTY_DRAWING: Drawing = {
  timeMs: 0,
  appearance: DEFAULT_APPEARANCE,
  effects: EMPTY_EDIT.effects,
  overlays: [],
};

/** Returns the index of the output frame that starts nearest to `timeMs`. */
export function getFrameIndex(timeMs: number): number {
  return Math.round((timeMs * OUTPUT_FRAME_RATE) / 1000);
}

export function getFrameTimeMs(frameIndex: number): number {
  return (frameIndex * 1000) / OUTPUT_FRAME_RATE;
}

/** A segment starts on the nearest output frame, which shows exactly its first source frame. */
export function getSourceTimeMs(segment: SegmentTiming, frameIndex: number): number {
  const elapsedMs = getFrameTimeMs(frameIndex - getFrameIndex(segment.outputStartMs));
  return segment.sourceStartMs + elapsedMs * segment.speedFactor;
}

/** A frame that starts just before its segment has that segment's overlays, not the previous one's. */
export function getDrawingTimeMs(segment: SegmentTiming, frameTimeMs: number): number {
  return Math.max(segment.outputStartMs, frameTimeMs);
}

export function evaluateDrawing(
  { effects, overlays }: Pick<VideoPlan, 'effects' | 'overlays'>,
  appearance: Appearance,
  timeMs: number,
): Drawing {
  const visibleOverlays = overlays.filter((overlay) => isOverlayVisible(overlay, timeMs));
  return { timeMs, appearance, effects, overlays: visibleOverlays };
}

/** Returns whether the overlay's picture depends on the time since its start. */
export function isMovingOverlay({ kind }: Pick<OverlayPlan, 'kind'>): boolean {
  return kind !== 'text' && kind !== 'sticker' && kind !== 'emoji';
}

/** Returns whether `drawing` can change a 9:16 picture. */
export function needsDrawing({ appearance, effects, overlays }: Drawing): boolean {
  return (
    overlays.length > 0 ||
    !isDefaultAppearance(appearance) ||
    Object.values(effects).some((id) => id !== null && id !== 'none')
  );
}

/** Describes the frame `requestedIndex` of the 30 fps grid, or the last one after the end. */
export function evaluateScene(plan: VideoPlan, requestedIndex: number): Scene {
  const frameIndex = Math.min(requestedIndex, getFrameIndex(plan.durationMs) - 1);
  const segmentIndex = plan.segments.findIndex(
    ({ outputEndMs }) => frameIndex < getFrameIndex(outputEndMs),
  );
  const segment = plan.segments[segmentIndex];
  const timeMs = getDrawingTimeMs(segment, getFrameTimeMs(frameIndex));
  return {
    ...evaluateDrawing(plan, segment.appearance, timeMs),
    frameIndex,
    segmentIndex,
    fileId: segment.fileId,
    sourceTimeMs: getSourceTimeMs(segment, frameIndex),
  };
}
