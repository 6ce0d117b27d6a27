import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DARK_PALETTE } from '@/constants/theme';
import { useServices } from '@/services/services';

import { FRAME_CENTER, type Point } from './overlay-geometry';

const LINE_WIDTH = 1.5;

interface CenterGuideProps {
  axis: keyof Point;
  /** The centre of the overlay that is being dragged, as fractions of the frame. */
  draggedPosition: DerivedValue<Point | null>;
}

/** A centre line of the frame, shown while a dragged overlay is snapped to it. */
export function CenterGuide({ axis, draggedPosition }: CenterGuideProps): ReactElement {
  const { haptics } = useServices();
  const playSnapHaptic = (): void => haptics.playPattern('selection');
  useAnimatedReaction(
    () => draggedPosition.get()?.[axis] === FRAME_CENTER,
    (isSnapped, wasSnapped) => {
      if (isSnapped && wasSnapped === false) scheduleOnRN(playSnapHaptic);
    },
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: draggedPosition.get()?.[axis] === FRAME_CENTER ? 1 : 0,
  }));
  return (
    <Animated.View
      testID={`center-guide-${axis}`}
      style={[styles.line, styles[axis], animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', backgroundColor: DARK_PALETTE.accent, pointerEvents: 'none' },
  x: { top: 0, bottom: 0, left: '50%', width: LINE_WIDTH, marginLeft: -LINE_WIDTH / 2 },
  y: { left: 0, right: 0, top: '50%', height: LINE_WIDTH, marginTop: -LINE_WIDTH / 2 },
});
