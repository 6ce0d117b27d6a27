import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { formatByteCount, formatMinutesSeconds } from '@/utils/format';

import { SIZE_LABELS, type VideoSize } from './use-size-choice';
import { useVideoDetails } from './use-video-details';

interface SizePillProps {
  path: string;
  durationMs: number;
  size: VideoSize;
  onPress(): void;
}

/** Shows the chosen size, and the length, resolution and byte count of the file at `path`. */
export function SizePill({ path, durationMs, size, onPress }: SizePillProps): ReactElement {
  const palette = usePalette();
  const details = useVideoDetails(path);
  const summary = [
    formatMinutesSeconds(durationMs),
    ...(details ? [`${details.width}×${details.height}`, formatByteCount(details.byteCount)] : []),
  ].join(' · ');

  return (
    <Touchable
      aria-label={`Size: ${SIZE_LABELS[size]}, ${summary}`}
      accessibilityHint="Chooses a smaller copy to save or share"
      testID="smaller-copy-button"
      style={[styles.pill, { backgroundColor: palette.surface }]}
      onPress={onPress}>
      <View style={styles.labels}>
        <AppText variant="footnote" isBold>
          {SIZE_LABELS[size]}
        </AppText>
        <AppText variant="caption" color="secondaryText" isNumeric testID="video-summary">
          {summary}
        </AppText>
      </View>
      <ChevronDown size={18} color={palette.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md + SPACING.xs,
    paddingRight: SPACING.sm + SPACING.xs,
    borderRadius: RADII.pill,
  },
  labels: { flexShrink: 1 },
});
