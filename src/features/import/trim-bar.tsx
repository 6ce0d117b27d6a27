import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { DARK_PALETTE, RADII } from '@/constants/theme';
import type { Segment, TrimEdge } from '@/domain/edit';
import { useSampledValue } from '@/hooks/use-sampled-value';

import { Filmstrip, TILE_COUNT } from './filmstrip';
import { EDGE_NAMES } from './import-messages';
import { getTrimAdjustableProps } from './trim-adjustable';
import type { SegmentSelection } from './use-segment-selection';
import { HANDLE_WIDTH, useTrimBarGesture } from './use-trim-bar-gesture';

export const TRIM_BAR_HEIGHT = 52;
const BORDER_WIDTH = 3;
const PLAYHEAD_WIDTH = 4;

export interface TrimControlProps {
  segment: Segment;
  /** Read by screen readers, such as "clip 2". */
  segmentLabel: string;
  selection: SegmentSelection;
  width: number;
}

/** A filmstrip zoomed to the trimmed range, which has two handles and the playhead. */
export function TrimBar({
  segment,
  segmentLabel,
  selection,
  width,
}: TrimControlProps): ReactElement {
  const { playheadMs, actions } = selection;
  const { trimStartMs, trimEndMs } = segment;
  const stripWidth = width - 2 * HANDLE_WIDTH;
  const { gesture, zoomWindow, scrollX, rangeExtent, scrubMs } = useTrimBarGesture(
    segment,
    selection,
    stripWidth,
  );
  const tileWidth = stripWidth / TILE_COUNT;
  const firstTileIndex = Math.round(useSampledValue(scrollX, tileWidth) / tileWidth);

  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const frameStyle = useAnimatedStyle(() => ({
    left: rangeExtent.get().left,
    right: stripWidth - rangeExtent.get().right,
  }));
  const startMaskStyle = useAnimatedStyle(() => ({
    width: Math.max(0, rangeExtent.get().left + HANDLE_WIDTH),
  }));
  const endMaskStyle = useAnimatedStyle(() => ({
    width: Math.max(0, stripWidth - rangeExtent.get().right + HANDLE_WIDTH),
  }));
  const playheadStyle = useAnimatedStyle(() => {
    const { left, right } = rangeExtent.get();
    const timeMs = scrubMs.get() ?? playheadMs.get();
    const fraction = clamp((timeMs - trimStartMs) / (trimEndMs - trimStartMs), 0, 1);
    return { transform: [{ translateX: fraction * (right - left - PLAYHEAD_WIDTH) }] };
  });

  function renderHandle(edge: TrimEdge): ReactElement {
    const Icon = edge === 'trimStartMs' ? ChevronLeft : ChevronRight;
    const label = `${EDGE_NAMES[edge]} of ${segmentLabel}`;
    return (
      <View {...getTrimAdjustableProps(label, segment, edge, actions)} style={styles.handle}>
        <Icon size={18} strokeWidth={3} color={DARK_PALETTE.white} />
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="trim-bar" style={styles.bar}>
        <Animated.View style={[styles.strip, stripStyle]}>
          <Filmstrip segment={segment} timeRange={zoomWindow} firstTileIndex={firstTileIndex} />
        </Animated.View>
        <Animated.View style={[styles.mask, styles.startMask, startMaskStyle]} />
        <Animated.View style={[styles.mask, styles.endMask, endMaskStyle]} />
        <Animated.View style={[styles.frame, frameStyle]}>
          {renderHandle('trimStartMs')}
          <View testID="trim-range" style={styles.range}>
            <Animated.View testID="trim-playhead" style={[styles.playhead, playheadStyle]} />
          </View>
          {renderHandle('trimEndMs')}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TRIM_BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    cursor: 'pointer',
  },
  strip: { flex: 1, marginHorizontal: HANDLE_WIDTH, marginVertical: BORDER_WIDTH },
  mask: {
    position: 'absolute',
    height: '100%',
    opacity: 0.65,
    backgroundColor: DARK_PALETTE.sheet,
  },
  startMask: { left: 0 },
  endMask: { right: 0 },
  frame: {
    position: 'absolute',
    height: '100%',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
  },
  range: {
    flex: 1,
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: DARK_PALETTE.accent,
  },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_PALETTE.accent,
  },
  playhead: {
    flex: 1,
    width: PLAYHEAD_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.white,
    boxShadow: `0 0 2px ${DARK_PALETTE.black}`,
  },
});
