import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { SpeedSelector } from '@/components/speed-selector';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { classifySpeed, SPEED_FACTORS } from '@/domain/speeds';
import { getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';
import { formatSeconds } from '@/utils/format';

import { useEditorState } from './editor-store';
import { findSegmentAtTime } from './timeline-layout';
import { ToolButton } from './tool-button';
import type { PreviewPlayback } from './use-preview-playback';

const SEGMENT_EFFECTS = [
  { field: 'blur', label: 'Blur', icon: Droplet },
  { field: 'vignette', label: 'Vignette', icon: CircleDot },
] as const;

interface SegmentPanelProps {
  projectId: string;
  segments: readonly Segment[];
  /** Index in `segments` of the selected clip. */
  index: number;
  playback: PreviewPlayback;
}

/** Names the selected clip and steps to its neighbours, which can be too narrow to tap. */
export function SegmentStepper({ segments, index, playback }: SegmentPanelProps): ReactElement {
  const selectSegment = useEditorState((state) => state.selectSegment);

  function selectIndex(nextIndex: number): void {
    selectSegment(segments[nextIndex].id);
    playback.seekToTime(getOutputStartTimesMs(segments)[nextIndex]);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous clip"
        disabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        testID="selected-clip"
        variant="detail"
        isBold
        isNumeric
        maxFontSizeMultiplier={1.2}>
        {`Clip ${index + 1} of ${segments.length} · ${formatSeconds(getEffectiveMs(segments[index]))}`}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Next clip"
        disabled={index === segments.length - 1}
        onPress={() => selectIndex(index + 1)}
      />
    </View>
  );
}

export function SegmentPanel({
  projectId,
  segments,
  index,
  playback,
}: SegmentPanelProps): ReactElement {
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();
  const segment = segments[index];
  const seekToSegmentStart = (): void =>
    playback.seekToTime(getOutputStartTimesMs(segments)[index]);

  return (
    <View style={[styles.row, styles.panel]}>
      <SpeedSelector
        label="Clip speed"
        selectedSpeed={classifySpeed(segment.speed)}
        trackColor={DARK_PALETTE.surfacePressed}
        testIdPrefix="clip-speed"
        onSelect={(speed) => {
          const result = dispatchCommand(store, projectId, {
            type: 'setSegmentSpeed',
            segmentId: segment.id,
            speed: SPEED_FACTORS[speed],
          });
          if ('edit' in result) seekToSegmentStart();
        }}
      />
      {SEGMENT_EFFECTS.map(({ field, label, icon }) => (
        <ToolButton
          key={field}
          role="switch"
          aria-checked={segment[field]}
          icon={icon}
          label={label}
          isActive={segment[field]}
          testID={`clip-${field}-switch`}
          onPress={() => {
            dispatchCommand(store, projectId, {
              type: 'updateSegment',
              segmentId: segment.id,
              changes: { [field]: !segment[field] },
            });
            if (findSegmentAtTime(segments, playback.playheadMs.get()) !== segment) {
              seekToSegmentStart();
            }
          }}
        />
      ))}
      <ToolButton
        icon={Scissors}
        label="Trim"
        aria-label="Trim and reorder clips"
        testID="trim-clips-button"
        onPress={() => openScreen('/import', { projectId, segmentId: segment.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  panel: { justifyContent: 'space-between', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
