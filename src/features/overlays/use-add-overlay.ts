import type { Overlay } from '@/domain/edit';
import { findFreePosition } from '@/domain/overlay-rules';
import { createOverlay } from '@/domain/record-factories';
import { getDurationMs } from '@/domain/timeline';
import { useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

export type OverlayContent = Pick<Overlay, 'kind'> & Partial<Overlay>;

/** Returns a function that adds an overlay on top, for the whole video, or refuses with a notice. */
export function useAddOverlay(
  projectId: string,
  onAdded: (overlayId: string) => void,
): (content: OverlayContent) => void {
  const { createId, haptics } = useServices();
  const store = useRecordStore();
  return (content) => {
    // Read from the store, because two taps can arrive before the next render.
    const { edit } = getProjectOrDefault(store, projectId);
    const overlay = createOverlay({
      ...content,
      ...(content.kind !== 'animated' && findFreePosition(edit.overlays)),
      id: createId(),
      endMs: getDurationMs(edit),
    });
    if ('rejection' in dispatchCommand(store, projectId, { type: 'addOverlay', overlay })) return;
    haptics.playPattern('selection');
    onAdded(overlay.id);
  };
}
