import AudioLines from 'lucide-react-native/icons/audio-lines';
import ListVideo from 'lucide-react-native/icons/list-video';
import Scissors from 'lucide-react-native/icons/scissors';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { findSegmentRange } from '@/features/timeline/segment-ranges';
import {
  type TimelineContext,
  useSegmentSelection,
} from '@/features/timeline/use-segment-selection';
import { ZOOM_STEP } from '@/features/timeline/use-viewport';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';

import { ToolButton, type ToolButtonProps } from './tool-button';
import { trimSilence } from './trim-silence';

/** The actions on all segments, and buttons for what a tap or a pinch on the timeline does. */
export function ClipsPanel({
  canAnalyze,
  ...context
}: TimelineContext & { canAnalyze: boolean }): ReactElement {
  const { project, playback, viewport } = context;
  const services = useServices();
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();
  const { selectAtTime } = useSegmentSelection(context);
  const [isTrimming, setIsTrimming] = useState(false);

  async function handleTrimSilence(): Promise<void> {
    playback.setPlaying(false);
    setIsTrimming(true);
    await trimSilence(services, store, project.id);
    setIsTrimming(false);
  }

  function openSegmentList(): void {
    const { segment } = findSegmentRange(project.edit.segments, playback.playheadMs.get());
    openScreen('/import', { projectId: project.id, segmentId: segment.id });
  }

  const zoomBy = (factor: number): void =>
    viewport.setZoom(viewport.pointsPerMs.get() * factor, playback.durationMs);

  const buttons: ToolButtonProps[] = [
    {
      icon: Scissors,
      label: 'Edit Clip',
      testID: 'edit-clip-button',
      onPress: () => selectAtTime(playback.playheadMs.get()),
    },
    {
      icon: AudioLines,
      label: 'Trim Silence',
      testID: 'trim-silence-button',
      disabled: !canAnalyze,
      isBusy: isTrimming,
      onPress: () => void handleTrimSilence(),
    },
    { icon: ListVideo, label: 'All Clips', testID: 'trim-clips-button', onPress: openSegmentList },
    {
      icon: ZoomOut,
      label: 'Zoom Out',
      testID: 'zoom-out-button',
      onPress: () => zoomBy(1 / ZOOM_STEP),
    },
    { icon: ZoomIn, label: 'Zoom In', testID: 'zoom-in-button', onPress: () => zoomBy(ZOOM_STEP) },
  ];
  return (
    <View style={styles.panel}>
      {buttons.map((button) => (
        <ToolButton key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  button: { flexGrow: 1 },
});
