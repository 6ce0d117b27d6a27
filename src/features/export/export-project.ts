import { getCurrentCoverUri } from '@/domain/covers';
import { hashEdit } from '@/domain/edit';
import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import {
  findProject,
  findProjectPost,
  getVideoDurationMs,
  getVideoUri,
  hasSegments,
  listEquivalentProjectIds,
} from '@/domain/project-selectors';
import { NO_OUTPUT } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { convertToRenderError, RenderError, throwIfAborted } from '@/pipeline/render-error';
import { hasFile, tryDeleteFile } from '@/services/file-operations';
import { requireFreeSpace } from '@/services/free-space';
import type { Services } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { applyStatusEvent, getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { patchById } from '@/utils/collections';

function attachOutput(project: Project, outputUri: string): Project {
  return {
    ...project,
    ...(project.outputUri !== outputUri && { ...NO_OUTPUT, updatedAt: new Date().toISOString() }),
    status: 'rendered',
    outputUri,
    outputDurationMs: getVideoDurationMs(project),
    renderHash: hashEdit(project.edit),
    coverUri: getCurrentCoverUri(project),
  };
}

/** Makes `outputUri` the video of `project`, and of its post. It writes nothing if it already is. */
function storeOutput(store: RecordStore, project: Project, outputUri: string): Promise<boolean> {
  return store.updateRecords((records) => {
    const projectIds = listEquivalentProjectIds(records, project);
    const projects = records.projects.map((other) =>
      projectIds.includes(other.id) ? attachOutput(other, outputUri) : other,
    );
    const post = findProjectPost(records, project);
    if (!post || post.videoUri === outputUri) return { projects };
    const files = { videoUri: outputUri, thumbnailUri: null };
    return { projects, posts: patchById(records.posts, post.id, files) };
  });
}

/**
 * Renders a project unless it or its post has the video, moves its status, and returns the video's
 * path. `onProgress` is called only if it renders, first with 0. Aborting `signal` returns the
 * project to draft at once. Rejects with a `RenderError`.
 */
export async function exportProject(
  services: Pick<Services, 'fileStorage' | 'videoRenderer'>,
  store: RecordStore,
  projectId: string,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  const { fileStorage, videoRenderer } = services;
  throwIfAborted(signal);
  if (findProject(store.getState(), projectId)?.edit.pendingSegments.length) {
    dispatchCommand(store, projectId, { type: 'clearPendingSegments' });
  }
  const project = findProject(store.getState(), projectId);
  if (!project) throw new RangeError(`projectId (${projectId}) has no record`);

  const cancelExport = (): void => void applyStatusEvent(store, projectId, 'cancel');
  signal.addEventListener('abort', cancelExport);
  const videoUri = getVideoUri(project);
  const postedUri = findProjectPost(store.getState(), project)?.videoUri ?? null;
  // Reopening a finished video writes nothing, so that a kill cannot turn it into a draft.
  const isRendered = project.status === 'rendered' && videoUri !== null;
  if (!isRendered) void applyStatusEvent(store, projectId, 'export');
  try {
    for (const storedUri of new Set([postedUri, videoUri])) {
      if (storedUri === null || !(await hasFile(fileStorage, storedUri))) continue;
      throwIfAborted(signal);
      void storeOutput(store, project, storedUri);
      return storedUri;
    }
    throwIfAborted(signal);
    if (!hasSegments(project)) {
      throw new RenderError('fileMissing', `${videoUri} does not exist`, videoUri);
    }

    if (videoUri !== null) void applyStatusEvent(store, projectId, 'export', NO_OUTPUT);
    await requireFreeSpace(fileStorage, MIN_EXPORT_FREE_BYTES);
    throwIfAborted(signal);
    onProgress(0);
    const { outputUri } = await videoRenderer.render(project.edit, onProgress, signal);
    // A task that the Editor started, such as Trim Silence, can change the edit during the render.
    const isStale = hashEdit(getProjectOrDefault(store, projectId).edit) !== hashEdit(project.edit);
    if (signal.aborted || isStale) await tryDeleteFile(fileStorage, outputUri);
    throwIfAborted(signal);
    if (isStale) return exportProject(services, store, projectId, onProgress, signal);
    await storeOutput(store, project, outputUri);
    return outputUri;
  } catch (cause) {
    // After an abort, the status may already belong to a newer export.
    throwIfAborted(signal);
    const error = convertToRenderError(cause, 'writeFailed');
    const isFailure = error.code !== 'insufficientSpace' && error.code !== 'cancelled';
    void applyStatusEvent(store, projectId, isFailure ? 'fail' : 'cancel');
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelExport);
  }
}
