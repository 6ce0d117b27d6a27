import type { Edit } from '@/domain/edit';
import { sumEffectiveMs } from '@/domain/timeline';
import { probeAudioDurationMs } from '@/render/probe';
import type { SoundPlayer } from '@/services/camera';
import type { Services } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

import { listPrecedingSegments } from './capture-schedule';

/** Returns the song time at the start of the segment `segmentId`, or else at the video's end. */
export function getSongTimeMs({ segments, audio }: Edit, segmentId?: string): number {
  return audio.musicOffsetMs + sumEffectiveMs(listPrecedingSegments(segments, segmentId));
}

/** A song that loops as in the export. Its times go on counting across loops. */
export interface SongPlayback {
  /** Pauses and seeks, so that the next `playSong` starts without delay. */
  cueSong(timeMs: number): void;
  /** Plays once the cue is ready, unless another call comes first. */
  playSong(rate: number): void;
  pauseSong(): void;
  /** Returns the time in the loop nearest to `expectedMs`; null unless the song is playing. */
  readTimeMs(expectedMs: number): number | null;
  dispose(): void;
}

export function createSongPlayback(
  { camera, fileStorage }: Pick<Services, 'camera' | 'fileStorage'>,
  path: string,
): SongPlayback {
  let song: { player: SoundPlayer; durationMs: number } | null = null;
  /** Resolves with whether the latest cue succeeded; null after a pause. */
  let cue: Promise<boolean> | null = null;
  let isPlaying = false;
  let isDisposed = false;

  const loading = tryOperation(`Loading ${path}`, async () => {
    const durationMs = await probeAudioDurationMs(fileStorage, path);
    const uri = await fileStorage.resolveUri(path);
    if (uri === null || isDisposed) return;
    song = { player: camera.createSoundPlayer(uri, { isLooping: true }), durationMs };
  });

  function pauseSong(): void {
    if (isPlaying) song?.player.pausePlayback();
    isPlaying = false;
    cue = null;
  }

  return {
    pauseSong,
    cueSong(timeMs) {
      pauseSong();
      cue = tryOperation(`Seeking in ${path}`, async () => {
        await loading;
        await song?.player.seekToPosition(timeMs % song.durationMs);
      });
    },
    playSong(rate) {
      const awaitedCue = cue;
      void tryOperation(`Playing ${path}`, async () => {
        if (!(await awaitedCue) || cue !== awaitedCue || !song) return;
        song.player.startPlayback(rate);
        isPlaying = true;
      });
    },
    readTimeMs(expectedMs) {
      if (!isPlaying || !song) return null;
      const positionMs = song.player.getPositionMs();
      return positionMs + Math.round((expectedMs - positionMs) / song.durationMs) * song.durationMs;
    },
    dispose() {
      isDisposed = true;
      song?.player.dispose();
      song = null;
    },
  };
}
