import type { Overlay, TimeRange } from '@/domain/edit';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { Project } from '@/domain/records';
import type { OverlayEditing } from '@/features/editor/use-overlay-editing';
import type { PreviewPlayback } from '@/features/editor/use-preview-playback';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import type { CommandPreview } from '@/features/preview/use-command-preview';
import { dispatchCommand } from '@/store/edit-actions';
import type { RecordStore } from '@/store/record-store';

import { clampToFrames, type RangeEdge, type RangeLimits } from './range-snapping';
import { listSegmentRanges, type SegmentRange } from './segment-ranges';
import { createTrimCommand, extendSegmentRange } from './segment-trim';
import { type Lane, OVERLAY_LANE, SEGMENT_LANE } from './timeline-metrics';

const MIN_OVERLAY_DURATION_MS = 100;

/** The selected segment or overlay, as its two handles see it. Times are output times. */
export interface EditableRange extends RangeLimits {
  kind: 'segment' | 'overlay';
  /** Read by screen readers. */
  name: string;
  lane: Lane;
  range: TimeRange;
  /** A time at which a frame and a whole second start. */
  originMs: number;
  /** The cuts that attract a handle. */
  snapTimesMs: number[];
  beginDrag?(edge: RangeEdge): void;
  /** A worklet that shows the frame at `edge` of `range`. */
  previewRange(edge: RangeEdge, range: TimeRange): void;
  /** Stores `range` as one step, and moves the playhead to its `edge`. */
  commitRange(edge: RangeEdge, range: TimeRange): void;
}

export function createOverlayRange(
  overlay: Overlay,
  { edit }: Project,
  { durationMs, scrubToTime, seekToTime }: PreviewPlayback,
  { liveOverlays, commitChanges }: OverlayEditing,
): EditableRange {
  const { id, startMs, endMs } = overlay;
  return {
    kind: 'overlay',
    name: describeOverlay(overlay),
    lane: OVERLAY_LANE,
    range: { startMs, endMs },
    bounds: { startMs: 0, endMs: durationMs },
    minLengthMs: MIN_OVERLAY_DURATION_MS,
    originMs: 0,
    snapTimesMs: [0, ...listSegmentRanges(edit.segments).map((range) => range.endMs)],
    previewRange: (edge, range) => {
      'worklet';
      liveOverlays.set({ ...liveOverlays.get(), [id]: { ...liveOverlays.get()[id], ...range } });
      scrubToTime(clampToFrames(range, range[edge]));
    },
    commitRange: (edge, range) => {
      commitChanges(id, range);
      seekToTime(clampToFrames(range, range[edge]));
    },
  };
}

/** During a drag the preview has the segment at its full length, so each move is only a seek. */
export function createTrimRange(
  selected: SegmentRange,
  { id: projectId, edit }: Project,
  { durationMs, scrubToTime, seekToTime }: PreviewPlayback,
  store: RecordStore,
  previewCommand: CommandPreview,
): EditableRange {
  const { segment, index, startMs, endMs } = selected;
  const extended = {
    startMs: extendSegmentRange(selected, 'startMs', durationMs),
    endMs: extendSegmentRange(selected, 'endMs', durationMs),
  };
  const bounds = { startMs: extended.startMs.startMs, endMs: extended.endMs.endMs };
  const originMs = startMs - segment.trimStartMs / segment.speed;
  return {
    kind: 'segment',
    name: `clip ${index + 1}`,
    lane: SEGMENT_LANE,
    range: { startMs, endMs },
    bounds,
    minLengthMs: MIN_SEGMENT_DURATION_MS,
    originMs,
    // The neighbours move with a handle, so the cuts that it can reach are those in its own file.
    snapTimesMs: edit.segments
      .filter(({ fileUri }) => fileUri === segment.fileUri)
      .flatMap(({ trimStartMs, trimEndMs }) => [trimStartMs, trimEndMs])
      .map((sourceMs) => originMs + sourceMs / segment.speed),
    beginDrag: (edge) =>
      previewCommand(createTrimCommand(extended[edge].segment, edge, extended[edge])),
    previewRange: (edge, range) => {
      'worklet';
      const shiftMs = edge === 'startMs' ? startMs - bounds.startMs : 0;
      const previewed = { startMs: range.startMs + shiftMs, endMs: range.endMs + shiftMs };
      scrubToTime(clampToFrames(previewed, previewed[edge]));
    },
    commitRange: (edge, range) => {
      const stored = { startMs, endMs: startMs + range.endMs - range.startMs };
      const command = createTrimCommand(extended[edge].segment, edge, range);
      if (stored.endMs !== endMs) dispatchCommand(store, projectId, command);
      seekToTime(clampToFrames(stored, stored[edge]));
    },
  };
}
