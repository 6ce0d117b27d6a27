import { insertAtIndex, patchById, removeById } from '@/utils/collections';

import { changeTimeline, type CommandNotice, type CommandResult } from './command-result';
import type { Edit, Segment } from './edit';
import { SEGMENT_COMMANDS, setTrimRange } from './segment-commands';
import { fitSegment, sumEffectiveMs } from './timeline';

type Handler<Parameters> = (edit: Edit, parameters: Parameters) => CommandResult;

function setPendingSegments(edit: Edit, pendingSegments: readonly Segment[]): CommandResult {
  return { edit: { ...edit, pendingSegments }, notices: [] };
}

/** Appends to the timeline, in order, each pending segment whose whole range fits the limit. */
function joinFittingSegments(result: CommandResult): CommandResult {
  if ('rejection' in result) return result;
  const { edit, notices } = result;
  const segments = [...edit.segments];
  const pendingSegments: Segment[] = [];
  for (const segment of edit.pendingSegments) {
    const isFitting = fitSegment(segment, sumEffectiveMs(segments)).outcome === 'fitted';
    (isFitting ? segments : pendingSegments).push(segment);
  }
  if (segments.length === edit.segments.length) return result;
  return changeTimeline({ ...edit, pendingSegments }, { segments }, notices);
}

function createJoiningHandler<Parameters>(handler: Handler<Parameters>): Handler<Parameters> {
  return (edit, parameters) => joinFittingSegments(handler(edit, parameters));
}

/** Appends `segment`, clamped to the remaining time. Without any, it becomes pending. */
const importSegment: Handler<{ segment: Segment }> = (edit, { segment }) => {
  const result = SEGMENT_COMMANDS.addSegment(edit, { segment });
  const pendingSegment = 'rejection' in result && fitSegment(segment, 0).segment;
  if (!pendingSegment) return result;
  return setPendingSegments(edit, [...edit.pendingSegments, pendingSegment]);
};

/** The range of a pending segment is limited to what would fit an empty project. */
const trimPendingSegment: typeof SEGMENT_COMMANDS.trimSegment = (
  edit,
  { segmentId, range, clampedEdge },
) => {
  const current = edit.pendingSegments.find(({ id }) => id === segmentId);
  if (!current) return { rejection: 'notFound' };
  const { outcome, segment } = fitSegment(setTrimRange(current, range), 0, clampedEdge);
  if (!segment) return { rejection: outcome };
  return {
    ...setPendingSegments(edit, patchById(edit.pendingSegments, segmentId, segment)),
    notices: outcome === 'clamped' ? [{ type: 'segmentClamped', segment }] : [],
  };
};

const movePendingSegment: typeof SEGMENT_COMMANDS.moveSegment = (edit, { segmentId, index }) => {
  const segment = edit.pendingSegments.find(({ id }) => id === segmentId);
  if (!segment) return { rejection: 'notFound' };
  const others = removeById(edit.pendingSegments, segmentId);
  return setPendingSegments(edit, insertAtIndex(others, segment, index));
};

const clearPendingSegments: Handler<object> = (edit) => {
  const segments = edit.pendingSegments;
  if (segments.length === 0) return { rejection: 'notFound' };
  return { ...setPendingSegments(edit, []), notices: [{ type: 'segmentsOmitted', segments }] };
};

/** Only the Import screen dispatches the commands that move pending segments into the timeline. */
export const PENDING_SEGMENT_COMMANDS = {
  importSegment,
  trimSegmentAndJoin: createJoiningHandler(SEGMENT_COMMANDS.trimSegment),
  removeSegmentAndJoin: createJoiningHandler(SEGMENT_COMMANDS.removeSegment),
  trimPendingSegment: createJoiningHandler(trimPendingSegment),
  movePendingSegment,
  removePendingSegment: (edit: Edit, { segmentId }: { segmentId: string }): CommandResult =>
    setPendingSegments(edit, removeById(edit.pendingSegments, segmentId)),
  clearPendingSegments,
  joinPendingSegments: createJoiningHandler<object>((edit) => ({ edit, notices: [] })),
};

function intersectById(segments: readonly Segment[], others: readonly Segment[]): Segment[] {
  return segments.filter((segment) => others.some(({ id }) => id === segment.id));
}

/**
 * Reports the segments that moved between the pending list and the timeline. It compares edits,
 * because a consecutive trim applies to an earlier edit than the one that the user sees.
 */
export function listPendingNotices(previous: Edit, next: Edit): CommandNotice[] {
  const notices = [
    { type: 'segmentsJoined', segments: intersectById(next.segments, previous.pendingSegments) },
    { type: 'segmentsDeferred', segments: intersectById(next.pendingSegments, previous.segments) },
  ] as const;
  return notices.filter(({ segments }) => segments.length > 0);
}
