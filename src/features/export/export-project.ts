import { selectComposition } from '@/domain/composition';
import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import type { Composition } from '@/domain/records';
import { convertToRenderError, RenderError, throwIfAborted } from '@/render/render-error';
import { computeRenderHash } from '@/render/render-hash';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { applyStatusEvent } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { tryDeleteFile } from '@/utils/file-operations';

/** Returns the path of the project's finished video if it still matches the project. */
async function findCurrentOutput(
  fileStorage: FileStorage,
  { outputUri, renderHash }: Composition,
  currentHash: string,
): Promise<string | null> {
  if (outputUri === null || renderHash !== currentHash) return null;
  return (await fileStorage.getByteCount(outputUri)) === null ? null : outputUri;
}

/**
 * Renders a project unless its video is current, moves its status, and returns the video's path.
 * Aborting `signal` returns the project to draft at once. Rejects with a `RenderError`.
 */
export async function exportProject(
  { fileStorage, videoRenderer }: Pick<Services, 'fileStorage' | 'videoRenderer'>,
  store: RecordStore,
  projectId: string,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  throwIfAborted(signal);
  const composition = selectComposition(store.getState(), projectId);
  if (!composition) throw new RangeError(`projectId (${projectId}) has no record`);

  const cancelExport = (): void => void applyStatusEvent(store, projectId, 'cancel');
  signal.addEventListener('abort', cancelExport);
  void applyStatusEvent(store, projectId, 'export');
  try {
    const renderHash = computeRenderHash(composition);
    const currentOutputUri = await findCurrentOutput(fileStorage, composition, renderHash);
    throwIfAborted(signal);
    if (currentOutputUri !== null) {
      void applyStatusEvent(store, projectId, 'succeed');
      return currentOutputUri;
    }

    const freeByteCount = await fileStorage.getFreeByteCount();
    if (freeByteCount < MIN_EXPORT_FREE_BYTES) {
      const message = `freeByteCount (${freeByteCount}) is below ${MIN_EXPORT_FREE_BYTES}`;
      throw new RenderError('insufficientSpace', message);
    }
    const { outputUri } = await videoRenderer.render(composition, onProgress, signal);
    if (signal.aborted) await tryDeleteFile(fileStorage, outputUri);
    throwIfAborted(signal);
    await applyStatusEvent(store, projectId, 'succeed', {
      outputUri,
      renderHash,
      savedToLibraryAt: null,
    });
    return outputUri;
  } catch (cause) {
    // After an abort, the status may already belong to a newer export.
    throwIfAborted(signal);
    const error = convertToRenderError(cause, 'writeFailed');
    void applyStatusEvent(store, projectId, error.code === 'insufficientSpace' ? 'cancel' : 'fail');
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelExport);
  }
}
