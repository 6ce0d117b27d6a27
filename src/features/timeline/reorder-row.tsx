import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { StoredImage } from '@/components/stored-image';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { findThumbnailUri } from '@/domain/thumbnails';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { useServices } from '@/services/services';

import { listSegmentRanges } from './segment-ranges';
import { SEGMENT_LANE } from './timeline-metrics';
import { type Reorder, REORDER_PITCH } from './use-reorder';

const TILE_SIZE = REORDER_PITCH - SPACING.xs;
const LIFTED_SCALE = 1.2;
const SHIFT_TIMING = { duration: 120 };

interface ReorderTileProps {
  index: number;
  liftedIndex: number;
  thumbnailPath: string | null;
  rotation: number;
  reorder: Reorder;
}

function ReorderTile({
  index,
  liftedIndex,
  thumbnailPath,
  rotation,
  reorder: { drag, targetIndex },
}: ReorderTileProps): ReactElement {
  const isLifted = index === liftedIndex;
  const position = useDerivedValue(() => {
    const indexAmongOthers = index > liftedIndex ? index - 1 : index;
    const shift = indexAmongOthers >= targetIndex.get() ? 1 : 0;
    return withTiming(indexAmongOthers + shift, SHIFT_TIMING);
  });
  const style = useAnimatedStyle(() => {
    const { x = 0, rowX = 0 } = drag.get() ?? {};
    const translateX = isLifted ? x : rowX + (position.get() + 0.5) * REORDER_PITCH;
    return { transform: [{ translateX }, { scale: isLifted ? LIFTED_SCALE : 1 }] };
  });
  return (
    <Animated.View style={[styles.tile, isLifted && styles.liftedTile, style]}>
      <StoredImage
        path={thumbnailPath}
        rotation={rotation}
        style={[styles.image, isLifted && styles.liftedImage]}>
        <AppText variant="caption" isBold maxFontSizeMultiplier={1} style={styles.number}>
          {index + 1}
        </AppText>
      </StoredImage>
    </Animated.View>
  );
}

interface ReorderRowProps {
  project: Project;
  liftedIndex: number;
  reorder: Reorder;
  timelineWidth: number;
}

/** Covers the timeline with one square per segment, so that a short drag passes long segments. */
export function ReorderRow({
  project: { edit, thumbnails },
  liftedIndex,
  reorder,
  timelineWidth,
}: ReorderRowProps): ReactElement {
  const { haptics } = useServices();
  const { targetIndex: liveTargetIndex } = reorder;
  const shift = useDerivedValue(() => liveTargetIndex.get() - liftedIndex);
  const targetIndex = liftedIndex + useSampledValue(shift, 1);
  useEffect(() => () => haptics.playPattern('selection'), [haptics, targetIndex]);
  const maxDistance = timelineWidth / REORDER_PITCH + 1;

  return (
    <View testID="reorder-row" aria-hidden style={styles.row}>
      <AppText variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1}>
        {targetIndex === liftedIndex
          ? `Drag clip ${liftedIndex + 1} to move it`
          : `Move to position ${targetIndex + 1}`}
      </AppText>
      {listSegmentRanges(edit.segments)
        .filter(({ index }) => index === liftedIndex || Math.abs(index - targetIndex) < maxDistance)
        .map(({ segment, index }) => (
          <ReorderTile
            key={segment.id}
            index={index}
            liftedIndex={liftedIndex}
            thumbnailPath={findThumbnailUri(thumbnails, segment)}
            rotation={segment.rotation}
            reorder={reorder}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...StyleSheet.absoluteFill,
    backgroundColor: DARK_PALETTE.background,
    pointerEvents: 'none',
  },
  tile: {
    position: 'absolute',
    top: SEGMENT_LANE.top + (SEGMENT_LANE.height - TILE_SIZE) / 2,
    left: '50%',
    marginLeft: -TILE_SIZE / 2,
  },
  liftedTile: { zIndex: 1 },
  image: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.thumbnail },
  liftedImage: { borderWidth: 2, borderColor: DARK_PALETTE.accent },
  number: {
    alignSelf: 'flex-start',
    margin: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: DARK_PALETTE.backdrop,
  },
});
