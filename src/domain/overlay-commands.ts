import { insertAtIndex, patchById, removeById } from '@/utils/collections';

import type { AppliedCommand, CommandNotice, CommandResult } from './command-result';
import type { Edit, Overlay } from './edit';
import { MAX_OVERLAY_COUNT } from './limits';
import { getDurationMs } from './timeline';

export type OverlayChanges = Partial<Omit<Overlay, 'id' | 'kind'>>;

/** Creates a command handler that is rejected unless the edit has the overlay `overlayId`. */
function createOverlayHandler<Parameters>(
  applyToOverlay: (edit: Edit, overlay: Overlay, parameters: Parameters) => CommandResult,
): (edit: Edit, parameters: { overlayId: string } & Parameters) => CommandResult {
  return (edit, parameters) => {
    const overlay = edit.overlays.find(({ id }) => id === parameters.overlayId);
    return overlay ? applyToOverlay(edit, overlay, parameters) : { rejection: 'notFound' };
  };
}

function setOverlays(
  edit: Edit,
  overlays: readonly Overlay[],
  notices: CommandNotice[] = [],
): AppliedCommand {
  return { edit: { ...edit, overlays }, notices };
}

/** Returns `overlay` with a range of at least 1 ms inside the video. */
function limitRange(overlay: Overlay, edit: Edit): Overlay {
  const endMs = Math.min(getDurationMs(edit), Math.max(1, overlay.endMs));
  return { ...overlay, startMs: Math.max(0, Math.min(overlay.startMs, endMs - 1)), endMs };
}

export const OVERLAY_COMMANDS = {
  /** Adds `overlay` above all others. */
  addOverlay(edit: Edit, { overlay }: { overlay: Overlay }): CommandResult {
    if (edit.overlays.length >= MAX_OVERLAY_COUNT) return { rejection: 'overlayLimitReached' };
    return setOverlays(edit, [...edit.overlays, limitRange(overlay, edit)]);
  },

  updateOverlay: createOverlayHandler<{ changes: OverlayChanges }>((edit, overlay, { changes }) =>
    setOverlays(
      edit,
      patchById(edit.overlays, overlay.id, limitRange({ ...overlay, ...changes }, edit)),
    ),
  ),

  /** `index` is the overlay's position in drawing order afterwards. */
  moveOverlay: createOverlayHandler<{ index: number }>((edit, overlay, { index }) =>
    setOverlays(edit, insertAtIndex(removeById(edit.overlays, overlay.id), overlay, index)),
  ),

  removeOverlay: createOverlayHandler((edit, overlay) =>
    setOverlays(edit, removeById(edit.overlays, overlay.id), [{ type: 'overlayRemoved', overlay }]),
  ),
};
