import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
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
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

/** Seeks to `startMs` and keeps playback within the range. Returns a function that stops that. */
function loopRange(player: VideoPlayer, startMs: number, endMs: number): () => void {
  // The native loop restarts at 0, which would show frames before the range.
  player.loop = startMs === 0;
  player.timeUpdateEventInterval = endMs === Infinity ? 0 : TIME_UPDATE_INTERVAL_SECONDS;
  seekPlayer(player, startMs);
  const subscriptions = [
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (currentTime >= endMs / 1000) seekPlayer(player, startMs);
    }),
    player.addListener('playToEnd', () => {
      if (startMs === 0) return;
      seekPlayer(player, startMs);
      player.play();
    }),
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
}: PlaybackProps & { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.preservesPitch = true;
  });
  const isPlaying = !isPaused && stillTimeMs === undefined;
  useEffect(() => {
    if (stillTimeMs === undefined) return loopRange(player, startMs, endMs);
    seekPlayer(player, stillTimeMs);
  }, [player, startMs, endMs, stillTimeMs]);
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
