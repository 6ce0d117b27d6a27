import { hashEdit } from '@/domain/edit';
import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import { findProject, getCurrentOutputUri } from '@/domain/project-selectors';
import { convertToRenderError, throwIfAborted } from '@/pipeline/render-error';
import { tryDeleteFile } from '@/services/file-operations';
import { requireFreeSpace } from '@/services/free-space';
import type { Services } from '@/services/services';
import { applyStatusEvent } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';

/**
 * Renders a project unless its video is current, moves its status, and returns the video's path.
 * `onProgress` is called only if it renders, first with 0. Aborting `signal` returns the project
 * to draft at once. Rejects with a `RenderError`.
 */
export async function exportProject(
  { fileStorage, videoRenderer }: Pick<Services, 'fileStorage' | 'videoRenderer'>,
  store: RecordStore,
  projectId: string,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  throwIfAborted(signal);
  const project = findProject(store.getState(), projectId);
  if (!project) throw new RangeError(`projectId (${projectId}) has no record`);

  const cancelExport = (): void => void applyStatusEvent(store, projectId, 'cancel');
  signal.addEventListener('abort', cancelExport);
  const currentOutputUri = getCurrentOutputUri(project);
  // Reopening a finished video writes nothing, so that a kill cannot turn it into a draft.
  const isRendered = project.status === 'rendered' && currentOutputUri !== null;
  if (!isRendered) void applyStatusEvent(store, projectId, 'export');
  try {
    const isReusable =
      currentOutputUri !== null && (await fileStorage.getByteCount(currentOutputUri)) !== null;
    throwIfAborted(signal);
    if (isReusable) {
      if (!isRendered) void applyStatusEvent(store, projectId, 'succeed');
      return currentOutputUri;
    }

    if (currentOutputUri !== null) {
      void applyStatusEvent(store, projectId, 'export', { outputUri: null, renderHash: null });
    }
    await requireFreeSpace(fileStorage, MIN_EXPORT_FREE_BYTES);
    throwIfAborted(signal);
    onProgress(0);
    const { outputUri } = await videoRenderer.render(project.edit, onProgress, signal);
    if (signal.aborted) await tryDeleteFile(fileStorage, outputUri);
    throwIfAborted(signal);
    await applyStatusEvent(store, projectId, 'succeed', {
      outputUri,
      renderHash: hashEdit(project.edit),
      savedToLibraryAt: null,
    });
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
