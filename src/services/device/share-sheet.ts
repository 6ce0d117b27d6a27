import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../system';
import { getDocumentFile } from './file-storage';

export const deviceShareSheet: ShareSheet = {
  isAvailable: isAvailableAsync,
  shareVideo: async (path) =>
    shareAsync(getDocumentFile(path).uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),
};
