import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import { MAX_PROJECT_DURATION_MS } from '@/domain/limits';
import type { Speed } from '@/domain/speeds';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { formatSeconds, formatTimecode } from '@/utils/format';

import type { CaptureActivity } from './capture-state';

const MAX_FONT_SCALE = 1.15;

interface CaptureTimerProps {
  positionMs: SharedValue<number>;
  storedDurationMs: number;
  phase: CaptureActivity['phase'];
  speed: Speed;
  /** Whether the next recording can run from the project's end toward its limit. */
  canAppend: boolean;
}

/** Output time, and the real time left where that differs. Only this re-renders as time passes. */
export function CaptureTimer({
  positionMs,
  storedDurationMs,
  phase,
  speed,
  canAppend,
}: CaptureTimerProps): ReactElement {
  const sampledMs = useSampledValue(positionMs, 100);
  const durationMs = phase === 'idle' ? storedDurationMs : sampledMs;
  const remainingCaptureMs = (MAX_PROJECT_DURATION_MS - durationMs) * speed;
  const isRecording = phase === 'recording';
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
      {speed !== 1 && canAppend && (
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
