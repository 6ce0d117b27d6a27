import { useCallback, useState } from 'react';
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
  type Playhead,
  type PreviewController,
} from '@/features/preview/preview-controller';
import { EXTRAPOLATION_MS } from '@/features/preview/preview-machine';
import { isPreviewPlaying } from '@/features/preview/preview-state';
import { useAppStateListener } from '@/hooks/use-app-state';
import { useServices } from '@/services/services';

const EXTRAPOLATION_TIMING = {
  duration: EXTRAPOLATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export interface PreviewPlayback {
  controller: PreviewController;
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

function createPlayhead(playheadMs: SharedValue<number>): Playhead {
  return {
    getTimeMs: () => playheadMs.get(),
    setTimeMs: (timeMs) => playheadMs.set(timeMs),
    animateToTime: (timeMs) => playheadMs.set(withTiming(timeMs, EXTRAPOLATION_TIMING)),
  };
}

/** Owns the preview's controller, and plays, pauses and seeks a video of `durationMs`. */
export function usePreviewPlayback(durationMs: number): PreviewPlayback {
  const services = useServices();
  const playheadMs = useSharedValue(0);
  const [controller] = useState(() =>
    createPreviewController(services, createPlayhead(playheadMs)),
  );
  const { stateStore, dispatchEvent } = controller;

  useAppStateListener((state) =>
    dispatchEvent({ type: state === 'active' ? 'appActivated' : 'appInterrupted' }),
  );
  const requestScrub = useCallback(
    (timeMs: number) => dispatchEvent({ type: 'scrubRequested', timeMs }),
    [dispatchEvent],
  );

  return {
    controller,
    playheadMs,
    durationMs,
    isPlaying: useStore(stateStore, isPreviewPlaying),
    isBuffering: useStore(stateStore, ({ playback }) => playback.phase === 'buffering'),
    pausedTimeMs: useStore(stateStore, ({ playback }) =>
      playback.phase === 'paused' ? playback.timeMs : null,
    ),
    setPlaying: useCallback(
      (isPlaying) => dispatchEvent({ type: isPlaying ? 'playRequested' : 'pauseRequested' }),
      [dispatchEvent],
    ),
    seekToTime: useCallback(
      (timeMs) => dispatchEvent({ type: 'seekRequested', timeMs }),
      [dispatchEvent],
    ),
    scrubToTime: useCallback(
      (timeMs) => {
        'worklet';
        playheadMs.set(timeMs);
        scheduleOnRN(requestScrub, timeMs);
      },
      [playheadMs, requestScrub],
    ),
  };
}
