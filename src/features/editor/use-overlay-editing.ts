import { useCallback, useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Overlay } from '@/domain/edit';
import type { OverlayChanges } from '@/domain/overlay-commands';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import type { OverlayTransform } from './overlay-geometry';

export type GestureName = 'pan' | 'pinch' | 'rotation';

/** The gesture methods are worklets. Gestures can overlap; the last one to end writes the store. */
export interface OverlayEditing {
  /** The overlays by id, with the changes of the running gestures. */
  liveOverlays: SharedValue<Record<string, Overlay>>;
  /** Starts a gesture on `overlayId`, in place of the running ones. */
  beginGesture(name: GestureName, overlayId: string): void;
  /** Starts a gesture on the overlay of the running ones, if there are any. */
  joinGesture(name: GestureName): void;
  /** `getChanges` receives the overlay as it was when this gesture began, and as it is now. */
  updateGesture(
    name: GestureName,
    getChanges: (initial: Overlay, current: Overlay) => OverlayChanges,
  ): void;
  endGesture(name: GestureName): void;
  /** Stores `changes` as one step. */
  commitChanges(overlayId: string, changes: OverlayChanges): void;
  /** Resets `liveOverlays` to the stored ones, except for the transform of a running gesture. */
  syncLiveOverlays(): void;
}

function getTransform({ x, y, scale, rotation }: Overlay): OverlayTransform {
  'worklet';
  return { x, y, scale, rotation };
}

/** Mirrors `overlays` on the UI thread, where gestures change them. */
export function useOverlayEditing(projectId: string, overlays: readonly Overlay[]): OverlayEditing {
  const store = useRecordStore();
  const liveOverlays = useSharedValue<Record<string, Overlay>>({});
  /** The edited overlay as it was when each running gesture began. */
  const initialOverlays = useSharedValue<Partial<Record<GestureName, Overlay>>>({});

  const syncLiveOverlays = useCallback(() => {
    const { edit } = getProjectOrDefault(store, projectId);
    const storedOverlays = Object.fromEntries(
      edit.overlays.map((overlay) => [overlay.id, overlay]),
    );
    scheduleOnUI(() => {
      const id = Object.values(initialOverlays.get()).at(0)?.id;
      const edited = id && storedOverlays[id] && liveOverlays.get()[id];
      const editedOverlays = edited
        ? { [id]: { ...storedOverlays[id], ...getTransform(edited) } }
        : {};
      liveOverlays.set({ ...storedOverlays, ...editedOverlays });
    });
  }, [initialOverlays, liveOverlays, projectId, store]);
  useEffect(() => syncLiveOverlays(), [overlays, syncLiveOverlays]);

  const commitChanges = useCallback(
    (overlayId: string, changes: OverlayChanges) => {
      dispatchCommand(store, projectId, { type: 'updateOverlay', overlayId, changes });
    },
    [projectId, store],
  );

  return useMemo<OverlayEditing>(
    () => ({
      liveOverlays,
      commitChanges,
      syncLiveOverlays,
      beginGesture: (name, overlayId) => {
        'worklet';
        const overlay = liveOverlays.get()[overlayId];
        initialOverlays.set(overlay ? { [name]: overlay } : {});
      },
      joinGesture: (name) => {
        'worklet';
        const running = initialOverlays.get();
        const id = Object.values(running).at(0)?.id;
        if (id) initialOverlays.set({ ...running, [name]: liveOverlays.get()[id] });
      },
      updateGesture: (name, getChanges) => {
        'worklet';
        const initial = initialOverlays.get()[name];
        const current = initial && liveOverlays.get()[initial.id];
        if (!current) return;
        const changed = { ...current, ...getChanges(initial, current) };
        liveOverlays.set({ ...liveOverlays.get(), [current.id]: changed });
      },
      endGesture: (name) => {
        'worklet';
        const running = { ...initialOverlays.get() };
        const current = running[name] && liveOverlays.get()[running[name].id];
        delete running[name];
        initialOverlays.set(running);
        if (!current || Object.keys(running).length > 0) return;
        scheduleOnRN(commitChanges, current.id, getTransform(current));
      },
    }),
    [commitChanges, initialOverlays, liveOverlays, syncLiveOverlays],
  );
}
