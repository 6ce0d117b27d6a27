import { useIsFocused } from 'expo-router';
import { type PlayerError, useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { useAppStateListener } from '@/hooks/use-app-state';
import { useFileUri } from '@/hooks/use-file-uri';
import { logError } from '@/utils/log-error';

import { AppText } from './app-text';
import { RotatedView } from './rotated-view';

const TIME_UPDATE_INTERVAL_SECONDS = 0.05;

export interface PlaybackProps {
  /** Source range to loop. The default is the whole file. */
  startMs?: number;
  endMs?: number;
  speedFactor?: number;
  /** From 0 to 1. The default is 1. */
  gain?: number;
  /** The box in which the whole picture is centred. The default fills the parent. */
  pictureStyle?: ViewStyle;
  /** Of the picture, clockwise in degrees. */
  rotation?: number;
  isPaused?: boolean;
  /** Pauses on the frame at this source time, which may be outside the range. */
  stillTimeMs?: number;
  /** Source time at which the first pass starts. The default is `startMs`. */
  resumeTimeMs?: number;
  /** Receives the source time while a range with an `endMs` plays. */
  onTimeChange?(timeMs: number): void;
  /** Called at `endMs`, instead of looping. */
  onEnd?(): void;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

function setPlayerGain(player: VideoPlayer, gain: number): void {
  player.volume = gain;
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
  gain = 1,
  rotation = 0,
  pictureStyle = styles.video,
  isPaused = false,
  stillTimeMs,
  resumeTimeMs = startMs,
  onTimeChange,
  onEnd,
  onError,
}: PlaybackProps & { uri: string; onError(): void }): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.preservesPitch = true;
  });
  const isPlaying = !isPaused && stillTimeMs === undefined;
  const handleTime = useEffectEvent((timeMs: number) => {
    if (!isPlaying) return;
    if (timeMs < endMs) return onTimeChange?.(timeMs);
    if (onEnd) return onEnd();
    seekPlayer(player, startMs);
    player.play();
  });
  useEffect(() => {
    seekPlayer(player, stillTimeMs ?? resumeTimeMs);
    if (stillTimeMs !== undefined) return;
    return observeRange(player, startMs, endMs, (timeMs) => handleTime(timeMs));
  }, [player, startMs, endMs, stillTimeMs, resumeTimeMs]);
  useEffect(() => setPlayerGain(player, gain), [player, gain]);
  useEffect(() => {
    if (isPlaying) startPlayback(player, speedFactor);
    else player.pause();
  }, [player, isPlaying, speedFactor]);
  const handleError = useEffectEvent((error?: PlayerError) => {
    logError(`Playing ${uri}`, error?.message);
    onError();
  });
  useEffect(() => {
    // Loading starts when the player is created, so it can fail before there is a listener.
    if (player.status === 'error') handleError();
    const subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') handleError(error);
    });
    return () => subscription.remove();
  }, [player]);
  // A layout cleanup runs before the passive cleanup that releases the player.
  useLayoutEffect(() => () => stopPlayback(player), [player]);
  useAppStateListener((state) => {
    if (state === 'active' && isPlaying) startPlayback(player, speedFactor);
  });

  return (
    <View style={pictureStyle}>
      <RotatedView rotation={rotation}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          surfaceType="textureView"
          style={styles.video}
        />
      </RotatedView>
    </View>
  );
}

/** Replaces a failed player with a message. Returning to the app retries, with a new decoder. */
function RetryingPlayer(props: PlaybackProps & { uri: string }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  useAppStateListener((state) => {
    if (state === 'active') setHasFailed(false);
  });
  if (!hasFailed) return <PlayerView {...props} onError={() => setHasFailed(true)} />;
  return (
    <View role="alert" testID="player-error" style={[styles.video, styles.error]}>
      <VideoOff size={32} color={DARK_PALETTE.secondaryText} strokeWidth={1.5} />
      <AppText variant="detail" color="white" isBold isCentered>
        This video can’t be played
      </AppText>
      <AppText variant="footnote" isCentered style={styles.errorDetail}>
        Open it again. If it still stops, its file may be damaged.
      </AppText>
    </View>
  );
}

/** Loops a file from app storage, filling its parent. The player exists only while in focus. */
export function LoopingVideo({
  path,
  ...playbackProps
}: PlaybackProps & { path: string }): ReactElement | null {
  const { uri } = useFileUri(path);
  const isFocused = useIsFocused();
  return uri !== null && isFocused ? (
    <RetryingPlayer key={uri} uri={uri} {...playbackProps} />
  ) : null;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  error: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: '15%',
    backgroundColor: DARK_PALETTE.black,
  },
  errorDetail: { color: DARK_PALETTE.secondaryText },
});
