import type { TrimEdge, TrimRange } from '@/domain/edit';
import type { Services } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';

import { listFrameBoundariesMs } from './frame-boundaries';
import { type Direction, getLeadingEdge, snapTrim, stepTrim, type TrimTarget } from './trim-range';

/** A new range, or one frame's step of one edge. */
export type TrimChange =
  { target: TrimTarget; range: TrimRange } | { target: TrimEdge; direction: Direction };

/** Applies `change`, aligned to a frame of the source. The file is only read. */
export async function trimSegment(
  services: Services,
  store: RecordStore,
  projectId: string,
  segmentId: string,
  change: TrimChange,
): Promise<void> {
  const current = getProjectOrDefault(store, projectId).edit.segments.find(
    ({ id }) => id === segmentId,
  );
  if (!current) return;
  const isStep = 'direction' in change;
  const source = isStep ? current : { ...current, ...change.range };
  const boundariesMs = await listFrameBoundariesMs(
    services.fileStorage,
    source.fileUri,
    source[getLeadingEdge(change.target)],
    source.timeOrigin,
  ).catch((error: unknown) => {
    logError(`Reading frame times of ${source.fileUri}`, error);
    return [];
  });
  const range = isStep
    ? stepTrim(source, change.target, change.direction, boundariesMs)
    : snapTrim(source, change.target, boundariesMs);
  const clampedEdge = change.target === 'range' ? undefined : change.target;
  dispatchCommand(store, projectId, { type: 'trimSegment', segmentId, range, clampedEdge });
}
