import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { LoopingVideo } from '@/components/looping-video';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { getTimeAdjustableProps } from '@/features/timeline/time-adjustable';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { convertToRenderError, RenderError } from '@/pipeline/render-error';
import { describeFileError } from '@/render/error-messages';
import { probeVideo, type VideoSourceInfo } from '@/render/probe';
import { getOriginMs } from '@/render/source-timeline';
import { useServices } from '@/services/services';

import { FRAME_LOOKUP_OFFSET_MS } from './frame-boundaries';
import { formatFrameTime } from './import-messages';
import type { SegmentSelection } from './use-segment-selection';

interface SegmentPreviewProps {
  segment: Segment;
  selection: SegmentSelection;
}

/** The playhead's time, which a screen reader can adjust. */
function PlayheadTime({
  segment,
  selection: { playheadMs, actions },
}: SegmentPreviewProps): ReactElement {
  const timeMs = useSampledValue(playheadMs, 1);
  const adjustableProps = getTimeAdjustableProps({
    label: 'Playhead',
    timeMs,
    durationMs: segment.sourceDurationMs,
    onAdjust: (stepMs) =>
      actions.selectSegment(segment.id, { isPlaying: false, position: playheadMs.get() + stepMs }),
  });
  return (
    <View {...adjustableProps} aria-valuetext={formatFrameTime(timeMs)} style={styles.time}>
      <AppText variant="footnote" color="white" isBold isNumeric>
        {formatFrameTime(timeMs)}
      </AppText>
    </View>
  );
}

/** Loops the trimmed range of one segment, or shows one of its frames. Key it by id. */
export function SegmentPreview({ segment, selection }: SegmentPreviewProps): ReactElement | null {
  const { id, fileUri, trimStartMs, trimEndMs, speed, timeOrigin } = segment;
  const { playback, playheadMs, actions } = selection;
  const { isPlaying, position } = playback;
  const { fileStorage } = useServices();
  const [source, setSource] = useState<VideoSourceInfo | RenderError | null>(null);
  useEffect(() => {
    probeVideo(fileStorage, fileUri).then(setSource, (error: unknown) =>
      setSource(convertToRenderError(error, 'readFailed', fileUri)),
    );
  }, [fileStorage, fileUri]);

  const requestedMs = typeof position === 'number' ? position : segment[position];
  const positionMs = clamp(requestedMs, trimStartMs, trimEndMs - 1);
  useEffect(() => playheadMs.set(positionMs), [playheadMs, positionMs, isPlaying]);

  if (!source) return null;
  if (source instanceof RenderError) {
    return (
      <AppText variant="detail" color="white" isCentered style={styles.message}>
        {describeFileError('This clip', source)}
      </AppText>
    );
  }

  function togglePlayback(): void {
    if (!isPlaying && positionMs === trimEndMs - 1) return actions.selectSegment(id);
    actions.selectSegment(id, { isPlaying: !isPlaying, position: playheadMs.get() });
  }

  const originMs = getOriginMs(source, timeOrigin);
  const frameTimeMs = Math.min(positionMs + FRAME_LOOKUP_OFFSET_MS, trimEndMs - 1);
  return (
    <>
      <LoopingVideo
        path={fileUri}
        startMs={originMs + trimStartMs}
        endMs={originMs + trimEndMs}
        speedFactor={speed}
        rotation={segment.rotation}
        stillTimeMs={isPlaying ? undefined : originMs + frameTimeMs}
        resumeTimeMs={originMs + positionMs}
        onTimeChange={(timeMs) => playheadMs.set(timeMs - originMs)}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="video"
        size={40}
        isIconFilled
        style={styles.playButton}
        onPress={togglePlayback}
      />
      <PlayheadTime segment={segment} selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.lg },
  playButton: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  time: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
});
