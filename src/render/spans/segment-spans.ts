import type { VideoPlan, VideoSegment } from '@/pipeline/plan';
import { evaluateDrawing, getDrawingTimeMs, needsDrawing } from '@/pipeline/scene';

import { listInterpolatedFrames } from './interpolated-frames';
import {
  hasCopyableFrameRate,
  listAllFrames,
  listResampledFrames,
  needsInterpolation,
  type OutputFrame,
  repeatLongFrame,
} from './output-frames';
import type { SourceFrame } from './source-frames';

/** An encoded span ends at the first source keyframe after the minimum, or else at the maximum. */
const MIN_SPAN_MS = 910;
const MAX_SPAN_MS = 1990;
/** A shorter rest of a segment is not worth a keyframe. */
const MIN_LAST_SPAN_MS = 300;

export type EncodeReason =
  /** An effect or an overlay changes the picture. */
  | 'drawing'
  /** Slow motion needs frames that the source lacks. */
  | 'interpolation'
  /** The retimed source has too many frames, or only one. */
  | 'frameRate'
  /** The source is not in the track's format. */
  | 'format'
  /** The first frame depends on one that is not copied. */
  | 'reference';

interface SpanBase {
  segment: VideoSegment;
  /** In display order; not empty. */
  frames: OutputFrame[];
  /** Null leaves the choice to the engine. */
  idrPictureId: number | null;
}

/** The first `frames.length` packets of one group of pictures. */
export interface CopiedSpan extends SpanBase {
  reason: null;
}

export interface EncodedSpan extends SpanBase {
  reason: EncodeReason;
}

/** A part of the video track that starts with an IDR picture, and decodes by itself. */
export type Span = CopiedSpan | EncodedSpan;

/** Returns how many frames from `startIndex` on are the first packets of a group, and undrawn. */
function countCopyableFrames(
  frames: readonly OutputFrame[],
  drawnFrames: ReadonlySet<OutputFrame>,
  startIndex: number,
): number {
  const { source: keyframe } = frames[startIndex];
  const { group } = keyframe;
  if (group.idrPictureId === null || group.frames[0] !== keyframe) return 0;
  // With B-frames, only some prefixes in decode order are also prefixes in display order.
  const unmatched = new Set<SourceFrame>();
  let copyableCount = 0;
  for (const [index, decoded] of group.frames.entries()) {
    const displayed = frames.at(startIndex + index);
    if (!displayed || drawnFrames.has(displayed)) break;
    if (decoded !== displayed.source) {
      for (const source of [decoded, displayed.source]) {
        if (!unmatched.delete(source)) unmatched.add(source);
      }
    }
    if (unmatched.size === 0) copyableCount = index + 1;
  }
  return copyableCount;
}

/** These do not depend on overlays or on other segments, so that most spans outlive an edit. */
function findSpanStarts(segment: VideoSegment, frames: readonly OutputFrame[]): Set<OutputFrame> {
  let startMs = frames[0]?.timeMs;
  return new Set(
    frames.filter(({ timeMs, source }, index) => {
      const startsGroup = source.group !== frames[index - 1]?.source.group;
      const isDue = timeMs - startMs > (startsGroup ? MIN_SPAN_MS : MAX_SPAN_MS);
      if (!isDue || segment.outputEndMs - timeMs < MIN_LAST_SPAN_MS) return false;
      startMs = timeMs;
      return true;
    }),
  );
}

function divideFrames(
  segment: VideoSegment,
  frames: readonly OutputFrame[],
  getReason: (frame: OutputFrame) => EncodeReason,
  countCopiedFrames: (startIndex: number) => number = () => 0,
): Span[] {
  const spanStarts = findSpanStarts(segment, frames);
  const spans: Span[] = [];
  for (let index = 0; index < frames.length;) {
    const frame = frames[index];
    const copiedCount = countCopiedFrames(index);
    const previous = spans.at(-1);
    if (copiedCount > 0) {
      const { idrPictureId } = frame.source.group;
      const copiedFrames = frames.slice(index, index + copiedCount);
      spans.push({ segment, frames: copiedFrames, idrPictureId, reason: null });
    } else if (previous?.reason && !spanStarts.has(frame)) {
      previous.frames.push(frame);
    } else {
      spans.push({ segment, frames: [frame], idrPictureId: null, reason: getReason(frame) });
    }
    index += Math.max(1, copiedCount);
  }
  return spans;
}

export function isDrawnThroughout({ effects }: VideoPlan, { appearance }: VideoSegment): boolean {
  return needsDrawing({ timeMs: 0, appearance, effects, overlays: [] });
}

function findSegmentReason(
  plan: VideoPlan,
  segment: VideoSegment,
  sources: readonly SourceFrame[],
  hasTrackFormat: boolean,
): EncodeReason | null {
  if (needsInterpolation(segment, sources)) return 'interpolation';
  if (isDrawnThroughout(plan, segment)) return 'drawing';
  if (!hasCopyableFrameRate(segment, sources)) return 'frameRate';
  return hasTrackFormat ? null : 'format';
}

function listSplicedSpans(
  plan: VideoPlan,
  segment: VideoSegment,
  sources: readonly SourceFrame[],
): Span[] {
  const hasOverlay = ({ timeMs }: OutputFrame): boolean =>
    evaluateDrawing(plan, segment.appearance, getDrawingTimeMs(segment, timeMs)).overlays.length >
    0;
  const drawnFrames = new Set<OutputFrame>();
  const frames = listAllFrames(segment, sources).flatMap((frame, index, allFrames) => {
    // An overlay can start, move and end while the source holds one frame.
    const repeats = plan.overlays.length > 0 ? repeatLongFrame(segment, allFrames, index) : [];
    if (!repeats.some(hasOverlay)) return frame;
    repeats.forEach((repeat) => drawnFrames.add(repeat));
    return repeats;
  });
  return divideFrames(
    segment,
    frames,
    (frame) => (drawnFrames.has(frame) ? 'drawing' : 'reference'),
    (index) => countCopyableFrames(frames, drawnFrames, index),
  );
}

/** Divides `segment`, whose frames are `sources`, into spans that copy as much as they can. */
export function listSegmentSpans(
  plan: VideoPlan,
  segment: VideoSegment,
  sources: readonly SourceFrame[],
  hasTrackFormat: boolean,
): Span[] {
  const segmentReason = findSegmentReason(plan, segment, sources, hasTrackFormat);
  const spans = segmentReason ? [] : listSplicedSpans(plan, segment, sources);
  if (spans.some(({ reason }) => reason === null)) return spans;
  const reason = segmentReason ?? spans.at(0)?.reason ?? 'reference';
  const listFrames = reason === 'interpolation' ? listInterpolatedFrames : listResampledFrames;
  return divideFrames(segment, listFrames(segment, sources), () => reason);
}
