import CircleDot from 'lucide-react-native/icons/circle-dot';
import Copy from 'lucide-react-native/icons/copy';
import Crop from 'lucide-react-native/icons/crop';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';

import { getCutOffsetMs } from '@/features/timeline/segment-ranges';
import {
  type TimelineContext,
  useSegmentSelection,
} from '@/features/timeline/use-segment-selection';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { displayNotice } from '@/store/notice-store';
import { useRecordStore } from '@/store/use-records';

import { ActionBar } from './action-bar';
import { type SegmentToolId, useEditorState } from './editor-store';
import type { ToolButtonProps } from './tool-button';
import { TOOL_NAMES } from './tools';

const SEGMENT_EFFECTS = [
  { field: 'blur', label: 'Blur', icon: Droplet },
  { field: 'vignette', label: 'Vignette', icon: CircleDot },
] as const;

export function SegmentActions(context: TimelineContext): ReactElement | null {
  const { project, playback } = context;
  const { createId, haptics } = useServices();
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();
  const { selectSegmentTool, clearSelection } = useEditorState((state) => state);
  const { selected, dispatchAndSelect } = useSegmentSelection(context);
  if (!selected) return null;
  const { segment, index, startMs } = selected;
  const segmentId = segment.id;

  const cutSegment = (): void => {
    const offsetMs = getCutOffsetMs(selected, playback.playheadMs.get());
    if (offsetMs === 0) return displayNotice('Drag the timeline to where you want to cut.');
    const newSegmentId = createId();
    haptics.playPattern('impact');
    dispatchAndSelect({ type: 'cutSegment', segmentId, offsetMs, newSegmentId }, newSegmentId);
  };

  const duplicateSegment = (): void => {
    const newSegmentId = createId();
    dispatchAndSelect({ type: 'duplicateSegment', segmentId, newSegmentId }, newSegmentId);
  };

  const removeSegment = (): void => {
    clearSelection();
    dispatchCommand(store, project.id, { type: 'removeSegment', segmentId });
    playback.seekToTime(startMs);
  };

  const createToolAction = (
    toolId: SegmentToolId,
    icon: ToolButtonProps['icon'],
  ): ToolButtonProps => ({
    icon,
    label: TOOL_NAMES[toolId],
    testID: `clip-${toolId}-button`,
    onPress: () => selectSegmentTool(toolId),
  });

  return (
    <ActionBar
      label={`Clip ${index + 1}`}
      actions={[
        { icon: Scissors, label: 'Cut', testID: 'cut-button', onPress: cutSegment },
        createToolAction('speed', Gauge),
        createToolAction('volume', segment.volume === 0 ? VolumeOff : Volume2),
        createToolAction('fit', Crop),
        {
          icon: Video,
          label: 'Retake',
          testID: 'retake-button',
          onPress: () =>
            openScreen('/camera', { projectId: project.id, retakeSegmentId: segmentId }),
        },
        {
          icon: Copy,
          label: 'Duplicate',
          testID: 'duplicate-clip-button',
          onPress: duplicateSegment,
        },
        ...SEGMENT_EFFECTS.map(({ field, ...appearance }): ToolButtonProps => ({
          ...appearance,
          role: 'switch',
          'aria-checked': segment[field],
          isActive: segment[field],
          testID: `clip-${field}-switch`,
          onPress: () => {
            const changes = { [field]: !segment[field] };
            dispatchCommand(store, project.id, { type: 'updateSegment', segmentId, changes });
          },
        })),
      ]}
      pinnedAction={{
        icon: Trash,
        label: 'Delete',
        testID: 'delete-clip-button',
        onPress: removeSegment,
      }}
    />
  );
}
