import { reconcileRecords } from '@/domain/composition';
import { recoverRecordings } from '@/features/camera/recover-recordings';
import type { Services } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { loadRecords } from '@/store/persistence';
import { createRecordStore, type RecordStore } from '@/store/record-store';
import { createMissingThumbnails } from '@/store/thumbnail-actions';
import { tryOperation } from '@/utils/log-error';

import { deleteTemporaryFiles, deleteUnreferencedFiles } from './collect-files';

/** Loads the records, and repairs what an interrupted run left behind. */
export async function openRecordStore(services: Services): Promise<RecordStore> {
  const { records, damagedTypes, hasBackup } = await loadRecords(services.keyValueStore);
  // Recovery may refill a project whose segments were lost, so its settings are kept until then.
  const initialRecords = reconcileRecords(records, damagedTypes.includes('segments'));
  const store = createRecordStore(services, initialRecords, damagedTypes);

  // Deleted first, so that a full disk has room for the writes that follow.
  await tryOperation('Deleting temporary files', () => deleteTemporaryFiles(services.fileStorage));
  await tryOperation('Recovering recordings', () => recoverRecordings(services, store));
  if (damagedTypes.length > 0) {
    displayNotice(
      'Some saved data was damaged. Everything that could be read was kept.',
      'warning',
    );
    await store.updateRecords(() => ({}));
  }
  if (!hasBackup)
    await tryOperation('Deleting unreferenced files', () =>
      deleteUnreferencedFiles(services, store),
    );
  void createMissingThumbnails(services, store);
  return store;
}
