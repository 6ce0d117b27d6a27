import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { StoredImage } from '@/components/stored-image';
import { Touchable } from '@/components/touchable';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import type { Thumbnails } from '@/domain/records';
import { classifySpeed } from '@/domain/speeds';
import { findThumbnailUri } from '@/domain/thumbnails';
import { getEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

import { SEGMENT_STRIP_HEIGHT } from './camera-layout';

const THUMBNAIL_WIDTH = 48;
const ITEM_WIDTH = THUMBNAIL_WIDTH + SPACING.sm;
const MAX_FONT_SCALE = 1.2;

interface SegmentThumbnailProps {
  segment: Segment;
  index: number;
  thumbnailUri: string | null;
  disabled: boolean;
  onSelect(segmentId: string): void;
}

const SegmentThumbnail = memo(function SegmentThumbnail({
  segment,
  index,
  thumbnailUri,
  disabled,
  onSelect,
}: SegmentThumbnailProps): ReactElement {
  const { id, speed } = segment;
  const effectiveMs = getEffectiveMs(segment);
  return (
    <Touchable
      aria-label={`Clip ${index + 1}, ${formatSeconds(effectiveMs)}, ${formatSpeed(speed)}`}
      testID="clip-thumbnail"
      disabled={disabled}
      style={styles.item}
      onPress={() => onSelect(id)}>
      <StoredImage path={thumbnailUri} style={styles.thumbnail}>
        <AppText
          variant="caption"
          color="black"
          isBold
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.speed, { backgroundColor: SPEED_COLORS[classifySpeed(speed)] }]}>
          {formatSpeed(speed)}
        </AppText>
        <AppText
          variant="caption"
          isBold
          isCentered
          isNumeric
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.duration}>
          {formatSeconds(effectiveMs)}
        </AppText>
      </StoredImage>
    </Touchable>
  );
});

interface SegmentStripProps {
  segments: readonly Segment[];
  thumbnails: Thumbnails;
  isBusy: boolean;
  onSelect(segmentId: string): void;
  onNext(): void;
}

export function SegmentStrip({
  segments,
  thumbnails,
  isBusy,
  onSelect,
  onNext,
}: SegmentStripProps): ReactElement {
  const listRef = useRef<FlatList<Segment>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [segments.length]);
  return (
    <View style={styles.strip}>
      {segments.length === 0 ? (
        <AppText variant="detail" style={styles.hint}>
          {isBusy ? 'Your clips will appear here' : 'Tap or hold to record'}
        </AppText>
      ) : (
        // Inverted, so that the newest clips are in view and are the first to be rendered.
        <FlatList
          ref={listRef}
          horizontal
          inverted
          data={[...segments].reverse()}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.clips}
          renderItem={({ item, index }) => (
            <SegmentThumbnail
              segment={item}
              index={segments.length - 1 - index}
              thumbnailUri={findThumbnailUri(thumbnails, item)}
              disabled={isBusy}
              onSelect={onSelect}
            />
          )}
        />
      )}
      <IconButton
        icon={ArrowRight}
        label="Next"
        variant="accent"
        size={48}
        testID="next-button"
        disabled={segments.length === 0 && !isBusy}
        onPress={onNext}
      />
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
  hint: { flex: 1, paddingLeft: SPACING.md },
  clips: { flexGrow: 1, justifyContent: 'flex-end' },
  item: { width: ITEM_WIDTH, alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 64,
    justifyContent: 'space-between',
    borderRadius: RADII.thumbnail,
  },
  speed: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xs, borderBottomRightRadius: 6 },
  duration: { paddingVertical: 1, backgroundColor: DARK_PALETTE.backdrop },
});
