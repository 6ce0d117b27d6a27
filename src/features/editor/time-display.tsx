import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import type { Overlay } from '@/domain/edit';
import { useSampledValue } from '@/hooks/use-sampled-value';
import { formatSeconds, formatTimecode } from '@/utils/format';

import type { RangeEdge } from './overlay-range';
import type { OverlayEditing } from './use-overlay-editing';
import type { PreviewPlayback } from './use-preview-playback';

const TEXT_PROPS = { isNumeric: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface RangeDisplayProps {
  overlay: Overlay;
  editing: OverlayEditing;
}

function useLiveEdge(
  { overlay, editing: { liveOverlays } }: RangeDisplayProps,
  edge: RangeEdge,
): number {
  const timeMs = useDerivedValue(() => (liveOverlays.get()[overlay.id] ?? overlay)[edge]);
  return useSampledValue(timeMs, 100);
}

function RangeDisplay(props: RangeDisplayProps): ReactElement {
  const startMs = useLiveEdge(props, 'startMs');
  const endMs = useLiveEdge(props, 'endMs');
  const isSampled = endMs > 0;
  return (
    <AppText testID="range-display" variant="caption" color="accentText" {...TEXT_PROPS}>
      Shown {isSampled && `${formatSeconds(startMs)} – ${formatSeconds(endMs)}`}
    </AppText>
  );
}

interface TimeDisplayProps {
  playback: PreviewPlayback;
  selectedOverlay: Overlay | undefined;
  editing: OverlayEditing;
}

/** The playhead's time, and the range of the selected overlay. */
export function TimeDisplay({
  playback: { playheadMs, durationMs, isBuffering },
  selectedOverlay,
  editing,
}: TimeDisplayProps): ReactElement {
  const timeMs = Math.min(useSampledValue(playheadMs, 100), durationMs);
  return (
    <View style={styles.display}>
      <AppText testID="time-display" variant="footnote" color="secondaryText" {...TEXT_PROPS}>
        <AppText variant="footnote" isBold {...TEXT_PROPS}>
          {formatTimecode(timeMs)}
        </AppText>
        {` / ${formatTimecode(durationMs)}`}
      </AppText>
      {isBuffering ? (
        <AppText aria-live="polite" variant="caption" color="secondaryText" {...TEXT_PROPS}>
          Loading sound…
        </AppText>
      ) : (
        selectedOverlay && <RangeDisplay overlay={selectedOverlay} editing={editing} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1 },
});
