import { getCurrentCoverUri } from '@/domain/covers';
import {
  findProjectPost,
  getVideoDurationMs,
  getVideoUri,
  listEquivalentProjectIds,
} from '@/domain/project-selectors';
import { EMPTY_EDIT } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { deleteNamedCopies } from '@/features/export/outgoing-video';
import { RenderError } from '@/pipeline/render-error';
import { hasFile } from '@/services/file-operations';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { closeEditSessions, getSessionStore } from '@/store/edit-sessions';
import { collectReferencedPaths } from '@/store/file-references';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { tryOperation } from '@/utils/log-error';

import { removeStaleOutputs } from './storage-usage';

type CacheServices = Pick<Services, 'fileStorage' | 'videoRenderer'>;

/** Deletes encoded parts, smaller copies and named copies. Start-up deletes what a failure leaves. */
export async function deleteCachedVideos({
  fileStorage,
  videoRenderer,
}: CacheServices): Promise<void> {
  await tryOperation('Deleting cached videos', () =>
    Promise.all([videoRenderer.clearCache(), deleteNamedCopies(fileStorage)]),
  );
}

/** Returns the projects whose undo history keeps a file that no record refers to. */
export function listProjectIdsWithUndoFiles(store: RecordStore): string[] {
  const recordPaths = collectReferencedPaths(store.getState());
  return Object.entries(getSessionStore(store).getState())
    .filter(([, session]) =>
      [...collectReferencedPaths([session?.history])].some((path) => !recordPaths.has(path)),
    )
    .map(([projectId]) => projectId);
}

/** Deletes the cached videos, the outputs of earlier edits, and the files that only Undo needs. */
export async function clearCache(services: CacheServices, store: RecordStore): Promise<void> {
  // First, so that a full disk has room for the records.
  await deleteCachedVideos(services);
  closeEditSessions(store, listProjectIdsWithUndoFiles(store));
  await store.updateRecords(({ projects }) => ({ projects: removeStaleOutputs(projects) }));
}

/**
 * Deletes the edit of a finished or frozen project, and with it the source files that nothing else
 * refers to. Resolves with whether that was saved. Rejects, having changed nothing, unless the
 * project's video exists.
 */
export async function deleteOriginalSegments(
  fileStorage: FileStorage,
  store: RecordStore,
  projectId: string,
): Promise<boolean> {
  const project = getProjectOrDefault(store, projectId);
  const outputUri = findProjectPost(store.getState(), project)?.videoUri ?? getVideoUri(project);
  if (outputUri === null || !(await hasFile(fileStorage, outputUri))) {
    throw new RenderError('fileMissing', `projectId (${projectId}) has no finished video`);
  }
  const changes: Partial<Project> = {
    status: 'rendered',
    outputUri,
    outputDurationMs: getVideoDurationMs(project),
    coverUri: getCurrentCoverUri(project),
    edit: EMPTY_EDIT,
    thumbnails: {},
  };
  const projectIds = listEquivalentProjectIds(store.getState(), project);
  closeEditSessions(store, projectIds);
  return store.updateRecords(({ projects }) => ({
    projects: projects.flatMap((other) => {
      if (other.id === projectId) return { ...other, ...changes };
      return projectIds.includes(other.id) ? [] : other;
    }),
  }));
}
