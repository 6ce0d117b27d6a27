// The package root also exports `saveToLibraryAsync`, but that one always throws.
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  saveToLibraryAsync,
} from 'expo-media-library/legacy';

import type { PhotoLibrary } from '../system';
import { getDocumentFile } from './file-storage';
import { convertPermission } from './permission';

const IS_ADD_ONLY = true;

/**
 * Percent-encodes the punctuation that a URL may leave bare in its filename. With any of it,
 * Android's `MimeTypeMap.getFileExtensionFromUrl` finds no extension, and the save fails.
 */
function encodePunctuation(uri: string): string {
  return uri.replace(
    /[^\w./()%-](?=[^/]*$)/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Add-only is the storage permission on Android 10 to 12, and always granted from Android 13. */
export const devicePhotoLibrary: PhotoLibrary = {
  getPermission: async () => convertPermission(await getPermissionsAsync(IS_ADD_ONLY)),
  requestPermission: async () => convertPermission(await requestPermissionsAsync(IS_ADD_ONLY)),
  saveVideo: async (path) => saveToLibraryAsync(encodePunctuation(getDocumentFile(path).uri)),
};
