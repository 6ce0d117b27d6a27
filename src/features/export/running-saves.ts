import { create } from 'zustand';

import type { RecordStore } from '@/store/record-store';

import { identifyVideo, isSameVideo, type VideoIdentity } from './video-identity';

interface RunningSaves {
  saves: readonly { store: RecordStore; video: VideoIdentity }[];
}

/** Outlives the screens, so that a reopened screen shows a running save and cannot repeat it. */
export const useRunningSaves = create<RunningSaves>(() => ({ saves: [] }));

/** Lists a save of `video` as running until the returned function is called. */
export function registerSave(store: RecordStore, video: VideoIdentity): () => void {
  const save = { store, video };
  useRunningSaves.setState(({ saves }) => ({ saves: [...saves, save] }));
  return () =>
    useRunningSaves.setState(({ saves }) => ({ saves: saves.filter((other) => other !== save) }));
}

export function isSaveRunning({ saves }: RunningSaves, store: RecordStore, path: string): boolean {
  return saves.some(
    (save) =>
      save.store === store && isSameVideo(save.video, identifyVideo(store.getState(), path)),
  );
}
