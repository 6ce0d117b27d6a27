import { create } from 'zustand';

import type { RecordStore } from '@/store/record-store';

import { identifyVideo } from './video-identity';

interface RunningSaves {
  saves: readonly { store: RecordStore; videoKey: string }[];
}

/** Outlives the screens, so that a reopened screen shows a running save and cannot repeat it. */
export const useRunningSaves = create<RunningSaves>(() => ({ saves: [] }));

/** Lists a save of `videoKey` as running until the returned function is called. */
export function registerSave(store: RecordStore, videoKey: string): () => void {
  const save = { store, videoKey };
  useRunningSaves.setState(({ saves }) => ({ saves: [...saves, save] }));
  return () =>
    useRunningSaves.setState(({ saves }) => ({ saves: saves.filter((other) => other !== save) }));
}

export function isSaveRunning({ saves }: RunningSaves, store: RecordStore, path: string): boolean {
  return saves.some(
    (save) => save.store === store && save.videoKey === identifyVideo(store.getState(), path),
  );
}
