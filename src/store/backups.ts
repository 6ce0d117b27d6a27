import { DIRECTORIES } from '@/services/file-paths';
import type { KeyValueStore } from '@/services/storage';
import { hashText } from '@/utils/hash';

const BACKUP_KEY_PREFIX = 'takelet.backup.';
/** Matches a path in JSON text that may be incomplete. */
const PATH_PATTERN = new RegExp(`(?:${Object.values(DIRECTORIES).join('|')})/[^"]+`, 'g');

export function listMentionedPaths(text: string): string[] {
  return text.match(PATH_PATTERN) ?? [];
}

/** Keeps `text`, which could not be used, and protects the files that it names from clean-up. */
export function writeBackup(
  keyValueStore: KeyValueStore,
  label: string,
  text: string,
): Promise<void> {
  return keyValueStore.setItem(`${BACKUP_KEY_PREFIX}${label}.${hashText(text)}`, text);
}

/** Returns the paths that any backup names. */
export async function readProtectedPaths(keyValueStore: KeyValueStore): Promise<string[]> {
  const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
  const backups = await Promise.all(keys.map((key) => keyValueStore.getItem(key)));
  return backups.flatMap((text) => listMentionedPaths(text ?? ''));
}
