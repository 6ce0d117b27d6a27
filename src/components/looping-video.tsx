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
}

/** Seeks to `startMs` and keeps playback within the range. Returns a function that stops that. */
function loopRange(player: VideoPlayer, startMs: number, endMs: number): () => void {
  player.currentTime = startMs / 1000;
  const subscription = player.addListener('timeUpdate', ({ currentTime }) => {
    const isBeforeRange = currentTime < startMs / 1000 - TIME_UPDATE_INTERVAL_SECONDS;
    if (isBeforeRange || currentTime >= endMs / 1000) player.currentTime = startMs / 1000;
  });
  return () => subscription.remove();
}

function startPlayback(player: VideoPlayer, speedFactor: number): void {
  // Setting the rate starts playback on iOS, so it is never set while paused.
  player.playbackRate = speedFactor;
  player.play();
}

function PlayerView({
  uri,
  startMs = 0,
  endMs = Infinity,
  speedFactor = 1,
  isPaused = false,
}: PlaybackProps & { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.loop = true;
    createdPlayer.preservesPitch = true;
    createdPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  useEffect(() => loopRange(player, startMs, endMs), [player, startMs, endMs]);
  useEffect(() => {
    if (isPaused) player.pause();
    else startPlayback(player, speedFactor);
  }, [player, isPaused, speedFactor]);
  // A layout cleanup runs before the passive cleanup that releases the player.
  useLayoutEffect(() => () => player.pause(), [player]);
  useAppStateListener((state) => {
    if (state === 'active' && !isPaused) startPlayback(player, speedFactor);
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
