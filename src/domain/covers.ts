import { hashTree } from '@/utils/hash';
import { memoizeByIdentity } from '@/utils/memoize';

import type { Edit } from './edit';
import { hasSegments, isFinished } from './project-selectors';
import type { Project } from './records';
import { getEffectiveMs } from './timeline';

const MAX_THUMBNAIL_OFFSET_MS = 1000;

/** Many videos fade in from black, so a picture of one is taken at an offset from its start. */
export function getThumbnailOffsetMs(durationMs: number): number {
  return Math.min(MAX_THUMBNAIL_OFFSET_MS, durationMs / 2);
}

/** Returns the output time that the cover of `edit` shows. `edit` must have a segment. */
export function getCoverTimeMs({ segments }: Edit): number {
  return getThumbnailOffsetMs(getEffectiveMs(segments[0]));
}

/** Hashes the part of an edit that its cover shows. The cover's filename holds the result. */
export const hashCover = memoizeByIdentity((edit: Edit): string => {
  const timeMs = getCoverTimeMs(edit);
  const { id, volume, ...segment } = edit.segments[0];
  const overlays = edit.overlays
    .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
    .map(({ endMs, ...overlay }) => overlay);
  return hashTree({ segment, overlays, effects: edit.effects });
});

/** Returns `coverUri` if it still shows the project's video, and otherwise null. */
export function getCurrentCoverUri(project: Project): string | null {
  const { coverUri, edit } = project;
  const isCurrent = hasSegments(project)
    ? coverUri?.includes(hashCover(edit))
    : isFinished(project);
  return isCurrent ? coverUri : null;
}
