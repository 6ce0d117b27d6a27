import type { Segment } from '@/domain/edit';
import { MIN_EXPORT_FREE_BYTES, MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { createSegment } from '@/domain/record-factories';
import { classifyErrors, convertToRenderError, isCancellationError } from '@/pipeline/render-error';
import { inspectImportedVideo } from '@/render/inspect-import';
import { deleteCachedFiles } from '@/services/cached-files';
import { tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getExtension } from '@/services/file-paths';
import { requireFreeSpace } from '@/services/free-space';
import type { PickedFile } from '@/services/media';
import type { Services } from '@/services/services';
import { displayCommandNotices } from '@/store/command-messages';
import { executeCommand } from '@/store/edit-actions';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';

import {
  createPartialImportQuestion,
  formatImportError,
  type ImportErrorCause,
  type Question,
} from './import-messages';

export interface ImportJob {
  services: Services;
  store: RecordStore;
  projectId: string;
  signal: AbortSignal;
  /** Resolves with whether the user accepts a partly usable file; false once `signal` aborts. */
  confirmPartialImport(question: Question): Promise<boolean>;
}

export interface VideoImportResult {
  /** Includes the pending ones. */
  addedSegments: Segment[];
  /** One sentence for the user about each file that could not be added. */
  importErrors: string[];
}

/** Moves `file` to `path` and adds it to the project. The result is empty if the user skips it. */
async function addVideo(
  { services, store, projectId, signal, confirmPartialImport }: ImportJob,
  file: PickedFile,
  path: string,
): Promise<{ segment?: Segment; cause?: ImportErrorCause }> {
  const { fileStorage, engineClient, createId } = services;
  try {
    // The picker's copy already occupies its space, so a file larger than the free space is
    // rejected only when that space is also too small for an export.
    await requireFreeSpace(fileStorage, Math.min(file.byteCount ?? 0, MIN_EXPORT_FREE_BYTES));
    await classifyErrors('writeFailed', path, () => fileStorage.moveFromCache(file.cacheUri, path));
    const inspection = await inspectImportedVideo(fileStorage, engineClient, path, signal);
    const { durationMs, truncationError, audioError } = inspection;
    if (durationMs < MIN_SEGMENT_DURATION_MS) return { cause: truncationError ?? 'tooShort' };
    const question = createPartialImportQuestion(file.name, inspection);
    if (question && !(await confirmPartialImport(question))) return {};

    const segment = createSegment({
      id: createId(),
      fileUri: path,
      fileName: file.name,
      sourceDurationMs: durationMs,
      isAudioOmitted: audioError !== null,
    });
    const result = executeCommand(store, projectId, { type: 'importSegment', segment });
    if ('rejection' in result) throw new Error(`importSegment was rejected: ${result.rejection}`);
    displayCommandNotices(result.notices);
    await result.isSaved;
    return { segment };
  } catch (error) {
    if (!isCancellationError(error)) logError(`Importing ${path}`, error);
    return { cause: convertToRenderError(error, 'readFailed', path) };
  }
}

/**
 * Adds `files` to the project in order, until `job.signal` aborts. A file that fails does not
 * affect the others. No cache copy remains afterwards, and no file without a record.
 */
export async function importVideos(
  job: ImportJob,
  files: readonly PickedFile[],
  onFileStart: (fileIndex: number) => void,
): Promise<VideoImportResult> {
  const { services, signal } = job;
  const result: VideoImportResult = { addedSegments: [], importErrors: [] };
  for (const [fileIndex, file] of files.entries()) {
    if (!signal.aborted) {
      onFileStart(fileIndex);
      const path = `${DIRECTORIES.imports}/${services.createId()}${getExtension(file.cacheUri)}`;
      const { segment, cause } = await addVideo(job, file, path);
      if (cause) result.importErrors.push(formatImportError(file.name, cause));
      if (segment) result.addedSegments.push(segment);
      else await tryDeleteFile(services.fileStorage, path);
    }
    await deleteCachedFiles(services.fileStorage, [file.cacheUri]);
  }
  return result;
}
