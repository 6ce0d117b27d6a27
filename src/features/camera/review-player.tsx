import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { MessageState } from '@/components/message-state';
import { PortraitFrame } from '@/components/portrait-frame';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { AudioMix, Segment } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import type { Project } from '@/domain/records';
import { findThumbnailUri } from '@/domain/thumbnails';
import { getEffectiveMs } from '@/domain/timeline';
import { useFileUri } from '@/hooks/use-file-uri';
import { formatSeconds } from '@/utils/format';

import { LiveEffects } from './live-effects';
import { Scrubber } from './scrubber';
import { SegmentVideo } from './segment-video';
import { getSongTimeMs } from './song-playback';
import { useReviewSong } from './use-review-song';

const MIN_SWIPE_DISTANCE = 40;

/** Times are in the source of `segment`. */
interface PlaybackState {
  segment: Segment;
  timeMs: number;
  /** Target of the latest scrub. */
  seekTimeMs: number;
  isScrubbing: boolean;
}

function createPlaybackState(segment: Segment, timeMs = segment.trimStartMs): PlaybackState {
  return { segment, timeMs, seekTimeMs: timeMs, isScrubbing: false };
}

function getSegmentGain({ volume, isAudioOmitted }: Segment, { voiceVolume }: AudioMix): number {
  return isAudioOmitted ? 0 : (volume / MAX_VOLUME) * (voiceVolume / MAX_VOLUME);
}

interface ReviewPlayerProps {
  project: Project;
  segment: Segment;
  isPaused: boolean;
  /** Goes on to the next segment instead of looping this one. */
  isPlayingAll: boolean;
  onTogglePause(): void;
  onSelect(segmentId: string): void;
}

export function ReviewPlayer({
  project: { edit, thumbnails },
  segment,
  isPaused,
  isPlayingAll,
  onTogglePause,
  onSelect,
}: ReviewPlayerProps): ReactElement {
  const { segments, effects, audio } = edit;
  const { trimStartMs, trimEndMs, speed } = segment;
  const [playback, setPlayback] = useState(() => createPlaybackState(segment));
  if (playback.segment !== segment) setPlayback(createPlaybackState(segment));
  const { isMissing } = useFileUri(segment.fileUri);
  const index = segments.indexOf(segment);
  const nextSegment = segments[(index + 1) % segments.length];
  const durationMs = getEffectiveMs(segment);
  const positionMs = Math.max(0, (playback.timeMs - trimStartMs) / speed);

  // A silent segment, such as one that was filmed to the song, is reviewed with the song.
  const isSilent = getSegmentGain(segment, audio) === 0;
  const isSongAudible = isSilent && !isPaused && !playback.isScrubbing && !isMissing;
  useReviewSong(
    useIsFocused() ? audio.musicUri : null,
    isSongAudible ? getSongTimeMs(edit, segment.id) + positionMs : null,
  );

  function selectNeighbor(direction: -1 | 1): void {
    if (index + direction in segments) onSelect(segments[index + direction].id);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('swipe-gesture')
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }) =>
      selectNeighbor((translationX || velocityX) < 0 ? 1 : -1),
    );

  const activeProps = {
    isPaused,
    stillTimeMs: playback.isScrubbing ? playback.seekTimeMs : undefined,
    resumeTimeMs: playback.seekTimeMs,
    onTimeChange: (timeMs: number) => setPlayback((current) => ({ ...current, timeMs })),
    onEnd: isPlayingAll && nextSegment !== segment ? () => onSelect(nextSegment.id) : undefined,
  };
  // The next segment is loaded out of sight, so that Play All shows no gap.
  const loadedSegments = segments.filter(
    (item) => item === segment || (isPlayingAll && item === nextSegment),
  );

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.stage}>
          <PortraitFrame style={StyleSheet.absoluteFill}>
            {(frame) => (
              <View testID="review-picture" style={StyleSheet.absoluteFill}>
                {loadedSegments.map((item) => (
                  <View
                    key={item.id}
                    collapsable={false}
                    style={[StyleSheet.absoluteFill, item !== segment && styles.hidden]}>
                    <SegmentVideo
                      segment={item}
                      thumbnailPath={findThumbnailUri(thumbnails, item)}
                      frame={frame}
                      gain={getSegmentGain(item, audio)}
                      {...(item === segment ? activeProps : { stillTimeMs: item.trimStartMs })}
                    />
                  </View>
                ))}
                {isMissing ? (
                  <View style={styles.missing}>
                    <MessageState
                      icon={VideoOff}
                      title="This clip’s file is missing"
                      message="Retake the clip, or delete it."
                    />
                  </View>
                ) : (
                  <LiveEffects
                    colorFilterId={effects.colorFilterId}
                    blur={segment.blur}
                    vignette={segment.vignette}
                  />
                )}
              </View>
            )}
          </PortraitFrame>
          <IconButton
            icon={ChevronLeft}
            label="Previous clip"
            variant="video"
            disabled={index === 0}
            onPress={() => selectNeighbor(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next clip"
            variant="video"
            disabled={index === segments.length - 1}
            onPress={() => selectNeighbor(1)}
          />
        </View>
      </GestureDetector>
      <View style={styles.transport}>
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Play' : 'Pause'}
          isIconFilled
          disabled={isMissing}
          onPress={onTogglePause}
        />
        <Scrubber
          positionMs={positionMs}
          durationMs={durationMs}
          onScrub={(offsetMs, isFinal) => {
            const timeMs = Math.min(trimEndMs - 1, trimStartMs + offsetMs * speed);
            setPlayback({ ...createPlaybackState(segment, timeMs), isScrubbing: !isFinal });
          }}
        />
        <AppText variant="footnote" color="secondaryText" isNumeric testID="review-time">
          {formatSeconds(positionMs)} / {formatSeconds(durationMs)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  hidden: { opacity: 0 },
  missing: { flex: 1, backgroundColor: DARK_PALETTE.sheet },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
