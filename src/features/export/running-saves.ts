import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from '@/store/record-store';
import { memoizeByIdentity } from '@/utils/memoize';

import { getSourcePath, type OutgoingVideo } from './outgoing-video';

interface RunningSaves {
  saves: readonly { path: string }[];
}

/** Outlives the screens, so that a reopened screen shows a running save and cannot repeat it. */
export const getRunningSaveStore = memoizeByIdentity<RecordStore, StoreApi<RunningSaves>>(() =>
  createStore<RunningSaves>(() => ({ saves: [] })),
);

/** Lists a save of `video` as running until the returned function is first called. */
export function registerSave(store: RecordStore, video: OutgoingVideo): () => void {
  const { setState } = getRunningSaveStore(store);
  const save = { path: getSourcePath(video) };
  setState(({ saves }) => ({ saves: [...saves, save] }));
  return () => setState(({ saves }) => ({ saves: saves.filter((other) => other !== save) }));
}

export function isSaveRunning({ saves }: RunningSaves, video: OutgoingVideo): boolean {
  return saves.some(({ path }) => path === getSourcePath(video));
}
