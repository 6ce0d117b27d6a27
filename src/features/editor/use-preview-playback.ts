import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppStateListener } from '@/hooks/use-app-state';
import type { EngineEvent } from '@/render/bridge/engine-client';
import { createErrorLogger } from '@/render/log-engine-error';
import { useServices } from '@/services/services';

/** The playhead runs this far ahead of each report, so that it moves smoothly between them. */
const EXTRAPOLATION = { duration: 120, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
/** A scrub counts as finished when no seek follows for this long. */
const SEEK_DEBOUNCE_MS = 200;

export interface PreviewPlayback {
  /** Output time of the previewed frame. */
  playheadMs: SharedValue<number>;
  durationMs: number;
  isPlaying: boolean;
  /** True while playback waits for its sound. */
  isBuffering: boolean;
  /** The playhead's time; null during playback and scrubbing. */
  pausedTimeMs: number | null;
  setPlaying(isPlaying: boolean): void;
  /** Moves the playhead and keeps the playing state. */
  seekToTime(timeMs: number): void;
  /** A worklet that moves the playhead at once, and pauses. */
  scrubToTime(timeMs: number): void;
}

const logRequestError = createErrorLogger('Controlling the preview');

/** Plays, pauses and seeks the engine's preview of a video of `durationMs`. */
export function usePreviewPlayback(durationMs: number): PreviewPlayback {
  const { engineClient } = useServices();
  const playheadMs = useSharedValue(0);
  const [status, setStatus] = useState<'paused' | 'buffering' | 'playing'>('paused');
  const [pausedTimeMs, setPausedTimeMs] = useState<number | null>(0);
  /** Null while paused. */
  const reportedTimeMsRef = useRef<number | null>(null);
  const pendingSeekCountRef = useRef(0);
  const debounceIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const sendPlaying = useCallback(
    (isPlaying: boolean): boolean => {
      if (isPlaying === (reportedTimeMsRef.current !== null)) return false;
      reportedTimeMsRef.current = isPlaying ? playheadMs.get() : null;
      setStatus(isPlaying ? 'playing' : 'paused');
      engineClient.sendRequest('setPreviewPlaying', { isPlaying }).catch(logRequestError);
      return true;
    },
    [engineClient, playheadMs],
  );

  const sendSeek = useCallback(
    (timeMs: number) => {
      clearTimeout(debounceIdRef.current);
      pendingSeekCountRef.current++;
      engineClient
        .sendRequest('seekPreview', { timeMs })
        .catch(logRequestError)
        .finally(() => pendingSeekCountRef.current--);
    },
    [engineClient],
  );
  useEffect(() => () => clearTimeout(debounceIdRef.current), []);

  const seekToTime = useCallback(
    (timeMs: number) => {
      playheadMs.set(timeMs);
      // The next report then places the playhead instead of animating it.
      if (reportedTimeMsRef.current !== null) reportedTimeMsRef.current = Infinity;
      sendSeek(timeMs);
      setPausedTimeMs(timeMs);
    },
    [playheadMs, sendSeek],
  );

  const setPlaying = useCallback(
    (isPlaying: boolean) => {
      // The paused picture is the frame at the playhead, not the engine's slightly later one.
      if (sendPlaying(isPlaying) && !isPlaying) seekToTime(playheadMs.get());
    },
    [playheadMs, seekToTime, sendPlaying],
  );

  const pauseAtTime = useCallback(
    (timeMs: number) => {
      // A report may have moved the playhead since the UI thread set it.
      if (sendPlaying(false)) playheadMs.set(timeMs);
      sendSeek(timeMs);
      setPausedTimeMs(null);
      debounceIdRef.current = setTimeout(() => setPausedTimeMs(timeMs), SEEK_DEBOUNCE_MS);
    },
    [playheadMs, sendPlaying, sendSeek],
  );

  const scrubToTime = useCallback(
    (timeMs: number) => {
      'worklet';
      playheadMs.set(timeMs);
      scheduleOnRN(pauseAtTime, timeMs);
    },
    [pauseAtTime, playheadMs],
  );

  const handleEngineEvent = useEffectEvent((event: EngineEvent) => {
    const previousMs = reportedTimeMsRef.current;
    if (event.type === 'ready' || previousMs === null) return;
    if (event.type !== 'playback') {
      reportedTimeMsRef.current = null;
      setStatus('paused');
      setPausedTimeMs(playheadMs.get());
      return;
    }
    // A report that was in flight at a seek would undo it.
    if (pendingSeekCountRef.current > 0) return;
    reportedTimeMsRef.current = event.timeMs;
    setStatus(event.isPlaying ? 'playing' : 'buffering');
    const targetMs = Math.min(event.timeMs + EXTRAPOLATION.duration, durationMs);
    playheadMs.set(event.timeMs > previousMs ? withTiming(targetMs, EXTRAPOLATION) : event.timeMs);
  });
  useEffect(() => engineClient.addListener((event) => handleEngineEvent(event)), [engineClient]);

  useAppStateListener((state) => {
    if (state !== 'active') setPlaying(false);
  });

  return {
    playheadMs,
    durationMs,
    isPlaying: status !== 'paused',
    isBuffering: status === 'buffering',
    pausedTimeMs: status === 'paused' ? pausedTimeMs : null,
    setPlaying,
    seekToTime,
    scrubToTime,
  };
}
