import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, RADII } from '@/constants/theme';
import type { Segment, TrimEdge } from '@/domain/edit';

import { EDGE_NAMES, formatFrameTime } from './import-messages';
import { type Direction, moveTrim, shiftTrim } from './trim-range';
import { useInterval } from './use-interval';
import type { SegmentActions } from './use-segment-selection';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;
/** The distance of a hold is this times the square of its repeat count, up to a maximum speed. */
const REPEAT_ACCELERATION_MS = 10;
const MAX_REPEAT_SHIFT_MS = 500;
const MAX_FONT_SCALE = 1.2;

interface StepperTarget {
  segment: Segment;
  edge: TrimEdge;
  actions: SegmentActions;
}

/** A tap moves the edge by one frame. Holding moves it continuously, and stores it on release. */
function StepButton({
  segment,
  edge,
  actions,
  direction,
}: StepperTarget & { direction: Direction }): ReactElement {
  // The segment as it was when the hold began.
  const [origin, setOrigin] = useState<Segment | null>(null);
  const { id, trimStartMs, trimEndMs } = segment;
  useInterval(origin !== null, REPEAT_INTERVAL_MS, (repeatCount) => {
    if (!origin) return;
    const distanceMs =
      repeatCount * Math.min(MAX_REPEAT_SHIFT_MS, repeatCount * REPEAT_ACCELERATION_MS);
    actions.previewTrim(id, edge, moveTrim(origin, edge, origin[edge] + direction * distanceMs));
  });

  return (
    <IconButton
      icon={direction < 0 ? Minus : Plus}
      label={`${EDGE_NAMES[edge]} one frame ${direction < 0 ? 'earlier' : 'later'}`}
      disabled={!origin && shiftTrim(segment, edge, direction)[edge] === segment[edge]}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => void actions.commitTrim(id, { target: edge, direction })}
      onLongPress={() => setOrigin(segment)}
      onPressOut={() => {
        if (!origin) return;
        setOrigin(null);
        void actions.commitTrim(id, { target: edge, range: { trimStartMs, trimEndMs } });
      }}
    />
  );
}

/** The time of one trim edge, which can be typed, between buttons that move it. */
export function FrameStepper({
  onTypeTime,
  ...target
}: StepperTarget & { onTypeTime(edge: TrimEdge): void }): ReactElement {
  const { segment, edge } = target;
  const time = formatFrameTime(segment[edge]);
  return (
    <View style={styles.stepper}>
      <StepButton {...target} direction={-1} />
      <Touchable
        aria-label={`${EDGE_NAMES[edge]} ${time}, type a time`}
        style={styles.value}
        onPress={() => onTypeTime(edge)}>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {EDGE_NAMES[edge]}
        </AppText>
        <AppText
          variant="footnote"
          isBold
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {time}
        </AppText>
      </Touchable>
      <StepButton {...target} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADII.thumbnail,
    backgroundColor: DARK_PALETTE.surface,
  },
  value: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: DARK_PALETTE.sheet,
  },
});
