import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { LoopingVideo } from '@/components/looping-video';
import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { convertToRenderError, RenderError } from '@/pipeline/render-error';
import { describeFileError } from '@/render/error-messages';
import { probeVideo, type VideoSourceInfo } from '@/render/probe';
import { getOriginMs } from '@/render/source-timeline';
import { useServices } from '@/services/services';

import { FRAME_LOOKUP_OFFSET_MS } from './frame-boundaries';
import type { PreviewMode } from './use-segment-selection';

interface SegmentPreviewProps {
  segment: Segment;
  mode: PreviewMode;
  onModeChange(mode: PreviewMode): void;
}

/** Loops the trimmed range of one segment, or shows its first or last frame. Key it by id. */
export function SegmentPreview({
  segment: { fileUri, trimStartMs, trimEndMs, speed, timeOrigin },
  mode,
  onModeChange,
}: SegmentPreviewProps): ReactElement | null {
  const { fileStorage } = useServices();
  const [source, setSource] = useState<VideoSourceInfo | RenderError | null>(null);
  useEffect(() => {
    probeVideo(fileStorage, fileUri).then(setSource, (error: unknown) =>
      setSource(convertToRenderError(error, 'readFailed', fileUri)),
    );
  }, [fileStorage, fileUri]);

  if (!source) return null;
  if (source instanceof RenderError) {
    return (
      <AppText variant="detail" color="white" isCentered style={styles.message}>
        {describeFileError('This clip', source)}
      </AppText>
    );
  }

  const startMs = getOriginMs(source, timeOrigin) + trimStartMs;
  const endMs = getOriginMs(source, timeOrigin) + trimEndMs;
  const stillTimesMs: Partial<Record<PreviewMode, number>> = {
    trimStartMs: startMs + FRAME_LOOKUP_OFFSET_MS,
    trimEndMs: endMs - 1,
  };
  const isPlaying = mode === 'playing';
  return (
    <>
      <LoopingVideo
        path={fileUri}
        startMs={startMs}
        endMs={endMs}
        speedFactor={speed}
        isPaused={!isPlaying}
        stillTimeMs={stillTimesMs[mode]}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="video"
        size={40}
        isIconFilled
        style={styles.playButton}
        onPress={() => onModeChange(isPlaying ? 'paused' : 'playing')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.lg },
  playButton: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
});
