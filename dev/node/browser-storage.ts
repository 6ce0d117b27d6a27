import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Records } from '@/domain/records';
import type { KeyValueStore } from '@/services/storage';
import { loadRows, saveRows } from '@/store/persistence';
import { mapRecordsToRows, mapRowsToRecords } from '@/store/record-mapper';
import { ROW_TYPES, type Rows } from '@/store/row-schemas';

/** Opens a file of the dev build that does not start the app, for access to its storage. */
export async function stopApp(page: Page): Promise<void> {
  await page.goto('/metadata.json');
}

/** The dev entry's key-value store, reached from Node. */
export function connectKeyValueStore(page: Page): KeyValueStore {
  return {
    getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
    setItem: (...item) => page.evaluate(([key, value]) => localStorage.setItem(key, value), item),
    removeItem: (key) => page.evaluate((name) => localStorage.removeItem(name), key),
    listKeys: () => page.evaluate(() => Object.keys(localStorage)),
  };
}

export async function readStoredRows(page: Page): Promise<Rows> {
  const { rows, invalidContentPaths } = await loadRows(connectKeyValueStore(page));
  if (invalidContentPaths) throw new TypeError('localStorage holds invalid records');
  return rows;
}

/** Replaces the stored records of the types in `records`. */
export async function writeStoredRecords(page: Page, records: Partial<Records>): Promise<void> {
  const rows = mapRecordsToRows({ ...mapRowsToRecords(await readStoredRows(page)), ...records });
  await saveRows(connectKeyValueStore(page), rows, { types: ROW_TYPES, needsJournal: false });
}

/** Copies the local file at `sourcePath` to each of `paths` in the dev entry's app storage. */
export async function writeStoredFiles(
  page: Page,
  sourcePath: string,
  paths: readonly string[],
): Promise<void> {
  await page.evaluate(
    async ({ base64, destinations }) => {
      const blob = await (await fetch(`data:;base64,${base64}`)).blob();
      const root = await navigator.storage.getDirectory();
      for (const destination of destinations) {
        const [directoryName, fileName] = destination.split('/');
        const directory = await root.getDirectoryHandle(directoryName, { create: true });
        const handle = await directory.getFileHandle(fileName, { create: true });
        await blob.stream().pipeTo(await handle.createWritable());
      }
    },
    { base64: readFileSync(sourcePath, 'base64'), destinations: paths },
  );
}

/** Returns the sorted paths of all files in the dev entry's app storage. */
export function listStoredFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const paths: string[] = [];
    for await (const directoryName of root.keys()) {
      const directory = await root.getDirectoryHandle(directoryName);
      for await (const fileName of directory.keys()) paths.push(`${directoryName}/${fileName}`);
    }
    return paths.sort();
  });
}
