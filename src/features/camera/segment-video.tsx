import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { LoopingVideo, type PlaybackProps } from '@/components/looping-video';
import type { FrameSize } from '@/components/portrait-frame';
import { RotatedView } from '@/components/rotated-view';
import type { Segment } from '@/domain/edit';
import { type CropOverflow, getCropOverflow } from '@/hooks/use-crop-overflow';
import { useFileUri } from '@/hooks/use-file-uri';
import { useVideoSource } from '@/hooks/use-video-source';
import { getOriginMs } from '@/render/source-timeline';

const BACKDROP_BLUR_RADIUS = 12;

/** Returns a box that covers `frame`, and extends beyond it by `overflow`. */
function getPictureStyle(
  cropPosition: number,
  frame: FrameSize,
  overflow?: CropOverflow | null,
): ViewStyle {
  const size = { ...frame };
  if (overflow) size[overflow.dimension] *= 1 + overflow.fraction;
  return {
    position: 'absolute',
    left: cropPosition * (frame.width - size.width),
    top: cropPosition * (frame.height - size.height),
    ...size,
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
        <RotatedView rotation={segment.rotation}>
          <Image
            source={{ uri: backdrop.uri }}
            accessibilityLabel=""
            blurRadius={BACKDROP_BLUR_RADIUS}
            cachePolicy="memory"
            contentFit="cover"
            style={styles.backdrop}
          />
        </RotatedView>
      )}
      <LoopingVideo
        path={segment.fileUri}
        startMs={originMs + segment.trimStartMs}
        endMs={originMs + segment.trimEndMs}
        stillTimeMs={stillTimeMs === undefined ? undefined : originMs + stillTimeMs}
        resumeTimeMs={originMs + resumeTimeMs}
        onTimeChange={(timeMs) => onTimeChange?.(timeMs - originMs)}
        speedFactor={segment.speed}
        rotation={segment.rotation}
        pictureStyle={getPictureStyle(
          segment.cropPosition,
          frame,
          segment.fit === 'cover' ? overflow : null,
        )}
        {...playbackProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The scale moves the edges, which a blur can fade, out of the frame.
  backdrop: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.2 }] },
});
