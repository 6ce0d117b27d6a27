import type { Segment } from './edit';
import type { Project, Thumbnails } from './records';

/** A thumbnail belongs to a source position, so that it follows undo, cuts and duplicates. */
export function getThumbnailKey({ fileUri, trimStartMs }: Segment): string {
  return `${fileUri}@${trimStartMs}`;
}

/** Returns the thumbnail of `segment`, or another of its file until that one is extracted. */
export function findThumbnailUri(thumbnails: Thumbnails, segment: Segment): string | null {
  const thumbnail =
    thumbnails[getThumbnailKey(segment)] ??
    Object.entries(thumbnails).find(([key]) => key.startsWith(`${segment.fileUri}@`))?.[1];
  return thumbnail?.thumbnailUri ?? null;
}

export function findFirstThumbnailUri({ edit, thumbnails }: Project): string | null {
  return edit.segments.length === 0 ? null : findThumbnailUri(thumbnails, edit.segments[0]);
}
