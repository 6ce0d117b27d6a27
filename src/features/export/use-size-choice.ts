import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { CopySize } from '@/domain/copy-sizes';

import type { OutgoingVideo } from './outgoing-video';

export type VideoSize = CopySize | 'full';

export const SIZE_LABELS: Record<VideoSize, string> = {
  full: 'Full quality',
  email: 'Email',
  small: 'Small',
};

export interface SizeChoice {
  size: VideoSize;
  /** What Save and Share send at `size`. It has no `copy` if the video already fits. */
  video: OutgoingVideo;
  /** `path` is the file that is within the limit of `size`. */
  selectSize(size: VideoSize, path: string): void;
}

/** Returns to full quality when the screen loses focus, because the cache can then be cleared. */
export function useSizeChoice(videoUri: string, name: string | null): SizeChoice {
  const [selection, setSelection] = useState<OutgoingVideo['copy']>(null);
  useFocusEffect(useCallback(() => () => setSelection(null), []));
  return {
    size: selection?.size ?? 'full',
    video: { videoUri, name, copy: selection?.path === videoUri ? null : selection },
    selectSize: (size, path) => setSelection(size === 'full' ? null : { size, path }),
  };
}
