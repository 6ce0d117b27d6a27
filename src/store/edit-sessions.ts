import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Edit } from '@/domain/edit';
import type { History } from '@/domain/history';
import { memoizeByIdentity } from '@/utils/memoize';

import { collectReferencedPaths } from './file-references';
import type { RecordStore } from './record-store';

/** The state of a project that is held in memory only, until the app exits. */
export interface EditSession {
  history: History;
  /** The result of a gesture in progress. */
  previewEdit: Edit | null;
  releaseFiles(): void;
}

type EditSessions = Partial<Record<string, EditSession>>;

/** Returns the sessions of a record store, by project id. */
export const getSessionStore = memoizeByIdentity<RecordStore, StoreApi<EditSessions>>(() =>
  createStore(() => ({})),
);

/** Replaces a project's session. The files of every edit in `history` stay on disk. */
export function setEditSession(
  store: RecordStore,
  projectId: string,
  history: History,
  previewEdit: Edit | null = null,
): void {
  const sessionStore = getSessionStore(store);
  const previous = sessionStore.getState()[projectId];
  const isSameHistory = previous?.history === history;
  const releaseFiles = isSameHistory
    ? previous.releaseFiles
    : store.retainFiles(collectReferencedPaths(history));
  sessionStore.setState({ [projectId]: { history, previewEdit, releaseFiles } });
  if (!isSameHistory) previous?.releaseFiles();
}

/** Discards the undo history of `projectIds`, and the files that only it refers to. */
export function closeEditSessions(store: RecordStore, projectIds: readonly string[]): void {
  const sessionStore = getSessionStore(store);
  for (const projectId of projectIds) {
    sessionStore.getState()[projectId]?.releaseFiles();
    sessionStore.setState({ [projectId]: undefined });
  }
}
