import { selectComposition } from '@/domain/composition';
import { MAX_OVERLAY_COUNT } from '@/domain/limits';
import { findFreePosition, getNextZ } from '@/domain/overlay-rules';
import { createOverlay } from '@/domain/record-factories';
import type { Composition, Overlay } from '@/domain/records';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { editProject } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

export type OverlayContent = Pick<Overlay, 'kind'> & Partial<Overlay>;

export function isAtOverlayLimit({ overlays }: Composition): boolean {
  return overlays.length >= MAX_OVERLAY_COUNT;
}

export function displayOverlayLimitNotice(): void {
  displayNotice(
    `A video can have up to ${MAX_OVERLAY_COUNT} stickers, texts and animations. Delete one to add another.`,
    'warning',
  );
}

/** Returns a function that adds an overlay on top, for the whole video, or refuses with a notice. */
export function useAddOverlay(
  projectId: string,
  onAdded: (overlayId: string) => void,
): (content: OverlayContent) => void {
  const { createId, haptics } = useServices();
  const store = useRecordStore();
  return (content) => {
    // Read from the store, because two taps can arrive before the next render.
    const composition = selectComposition(store.getState(), projectId);
    if (!composition) return;
    if (isAtOverlayLimit(composition)) return displayOverlayLimitNotice();
    const { overlays, totalDurationMs } = composition;
    const overlay = createOverlay({
      ...content,
      ...(content.kind !== 'animated' && findFreePosition(overlays)),
      id: createId(),
      projectId,
      endMs: totalDurationMs,
      z: getNextZ(overlays),
    });
    void editProject(store, projectId, () => ({ overlays: [...overlays, overlay] }));
    haptics.playPattern('selection');
    onAdded(overlay.id);
  };
}
