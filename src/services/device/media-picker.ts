import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import {
  type ImagePickerOptions,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { tryOperation } from '@/utils/log-error';

import { getExtension, getFileName } from '../file-paths';
import type { MediaPicker, PickedFile } from '../media';
import { CACHE_DIRECTORIES, deviceFileStorage } from './file-storage';

const VIDEO_NAME_PATTERN = /\.(mp4|mov|m4v|3gp)$/i;

/** A conversion on iOS cannot be cancelled, so it can still run during the next selection. */
let pendingSelectionCount = 0;
/** The names of the video files that callers have received, and so own. */
const reportedNames = new Set<string>();

async function pickFromLibrary(options: ImagePickerOptions): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options });
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    cacheUri: uri,
    name: fileName ?? getFileName(uri),
    byteCount: fileSize ?? null,
  }));
}

/**
 * The picker reports neither the full-size original that it keeps beside each converted video on
 * iOS, nor the copies that it made before one file failed the selection.
 */
function deleteUnreportedCopies(): Promise<boolean> {
  return tryOperation('Deleting picker copies', async () => {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORIES.imagePicker);
    for (const entry of directory.exists ? directory.list() : []) {
      if (VIDEO_NAME_PATTERN.test(entry.name) && !reportedNames.has(entry.name)) entry.delete();
    }
  });
}

async function pickVideos(): Promise<PickedFile[]> {
  pendingSelectionCount++;
  try {
    const files = await pickFromLibrary({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // iOS then converts HDR to SDR, which WebKit would draw washed out.
      videoExportPreset: VideoExportPreset.H264_1920x1080,
    });
    files.forEach(({ cacheUri }) => reportedNames.add(Paths.basename(cacheUri)));
    return files;
  } finally {
    if (--pendingSelectionCount === 0) await deleteUnreportedCopies();
  }
}

/** Returns the URI of the copy. */
async function copyToCache(contentUri: string, extension: string): Promise<string> {
  const copy = new File(Paths.cache, CACHE_DIRECTORIES.documentPicker, randomUUID() + extension);
  try {
    copy.parentDirectory.create({ idempotent: true });
    // `File.copy` trusts the descriptor's size, which is 0 for a provider that streams through a pipe.
    await copyAsync({ from: contentUri, to: copy.uri });
    return copy.uri;
  } catch (error) {
    await deviceFileStorage.deleteFromCache(copy.uri);
    throw error;
  }
}

async function pickDocument(mimeTypes: readonly string[]): Promise<PickedFile | null> {
  // Android's picker copies on the main thread, where a large or cloud file freezes the app.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory });
  if (!assets?.length) return null;
  const [{ uri, name, size }] = assets;
  const cacheUri = copyToCacheDirectory ? uri : await copyToCache(uri, getExtension(name));
  return { cacheUri, name, byteCount: size ?? null };
}

export const deviceMediaPicker: MediaPicker = {
  pickVideos,
  pickImage: async () => (await pickFromLibrary({ mediaTypes: ['images'] })).at(0) ?? null,
  pickDocument,
};
