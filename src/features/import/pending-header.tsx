import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { getRemainingOutputMs, sumEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

export const PENDING_HEADER_HEIGHT = 60;
const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };
/** The displayed time is rounded down to this step, so that a segment of that length fits. */
const DISPLAY_STEP_MS = 100;

/** Heads the pending segments, and says how one can join `segments`. */
export function PendingHeader({ segments }: { segments: readonly Segment[] }): ReactElement {
  const remainingMs = getRemainingOutputMs(sumEffectiveMs(segments));
  return (
    <View accessible testID="pending-header" style={styles.header}>
      <AppText variant="detail" color="warning" isBold {...TEXT_PROPS}>
        Waiting for room
      </AppText>
      <AppText variant="footnote" color="secondaryText" isNumeric {...TEXT_PROPS}>
        {remainingMs === 0
          ? 'Your video is full. Trim or remove a clip above.'
          : `Trim one to ${formatSeconds(remainingMs - (remainingMs % DISPLAY_STEP_MS))} or less, and it joins your video.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: PENDING_HEADER_HEIGHT,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    paddingTop: 0,
  },
});
