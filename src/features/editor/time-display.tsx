import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import type { Edit, Overlay, TimeRange } from '@/domain/edit';
import type { RangeEdge } from '@/features/timeline/range-snapping';
import type { SegmentRange } from '@/features/timeline/segment-ranges';
import type { TimelineContext } from '@/features/timeline/use-segment-selection';
import type { Viewport } from '@/features/timeline/use-viewport';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { formatSeconds, formatTimecode } from '@/utils/format';

const TEXT_PROPS = { isNumeric: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function isSilent({ segments, audio }: Edit): boolean {
  const hasVoice =
    audio.voiceVolume > 0 &&
    segments.some(({ volume, isAudioOmitted }) => volume > 0 && !isAudioOmitted);
  return !hasVoice && (audio.musicUri === null || audio.musicVolume === 0);
}

/** Returns `edge` of the selected `range`, with the change of a drag in progress. */
function useLiveEdge(range: TimeRange, edge: RangeEdge, { draggedRange }: Viewport): number {
  const storedMs = range[edge];
  const changeMs = useDerivedValue(() => (draggedRange.get()?.[edge] ?? storedMs) - storedMs);
  return storedMs + useSampledValue(changeMs, 1);
}

interface RangeCaptionProps {
  testID: string;
  range: TimeRange;
  viewport: Viewport;
  formatRange(startMs: number, endMs: number): string;
}

function RangeCaption({ testID, range, viewport, formatRange }: RangeCaptionProps): ReactElement {
  return (
    <AppText testID={testID} variant="caption" color="accentText" {...TEXT_PROPS}>
      {formatRange(useLiveEdge(range, 'startMs', viewport), useLiveEdge(range, 'endMs', viewport))}
    </AppText>
  );
}

function PlayheadTime({ playback, viewport }: TimelineContext): ReactElement {
  const { playheadMs, durationMs } = playback;
  const { centerMs, draggedRange } = viewport;
  // During a drag the playhead is at the handle, away from the line that this time belongs to.
  const lineMs = useDerivedValue(() => (draggedRange.get() ? centerMs.get() : playheadMs.get()));
  const timeMs = Math.max(0, Math.min(useSampledValue(lineMs, 100), durationMs));
  return (
    <AppText testID="time-display" variant="footnote" color="secondaryText" {...TEXT_PROPS}>
      <AppText variant="footnote" isBold {...TEXT_PROPS}>
        {formatTimecode(timeMs)}
      </AppText>
      {` / ${formatTimecode(durationMs)}`}
    </AppText>
  );
}

interface TimeDisplayProps extends TimelineContext {
  selectedSegment: SegmentRange | undefined;
  selectedOverlay: Overlay | undefined;
}

function Caption({
  project: { edit },
  playback: { isBuffering },
  viewport,
  selectedSegment,
  selectedOverlay,
}: TimeDisplayProps): ReactElement | null {
  const range = selectedSegment ?? selectedOverlay;
  if (range && !isBuffering) {
    return (
      <RangeCaption
        // The change of a finished drag must not be added to its stored result.
        key={`${range.startMs} ${range.endMs}`}
        testID={selectedSegment ? 'selected-clip' : 'range-display'}
        range={range}
        viewport={viewport}
        formatRange={(startMs, endMs) =>
          selectedSegment
            ? `Clip ${selectedSegment.index + 1} of ${edit.segments.length} · ${formatSeconds(endMs - startMs)}`
            : `Shown ${formatSeconds(startMs)} – ${formatSeconds(endMs)}`
        }
      />
    );
  }
  if (!isBuffering && !isSilent(edit)) return null;
  return (
    <AppText aria-live="polite" variant="caption" color="secondaryText" {...TEXT_PROPS}>
      {isBuffering ? 'Loading sound…' : 'No sound'}
    </AppText>
  );
}

/** The playhead's time, above the selection's range or the state of the sound. */
export function TimeDisplay(props: TimeDisplayProps): ReactElement {
  return (
    <View style={styles.display}>
      <View style={styles.lines}>
        <PlayheadTime {...props} />
        <Caption {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1 },
  lines: { paddingLeft: SPACING.sm },
});
