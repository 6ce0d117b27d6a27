import { Asset } from 'expo-asset';

import type { Camera } from '@/services/camera';
import { tryOperation } from '@/utils/log-error';

export const createBrowserSoundPlayer: Camera['createSoundPlayer'] = (source, { isLooping }) => {
  const audio = new Audio(typeof source === 'string' ? source : Asset.fromModule(source).uri);
  audio.loop = isLooping;
  const waitForEvent = (type: string): Promise<unknown> =>
    new Promise((resolve) => audio.addEventListener(type, resolve, { once: true }));
  const loading = waitForEvent('canplay');
  return {
    async seekToPosition(positionMs) {
      await loading;
      if (audio.currentTime === positionMs / 1000) return;
      audio.currentTime = positionMs / 1000;
      await waitForEvent('seeked');
    },
    startPlayback(rate) {
      audio.playbackRate = rate;
      void tryOperation('Playing a sound', () => audio.play());
    },
    pausePlayback: () => audio.pause(),
    getPositionMs: () => audio.currentTime * 1000,
    dispose: () => audio.pause(),
  };
};
