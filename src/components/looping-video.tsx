import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useFileUri } from '@/hooks/use-file-uri';

const TIME_UPDATE_INTERVAL_SECONDS = 0.05;

interface PlaybackProps {
  /** Source range to loop. The default is the whole file. */
  startMs?: number;
  endMs?: number;
  speedFactor?: number;
  isPaused?: boolean;
  /** Pauses on the frame at this source time, which may be outside the range. */
  stillTimeMs?: number;
  /** Source time at which the first pass starts. The default is `startMs`. */
  resumeTimeMs?: number;
  /** Receives the source time while a range with an `endMs` plays. */
  onTimeChange?(timeMs: number): void;
  /** Playback of a range with an `endMs` has reached its end. */
  onLoop?(): void;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

/** Reports the source time, which is Infinity at the file's end. Returns a function that stops that. */
function observeRange(
  player: VideoPlayer,
  startMs: number,
  endMs: number,
  onTime: (timeMs: number) => void,
): () => void {
  // The native loop restarts at 0, which would show frames before the range.
  const isWholeFile = startMs === 0 && endMs === Infinity;
  player.loop = isWholeFile;
  player.timeUpdateEventInterval = endMs === Infinity ? 0 : TIME_UPDATE_INTERVAL_SECONDS;
  const subscriptions = [
    player.addListener('timeUpdate', ({ currentTime }) => onTime(currentTime * 1000)),
    player.addListener('playToEnd', () => !isWholeFile && onTime(Infinity)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function startPlayback(player: VideoPlayer, speedFactor: number): void {
  // Setting the rate starts playback on iOS, so it is never set while paused.
  player.playbackRate = speedFactor;
  player.play();
}

function stopPlayback(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0;
  player.pause();
}

function PlayerView({
  uri,
  startMs = 0,
  endMs = Infinity,
  speedFactor = 1,
  isPaused = false,
  stillTimeMs,
  resumeTimeMs = startMs,
  onTimeChange,
  onLoop,
}: PlaybackProps & { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.preservesPitch = true;
  });
  const isPlaying = !isPaused && stillTimeMs === undefined;
  const handleTime = useEffectEvent((timeMs: number) => {
    if (!isPlaying) return;
    if (timeMs < endMs) return onTimeChange?.(timeMs);
    seekPlayer(player, startMs);
    player.play();
    onLoop?.();
  });
  useEffect(() => {
    seekPlayer(player, stillTimeMs ?? resumeTimeMs);
    if (stillTimeMs !== undefined) return;
    return observeRange(player, startMs, endMs, (timeMs) => handleTime(timeMs));
  }, [player, startMs, endMs, stillTimeMs, resumeTimeMs]);
  useEffect(() => {
    if (isPlaying) startPlayback(player, speedFactor);
    else player.pause();
  }, [player, isPlaying, speedFactor]);
  // A layout cleanup runs before the passive cleanup that releases the player.
  useLayoutEffect(() => () => stopPlayback(player), [player]);
  useAppStateListener((state) => {
    if (state === 'active' && isPlaying) startPlayback(player, speedFactor);
  });

  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

/** Loops a file from app storage, filling its parent. The player exists only while in focus. */
export function LoopingVideo({
  path,
  ...playbackProps
}: PlaybackProps & { path: string }): ReactElement | null {
  const { uri } = useFileUri(path);
  const isFocused = useIsFocused();
  return uri !== null && isFocused ? <PlayerView key={uri} uri={uri} {...playbackProps} /> : null;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
