import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { selectComposition } from '@/domain/composition';
import type { Composition, Records } from '@/domain/records';

import type { RecordStore } from './record-store';

export const RecordStoreContext = createContext<RecordStore | null>(null);

export function useRecordStore(): RecordStore {
  const store = use(RecordStoreContext);
  if (!store) throw new Error('useRecordStore requires a RecordStoreContext provider');
  return store;
}

/** Subscribes to part of the records. `selectValue` must return a stable reference. */
export function useRecords<T>(selectValue: (records: Records) => T): T {
  return useStore(useRecordStore(), selectValue);
}

/** Returns null when the project has no record. */
export function useComposition(projectId: string): Composition | null {
  const projects = useRecords((records) => records.projects);
  const segments = useRecords((records) => records.segments);
  const overlays = useRecords((records) => records.overlays);
  return useMemo(
    () => selectComposition({ projects, segments, overlays }, projectId),
    [projects, segments, overlays, projectId],
  );
}
