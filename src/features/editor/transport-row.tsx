import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import {
  type TimelineContext,
  useSegmentSelection,
} from '@/features/timeline/use-segment-selection';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { useEditorState } from './editor-store';
import { TimeDisplay } from './time-display';
import { TOOL_NAMES } from './tools';

export const TRANSPORT_ROW_HEIGHT = 48;
/** These reach the neighbours of the selected segment, which can be too narrow to tap. */
const STEP_BUTTONS = [
  { step: -1, icon: ChevronLeft, label: 'Previous clip' },
  { step: 1, icon: ChevronRight, label: 'Next clip' },
];

interface TransportRowProps extends TimelineContext {
  selectedOverlay: Overlay | undefined;
  canPlay: boolean;
}

/** The row between the preview and the timeline, which no panel covers. */
export const TransportRow = memo(function TransportRow({
  selectedOverlay,
  canPlay,
  ...context
}: TransportRowProps): ReactElement {
  const { project, playback } = context;
  const { isPlaying, setPlaying } = playback;
  const { openScreen } = useScreenNavigation();
  const { selectedToolId, selectTool } = useEditorState((state) => state);
  const { ranges, selected, selectRange } = useSegmentSelection(context);
  return (
    <View style={styles.row}>
      <TimeDisplay {...context} selectedSegment={selected} selectedOverlay={selectedOverlay} />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        isIconFilled
        testID="play-button"
        disabled={!canPlay && !isPlaying}
        onPress={() => setPlaying(!isPlaying)}
      />
      <View style={styles.buttons}>
        {selected &&
          STEP_BUTTONS.map(({ step, ...buttonProps }) => (
            <IconButton
              key={step}
              {...buttonProps}
              disabled={!ranges[selected.index + step]}
              onPress={() => selectRange(ranges[selected.index + step], 0)}
            />
          ))}
        {!selected && project.edit.overlays.length > 0 && (
          <IconButton
            icon={Layers}
            label={TOOL_NAMES.layers}
            aria-expanded={selectedToolId === 'layers'}
            variant="surface"
            size={36}
            testID="layers-button"
            onPress={() => selectTool('layers')}
          />
        )}
        <IconButton
          icon={Plus}
          label="Add Clip"
          variant="surface"
          size={36}
          testID="add-clip-button"
          onPress={() => openScreen('/camera', { projectId: project.id })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: TRANSPORT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  buttons: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
