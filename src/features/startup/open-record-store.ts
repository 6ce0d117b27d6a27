import { reconcileRecords } from '@/domain/composition';
import { DIRECTORIES } from '@/domain/file-paths';
import { recoverRecordings } from '@/features/camera/recover-recordings';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { collectReferencedPaths } from '@/store/file-references';
import { displayNotice } from '@/store/notice-store';
import { loadRecords } from '@/store/persistence';
import { createRecordStore, type RecordStore } from '@/store/record-store';
import { createMissingThumbnails } from '@/store/thumbnail-actions';
import { tryDeleteFile } from '@/utils/file-operations';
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

/** The listings are requested before any screen exists, so they hold no file of this run. */
async function deleteUnreferencedFiles(
  fileStorage: FileStorage,
  store: RecordStore,
  directories: readonly string[],
): Promise<void> {
  const listings = await Promise.all(
    directories.map((directory) => fileStorage.listFiles(directory)),
  );
  const referencedPaths = collectReferencedPaths(store.getState());
  for (const path of listings.flat()) {
    if (!referencedPaths.has(path)) await tryDeleteFile(fileStorage, path);
  }
}

/** Loads the records, and repairs what an interrupted run left behind. */
export async function openRecordStore(services: Services): Promise<RecordStore> {
  const { records, damagedTypes, hasBackup } = await loadRecords(services.keyValueStore);
  const store = createRecordStore(services, reconcileRecords(records), damagedTypes);
  await tryOperation('Recovering recordings', () => recoverRecordings(services, store));
  if (damagedTypes.length > 0) {
    displayNotice(
      'Some saved data was damaged. Everything that could be read was kept.',
      'warning',
    );
    await store.updateRecords(() => ({}));
  }

  const directories = [DIRECTORIES.temporary, ...(hasBackup ? [] : COLLECTED_DIRECTORIES)];
  void tryOperation('Deleting unreferenced files', () =>
    deleteUnreferencedFiles(services.fileStorage, store, directories),
  );
  void createMissingThumbnails(services, store);
  return store;
}
