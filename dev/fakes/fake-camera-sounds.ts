import type { SoundPlayer } from '@/services/camera';

const BEEP_DURATION_MS = 300;
/** The duration of every looping sound: a whole number of AAC packets. */
export const FAKE_SONG_DURATION_MS = 6400;

/** One period of playback. `startMs` and `endMs` are Unix times. */
interface PlayedSound {
  isLooping: boolean;
  positionMs: number;
  rate: number;
  startMs: number;
  endMs: number;
}

export interface FakeSpeaker {
  /** Time from a play call until the sound starts. */
  soundDelayMs: number;
  playedSounds: PlayedSound[];
  openPlayerCount: number;
}

/** Logs its playback in `speaker`. Like a native player, it throws once it is disposed. */
export function createFakeSoundPlayer(
  speaker: FakeSpeaker,
  { isLooping }: { isLooping: boolean },
): SoundPlayer {
  let positionMs = 0;
  let sound: PlayedSound | null = null;
  let isDisposed = false;
  speaker.openPlayerCount++;

  function getPositionMs(): number {
    if (isDisposed) throw new Error('The player is disposed');
    const playedMs = sound ? Math.max(0, Date.now() - sound.startMs) * sound.rate : 0;
    return (positionMs + playedMs) % FAKE_SONG_DURATION_MS;
  }

  function pausePlayback(): void {
    positionMs = getPositionMs();
    if (sound) sound.endMs = Math.min(sound.endMs, Date.now());
    sound = null;
  }

  return {
    getPositionMs,
    pausePlayback,
    async seekToPosition(targetMs) {
      pausePlayback();
      positionMs = targetMs;
    },
    startPlayback(rate) {
      pausePlayback();
      const startMs = Date.now() + speaker.soundDelayMs;
      const endMs = isLooping ? Infinity : startMs + BEEP_DURATION_MS;
      sound = { isLooping, positionMs, rate, startMs, endMs };
      speaker.playedSounds.push(sound);
    },
    dispose() {
      pausePlayback();
      isDisposed = true;
      speaker.openPlayerCount--;
    },
  };
}
