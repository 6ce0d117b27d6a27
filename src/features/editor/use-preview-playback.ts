import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Composition } from '@/domain/records';
import { useAppStateListener } from '@/hooks/use-app-state';
import type { EngineEvent } from '@/render/bridge/engine-client';
import { createRenderPlan, probeSegments } from '@/render/create-plan';
import type { RenderPlan } from '@/render/plan';
import {
  convertToRenderError,
  isCancellationError,
  type RenderError,
  throwIfAborted,
} from '@/render/render-error';
import { useServices } from '@/services/services';

/** The playhead runs this far ahead of each report, so that it moves smoothly between them. */
const EXTRAPOLATION = { duration: 120, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export interface PreviewPlayback {
  /** Output time of the previewed frame. */
  playheadMs: SharedValue<number>;
  isPlaying: boolean;
  /** True once the engine has drawn a frame of this project. */
  isLoaded: boolean;
  error: RenderError | null;
  /** The `key` of the engine surface. */
  engineKey: number;
  setPlaying(isPlaying: boolean): void;
  seekToTime(timeMs: number): void;
  restartEngine(): void;
}

/** Keeps the engine's preview in step with `composition` while the screen is in focus. */
export function usePreviewPlayback(composition: Composition): PreviewPlayback {
  const { engineClient, fileStorage } = useServices();
  const isFocused = useIsFocused();
  const playheadMs = useSharedValue(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [error, setError] = useState<RenderError | null>(null);
  const [engineKey, setEngineKey] = useState(0);
  const revokeFilesRef = useRef<(() => void) | null>(null);
  const reportedTimeMsRef = useRef<number | null>(null);

  const reportError = useCallback((cause: unknown) => {
    if (!isCancellationError(cause)) setError(convertToRenderError(cause, 'engineFailed'));
  }, []);

  const handleEngineEvent = useEffectEvent((event: EngineEvent) => {
    if (event.type === 'playback') {
      const previousMs = reportedTimeMsRef.current;
      // A report that was in flight at a pause would undo the scrub that follows it.
      if (previousMs === null) return;
      reportedTimeMsRef.current = event.timeMs;
      const targetMs = Math.min(event.timeMs + EXTRAPOLATION.duration, composition.totalDurationMs);
      playheadMs.set(
        event.timeMs > previousMs ? withTiming(targetMs, EXTRAPOLATION) : event.timeMs,
      );
    } else if (event.type !== 'ready') {
      if (event.type === 'disconnected') setIsLoaded(false);
      reportedTimeMsRef.current = null;
      setIsPlaying(false);
      reportError(event.error);
    }
  });
  useEffect(() => engineClient.addListener((event) => handleEngineEvent(event)), [engineClient]);
  useEffect(() => () => revokeFilesRef.current?.(), []);

  const loadPlan = useEffectEvent(async ({ files, ...plan }: RenderPlan, signal: AbortSignal) => {
    throwIfAborted(signal);
    revokeFilesRef.current?.();
    revokeFilesRef.current = engineClient.grantFiles(files);
    const timeMs = Math.min(playheadMs.get(), composition.totalDurationMs);
    playheadMs.set(timeMs);
    if (!isLoaded) await engineClient.sendRequest('seekPreview', { timeMs }, { signal });
    setError(null);
    await engineClient.sendRequest('loadPreview', plan, { signal });
    setIsLoaded(true);
  });
  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    probeSegments(fileStorage, composition)
      .then((sources) => loadPlan(createRenderPlan(composition, sources), controller.signal))
      .catch(reportError);
    return () => controller.abort();
  }, [composition, engineKey, fileStorage, isFocused, reportError]);

  const controls = useMemo(
    () => ({
      setPlaying(shouldPlay: boolean): void {
        reportedTimeMsRef.current = shouldPlay ? playheadMs.get() : null;
        setIsPlaying(shouldPlay);
        engineClient.sendRequest('setPreviewPlaying', { isPlaying: shouldPlay }).catch(reportError);
      },
      seekToTime(timeMs: number): void {
        playheadMs.set(timeMs);
        engineClient.sendRequest('seekPreview', { timeMs }).catch(reportError);
      },
      restartEngine(): void {
        setError(null);
        setEngineKey((key) => key + 1);
      },
    }),
    [engineClient, playheadMs, reportError],
  );

  const setPlaying = useCallback(
    (shouldPlay: boolean) => {
      if (shouldPlay === (reportedTimeMsRef.current !== null)) return;
      controls.setPlaying(shouldPlay);
      // The paused picture is the frame at the playhead, not the engine's slightly later one.
      if (!shouldPlay) controls.seekToTime(playheadMs.get());
    },
    [controls, playheadMs],
  );
  useAppStateListener((state) => {
    if (state !== 'active') setPlaying(false);
  });

  return { ...controls, setPlaying, playheadMs, isPlaying, isLoaded, error, engineKey };
}
