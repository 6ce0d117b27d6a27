import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Edit, Overlay } from '@/domain/edit';
import { type OverlaySizes, useOverlaySizes } from '@/features/overlays/use-overlay-requests';
import { isMovingOverlay } from '@/pipeline/scene';

import { type PreviewPlanState, usePreviewPlan } from './use-preview-plan';
import type { PreviewPlayback } from './use-preview-playback';

export interface EditorPreviewState extends PreviewPlanState {
  /** The overlays that React Native shows as bitmaps over the engine's picture. */
  bitmapOverlays: Overlay[];
  overlaySizes: OverlaySizes;
  reportBitmapDisplayed(overlayId: string): void;
  setIsTouched(isTouched: boolean): void;
}

/**
 * Previews `edit`, with `selectedOverlay` as a bitmap that gestures move without the bridge.
 * The two views cannot change in the same frame, so they overlap instead of leaving a gap: the
 * engine omits an overlay after its bitmap is displayed, and the bitmap goes after the engine has
 * drawn the overlay again. An overlay that moves by itself is a bitmap only on a paused frame,
 * and one that is behind others only while it is touched.
 */
export function useEditorPreview(
  edit: Edit,
  selectedOverlay: Overlay | undefined,
  { controller }: PreviewPlayback,
): EditorPreviewState {
  const [displayedIds, setDisplayedIds] = useState<readonly string[]>([]);
  const isAnimated = selectedOverlay !== undefined && isMovingOverlay(selectedOverlay);
  const isMoving = useStore(
    controller.stateStore,
    ({ playback }) => isAnimated && playback.phase !== 'paused',
  );
  const [isTouched, setIsTouched] = useState(false);
  const isInFront = isTouched || selectedOverlay?.id === edit.overlays.at(-1)?.id;
  const bitmapId =
    isInFront && !isMoving && selectedOverlay?.kind !== 'animated'
      ? selectedOverlay?.id
      : undefined;
  const omittedId = displayedIds.find((id) => id === bitmapId);

  const engineEdit = useMemo(
    () => ({ ...edit, overlays: edit.overlays.filter(({ id }) => id !== omittedId) }),
    [edit, omittedId],
  );
  const plan = usePreviewPlan(engineEdit, controller);
  // Measuring also has the engine load the fonts and art while the app still probes the clips.
  const overlaySizes = useOverlaySizes(edit.overlays, plan.engineKey);

  const isDrawPending = plan.drawnEdit !== engineEdit;
  const keptIds = displayedIds.filter((id) => plan.isReady && (id === omittedId || isDrawPending));
  if (keptIds.length < displayedIds.length) setDisplayedIds(keptIds);

  const reportBitmapDisplayed = useCallback(
    (overlayId: string) =>
      setDisplayedIds((ids) => (ids.includes(overlayId) ? ids : [...ids, overlayId])),
    [],
  );
  const bitmapOverlays = edit.overlays.filter(({ id }) => id === bitmapId || keptIds.includes(id));
  return { ...plan, bitmapOverlays, overlaySizes, reportBitmapDisplayed, setIsTouched };
}
