import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import { type RecordingSpeed, SPEED_FACTORS } from '@/domain/speeds';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { formatSeconds, formatTimecode } from '@/utils/format';

const MAX_FONT_SCALE = 1.15;

interface CaptureTimerProps {
  liveDurationMs: SharedValue<number>;
  speed: RecordingSpeed;
  isRecording: boolean;
  isFull: boolean;
}

/** Output time, and the real time left where that differs. Only this re-renders as time passes. */
export function CaptureTimer({
  liveDurationMs,
  speed,
  isRecording,
  isFull,
}: CaptureTimerProps): ReactElement {
  const durationMs = useSampledValue(liveDurationMs, 100);
  const remainingCaptureMs = (MAX_PROJECT_DURATION_MS - durationMs) * SPEED_FACTORS[speed];
  return (
    <View accessible role="timer" style={[styles.pill, isRecording && styles.recordingPill]}>
      <AppText
        variant="detail"
        isBold
        isNumeric
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        testID="capture-timer">
        {formatTimecode(durationMs)}
      </AppText>
      {speed !== 'medium' && !isFull && (
        <AppText
          variant="caption"
          isNumeric
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          testID="remaining-time">
          {formatSeconds(remainingCaptureMs)} left to film
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  recordingPill: { backgroundColor: DARK_PALETTE.accentFill },
});
