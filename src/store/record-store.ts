import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Records } from '@/domain/records';
import { tryDeleteFile } from '@/services/file-operations';
import type { Services } from '@/services/services';
import { tryOperation } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { collectReferencedPaths } from './file-references';
import { displayNotice } from './notice-store';
import { saveRows, type UnsavedState } from './persistence';
import { mapRecordsToRows } from './record-mapper';
import { ROW_TYPES, validateRows } from './row-schemas';

export interface RecordStore extends Omit<StoreApi<Records>, 'setState'> {
  /**
   * Changes the in-memory records synchronously, saves the changed types, and then deletes each
   * file that no record refers to any more. Resolves with whether the save succeeded. After a
   * failure the user is told, the in-memory state stays, and the next update saves it again.
   * Throws, having changed nothing, if a changed record is invalid. With `isAtomic`, a kill
   * leaves all types changed or none, at the cost of writing every type twice.
   */
  updateRecords(
    getChanges: (records: Records) => Partial<Records>,
    options?: { isAtomic?: boolean },
  ): Promise<boolean>;
  createId(): string;
  /** Protects `paths` from deletion until the returned function is called. */
  retainFiles(paths: Iterable<string>): () => void;
}

/** Follows the files that lose their last reference. Neither method rejects. */
export interface FileReleaseObserver {
  /** Awaited before each save of records that do not refer to the existing file at `path`. */
  onReleased(path: string): Promise<void>;
  /** The file at `path` was deleted, or a record refers to it again. */
  onSettled(path: string): Promise<void>;
}

type StoreServices = Pick<Services, 'keyValueStore' | 'fileStorage' | 'createId'>;

interface RecordStoreOptions {
  unsaved?: UnsavedState;
  releaseObserver?: FileReleaseObserver;
}

/** Returns the records of `records` that are not, by identity, in `other`. */
function subtractRecords(records: Records, other: Records): Records {
  const difference = { ...records };
  for (const type of Object.keys(records) as (keyof Records)[]) {
    const sharedRecords = records[type] === other[type] ? null : new Set<object>(other[type]);
    const changedRecords =
      sharedRecords && records[type].filter((item) => !sharedRecords.has(item));
    Object.assign(difference, { [type]: changedRecords ?? [] });
  }
  return difference;
}

export function createRecordStore(
  { keyValueStore, fileStorage, createId }: StoreServices,
  initialRecords: Records,
  { unsaved, releaseObserver }: RecordStoreOptions = {},
): RecordStore {
  const { setState, ...store } = createStore<Records>(() => initialRecords);
  const enqueueTask = createSerialQueue();
  const unsavedTypes = new Set(unsaved?.types);
  let needsJournal = unsaved?.needsJournal ?? false;
  const releasedPaths = new Set<string>();
  const retentions = new Set<ReadonlySet<string>>();

  async function saveRecords(records: Records, changes: UnsavedState): Promise<boolean> {
    if (changes.types.length === 0 && !changes.needsJournal) return true;
    const isSaved = await tryOperation('Saving records', () =>
      saveRows(keyValueStore, mapRecordsToRows(records), changes),
    );
    if (!isSaved) {
      changes.types.forEach((type) => unsavedTypes.add(type));
      needsJournal ||= changes.needsJournal;
    }
    return isSaved;
  }

  async function deleteUnreferencedFiles(paths: readonly string[], saved: Records): Promise<void> {
    for (const path of paths) {
      // A newer state may refer to the file again; the flush queued for it decides.
      if (store.getState() !== saved) return;
      if ([...retentions].some((retainedPaths) => retainedPaths.has(path))) continue;
      releasedPaths.delete(path);
      if (await tryDeleteFile(fileStorage, path)) await releaseObserver?.onSettled(path);
    }
  }

  async function flushChanges(): Promise<boolean> {
    const records = store.getState();
    const changes = { types: [...unsavedTypes], needsJournal };
    unsavedTypes.clear();
    needsJournal = false;
    const referencedPaths = releasedPaths.size > 0 ? collectReferencedPaths(records) : new Set();
    const restoredPaths = [...releasedPaths].filter((path) => referencedPaths.has(path));
    restoredPaths.forEach((path) => releasedPaths.delete(path));
    const unreferencedPaths = [...releasedPaths];
    for (const path of restoredPaths) await releaseObserver?.onSettled(path);
    for (const path of unreferencedPaths) await releaseObserver?.onReleased(path);

    const isSaved = await saveRecords(records, changes);
    if (isSaved) await deleteUnreferencedFiles(unreferencedPaths, records);
    else displayNotice('Could not save', 'warning');
    return isSaved;
  }

  return {
    ...store,
    createId,
    updateRecords(getChanges, { isAtomic = false } = {}) {
      const previous = store.getState();
      const next = { ...previous, ...getChanges(previous) };
      const [removed, added] = [subtractRecords(previous, next), subtractRecords(next, previous)];
      const [removedRows, addedRows] = [removed, added].map(mapRecordsToRows);
      validateRows(addedRows);

      for (const type of ROW_TYPES) {
        const isChanged = JSON.stringify(removedRows[type]) !== JSON.stringify(addedRows[type]);
        if (isChanged) unsavedTypes.add(type);
      }
      needsJournal ||= isAtomic;
      const keptPaths = collectReferencedPaths(added);
      for (const path of collectReferencedPaths(removed)) {
        if (!keptPaths.has(path)) releasedPaths.add(path);
      }
      setState(next);
      return enqueueTask(flushChanges);
    },
    retainFiles(paths) {
      const retainedPaths = new Set(paths);
      retentions.add(retainedPaths);
      return () => {
        const isDeletionDue = [...retainedPaths].some((path) => releasedPaths.has(path));
        if (retentions.delete(retainedPaths) && isDeletionDue) void enqueueTask(flushChanges);
      };
    },
  };
}
