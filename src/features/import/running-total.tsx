import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import { sumEffectiveMs } from '@/domain/timeline';
import { formatCount, formatMinutesSeconds, formatTimecode } from '@/utils/format';

interface RunningTotalProps {
  segments: readonly Segment[];
  pendingCount: number;
}

export function RunningTotal({ segments, pendingCount }: RunningTotalProps): ReactElement {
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
        {pendingCount > 0 && (
          <>
            {' · '}
            <AppText variant="footnote" color="warning">{`${pendingCount} waiting`}</AppText>
          </>
        )}
      </AppText>
      <View style={styles.bar}>
        <View style={[styles.bar, styles.elapsed, { width }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: DARK_PALETTE.surfacePressed },
  elapsed: { backgroundColor: DARK_PALETTE.accent },
});
