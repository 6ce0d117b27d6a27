import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { CopySize } from '@/domain/copy-sizes';
import { hasFile, tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getFileName } from '@/services/file-paths';
import type { FileStorage } from '@/services/storage';
import { tryOperation } from '@/utils/log-error';
import { memoizeByIdentity } from '@/utils/memoize';
import { countCharacters, truncateCharacters } from '@/utils/text';
import { hasVisibleCharacter } from '@/utils/text-schema';

const EXTENSION = '.mp4';
/** A filename has 255 bytes. The rest is for the extension and a number that makes it unique. */
const MAX_STEM_BYTE_COUNT = 240;
/** Separators, what FAT and Windows refuse, and controls that can disguise the extension. */
const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]+/gu;

/** The file that Save and Share send for a finished video. */
export interface OutgoingVideo {
  /** The full-quality file, which identifies the video in the records. */
  videoUri: string;
  /** The project's name. */
  name: string | null;
  /** Null for full quality. */
  copy: { size: CopySize; path: string } | null;
}

export function getSourcePath({ videoUri, copy }: OutgoingVideo): string {
  return copy?.path ?? videoUri;
}

/** Returns `name` as one path component without an extension; null if nothing of it remains. */
function convertToFileStem(name: string): string | null {
  let stem = name
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    // expo-file-system leaves square brackets unencoded, and Android's `java.net.URI` rejects them.
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/\.mp4$/i, '')
    .replace(/^[. ]+|[. ]+$/g, '');
  while (utf8ToBytes(stem).length > MAX_STEM_BYTE_COUNT) {
    stem = truncateCharacters(stem, countCharacters(stem) - 1).trimEnd();
  }
  return hasVisibleCharacter(stem) ? stem : null;
}

/** Returns the filename that the library and other apps receive: the name, or the export's date. */
export function getOutgoingFileName({ videoUri, name }: OutgoingVideo): string {
  const stem = convertToFileStem(name ?? '');
  return stem === null ? getFileName(videoUri) : `${stem}${EXTENSION}`;
}

/** The system takes a filename from the file itself, so any other name needs a copy. */
export function needsNamedCopy(video: OutgoingVideo): boolean {
  return getOutgoingFileName(video) !== getFileName(getSourcePath(video));
}

/** Returns the named copies that the library or the share sheet is reading. */
const getActivePaths = memoizeByIdentity<FileStorage, Set<string>>(() => new Set());

/**
 * Calls `sendFile` with a file that has the video's outgoing filename. With `keepsCopy`, a copy made
 * for that stays in the cache, for a receiver that reads it after `sendFile` resolves. Only another
 * kept copy replaces it; any other call with that filename restores it afterwards.
 */
export async function sendVideoFile(
  fileStorage: FileStorage,
  video: OutgoingVideo,
  sendFile: (path: string) => Promise<void>,
  { keepsCopy = false } = {},
): Promise<void> {
  if (!needsNamedCopy(video)) return sendFile(getSourcePath(video));

  const activePaths = getActivePaths(fileStorage);
  const stem = getOutgoingFileName(video).slice(0, -EXTENSION.length);
  let path = `${DIRECTORIES.outgoing}/${stem}${EXTENSION}`;
  for (let copyNumber = 2; activePaths.has(path); copyNumber++) {
    path = `${DIRECTORIES.outgoing}/${stem} ${copyNumber}${EXTENSION}`;
  }
  activePaths.add(path);
  const backupPath = `${path}.bak`;
  let isKept = false;
  try {
    if (await hasFile(fileStorage, path)) await fileStorage.moveFile(path, backupPath);
    await fileStorage.copyFile(getSourcePath(video), path);
    await sendFile(path);
    isKept = keepsCopy;
  } finally {
    await tryOperation(`Releasing ${path}`, async () => {
      await fileStorage.deleteFile(isKept ? backupPath : path);
      if (await hasFile(fileStorage, backupPath)) await fileStorage.moveFile(backupPath, path);
    });
    activePaths.delete(path);
  }
}

/** Deletes the named copies that are not being sent. */
export async function deleteNamedCopies(fileStorage: FileStorage): Promise<void> {
  for (const path of await fileStorage.listFiles(DIRECTORIES.outgoing)) {
    if (!getActivePaths(fileStorage).has(path)) await tryDeleteFile(fileStorage, path);
  }
}
