import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_TAP_DISTANCE } from '@/constants/interaction';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { getDurationMs, getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';
import { useSampledValue } from '@/hooks/use-sampled-value';

import { useEditorState } from './editor-store';
import { getTimeAdjustableProps } from './time-adjustable';
import { findSegmentAtTime, TIMELINE_HEIGHT, TRACK_HEIGHT, TRACK_INSET } from './timeline-layout';
import { TimelineTrack } from './timeline-track';
import type { PreviewPlayback } from './use-preview-playback';

const OUTLINE_WIDTH = 2;

interface TimelineProps {
  project: Project;
  playback: PreviewPlayback;
  /** Returns controls that lie over the track. */
  renderControls?(pointsPerMs: number): ReactNode;
}

/** The timeline as a screen reader sees it. It is a leaf, because it re-renders with the time. */
function PlayheadAdjustable({ project, playback }: TimelineProps): ReactElement {
  const durationMs = getDurationMs(project.edit);
  const timeMs = useSampledValue(playback.playheadMs, 100);
  const adjustableProps = getTimeAdjustableProps({
    label: 'Timeline',
    timeMs,
    durationMs,
    onAdjust: (stepMs) => playback.scrubToTime(clamp(timeMs + stepMs, 0, durationMs)),
  });
  return <View testID="timeline" {...adjustableProps} style={styles.adjustable} />;
}

/** The clips side by side in output time. Dragging scrubs, and a tap also selects the clip. */
export function Timeline({ project, playback, renderControls }: TimelineProps): ReactElement {
  const { segments } = project.edit;
  const totalDurationMs = getDurationMs(project.edit);
  const { playheadMs, scrubToTime } = playback;
  const selectedSegmentId = useEditorState((state) => state.selectedSegmentId);
  const selectSegment = useEditorState((state) => state.selectSegment);
  const isIdle = useEditorState((state) => !state.selectedToolId && !state.selectedOverlayId);
  const [trackWidth, setTrackWidth] = useState(1);
  const pointsPerMs = trackWidth / totalDurationMs;

  const finishScrub = useCallback(
    (timeMs: number, isTap: boolean) => {
      if (selectedSegmentId === null && !(isTap && isIdle)) return;
      selectSegment(findSegmentAtTime(segments, timeMs).id);
    },
    [isIdle, segments, selectSegment, selectedSegmentId],
  );

  const gesture = useMemo(() => {
    const getTimeMs = (x: number): number => {
      'worklet';
      return clamp(Math.round((x - TRACK_INSET) / pointsPerMs), 0, totalDurationMs);
    };
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('timeline-pan')
        .minDistance(MAX_TAP_DISTANCE)
        .onBegin(({ x }) => scrubToTime(getTimeMs(x)))
        .onUpdate(({ x }) => scrubToTime(getTimeMs(x)))
        .onEnd(() => scheduleOnRN(finishScrub, playheadMs.get(), false)),
      Gesture.Tap()
        .withTestId('timeline-tap')
        .onStart(({ x }) => scheduleOnRN(finishScrub, getTimeMs(x), true)),
    );
  }, [finishScrub, playheadMs, pointsPerMs, scrubToTime, totalDurationMs]);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(playheadMs.get(), totalDurationMs) * pointsPerMs }],
  }));

  const selectedIndex = segments.findIndex(({ id }) => id === selectedSegmentId);
  return (
    <View
      style={styles.timeline}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen reports an empty layout.
        if (layout.width > 0) setTrackWidth(layout.width - 2 * TRACK_INSET);
      }}>
      <GestureDetector gesture={gesture}>
        <View style={styles.touchArea}>
          <TimelineTrack
            segments={segments}
            thumbnails={project.thumbnails}
            pointsPerMs={pointsPerMs}
          />
          <PlayheadAdjustable project={project} playback={playback} />
        </View>
      </GestureDetector>
      {selectedIndex !== -1 && (
        <View
          style={[
            styles.segmentOutline,
            {
              marginLeft: getOutputStartTimesMs(segments)[selectedIndex] * pointsPerMs,
              width: getEffectiveMs(segments[selectedIndex]) * pointsPerMs + 2 * OUTLINE_WIDTH,
            },
          ]}
        />
      )}
      {renderControls?.(pointsPerMs)}
      <Animated.View style={[styles.playhead, playheadStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, height: TIMELINE_HEIGHT, justifyContent: 'center' },
  touchArea: { flex: 1, justifyContent: 'center', paddingHorizontal: TRACK_INSET },
  adjustable: { ...StyleSheet.absoluteFill, left: TRACK_INSET, right: TRACK_INSET },
  segmentOutline: {
    position: 'absolute',
    left: TRACK_INSET - OUTLINE_WIDTH,
    height: TRACK_HEIGHT + 2 * OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: SPACING.sm,
    borderColor: DARK_PALETTE.white,
    pointerEvents: 'none',
  },
  playhead: {
    position: 'absolute',
    left: TRACK_INSET - 1,
    width: 2,
    height: TIMELINE_HEIGHT - 2,
    borderRadius: 1,
    backgroundColor: DARK_PALETTE.white,
    boxShadow: `0 0 2px ${DARK_PALETTE.backdrop}`,
    pointerEvents: 'none',
  },
});
