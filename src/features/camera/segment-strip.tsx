import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { StoredImage } from '@/components/stored-image';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { findThumbnailUri } from '@/domain/thumbnails';

import { SEGMENT_STRIP_HEIGHT } from './camera-layout';
import { THUMBNAIL_HEIGHT } from './segment-thumbnail';
import { SortableSegments, type SortableSegmentsProps } from './sortable-segments';

interface SegmentStripProps extends SortableSegmentsProps {
  retakeSegment?: Segment;
  /** Keeps the thumbnails mounted, so that they return at once after a recording. */
  isHidden: boolean;
  onCancelRetake(): void;
  onNext(): void;
}

/** The segments and Next; or, during a retake, its segment and Cancel. */
export function SegmentStrip({
  retakeSegment,
  isHidden,
  onCancelRetake,
  onNext,
  ...listProps
}: SegmentStripProps): ReactElement {
  const { segments, thumbnails } = listProps;
  return (
    <View aria-hidden={isHidden} style={[styles.strip, isHidden && styles.hidden]}>
      {retakeSegment ? (
        <>
          <StoredImage
            path={findThumbnailUri(thumbnails, retakeSegment)}
            rotation={retakeSegment.rotation}
            style={styles.image}
          />
          <View style={styles.description}>
            <AppText variant="detail" isBold maxFontSizeMultiplier={1.2}>
              Retaking clip {segments.indexOf(retakeSegment) + 1}
            </AppText>
            <AppText variant="footnote" maxFontSizeMultiplier={1.2}>
              Record to replace it
            </AppText>
          </View>
          <Button
            label="Cancel"
            variant="secondary"
            isCompact
            testID="cancel-retake-button"
            disabled={isHidden}
            onPress={onCancelRetake}
          />
        </>
      ) : (
        <>
          {segments.length === 0 ? (
            <AppText variant="detail" style={styles.hint}>
              Tap or hold to record
            </AppText>
          ) : (
            <SortableSegments {...listProps} />
          )}
          <IconButton
            icon={ArrowRight}
            label="Next"
            variant="accent"
            size={48}
            testID="next-button"
            disabled={isHidden || segments.length === 0}
            onPress={onNext}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: SEGMENT_STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail + SPACING.xs,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  hint: { flex: 1, paddingLeft: SPACING.md },
  image: { width: 48, height: THUMBNAIL_HEIGHT, margin: SPACING.xs, borderRadius: RADII.thumbnail },
  description: { flex: 1 },
});
