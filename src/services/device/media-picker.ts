import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';

import { tryOperation } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { getFileName } from '../file-paths';
import type { MediaPicker, PickedFile } from '../media';
import { CACHE_DIRECTORIES } from './file-storage';

const VIDEO_NAME_PATTERN = /\.(mp4|mov|m4v|3gp)$/i;

/** A conversion outlives its screen, and its clean-up must not delete a later selection. */
const enqueueTask = createSerialQueue();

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
function deleteUnreportedCopies(reportedFiles: readonly PickedFile[]): Promise<boolean> {
  return tryOperation('Deleting picker copies', async () => {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORIES.imagePicker);
    const reportedNames = reportedFiles.map(({ cacheUri }) => Paths.basename(cacheUri));
    for (const entry of directory.exists ? directory.list() : []) {
      if (VIDEO_NAME_PATTERN.test(entry.name) && !reportedNames.includes(entry.name))
        entry.delete();
    }
  });
}

async function pickVideos(): Promise<PickedFile[]> {
  let files: PickedFile[] = [];
  try {
    files = await pickFromLibrary({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // iOS then converts HDR to SDR, which WebKit would draw washed out.
      videoExportPreset: VideoExportPreset.H264_1920x1080,
    });
    return files;
  } finally {
    await deleteUnreportedCopies(files);
  }
}

export const deviceMediaPicker: MediaPicker = {
  pickVideos: () => enqueueTask(pickVideos),
  pickImage: async () => (await pickFromLibrary({ mediaTypes: ['images'] })).at(0) ?? null,
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.at(0);
    return asset ? { cacheUri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
};
