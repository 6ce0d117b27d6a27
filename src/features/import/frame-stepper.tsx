import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { RADII } from '@/constants/theme';
import type { Segment, TrimEdge } from '@/domain/edit';
import { usePalette } from '@/hooks/use-palette';

import { EDGE_NAMES, formatFrameTime } from './import-messages';
import { type Direction, shiftTrim } from './trim-range';
import type { SegmentActions } from './use-segment-selection';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;
/** Each repeat moves the edge this much further than the previous one, up to the maximum. */
const REPEAT_INCREMENT_MS = 20;
const MAX_REPEAT_SHIFT_MS = 500;
const MAX_FONT_SCALE = 1.2;

interface FrameStepperProps {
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
}: FrameStepperProps & { direction: Direction }): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const { id, trimStartMs, trimEndMs } = segment;
  const shiftEdge = useEffectEvent((repeatCount: number) => {
    const shiftMs = Math.min(MAX_REPEAT_SHIFT_MS, repeatCount * REPEAT_INCREMENT_MS);
    actions.previewTrim(id, edge, shiftTrim(segment, edge, direction * shiftMs));
  });
  useEffect(() => {
    if (!isHeld) return;
    let repeatCount = 0;
    const intervalId = setInterval(() => shiftEdge(++repeatCount), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      icon={direction < 0 ? Minus : Plus}
      label={`${EDGE_NAMES[edge]} one frame ${direction < 0 ? 'earlier' : 'later'}`}
      disabled={!isHeld && shiftTrim(segment, edge, direction)[edge] === segment[edge]}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => void actions.commitTrim(id, { target: edge, direction })}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => {
        if (!isHeld) return;
        setIsHeld(false);
        void actions.commitTrim(id, { target: edge, range: { trimStartMs, trimEndMs } });
      }}
    />
  );
}

/** The time of one trim edge, between buttons that move it. */
export function FrameStepper(props: FrameStepperProps): ReactElement {
  const palette = usePalette();
  const { segment, edge } = props;
  return (
    <View style={[styles.stepper, { backgroundColor: palette.surface }]}>
      <StepButton {...props} direction={-1} />
      <View accessible style={styles.value}>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {EDGE_NAMES[edge]}
        </AppText>
        <AppText variant="detail" isBold isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatFrameTime(segment[edge])}
        </AppText>
      </View>
      <StepButton {...props} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
  value: { flex: 1, alignItems: 'center' },
});
