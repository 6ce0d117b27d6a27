import type { Segment, TrimEdge, TrimRange } from '@/domain/edit';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';

import type { FrameBoundaryReader } from './frame-boundaries';
import {
  type Direction,
  getLeadingEdge,
  moveTrim,
  OPPOSITE_EDGES,
  snapTrim,
  stepTrim,
  type TrimmedSource,
  type TrimTarget,
} from './trim-range';

/** A dragged range, a step of one frame, or a typed time. */
export type TrimChange = { target: TrimTarget } & (
  { range: TrimRange } | { direction: Direction } | { timeMs: number }
);

/** Returns the project's segments, followed by its pending ones. */
export function listAllSegments(store: RecordStore, projectId: string): Segment[] {
  const { segments, pendingSegments } = getProjectOrDefault(store, projectId).edit;
  return [...segments, ...pendingSegments];
}

export function isPending(store: RecordStore, projectId: string, segmentId: string): boolean {
  const { pendingSegments } = getProjectOrDefault(store, projectId).edit;
  return pendingSegments.some(({ id }) => id === segmentId);
}

/** Returns the range that `change` asks for, before it is aligned to a frame. */
function getRequestedRange(current: TrimmedSource, change: TrimChange): TrimRange {
  if ('timeMs' in change) return moveTrim(current, change.target, change.timeMs);
  return 'range' in change ? change.range : current;
}

/** The project limit stops the moved edge, unless its time was typed or both edges have moved. */
function getClampedEdge(current: TrimRange, range: TrimRange, change: TrimChange): TrimEdge {
  const edge = getLeadingEdge(change.target);
  const oppositeEdge = OPPOSITE_EDGES[edge];
  return 'timeMs' in change || range[oppositeEdge] !== current[oppositeEdge] ? oppositeEdge : edge;
}

/** Applies `change`, aligned to a frame of the source. The file is only read. */
export async function trimSegment(
  boundaryReader: FrameBoundaryReader,
  store: RecordStore,
  projectId: string,
  segmentId: string,
  change: TrimChange,
): Promise<void> {
  const current = listAllSegments(store, projectId).find(({ id }) => id === segmentId);
  if (!current) return;
  const source = { ...current, ...getRequestedRange(current, change) };
  const boundariesMs = await boundaryReader
    .listBoundariesMs(source.fileUri, source[getLeadingEdge(change.target)], source.timeOrigin)
    .catch((error: unknown) => {
      logError(`Reading frame times of ${source.fileUri}`, error);
      return [];
    });
  const range =
    'direction' in change
      ? stepTrim(source, change.target, change.direction, boundariesMs)
      : snapTrim(source, change.target, boundariesMs);
  dispatchCommand(store, projectId, {
    type: isPending(store, projectId, segmentId) ? 'trimPendingSegment' : 'trimSegmentAndJoin',
    segmentId,
    range,
    clampedEdge: getClampedEdge(current, range, change),
  });
}
