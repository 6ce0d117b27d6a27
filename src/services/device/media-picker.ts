import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerOptions,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';

import { getFileName } from '@/domain/file-paths';

import type { MediaPicker, PickedFile } from '../media';

async function pickFromLibrary(options: ImagePickerOptions): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options });
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    cacheUri: uri,
    name: fileName ?? getFileName(uri),
    byteCount: fileSize ?? null,
  }));
}

export const deviceMediaPicker: MediaPicker = {
  pickVideos: () =>
    pickFromLibrary({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // iOS then converts HDR to SDR, which WebKit would draw washed out.
      videoExportPreset: VideoExportPreset.H264_1920x1080,
    }),
  pickImage: async () => (await pickFromLibrary({ mediaTypes: ['images'] })).at(0) ?? null,
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.at(0);
    return asset ? { cacheUri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
};
