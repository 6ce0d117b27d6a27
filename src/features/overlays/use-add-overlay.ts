import { useRef } from 'react';

import { placeOverlay } from '@/domain/overlay-placement';
import { createOverlay } from '@/domain/record-factories';
import { getDurationMs } from '@/domain/timeline';
import { type Services, useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { useRecordStore } from '@/store/use-records';

import { confirmGifFits } from './import-gif';
import { measureText } from './measure-text';
import type { OverlayContent } from './plan-overlays';

/** Resolves with the new overlay's id, or with null after a notice of why there is none. */
async function addOverlay(
  { createId, engineClient, fileStorage }: Services,
  store: RecordStore,
  projectId: string,
  content: OverlayContent,
): Promise<string | null> {
  const { edit } = getProjectOrDefault(store, projectId);
  const created = createOverlay({ endMs: getDurationMs(edit), ...content, id: createId() });
  if (created.fileUri && !(await confirmGifFits(fileStorage, created, edit.overlays))) return null;
  const size = created.kind === 'text' ? await measureText(engineClient, created) : null;
  const overlay = placeOverlay(created, edit.overlays, size);
  const result = dispatchCommand(store, projectId, { type: 'addOverlay', overlay });
  return 'rejection' in result ? null : overlay.id;
}

/**
 * Returns a function that adds an overlay on top, by default for the whole video. It ignores a call
 * while another is running.
 */
export function useAddOverlay(
  projectId: string,
  onAdded: (overlayId: string) => void,
): (content: OverlayContent) => Promise<void> {
  const services = useServices();
  const store = useRecordStore();
  const isAddingRef = useRef(false);
  return async (content) => {
    if (isAddingRef.current) return;
    isAddingRef.current = true;
    const overlayId = await addOverlay(services, store, projectId, content);
    isAddingRef.current = false;
    if (overlayId === null) return;
    services.haptics.playPattern('selection');
    onAdded(overlayId);
  };
}
