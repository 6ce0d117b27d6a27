import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { StoredImage } from '@/components/stored-image';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import type { Thumbnails } from '@/domain/records';
import { classifySpeed, RECORDING_SPEEDS } from '@/domain/speeds';
import { findThumbnailUri } from '@/domain/thumbnails';
import { getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';

import { layOutFilmstrip, TRACK_HEIGHT } from './timeline-layout';

const SPEED_BAR_HEIGHT = 4;
const MIN_LABELED_SEGMENT_WIDTH = 32;
/** Between narrower clips, full-height dividers would hide the thumbnails. */
const MIN_DIVIDED_SEGMENT_WIDTH = 8;

interface TimelineTrackProps {
  segments: readonly Segment[];
  thumbnails: Thumbnails;
  pointsPerMs: number;
}

/** Thumbnails, with each clip's boundary and speed drawn over them in four paths. */
export const TimelineTrack = memo(function TimelineTrack({
  segments,
  thumbnails,
  pointsPerMs,
}: TimelineTrackProps): ReactElement {
  const startTimesMs = getOutputStartTimesMs(segments);
  const clips = segments.map((segment, index) => ({
    ...segment,
    left: startTimesMs[index] * pointsPerMs,
    width: getEffectiveMs(segment) * pointsPerMs,
  }));
  const dividerPath = clips
    .slice(1)
    .map(({ left, width }, previousIndex) => {
      const isFullHeight = Math.max(width, clips[previousIndex].width) >= MIN_DIVIDED_SEGMENT_WIDTH;
      return `M${left} ${TRACK_HEIGHT}v-${isFullHeight ? TRACK_HEIGHT : SPEED_BAR_HEIGHT}`;
    })
    .join('');

  return (
    <View aria-hidden style={styles.track}>
      {layOutFilmstrip(segments, pointsPerMs).map(({ segment, ...position }, index) => (
        <StoredImage
          key={index}
          path={findThumbnailUri(thumbnails, segment)}
          style={[styles.tile, position]}
        />
      ))}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={TRACK_HEIGHT}>
          {RECORDING_SPEEDS.map((speed) => (
            <Path
              key={speed}
              d={clips
                .filter((clip) => classifySpeed(clip.speed) === speed)
                .map(
                  ({ left, width }) => `M${left} ${TRACK_HEIGHT - SPEED_BAR_HEIGHT / 2}h${width}`,
                )
                .join('')}
              stroke={SPEED_COLORS[speed]}
              strokeWidth={SPEED_BAR_HEIGHT}
            />
          ))}
          <Path d={dividerPath} stroke={DARK_PALETTE.background} strokeWidth={1} />
        </Svg>
      </View>
      {clips
        .filter(({ speed, width }) => speed !== 1 && width >= MIN_LABELED_SEGMENT_WIDTH)
        .map(({ id, speed, left }) => (
          <AppText
            key={id}
            variant="caption"
            isBold
            maxFontSizeMultiplier={1}
            style={[styles.speedLabel, { left }]}>
            {formatSpeed(speed)}
          </AppText>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    pointerEvents: 'none',
  },
  tile: { position: 'absolute', height: TRACK_HEIGHT },
  speedLabel: {
    position: 'absolute',
    margin: SPACING.xxs + 1,
    paddingHorizontal: SPACING.xxs,
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: DARK_PALETTE.backdrop,
  },
});
