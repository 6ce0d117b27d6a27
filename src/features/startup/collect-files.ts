import { isFinished } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { deleteExpiredSpans } from '@/render/spans/span-cache';
import { emptyDirectory, tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { readProtectedPaths } from '@/store/backups';
import { getSessionStore } from '@/store/edit-sessions';
import { collectReferencedPaths } from '@/store/file-references';
import type { RecordStore } from '@/store/record-store';
import { tryOperation } from '@/utils/log-error';

/** Directories in which a file without a record is garbage. Recordings are recovered instead. */
const COLLECTED_DIRECTORIES = [
  DIRECTORIES.imports,
  DIRECTORIES.thumbnails,
  DIRECTORIES.media,
  DIRECTORIES.avatars,
  DIRECTORIES.renders,
  DIRECTORIES.posts,
];
/** Listing more files than this would visibly delay Home. */
const MAX_BLOCKING_FILE_COUNT = 1000;
const DEFERRED_LISTING_DELAY_MS = 3000;
/** Holds, one per line, the paths that the last deferred listing found unreferenced. */
const CANDIDATES_KEY = 'takelet.unreferencedPaths';

async function listCollectedFiles(fileStorage: FileStorage): Promise<string[]> {
  const listings = COLLECTED_DIRECTORIES.map((directory) => fileStorage.listFiles(directory));
  return (await Promise.all(listings)).flat();
}

function selectUnreferencedPaths(store: RecordStore, paths: readonly string[]): string[] {
  if (paths.length === 0) return [];
  // A recovered retake leaves the old take in an undo history.
  const referencedPaths = collectReferencedPaths([
    store.getState(),
    getSessionStore(store).getState(),
  ]);
  return paths.filter((path) => !referencedPaths.has(path));
}

/** Returns the Unix time of the newest finished video; 0 without one. */
function findLastExportMs(projects: readonly Project[]): number {
  return projects
    .filter(isFinished)
    .reduce((lastMs, { updatedAt }) => Math.max(lastMs, Date.parse(updatedAt)), 0);
}

export async function deleteTemporaryFiles(fileStorage: FileStorage): Promise<void> {
  await emptyDirectory(fileStorage, DIRECTORIES.temporary);
  await emptyDirectory(fileStorage, DIRECTORIES.outgoing);
  await fileStorage.clearCache();
}

/**
 * Deletes files that no record or backup refers to. That is safe only before a screen can write a
 * file, so a large library is listed after start-up, and the next start-up deletes its garbage.
 */
export async function deleteUnreferencedFiles(
  { fileStorage, keyValueStore }: Pick<Services, 'fileStorage' | 'keyValueStore'>,
  store: RecordStore,
): Promise<void> {
  async function storeCandidates(): Promise<void> {
    const paths = selectUnreferencedPaths(store, await listCollectedFiles(fileStorage));
    if (paths.length === 0) await keyValueStore.removeItem(CANDIDATES_KEY);
    else await keyValueStore.setItem(CANDIDATES_KEY, paths.join('\n'));
  }

  const { projects, posts } = store.getState();
  await deleteExpiredSpans(fileStorage, findLastExportMs(projects));
  const segmentCount = projects.reduce((count, { edit }) => count + edit.segments.length, 0);
  const isDeferred = 2 * (segmentCount + posts.length) > MAX_BLOCKING_FILE_COUNT;
  const candidatePaths = isDeferred
    ? ((await keyValueStore.getItem(CANDIDATES_KEY))?.split('\n') ?? [])
    : await listCollectedFiles(fileStorage);
  const unreferencedPaths = selectUnreferencedPaths(store, candidatePaths);
  const protectedPaths =
    unreferencedPaths.length > 0 ? await readProtectedPaths(keyValueStore) : [];
  for (const path of unreferencedPaths) {
    if (!protectedPaths.includes(path)) await tryDeleteFile(fileStorage, path);
  }
  if (isDeferred) {
    setTimeout(
      () => void tryOperation('Listing files', storeCandidates),
      DEFERRED_LISTING_DELAY_MS,
    );
  }
}
