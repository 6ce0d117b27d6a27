import { Platform } from 'react-native';

import { formatByteCount } from '@/utils/format';

import type { SaveFailure } from './save-to-library';

export const MISSING_VIDEO_MESSAGE = 'This video’s file is no longer on this device.';

/** Tells the user why a video is not in the photo library, and what to do. */
export function describeSaveFailure(failure: SaveFailure): { title: string; message: string } {
  switch (failure.status) {
    case 'permissionDenied': {
      const instruction =
        Platform.OS === 'android'
          ? 'In Settings, tap Permissions and allow Storage, or Files and media.'
          : 'In Settings, tap Photos and choose Add Photos Only.';
      return {
        title: 'Allow saving videos',
        message: `Takelet needs permission to add videos to your photo library. It never looks at what is there. ${instruction}`,
      };
    }
    case 'insufficientSpace':
      return {
        title: 'Not enough space',
        message: `Saving this video needs ${formatByteCount(failure.requiredByteCount)} of free space. Free up some space and try again.`,
      };
    case 'fileMissing':
      return { title: 'Video not found', message: MISSING_VIDEO_MESSAGE };
    case 'libraryTimeout':
      return {
        title: 'Library not responding',
        message:
          'Your photo library has not answered. The video may still appear there, and is safe in Takelet.',
      };
    case 'libraryFailed':
      return {
        title: 'Video not saved',
        message: 'Your photo library could not add this video. It is still safe in Takelet.',
      };
  }
}
