import { hasContent, listUnchangedCopies } from '@/domain/project-selectors';
import { recoverRecordings } from '@/features/recordings/recover-recordings';
import { createRemovalObserver } from '@/features/recordings/removal-markers';
import type { Services } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { loadRows } from '@/store/persistence';
import { createRecordStore, type RecordStore } from '@/store/record-store';
import { maintainThumbnails } from '@/store/thumbnail-actions';
import { cacheAsync } from '@/utils/cache-async';
import { formatCount } from '@/utils/format';
import { tryOperation } from '@/utils/log-error';
import { memoizeByIdentity } from '@/utils/memoize';

import { deleteTemporaryFiles, deleteUnreferencedFiles } from './collect-files';
import { rebuildRecords } from './rebuild-records';

/** Deletes the projects that hold no work: empty ones, and copies that equal their post. */
async function deleteUnusedProjects(store: RecordStore): Promise<void> {
  const records = store.getState();
  const copies = new Set(listUnchangedCopies(records).map(({ project }) => project));
  const projects = records.projects.filter(
    (project) => hasContent(project) && !copies.has(project),
  );
  if (projects.length < records.projects.length) await store.updateRecords(() => ({ projects }));
}

/** Loads the records, and repairs what an interrupted run or a loss of records left behind. */
export async function openRecordStore(services: Services): Promise<RecordStore> {
  const { keyValueStore, fileStorage } = services;
  const loadedRows = await loadRows(keyValueStore);
  const { unsaved, invalidContentPaths } = loadedRows;
  // Deleted first, so that a full disk has room for the writes that follow.
  await tryOperation('Deleting temporary files', () => deleteTemporaryFiles(fileStorage));

  const { records, rebuiltCount } = await rebuildRecords(services, loadedRows);
  const releaseObserver = createRemovalObserver(fileStorage);
  const store = createRecordStore(services, records, { unsaved, releaseObserver });
  if (invalidContentPaths) {
    displayNotice(
      'Some saved data was damaged. Everything that could be read was kept.',
      'warning',
    );
  }
  if (rebuiltCount > 0) {
    displayNotice(`Recovered ${formatCount(rebuiltCount, 'file')} on this device.`, 'success');
  }
  if (invalidContentPaths || rebuiltCount > 0 || unsaved.needsJournal) {
    await store.updateRecords(() => ({}));
  }

  await tryOperation('Recovering recordings', async () => {
    await recoverRecordings(services, store);
    // Until now, an empty project could hold the settings of a recording without a record.
    await deleteUnusedProjects(store);
  });
  await tryOperation('Deleting unreferenced files', () => deleteUnreferencedFiles(services, store));
  void maintainThumbnails(services, store);
  return store;
}

const getStoreOpener = memoizeByIdentity((services: Services) =>
  cacheAsync(() => openRecordStore(services)),
);

/** Opens the store once per process. Android remounts the app when it restarts the activity. */
export function getRecordStore(services: Services): Promise<RecordStore> {
  return getStoreOpener(services)('records');
}
