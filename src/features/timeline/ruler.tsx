import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE } from '@/constants/theme';

import { WindowLayer } from './render-window';
import { listRulerMarks, type RenderWindow } from './timeline-layout';
import { RULER_LANE } from './timeline-metrics';
import type { Viewport } from './use-viewport';

const LABEL_WIDTH = 36;
const TICK_HEIGHT = 4;

interface RulerLabelProps {
  timeMs: number;
  label: string;
  pointsPerMs: SharedValue<number>;
}

const RulerLabel = memo(function RulerLabel({
  timeMs,
  label,
  pointsPerMs,
}: RulerLabelProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: timeMs * pointsPerMs.get() }],
  }));
  return (
    <Animated.View style={[styles.label, style]}>
      <AppText variant="caption" color="secondaryText" isNumeric maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </Animated.View>
  );
});

interface RulerProps {
  durationMs: number;
  viewport: Viewport;
  renderWindow: RenderWindow;
}

export const Ruler = memo(function Ruler({
  durationMs,
  viewport,
  renderWindow,
}: RulerProps): ReactElement {
  const { centerMs, pointsPerMs } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -centerMs.get() * pointsPerMs.get() }],
  }));
  const marks = listRulerMarks(durationMs, renderWindow).map((mark) => ({
    ...mark,
    x: (mark.timeMs - renderWindow.startMs) * renderWindow.pointsPerMs,
  }));
  const labeledMarks = marks.flatMap(({ label, ...mark }) => (label ? { ...mark, label } : []));
  const tickPath = marks
    .filter(({ x }) => labeledMarks.every((labeled) => Math.abs(labeled.x - x) > LABEL_WIDTH / 2.4))
    .map(({ x }) => `M${x} ${(RULER_LANE.height - TICK_HEIGHT) / 2}v${TICK_HEIGHT}`)
    .join('');

  return (
    <>
      <WindowLayer viewport={viewport} renderWindow={renderWindow}>
        <Svg width={renderWindow.width} height={RULER_LANE.height}>
          <Path d={tickPath} stroke={DARK_PALETTE.hairline} strokeWidth={1.5} />
        </Svg>
      </WindowLayer>
      <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
        {labeledMarks.map(({ timeMs, label }) => (
          <RulerLabel key={timeMs} timeMs={timeMs} label={label} pointsPerMs={pointsPerMs} />
        ))}
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: '50%',
    width: LABEL_WIDTH,
    height: RULER_LANE.height,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -LABEL_WIDTH / 2,
  },
});
