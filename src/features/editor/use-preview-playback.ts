import { useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import {
  createPreviewController,
  type PreviewController,
} from '@/features/preview/preview-controller';
import { EXTRAPOLATION_MS } from '@/features/preview/preview-machine';
import { isPreviewPlaying } from '@/features/preview/preview-state';
import { useAppStateListener } from '@/hooks/use-app-state';
import { type Services, useServices } from '@/services/services';

const EXTRAPOLATION_TIMING = {
  duration: EXTRAPOLATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** These keep their identity for as long as the Editor is open. */
interface PlaybackControls {
  controller: PreviewController;
  /** Output time of the previewed frame. */
  playheadMs: SharedValue<number>;
  setPlaying(isPlaying: boolean): void;
  /** Moves the playhead and keeps the playing state. */
  seekToTime(timeMs: number): void;
  /** A worklet that moves the playhead at once, and pauses. */
  scrubToTime(timeMs: number): void;
}

export interface PreviewPlayback extends PlaybackControls {
  durationMs: number;
  isPlaying: boolean;
  /** True while playback waits for its sound. */
  isBuffering: boolean;
}

function createControls(services: Services, playheadMs: SharedValue<number>): PlaybackControls {
  const controller = createPreviewController(services, {
    getTimeMs: () => playheadMs.get(),
    setTimeMs: (timeMs) => playheadMs.set(timeMs),
    animateToTime: (timeMs) => playheadMs.set(withTiming(timeMs, EXTRAPOLATION_TIMING)),
  });
  const { dispatchEvent } = controller;
  const requestScrub = (timeMs: number): void => dispatchEvent({ type: 'scrubRequested', timeMs });
  return {
    controller,
    playheadMs,
    setPlaying: (isPlaying) =>
      dispatchEvent({ type: isPlaying ? 'playRequested' : 'pauseRequested' }),
    seekToTime: (timeMs) => dispatchEvent({ type: 'seekRequested', timeMs }),
    scrubToTime: (timeMs) => {
      'worklet';
      playheadMs.set(timeMs);
      scheduleOnRN(requestScrub, timeMs);
    },
  };
}

/** Owns the preview's controller, and plays, pauses and seeks a video of `durationMs`. */
export function usePreviewPlayback(durationMs: number): PreviewPlayback {
  const services = useServices();
  const playheadMs = useSharedValue(0);
  const [controls] = useState(() => createControls(services, playheadMs));
  const { stateStore, dispatchEvent } = controls.controller;

  useAppStateListener((state) =>
    dispatchEvent({ type: state === 'active' ? 'appActivated' : 'appInterrupted' }),
  );
  const isPlaying = useStore(stateStore, isPreviewPlaying);
  const isBuffering = useStore(stateStore, ({ playback }) => playback.phase === 'buffering');

  return useMemo(
    () => ({ ...controls, durationMs, isPlaying, isBuffering }),
    [controls, durationMs, isBuffering, isPlaying],
  );
}

/** Returns the playhead's time; null during playback and scrubbing. */
export function usePausedTimeMs({ controller }: PreviewPlayback): number | null {
  return useStore(controller.stateStore, ({ playback }) =>
    playback.phase === 'paused' ? playback.timeMs : null,
  );
}
