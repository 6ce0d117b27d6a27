import { useEffect, useRef } from 'react';

import { useServices } from '@/services/services';

import { createSongPlayback, type SongPlayback } from './song-playback';

const MAX_DRIFT_MS = 200;
/** Time for a seek to take effect, during which the drift is not measured. */
const CUE_INTERVAL_MS = 400;

/** Keeps the song at `path` playing near `timeMs`, and paused while that is null. */
export function useReviewSong(path: string | null, timeMs: number | null): void {
  const services = useServices();
  const playbackRef = useRef<SongPlayback>(null);
  const nextCueMsRef = useRef(0);

  useEffect(() => {
    const playback = path === null ? null : createSongPlayback(services, path);
    playbackRef.current = playback;
    return playback?.dispose;
  }, [path, services]);

  useEffect(() => {
    const playback = playbackRef.current;
    if (!playback || timeMs === null) return playback?.pauseSong();
    if (performance.now() < nextCueMsRef.current) return;
    if (Math.abs((playback.readTimeMs(timeMs) ?? Infinity) - timeMs) <= MAX_DRIFT_MS) return;
    nextCueMsRef.current = performance.now() + CUE_INTERVAL_MS;
    playback.cueSong(timeMs);
    playback.playSong(1);
  }, [timeMs]);
}
