import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Edit } from '@/domain/edit';
import type { History } from '@/domain/history';
import { findProject } from '@/domain/project-selectors';
import type { Project, Records } from '@/domain/records';

import { getSessionStore } from './edit-sessions';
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

/** Returns undefined while the project has no record. */
export function useProject(projectId: string): Project | undefined {
  return useRecords((records) => findProject(records, projectId));
}

/** Returns the undo history of a project; undefined before its first command. */
export function useHistory(projectId: string): History | undefined {
  return useStore(getSessionStore(useRecordStore()), (sessions) => sessions[projectId]?.history);
}

/** Returns the project's edit, with the change of a gesture in progress applied. */
export function usePreviewEdit({ id, edit }: Project): Edit {
  return (
    useStore(getSessionStore(useRecordStore()), (sessions) => sessions[id]?.previewEdit) ?? edit
  );
}
