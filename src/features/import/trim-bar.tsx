import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ADJUST_ACTIONS } from '@/constants/interaction';
import { RADII } from '@/constants/theme';
import type { Segment, TrimEdge } from '@/domain/edit';
import { usePalette } from '@/hooks/use-palette';

import { Filmstrip, FILMSTRIP_HEIGHT } from './filmstrip';
import { EDGE_NAMES, formatFrameTime } from './import-messages';
import { shiftTrim } from './trim-range';
import type { SegmentActions } from './use-segment-selection';
import { HANDLE_WIDTH, useTrimGesture } from './use-trim-gesture';

const BORDER_WIDTH = 3;
export const TRIM_BAR_HEIGHT = FILMSTRIP_HEIGHT + 2 * BORDER_WIDTH;
/** The number of accessibility actions that move a handle across the whole source. */
const ACCESSIBILITY_STEP_COUNT = 20;
const MIN_ACCESSIBILITY_STEP_MS = 200;

interface TrimBarProps {
  segment: Segment;
  index: number;
  actions: SegmentActions;
}

function TrimHandle({
  segment,
  index,
  actions,
  edge,
}: TrimBarProps & { edge: TrimEdge }): ReactElement {
  const palette = usePalette();
  const { id, sourceDurationMs } = segment;
  const Icon = edge === 'trimStartMs' ? ChevronLeft : ChevronRight;
  const stepMs = Math.max(MIN_ACCESSIBILITY_STEP_MS, sourceDurationMs / ACCESSIBILITY_STEP_COUNT);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`${EDGE_NAMES[edge]} of clip ${index + 1}`}
      aria-valuemin={0}
      aria-valuemax={sourceDurationMs}
      aria-valuenow={segment[edge]}
      aria-valuetext={formatFrameTime(segment[edge])}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const range = shiftTrim(segment, edge, actionName === 'increment' ? stepMs : -stepMs);
        void actions.commitTrim(id, { target: edge, range });
      }}
      style={[styles.handle, { backgroundColor: palette.accent }]}>
      <Icon size={20} strokeWidth={3} color={palette.white} />
    </View>
  );
}

/** A filmstrip of the whole source, with the trimmed range framed between two handles. */
export function TrimBar({ segment, index, actions }: TrimBarProps): ReactElement {
  const palette = usePalette();
  const [stripWidth, setStripWidth] = useState(1);
  const { fileUri, sourceDurationMs } = segment;
  const pointsPerMs = stripWidth / sourceDurationMs;
  const { gesture, range } = useTrimGesture(segment, pointsPerMs, actions);

  const frameStyle = useAnimatedStyle(() => ({
    left: range.get().trimStartMs * pointsPerMs,
    right: (sourceDurationMs - range.get().trimEndMs) * pointsPerMs,
  }));
  const startMaskStyle = useAnimatedStyle(() => ({
    width: range.get().trimStartMs * pointsPerMs + HANDLE_WIDTH,
  }));
  const endMaskStyle = useAnimatedStyle(() => ({
    width: (sourceDurationMs - range.get().trimEndMs) * pointsPerMs + HANDLE_WIDTH,
  }));
  const maskStyle = [styles.mask, { backgroundColor: palette.surface }];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="trim-bar"
        style={styles.bar}
        onLayout={({ nativeEvent: { layout } }) =>
          setStripWidth(Math.max(1, layout.width - 2 * HANDLE_WIDTH))
        }>
        <Filmstrip path={fileUri} durationMs={sourceDurationMs} />
        <Animated.View style={[maskStyle, styles.startMask, startMaskStyle]} />
        <Animated.View style={[maskStyle, styles.endMask, endMaskStyle]} />
        <Animated.View style={[styles.frame, frameStyle]}>
          <TrimHandle index={index} segment={segment} actions={actions} edge="trimStartMs" />
          <View testID="trim-range" style={[styles.range, { borderColor: palette.accent }]} />
          <TrimHandle index={index} segment={segment} actions={actions} edge="trimEndMs" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: HANDLE_WIDTH, paddingVertical: BORDER_WIDTH, cursor: 'pointer' },
  mask: { position: 'absolute', top: 0, bottom: 0, opacity: 0.6 },
  startMask: { left: 0 },
  endMask: { right: 0 },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
  },
  range: { flex: 1, borderTopWidth: BORDER_WIDTH, borderBottomWidth: BORDER_WIDTH },
  handle: { width: HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
