import type { Overlay } from '@/domain/edit';
import { createOverlay } from '@/domain/record-factories';
import type { FileTable, OverlayPlan } from '@/pipeline/plan';
import { getFileId } from '@/render/create-plan';

export type OverlayContent = Pick<Overlay, 'kind'> & Partial<Overlay>;

/** Describes overlays for a request to the engine. They need not belong to a project yet. */
export function planOverlays(contents: readonly OverlayContent[]): {
  plans: OverlayPlan[];
  files: FileTable;
} {
  const paths = contents.flatMap(({ fileUri }) => fileUri ?? []);
  return {
    plans: contents.map((content) => ({
      ...createOverlay({ id: 'unsaved', endMs: 1, ...content }),
      fileId: content.fileUri ? getFileId(content.fileUri) : null,
    })),
    files: Object.fromEntries(paths.map((path) => [getFileId(path), path])),
  };
}
