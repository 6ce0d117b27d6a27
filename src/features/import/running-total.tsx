import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import { sumEffectiveMs } from '@/domain/timeline';
import { usePalette } from '@/hooks/use-palette';
import { formatCount, formatMinutesSeconds, formatTimecode } from '@/utils/format';

export function RunningTotal({ segments }: { segments: readonly Segment[] }): ReactElement {
  const palette = usePalette();
  // A handle can be dragged past the limit, and is clamped to it on release.
  const totalMs = Math.min(MAX_PROJECT_DURATION_MS, sumEffectiveMs(segments));
  const width = `${(100 * totalMs) / MAX_PROJECT_DURATION_MS}%` as const;
  return (
    <View accessible style={styles.container}>
      <AppText variant="footnote" color="secondaryText" isNumeric testID="running-total">
        <AppText isBold isNumeric>
          {formatTimecode(totalMs)}
        </AppText>
        {` of ${formatMinutesSeconds(MAX_PROJECT_DURATION_MS)} · ${formatCount(segments.length, 'clip')}`}
      </AppText>
      <View style={[styles.bar, { backgroundColor: palette.surfacePressed }]}>
        <View style={[styles.bar, { width, backgroundColor: palette.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm },
  bar: { height: 6, borderRadius: RADII.pill },
});
