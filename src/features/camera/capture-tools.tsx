import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import {
  MAX_PROJECT_DURATION_MS,
  MIN_EXPORT_FREE_BYTES,
  MIN_SEGMENT_DURATION_MS,
} from '@/domain/limits';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { formatByteCount, formatSeconds, formatTimecode } from '@/utils/format';

import { FilterStrip } from './filter-strip';
import { SpeedSelector } from './speed-selector';
import { StatusMessage } from './status-message';
import { RAIL_WIDTH, ToolRail } from './tool-rail';
import type { CaptureOptionsProps } from './use-capture-options';
import { useFreeByteCount } from './use-free-byte-count';

function formatLimitMessage(durationMs: number): string {
  const timecode = formatTimecode(durationMs);
  return timecode === formatTimecode(MAX_PROJECT_DURATION_MS)
    ? 'All 60 seconds are used'
    : `Full at ${timecode}: a clip needs ${formatSeconds(MIN_SEGMENT_DURATION_MS)}`;
}

interface CaptureToolsProps extends CaptureOptionsProps {
  durationMs: number;
  isFull: boolean;
  onOpenTimer(): void;
}

/** What is shown between recordings: the rail, and beside it the speeds, filters and warnings. */
export function CaptureTools({
  durationMs,
  isFull,
  ...railProps
}: CaptureToolsProps): ReactElement {
  const { options, onChangeOptions } = railProps;
  const [isFilterStripOpen, setIsFilterStripOpen] = useState(false);
  const { openScreen } = useScreenNavigation();
  const freeByteCount = useFreeByteCount();
  return (
    <>
      <View style={styles.column}>
        {freeByteCount < MIN_EXPORT_FREE_BYTES && (
          <Touchable onPress={() => openScreen('/storage')}>
            <StatusMessage
              icon={TriangleAlert}
              color="warning"
              message={`Low on space: ${formatByteCount(freeByteCount)} free. Exporting needs ${formatByteCount(MIN_EXPORT_FREE_BYTES)}. Tap to free some.`}
            />
          </Touchable>
        )}
        <View style={styles.row}>
          {isFilterStripOpen ? (
            <FilterStrip
              selectedId={options.colorFilterId}
              onSelect={(colorFilterId) => onChangeOptions({ colorFilterId })}
            />
          ) : (
            <>
              <View style={styles.spacer} />
              {isFull ? (
                <StatusMessage
                  icon={CircleCheck}
                  color="white"
                  message={formatLimitMessage(durationMs)}
                />
              ) : (
                <SpeedSelector
                  selectedSpeed={options.speed}
                  onSelect={(speed) => onChangeOptions({ speed })}
                />
              )}
            </>
          )}
        </View>
      </View>
      <ToolRail
        {...railProps}
        isFilterStripOpen={isFilterStripOpen}
        onToggleFilterStrip={() => setIsFilterStripOpen(!isFilterStripOpen)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  // Balances the rail, so that its sibling is centred on the screen where the width allows.
  spacer: { width: RAIL_WIDTH - SPACING.sm, flexShrink: 1 },
});
