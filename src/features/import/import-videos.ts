import type { Segment } from '@/domain/edit';
import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import { createSegment } from '@/domain/record-factories';
import { getDurationMs, getRemainingOutputMs } from '@/domain/timeline';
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
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';

import { describeRefusal, type RefusalCause } from './import-messages';

export interface ImportJob {
  services: Services;
  store: RecordStore;
  projectId: string;
  signal: AbortSignal;
}

export interface VideoImportResult {
  addedSegments: Segment[];
  /** One sentence for the user about each file that was not added. */
  refusals: string[];
}

/** Moves `file` to `path` and appends it to the project, clamped to the limit. */
async function appendVideo(
  { services: { fileStorage, engineClient, createId }, store, projectId, signal }: ImportJob,
  file: PickedFile,
  path: string,
): Promise<{ segment: Segment } | { cause: RefusalCause }> {
  const { edit } = getProjectOrDefault(store, projectId);
  if (getRemainingOutputMs(getDurationMs(edit)) === 0) return { cause: 'durationLimitReached' };

  try {
    // The picker's copy already occupies its space, so a file larger than the free space is
    // refused only when that space is also too small for an export.
    await requireFreeSpace(fileStorage, Math.min(file.byteCount ?? 0, MIN_EXPORT_FREE_BYTES));
    await classifyErrors('writeFailed', path, () => fileStorage.moveFromCache(file.cacheUri, path));
    const { durationMs, truncationError, audioError } = await inspectImportedVideo(
      fileStorage,
      engineClient,
      path,
      signal,
    );
    const cause = truncationError ?? audioError;
    if (cause) return { cause };
    const source = { fileUri: path, fileName: file.name, sourceDurationMs: durationMs };
    const segment = createSegment({ id: createId(), ...source });
    const result = executeCommand(store, projectId, { type: 'addSegment', segment });
    if ('rejection' in result) return { cause: result.rejection };
    displayCommandNotices(result.notices);
    await result.isSaved;
    return { segment };
  } catch (error) {
    if (!isCancellationError(error)) logError(`Importing ${path}`, error);
    return { cause: convertToRenderError(error, 'readFailed', path) };
  }
}

/**
 * Appends `files` to the project in order, until `job.signal` aborts. A refused file does not
 * affect the others. No cache copy remains afterwards, and no file without a record.
 */
export async function importVideos(
  job: ImportJob,
  files: readonly PickedFile[],
  onFileStart: (fileIndex: number) => void,
): Promise<VideoImportResult> {
  const { services, signal } = job;
  const result: VideoImportResult = { addedSegments: [], refusals: [] };
  for (const [fileIndex, file] of files.entries()) {
    if (!signal.aborted) {
      onFileStart(fileIndex);
      const path = `${DIRECTORIES.imports}/${services.createId()}${getExtension(file.cacheUri)}`;
      const appended = await appendVideo(job, file, path);
      if ('segment' in appended) {
        result.addedSegments.push(appended.segment);
      } else {
        result.refusals.push(describeRefusal(file.name, appended.cause));
        await tryDeleteFile(services.fileStorage, path);
      }
    }
    await deleteCachedFiles(services.fileStorage, [file.cacheUri]);
  }
  return result;
}
