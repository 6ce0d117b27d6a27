import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { LoopingVideo, type PlaybackProps } from '@/components/looping-video';
import type { FrameSize } from '@/components/portrait-frame';
import type { Segment } from '@/domain/edit';
import { type CropOverflow, getCropOverflow } from '@/hooks/use-crop-overflow';
import { useFileUri } from '@/hooks/use-file-uri';
import { useVideoSource } from '@/hooks/use-video-source';
import { getOriginMs } from '@/render/source-timeline';

const BACKDROP_BLUR_RADIUS = 12;

/** Returns a box that covers `frame` after its rotation, and extends beyond it by `overflow`. */
function getPictureStyle(
  { rotation, cropPosition }: Segment,
  frame: FrameSize,
  overflow?: CropOverflow | null,
): ViewStyle {
  const size = { ...frame };
  if (overflow) size[overflow.dimension] *= 1 + overflow.fraction;
  const centerX = size.width / 2 - cropPosition * (size.width - frame.width);
  const centerY = size.height / 2 - cropPosition * (size.height - frame.height);
  const [width, height] =
    rotation % 180 === 0 ? [size.width, size.height] : [size.height, size.width];
  return {
    position: 'absolute',
    left: centerX - width / 2,
    top: centerY - height / 2,
    width,
    height,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

interface SegmentVideoProps extends Omit<
  PlaybackProps,
  'startMs' | 'endMs' | 'speedFactor' | 'pictureStyle'
> {
  segment: Segment;
  thumbnailPath: string | null;
  /** Size of the parent in pt. */
  frame: FrameSize;
}

/**
 * Loops `segment` with its trim, speed, rotation and fit. Times count from its `timeOrigin`. The
 * backdrop of the `blur` fit is its thumbnail, because an Android player draws to one view only.
 */
export function SegmentVideo({
  segment,
  thumbnailPath,
  frame,
  stillTimeMs,
  resumeTimeMs = segment.trimStartMs,
  onTimeChange,
  ...playbackProps
}: SegmentVideoProps): ReactElement {
  const source = useVideoSource(segment.fileUri);
  const originMs = source ? getOriginMs(source, segment.timeOrigin) : 0;
  const overflow = source && getCropOverflow(source, segment.rotation);
  const backdrop = useFileUri(segment.fit === 'blur' ? thumbnailPath : null);
  return (
    <>
      {backdrop.uri !== null && (
        <View style={getPictureStyle(segment, frame)}>
          <Image
            source={{ uri: backdrop.uri }}
            accessibilityLabel=""
            blurRadius={BACKDROP_BLUR_RADIUS}
            cachePolicy="memory"
            contentFit="cover"
            style={styles.backdrop}
          />
        </View>
      )}
      <LoopingVideo
        path={segment.fileUri}
        startMs={originMs + segment.trimStartMs}
        endMs={originMs + segment.trimEndMs}
        stillTimeMs={stillTimeMs === undefined ? undefined : originMs + stillTimeMs}
        resumeTimeMs={originMs + resumeTimeMs}
        onTimeChange={(timeMs) => onTimeChange?.(timeMs - originMs)}
        speedFactor={segment.speed}
        pictureStyle={getPictureStyle(segment, frame, segment.fit === 'cover' ? overflow : null)}
        {...playbackProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The scale moves the edges, which a blur can fade, out of the frame.
  backdrop: { flex: 1, transform: [{ scale: 1.2 }] },
});
