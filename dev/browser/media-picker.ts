import { getExtension } from '@/services/file-paths';
import type { MediaPicker, PickedFile } from '@/services/media';

import { addCachedBlob } from './blob-cache';

function pickFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          cacheUri: addCachedBlob(file, getExtension(file.name)),
          name: file.name,
          byteCount: file.size,
        })),
      );
    };
    input.click();
  });
}

export const browserMediaPicker: MediaPicker = {
  pickVideos: () => pickFiles('video/*', true),
  pickImage: async () => (await pickFiles('image/*', false)).at(0) ?? null,
  pickDocument: async (mimeTypes) => (await pickFiles(mimeTypes.join(','), false)).at(0) ?? null,
};
