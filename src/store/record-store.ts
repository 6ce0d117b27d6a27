import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Records } from '@/domain/records';
import { tryDeleteFile, writeFile } from '@/services/file-operations';
import { DIRECTORIES, isRecordingPath, replaceDirectory } from '@/services/file-paths';
import type { FileStorage, KeyValueStore } from '@/services/storage';
import { tryOperation } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { collectReferencedPaths, listReleasedPaths } from './file-references';
import { displayNotice } from './notice-store';
import { RECORD_TYPES, type RecordType, saveRecords } from './persistence';

export interface RecordStore extends Omit<StoreApi<Records>, 'setState'> {
  /**
   * Changes the in-memory records synchronously, saves the changed types, and then deletes each
   * file that no record refers to any more. Resolves with whether the save succeeded. After a
   * failure the user is told, the in-memory state stays, and the next update saves it again.
   */
  updateRecords(getChanges: (records: Records) => Partial<Records>): Promise<boolean>;
  /** Protects `paths` from deletion until the returned function is called. */
  retainFiles(paths: readonly string[]): () => void;
}

/** `unsavedTypes` are the types of `initialRecords` that differ from their stored value. */
export function createRecordStore(
  { keyValueStore, fileStorage }: { keyValueStore: KeyValueStore; fileStorage: FileStorage },
  initialRecords: Records,
  unsavedTypes: readonly RecordType[] = [],
): RecordStore {
  const { setState, ...store } = createStore<Records>(() => initialRecords);
  const enqueueTask = createSerialQueue();
  const savedRecords = new Map(RECORD_TYPES.map((type) => [type, initialRecords[type]]));
  unsavedTypes.forEach((type) => savedRecords.delete(type));
  const releasedPaths = new Set<string>();
  const markedPaths = new Set<string>();
  const retentions = new Set<readonly string[]>();

  /** The marker stops start-up from recovering a recording that the user removed. */
  async function markRecordingRemoved(path: string): Promise<void> {
    if (!isRecordingPath(path) || markedPaths.has(path)) return;
    const markerPath = replaceDirectory(path, DIRECTORIES.removed);
    if (await tryOperation(`Writing ${markerPath}`, () => writeFile(fileStorage, markerPath))) {
      markedPaths.add(path);
    }
  }

  async function deleteMarker(path: string): Promise<void> {
    if (!markedPaths.delete(path)) return;
    await tryDeleteFile(fileStorage, replaceDirectory(path, DIRECTORIES.removed));
  }

  async function deleteUnreferencedFiles(paths: readonly string[], saved: Records): Promise<void> {
    for (const path of paths) {
      // A newer state may refer to the file again; the flush queued for it decides.
      if (store.getState() !== saved) return;
      if ([...retentions].some((retainedPaths) => retainedPaths.includes(path))) continue;
      releasedPaths.delete(path);
      if (await tryDeleteFile(fileStorage, path)) await deleteMarker(path);
    }
  }

  async function flushChanges(): Promise<boolean> {
    const records = store.getState();
    const referencedPaths = releasedPaths.size > 0 ? collectReferencedPaths(records) : new Set();
    const restoredPaths = [...releasedPaths].filter((path) => referencedPaths.has(path));
    restoredPaths.forEach((path) => releasedPaths.delete(path));
    const unreferencedPaths = [...releasedPaths];
    for (const path of restoredPaths) await deleteMarker(path);
    for (const path of unreferencedPaths) await markRecordingRemoved(path);

    const isSaved = await tryOperation('Saving records', async () => {
      for (const type of RECORD_TYPES) {
        if (savedRecords.get(type) === records[type]) continue;
        await saveRecords(keyValueStore, type, records[type]);
        savedRecords.set(type, records[type]);
      }
    });
    if (isSaved) await deleteUnreferencedFiles(unreferencedPaths, records);
    else displayNotice('Could not save', 'warning');
    return isSaved;
  }

  return {
    ...store,
    updateRecords(getChanges) {
      const previous = store.getState();
      setState(getChanges(previous));
      listReleasedPaths(previous, store.getState()).forEach((path) => releasedPaths.add(path));
      return enqueueTask(flushChanges);
    },
    retainFiles(paths) {
      const retainedPaths = [...paths];
      retentions.add(retainedPaths);
      return () => {
        if (retentions.delete(retainedPaths)) void enqueueTask(flushChanges);
      };
    },
  };
}
