import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { formatTimecode } from '@/utils/format';

import type { PreviewPlayback } from './use-preview-playback';

const MAX_FONT_SCALE = 1.2;

interface TimeDisplayProps {
  playheadMs: SharedValue<number>;
  durationMs: number;
}

function TimeDisplay({ playheadMs, durationMs }: TimeDisplayProps): ReactElement {
  const timeMs = Math.min(useSampledValue(playheadMs, 100), durationMs);
  const textProps = { isNumeric: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <AppText
      testID="time-display"
      variant="footnote"
      color="secondaryText"
      numberOfLines={1}
      {...textProps}>
      <AppText variant="footnote" isBold {...textProps}>
        {formatTimecode(timeMs)}
      </AppText>
      {` / ${formatTimecode(durationMs)}`}
    </AppText>
  );
}

interface TransportBarProps {
  playback: PreviewPlayback;
  durationMs: number;
  canPlay: boolean;
  /** Shown at the trailing edge. */
  children: ReactNode;
}

export function TransportBar({
  playback: { playheadMs, isPlaying, isBuffering, setPlaying },
  durationMs,
  canPlay,
  children,
}: TransportBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        isIconFilled
        testID="play-button"
        disabled={!canPlay && !isPlaying}
        onPress={() => setPlaying(!isPlaying)}
      />
      <View style={styles.time}>
        <TimeDisplay playheadMs={playheadMs} durationMs={durationMs} />
        {isBuffering && (
          <ActivityIndicator aria-label="Loading sound" color={DARK_PALETTE.secondaryText} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.xxs,
  },
  time: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
