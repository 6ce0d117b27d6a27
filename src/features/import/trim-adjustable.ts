import type { ViewProps } from 'react-native';

import type { Segment } from '@/domain/edit';
import { getTimeAdjustableProps } from '@/features/timeline/time-adjustable';
import { FRAME_DURATION_MS } from '@/features/timeline/timeline-metrics';

import { formatFrameTime } from './import-messages';
import { getLeadingEdge, moveTrim, type TrimTarget } from './trim-range';
import type { SegmentActions } from './use-segment-selection';

/** The number of jumps that cross the whole source. */
const JUMP_COUNT = 20;

/** Returns the props with which a screen reader announces and moves `target`. */
export function getTrimAdjustableProps(
  label: string,
  segment: Segment,
  target: TrimTarget,
  { commitTrim }: SegmentActions,
): ViewProps {
  const timeMs = segment[getLeadingEdge(target)];
  const jumpMs = segment.sourceDurationMs / JUMP_COUNT;
  const moveTarget = (deltaMs: number): void =>
    void commitTrim(segment.id, { target, range: moveTrim(segment, target, timeMs + deltaMs) });
  return {
    ...getTimeAdjustableProps({
      label,
      timeMs,
      durationMs: segment.sourceDurationMs,
      // A step of one frame follows the source's frame rate, not the output's.
      onAdjust: (stepMs) =>
        Math.abs(stepMs) === FRAME_DURATION_MS
          ? void commitTrim(segment.id, { target, direction: stepMs < 0 ? -1 : 1 })
          : moveTarget(stepMs),
      extraActions: [
        { name: 'jumpForward', label: 'Jump forward', onPerform: () => moveTarget(jumpMs) },
        { name: 'jumpBack', label: 'Jump back', onPerform: () => moveTarget(-jumpMs) },
      ],
    }),
    'aria-valuetext': formatFrameTime(timeMs),
  };
}
