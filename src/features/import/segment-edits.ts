import type { Segment } from '@/domain/records';
import { fitSegment, getRemainingCaptureMs, sumEffectiveMs } from '@/domain/timeline';
import type { Services } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { editProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { updateSegmentThumbnail } from '@/store/thumbnail-actions';
import { logError } from '@/utils/log-error';

import { listFrameBoundariesMs } from './frame-boundaries';
import { describeClamp } from './import-messages';
import {
  type Direction,
  getLeadingEdge,
  snapTrim,
  stepTrim,
  type TrimEdge,
  type TrimRange,
  type TrimTarget,
} from './trim-range';

/** A new range, or one frame's step of one edge. */
export type TrimChange =
  { target: TrimTarget; range: TrimRange } | { target: TrimEdge; direction: Direction };

function findSegment(store: RecordStore, segmentId: string): Segment | undefined {
  return store.getState().segments.find(({ id }) => id === segmentId);
}

/** Stores `range`. If it passes the project limit, the edge that the user moved is clamped. */
function storeTrim(
  store: RecordStore,
  segmentId: string,
  target: TrimTarget,
  range: TrimRange,
): void {
  const current = findSegment(store, segmentId);
  if (!current) return;
  const otherDurationMs = sumEffectiveMs(
    store
      .getState()
      .segments.filter(({ id, projectId }) => projectId === current.projectId && id !== segmentId),
  );
  const minStartMs = range.trimEndMs - getRemainingCaptureMs(otherDurationMs, current.speed);
  const trimStartMs = Math.max(range.trimStartMs, target === 'trimStartMs' ? minStartMs : 0);
  const { segment } = fitSegment(
    { ...current, ...range, trimStartMs, unclampedTrimEndMs: null },
    otherDurationMs,
  );
  if (!segment) return;

  if (range.trimStartMs < minStartMs) displayNotice(describeClamp(segment));
  if (trimStartMs === current.trimStartMs && segment.trimEndMs === current.trimEndMs) return;
  void editProject(store, segment.projectId, ({ segments }) => ({
    segments: segments.map((other) => (other.id === segmentId ? segment : other)),
  }));
}

/** Applies `change`, aligned to a frame of the source. The file is only read. */
export async function trimSegment(
  services: Services,
  store: RecordStore,
  segmentId: string,
  change: TrimChange,
): Promise<void> {
  const current = findSegment(store, segmentId);
  if (!current) return;
  const isStep = 'direction' in change;
  const source = isStep ? current : { ...current, ...change.range };
  const boundariesMs = await listFrameBoundariesMs(
    services.fileStorage,
    source.fileUri,
    source[getLeadingEdge(change.target)],
  ).catch((error: unknown) => {
    logError(`Reading frame times of ${source.fileUri}`, error);
    return [];
  });
  const range = isStep
    ? stepTrim(source, change.target, change.direction, boundariesMs)
    : snapTrim(source, change.target, boundariesMs);
  storeTrim(store, segmentId, change.target, range);
  if (!isStep && range.trimStartMs !== current.trimStartMs) {
    void updateSegmentThumbnail(services, store, segmentId);
  }
}

/** Swaps a segment with its neighbour in `direction`. */
export function moveSegment(
  store: RecordStore,
  { id, projectId }: Segment,
  direction: Direction,
): Promise<boolean> {
  return editProject(store, projectId, ({ segments }) => {
    const index = segments.findIndex((segment) => segment.id === id);
    if (!segments[index] || !segments[index + direction]) return {};
    const reordered = [...segments];
    reordered[index] = segments[index + direction];
    reordered[index + direction] = segments[index];
    return { segments: reordered };
  });
}

export function removeSegment(store: RecordStore, { id, projectId }: Segment): Promise<boolean> {
  return editProject(store, projectId, ({ segments }) => ({
    segments: segments.filter((segment) => segment.id !== id),
  }));
}
