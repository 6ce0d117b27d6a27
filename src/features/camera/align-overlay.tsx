import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RotatedView } from '@/components/rotated-view';
import { DARK_PALETTE } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { deleteCachedFiles } from '@/services/cached-files';
import { useServices } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

const FRAME_SIZE = 960;
/** Half a frame before a segment's end, the nearest frame is its last. */
const LAST_FRAME_OFFSET_MS = 17;

/** Returns the cache URI of the last frame of `segment`; null while it is extracted. */
function useLastFrameUri(segment: Segment): string | null {
  const services = useServices();
  const [frame, setFrame] = useState<{ segment: Segment; uri: string } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    let cacheUris: string[] = [];
    const extraction = tryOperation(`Extracting the last frame of ${segment.fileUri}`, async () => {
      const timesMs = [segment.trimEndMs - LAST_FRAME_OFFSET_MS];
      cacheUris = await services.thumbnailExtractor.extractFrames(
        segment.fileUri,
        timesMs,
        FRAME_SIZE,
        segment.timeOrigin,
      );
      if (isCurrent) setFrame({ segment, uri: cacheUris[0] });
    });
    return () => {
      isCurrent = false;
      void extraction.then(() => deleteCachedFiles(services.fileStorage, cacheUris));
    };
  }, [segment, services]);
  return frame?.segment === segment ? frame.uri : null;
}

interface LastFrameProps {
  segment: Segment;
  /** Whether the live picture is mirrored. Files never are, so the frame must then be too. */
  isMirrored: boolean;
}

function LastFrame({ segment, isMirrored }: LastFrameProps): ReactElement | null {
  const uri = useLastFrameUri(segment);
  if (uri === null) return null;
  return (
    <View testID="align-frame" style={[styles.frame, isMirrored && styles.mirrored]}>
      <RotatedView rotation={segment.rotation}>
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit={segment.fit === 'cover' ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      </RotatedView>
    </View>
  );
}

/** A grid of thirds over the live picture, and the translucent last frame of `segment`. */
export function AlignOverlay({
  segment,
  isMirrored,
}: Omit<LastFrameProps, 'segment'> & { segment?: Segment }): ReactElement {
  return (
    <View testID="align-grid" style={styles.overlay}>
      {segment && <LastFrame segment={segment} isMirrored={isMirrored} />}
      <View style={[styles.lines, styles.verticalLines]} />
      <View style={[styles.lines, styles.horizontalLines]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: { width: '100%', height: '100%', opacity: 0.4 },
  mirrored: { transform: [{ scaleX: -1 }] },
  lines: { position: 'absolute', opacity: 0.6, borderColor: DARK_PALETTE.white },
  verticalLines: { width: '33.3%', height: '100%', borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalLines: { width: '100%', height: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
});
