import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Records } from '@/domain/records';
import { getStorageKey, loadRecords, RECORD_TYPES, SCHEMA_VERSION } from '@/store/persistence';

/** Opens a file of the dev build that does not start the app, for access to its storage. */
export async function stopApp(page: Page): Promise<void> {
  await page.goto('/metadata.json');
}

export async function readStoredRecords(page: Page): Promise<Records> {
  const rejectWrite = (key: string): Promise<void> =>
    Promise.reject(new Error(`${key} holds invalid records`));
  const { records } = await loadRecords({
    getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
    setItem: rejectWrite,
    removeItem: rejectWrite,
  });
  return records;
}

export async function writeStoredRecords(page: Page, records: Partial<Records>): Promise<void> {
  const entries = RECORD_TYPES.filter((type) => records[type]).map((type) => [
    getStorageKey(type),
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, records: records[type] }),
  ]);
  await page.evaluate(
    (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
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
