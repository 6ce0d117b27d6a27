import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/touchable';
import { DARK_PALETTE } from '@/constants/theme';

/** A shorter press toggles recording; a longer one records until it is released. */
const HOLD_THRESHOLD_MS = 600;
/** An `onPress` that arrives this soon after a release belongs to that press. */
const MAX_CLICK_DELAY_MS = 500;
/** A finger that drifts off the button keeps holding it. */
const PRESS_RETENTION_OFFSET = 1000;
const TRANSITION = { duration: 160 };

interface CaptureButtonProps {
  label: string;
  isActive: boolean;
  disabled: boolean;
  onToggle(): void;
  onHoldEnd(): void;
}

/** The time of the touch or key itself, so that a busy JS thread cannot turn a tap into a hold. */
function getEventTimeMs(event: GestureResponderEvent): number {
  // In a browser, a key release is a DOM event, which has no `nativeEvent`.
  return event.nativeEvent?.timestamp ?? event.timeStamp;
}

export function CaptureButton({
  label,
  isActive,
  disabled,
  onToggle,
  onHoldEnd,
}: CaptureButtonProps): ReactElement {
  const pressStartMsRef = useRef(0);
  const clickDeadlineMsRef = useRef(-Infinity);
  const discStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? 30 : 60, TRANSITION),
    height: withTiming(isActive ? 30 : 60, TRANSITION),
    borderRadius: withTiming(isActive ? 8 : 30, TRANSITION),
  }));

  return (
    <Touchable
      aria-label={label}
      testID="capture-button"
      disabled={disabled}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      // The microphone would record the touch sound.
      android_disableSound
      style={styles.ring}
      onPressIn={(event) => {
        pressStartMsRef.current = getEventTimeMs(event);
        clickDeadlineMsRef.current = Infinity;
        onToggle();
      }}
      onPressOut={(event) => {
        clickDeadlineMsRef.current = performance.now() + MAX_CLICK_DELAY_MS;
        if (getEventTimeMs(event) - pressStartMsRef.current >= HOLD_THRESHOLD_MS) onHoldEnd();
      }}
      onPress={() => {
        // TalkBack and Android keyboards activate the button without a press-in.
        if (performance.now() > clickDeadlineMsRef.current) onToggle();
      }}>
      <Animated.View style={[styles.disc, discStyle]} />
    </Touchable>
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
    backgroundColor: DARK_PALETTE.videoControl,
  },
  disc: { backgroundColor: DARK_PALETTE.accent, pointerEvents: 'none' },
});
