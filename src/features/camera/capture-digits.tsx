import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, SPACING } from '@/constants/theme';

import type { CaptureController } from './capture-controller';
import type { CaptureAttempt, SeriesPosition } from './capture-state';

interface DigitsProps {
  seconds: number;
  position: SeriesPosition;
  isRecording?: boolean;
}

function Digits({ seconds, position, isRecording = false }: DigitsProps): ReactElement {
  const { repeatCount } = position.request;
  useEffect(() => {
    // The microphone would record an announcement.
    if (!isRecording) AccessibilityInfo.announceForAccessibility(String(seconds));
  }, [isRecording, seconds]);
  return (
    <View role="timer" style={[styles.container, isRecording && styles.recording]}>
      <AppText
        isBold
        isNumeric
        allowFontScaling={false}
        testID={isRecording ? 'clip-countdown' : 'countdown'}
        style={styles.number}>
        {seconds}
      </AppText>
      {repeatCount > 1 && (
        <AppText variant="title" isNumeric allowFontScaling={false} style={styles.position}>
          {position.repeatIndex + 1} of {repeatCount}
        </AppText>
      )}
    </View>
  );
}

/** The real seconds that are left of a timed segment. */
function RemainingDigits({ attempt }: { attempt: CaptureAttempt }): ReactElement {
  const { contentStartMs, contentEndMs } = attempt;
  const [seconds, setSeconds] = useState(
    Math.ceil(Math.round(contentEndMs - contentStartMs) / 1000),
  );
  useEffect(() => {
    if (seconds === 0) return;
    const delayMs = contentEndMs - (seconds - 1) * 1000 - performance.now();
    const timeoutId = setTimeout(() => setSeconds(seconds - 1), delayMs);
    return () => clearTimeout(timeoutId);
  }, [contentEndMs, seconds]);
  return <Digits seconds={seconds} position={attempt} isRecording />;
}

/** The countdown, or a timed segment's remaining time, large enough to read from 3 m. */
export function CaptureDigits({
  controller,
}: {
  controller: CaptureController;
}): ReactElement | null {
  const { activity, pendingStart } = useStore(controller.stateStore);
  if (pendingStart?.countdown) {
    return <Digits seconds={pendingStart.countdown.seconds} position={pendingStart} />;
  }
  if (activity.phase === 'idle') return null;
  const { attempt } = activity;
  if (activity.phase === 'leadIn') return <Digits seconds={1} position={attempt} />;
  if (attempt.descriptor.lengthMs === undefined) return null;
  return <RemainingDigits key={attempt.startMs} attempt={attempt} />;
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: SPACING.lg,
    backgroundColor: DARK_PALETTE.backdrop,
    pointerEvents: 'none',
  },
  recording: { backgroundColor: DARK_PALETTE.accentFill },
  number: { fontSize: 136, lineHeight: 144 },
  position: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
});
