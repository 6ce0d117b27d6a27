import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { Camera } from '../camera';

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    player.addListener('playbackStatusUpdate', ({ isLoaded }) => isLoaded && resolve());
    if (player.isLoaded) resolve();
  });
}

export const createDeviceSoundPlayer: Camera['createSoundPlayer'] = (source, { isLooping }) => {
  // By default iOS ends the audio session 100 ms after a sound, which silences the microphone.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = isLooping;
  const loading = waitUntilLoaded(player);
  return {
    async seekToPosition(positionMs) {
      await loading;
      await player.seekTo(positionMs / 1000, 0, 0);
    },
    startPlayback(rate) {
      player.setPlaybackRate(rate);
      player.play();
    },
    pausePlayback: () => player.pause(),
    getPositionMs: () => player.currentTime * 1000,
    dispose() {
      player.pause();
      // The module resumes each player that it still lists when the app returns to the foreground.
      player.remove();
      player.release();
    },
  };
};
