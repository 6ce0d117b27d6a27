import { hashTree } from '@/utils/hash';
import { memoizeByIdentity } from '@/utils/memoize';

import { type Appearance, appearanceSchema, type Edit } from './edit';
import { isOverlayVisible } from './overlay-rules';
import { hasSegments, isFinished } from './project-selectors';
import type { Project } from './records';
import { findFirstThumbnailUri, getThumbnailKey } from './thumbnails';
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

/** What a cover draws over the picture of the first segment. */
export interface CoverScene extends Pick<Edit, 'effects' | 'overlays'> {
  timeMs: number;
  appearance: Appearance;
}

export function getCoverScene(edit: Edit): CoverScene {
  const timeMs = getCoverTimeMs(edit);
  return {
    timeMs,
    appearance: appearanceSchema.parse(edit.segments[0]),
    effects: edit.effects,
    overlays: edit.overlays.filter((overlay) => isOverlayVisible(overlay, timeMs)),
  };
}

/** Hashes the part of an edit that its cover shows. The cover's filename holds the result. */
export const hashCover = memoizeByIdentity((edit: Edit): string => {
  const { overlays, ...scene } = getCoverScene(edit);
  return hashTree({
    ...scene,
    source: getThumbnailKey(edit.segments[0]),
    // `endMs` changes when a later segment does.
    overlays: overlays.map(({ endMs, ...overlay }) => overlay),
  });
});

/** Returns `coverUri` if it still shows the project's video, and otherwise null. */
export function getCurrentCoverUri(project: Project): string | null {
  const { coverUri, edit } = project;
  const isCurrent = hasSegments(project)
    ? coverUri?.includes(hashCover(edit))
    : isFinished(project);
  return isCurrent ? coverUri : null;
}

/** Returns the project's cover, or the thumbnail of its first segment while it has none. */
export function findCoverUri(project: Project): string | null {
  return getCurrentCoverUri(project) ?? findFirstThumbnailUri(project);
}
