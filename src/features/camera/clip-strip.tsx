import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { StoredImage } from '@/components/stored-image';
import { Touchable } from '@/components/touchable';
import { SPEED_LABELS } from '@/constants/speeds';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Segment } from '@/domain/records';
import { formatSeconds } from '@/utils/format';

interface ClipStripProps {
  segments: readonly Segment[];
  isBusy: boolean;
  onSelect(segmentId: string): void;
  onNext(): void;
}

export function ClipStrip({ segments, isBusy, onSelect, onNext }: ClipStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View style={styles.strip}>
      {segments.length === 0 ? (
        <AppText variant="detail" style={styles.hint}>
          {isBusy ? 'Recording your first clip…' : 'Tap or hold to record'}
        </AppText>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.clips}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}>
          {segments.map(({ id, thumbnailUri, effectiveMs, speed }, index) => (
            <Touchable
              key={id}
              aria-label={`Clip ${index + 1}, ${formatSeconds(effectiveMs)}, ${SPEED_LABELS[speed]}`}
              testID="clip-thumbnail"
              disabled={isBusy}
              onPress={() => onSelect(id)}>
              <StoredImage path={thumbnailUri} style={styles.thumbnail}>
                <AppText
                  variant="caption"
                  color="black"
                  isBold
                  style={[styles.speed, { backgroundColor: SPEED_COLORS[speed] }]}>
                  {SPEED_LABELS[speed]}
                </AppText>
                <AppText variant="caption" isBold isCentered isNumeric style={styles.duration}>
                  {formatSeconds(effectiveMs)}
                </AppText>
              </StoredImage>
            </Touchable>
          ))}
        </ScrollView>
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
    height: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  hint: { flex: 1, paddingLeft: SPACING.sm },
  clips: { gap: SPACING.sm },
  thumbnail: {
    width: 48,
    height: 64,
    justifyContent: 'space-between',
    borderRadius: RADII.thumbnail,
  },
  speed: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xs, borderBottomRightRadius: 6 },
  duration: { paddingVertical: 1, backgroundColor: DARK_PALETTE.backdrop },
});
