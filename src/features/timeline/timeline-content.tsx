import VolumeOff from 'lucide-react-native/icons/volume-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, DISABLED_OPACITY, SPACING } from '@/constants/theme';
import type { Edit } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';

import { MusicLane } from './music-lane';
import { layOutOverlayBars } from './overlay-bars';
import { createOverlayLabel, OverlayLane } from './overlay-lane';
import { RangeLabel, type RangeLabelContent } from './range-label';
import type { RangeEdge } from './range-snapping';
import { useRenderWindow, WindowLayer } from './render-window';
import { Ruler } from './ruler';
import { listSegmentRanges, type SegmentRange } from './segment-ranges';
import { SegmentStrip, type SegmentStripProps } from './segment-strip';
import { extendSegmentRange } from './segment-trim';
import { cropToWindow } from './timeline-layout';
import { layOutLanes, OVERLAY_LANE, SEGMENT_LANE } from './timeline-metrics';
import type { Viewport } from './use-viewport';

const MIN_LABELED_WIDTH = 40;

function listLabels({ segments, overlays }: Edit): (RangeLabelContent & { id: string })[] {
  const segmentLabels = listSegmentRanges(segments)
    .filter(({ segment }) => segment.speed !== 1 || segment.volume === 0)
    .map(({ segment: { id, speed, volume }, startMs, endMs }) => ({
      id,
      startMs,
      endMs,
      top: SEGMENT_LANE.top + SPACING.xs,
      icon: volume === 0 ? VolumeOff : null,
      text: speed === 1 ? null : formatSpeed(speed),
      backgroundColor: DARK_PALETTE.backdrop,
    }));
  const overlayLabels = layOutOverlayBars(overlays)
    .filter(({ height }) => height === OVERLAY_LANE.height)
    .map(({ overlay }) => ({ id: overlay.id, ...createOverlayLabel(overlay) }));
  return [...segmentLabels, ...overlayLabels];
}

interface RippleStripProps extends SegmentStripProps {
  trimmed: SegmentRange;
  edge: RangeEdge;
  viewport: Viewport;
  timelineWidth: number;
}

/** The segments beyond a dragged trim handle. They move with it, and cover what it trims off. */
function RippleStrip({
  trimmed,
  edge,
  viewport: { centerMs, pointsPerMs, draggedRange },
  timelineWidth: width,
  ranges,
  renderWindow,
  ...stripProps
}: RippleStripProps): ReactElement {
  const isStart = edge === 'startMs';
  const edgeMs = trimmed[edge];
  const style = useAnimatedStyle(() => {
    const edgeX = ((draggedRange.get()?.[edge] ?? edgeMs) - centerMs.get()) * pointsPerMs.get();
    return { transform: [{ translateX: edgeX + (isStart ? -width : width) / 2 }] };
  });
  const startMs = isStart ? edgeMs - width / renderWindow.pointsPerMs : edgeMs;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <SegmentStrip
        {...stripProps}
        ranges={isStart ? ranges.slice(0, trimmed.index) : ranges.slice(trimmed.index + 1)}
        renderWindow={{ ...renderWindow, startMs, width }}
      />
    </Animated.View>
  );
}

interface TimelineContentProps {
  project: Project;
  /** The segment whose handle at `trimmedEdge` is dragged. */
  trimmed: SegmentRange | undefined;
  trimmedEdge: RangeEdge | null;
  viewport: Viewport;
  timelineWidth: number;
  canLoad: boolean;
}

/** The ruler and the lanes. It alone re-renders when scrolling or zooming leaves what is rendered. */
export const TimelineContent = memo(function TimelineContent({
  project: { edit, thumbnails },
  trimmed,
  trimmedEdge,
  viewport,
  timelineWidth,
  canLoad,
}: TimelineContentProps): ReactElement | null {
  const renderWindow = useRenderWindow(viewport, timelineWidth);
  if (!renderWindow) return null;
  const durationMs = getDurationMs(edit);
  const { overlayLane, musicLane } = layOutLanes(edit);
  const ranges = listSegmentRanges(edit.segments);
  const trim = trimmed && trimmedEdge && { trimmed, edge: trimmedEdge };
  const stripProps = { ranges, thumbnails, renderWindow, canLoad };
  const layerProps = { viewport, renderWindow };

  return (
    <View aria-hidden style={styles.content}>
      <WindowLayer {...layerProps}>
        <SegmentStrip
          {...stripProps}
          ranges={
            trim
              ? ranges.map((range) =>
                  range === trimmed ? extendSegmentRange(range, trim.edge, durationMs) : range,
                )
              : ranges
          }
        />
      </WindowLayer>
      {trim && (
        <RippleStrip {...stripProps} {...trim} viewport={viewport} timelineWidth={timelineWidth} />
      )}
      {/* A trim changes these only on release. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, trim && styles.outdated]}>
        <Ruler {...layerProps} durationMs={durationMs} />
        {overlayLane && (
          <WindowLayer {...layerProps}>
            <OverlayLane overlays={edit.overlays} renderWindow={renderWindow} />
          </WindowLayer>
        )}
        {musicLane && (
          <MusicLane
            {...layerProps}
            audio={edit.audio}
            durationMs={durationMs}
            lane={musicLane}
            timelineWidth={timelineWidth}
            canLoad={canLoad}
          />
        )}
        {listLabels(edit).map(({ id, ...label }) => {
          const isWide =
            (label.endMs - label.startMs) * renderWindow.pointsPerMs >= MIN_LABELED_WIDTH;
          if (trim || !isWide || cropToWindow([label], renderWindow).length === 0) return null;
          return (
            <RangeLabel key={id} {...label} viewport={viewport} timelineWidth={timelineWidth} />
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  outdated: { opacity: DISABLED_OPACITY },
});
