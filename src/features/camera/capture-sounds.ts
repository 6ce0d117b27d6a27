import type { Edit } from '@/domain/edit';
import type { SoundPlayer } from '@/services/camera';
import type { Services } from '@/services/services';

import type { BeepKind, CaptureAttempt } from './capture-state';
import { createSongPlayback, getSongTimeMs, type SongPlayback } from './song-playback';

const BEEP_ASSETS: Record<BeepKind, number> = {
  count: require('@/assets/sounds/count-beep.wav'),
  end: require('@/assets/sounds/end-beep.wav'),
};
/** A beep that takes longer to load is dropped, because it could reach the next recording. */
const MAX_BEEP_DELAY_MS = 300;

interface SongCue {
  attempt: CaptureAttempt;
  /** Song time at the segment's start. */
  startTimeMs: number;
  /** Monotonic time at which the song was at `startTimeMs`; null until it is measured. */
  originMs: number | null;
}

/** The beeps and the song. Players are created on demand, also after `releasePlayers`. */
export interface CaptureSounds {
  playBeep(kind: BeepKind): Promise<void>;
  /** Prepares the song of `edit` if `attempt` is filmed to it. */
  cueSong(attempt: CaptureAttempt, edit: Edit): void;
  playSong(): void;
  /** Measures the song's timing and pauses it. Returns false if a cued song was not playing. */
  finishSong(): boolean;
  /** Returns the real time since the song of `attempt` started, if `finishSong` measured it. */
  getSongElapsedMs(attempt: CaptureAttempt): number | undefined;
  releasePlayers(): void;
}

export function createCaptureSounds(services: Services): CaptureSounds {
  let beepPlayers: Partial<Record<BeepKind, SoundPlayer>> = {};
  let song: { path: string; playback: SongPlayback } | null = null;
  let cue: SongCue | null = null;

  return {
    async playBeep(kind) {
      const deadlineMs = performance.now() + MAX_BEEP_DELAY_MS;
      const player =
        beepPlayers[kind] ??
        services.camera.createSoundPlayer(BEEP_ASSETS[kind], { isLooping: false });
      beepPlayers[kind] = player;
      // On Android, a seek alone would restart a player that has reached its end.
      player.pausePlayback();
      await player.seekToPosition(0);
      if (beepPlayers[kind] === player && performance.now() <= deadlineMs) player.startPlayback(1);
    },
    cueSong(attempt, edit) {
      const { leadInMs, retakeSegmentId } = attempt.descriptor;
      const path = edit.audio.musicUri;
      cue = null;
      if (leadInMs === undefined || path === null) return;
      if (song?.path !== path) {
        song?.playback.dispose();
        song = { path, playback: createSongPlayback(services, path) };
      }
      cue = { attempt, startTimeMs: getSongTimeMs(edit, retakeSegmentId), originMs: null };
      song.playback.cueSong(cue.startTimeMs);
    },
    playSong() {
      if (cue) song?.playback.playSong(1 / cue.attempt.descriptor.speed);
    },
    finishSong() {
      if (!cue || !song) return true;
      const { contentStartMs, descriptor } = cue.attempt;
      const expectedMs = cue.startTimeMs + (performance.now() - contentStartMs) / descriptor.speed;
      const timeMs = song.playback.readTimeMs(expectedMs);
      if (timeMs !== null) {
        cue.originMs = performance.now() - (timeMs - cue.startTimeMs) * descriptor.speed;
      }
      song.playback.pauseSong();
      return timeMs !== null;
    },
    getSongElapsedMs(attempt) {
      if (cue?.attempt !== attempt || cue.originMs === null) return undefined;
      return Math.max(0, Math.round(performance.now() - cue.originMs));
    },
    releasePlayers() {
      Object.values(beepPlayers).forEach((player) => player.dispose());
      beepPlayers = {};
      song?.playback.dispose();
      song = null;
    },
  };
}
