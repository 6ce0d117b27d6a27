import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DARK_PALETTE, DISABLED_OPACITY } from '@/constants/theme';

/** A shorter press toggles recording; a longer one records until it is released. */
const HOLD_THRESHOLD_MS = 250;
const TRANSITION = { duration: 160 };

interface CaptureButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onStart(): void;
  onStop(): void;
}

export function CaptureButton({
  isRecording,
  disabled,
  onStart,
  onStop,
}: CaptureButtonProps): ReactElement {
  const pressStartMsRef = useRef<number | null>(null);
  const toggleRecording = isRecording ? onStop : onStart;
  const discStyle = useAnimatedStyle(() => ({
    width: withTiming(isRecording ? 30 : 60, TRANSITION),
    height: withTiming(isRecording ? 30 : 60, TRANSITION),
    borderRadius: withTiming(isRecording ? 8 : 30, TRANSITION),
  }));

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      testID="capture-button"
      disabled={disabled}
      pressRetentionOffset={1000}
      style={[styles.ring, disabled && { opacity: DISABLED_OPACITY }]}
      onPressIn={() => {
        pressStartMsRef.current = performance.now();
        toggleRecording();
      }}
      onPressOut={() => {
        if (performance.now() - (pressStartMsRef.current ?? Infinity) >= HOLD_THRESHOLD_MS)
          onStop();
      }}
      onPress={() => {
        // A screen reader activates the button without a press-in.
        if (pressStartMsRef.current === null) toggleRecording();
        pressStartMsRef.current = null;
      }}>
      <Animated.View style={[styles.disc, discStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 38,
    borderWidth: 4,
    borderColor: DARK_PALETTE.white,
  },
  disc: { backgroundColor: DARK_PALETTE.accent },
});
