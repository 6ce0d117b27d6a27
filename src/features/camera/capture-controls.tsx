import Images from 'lucide-react-native/icons/images';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';

import { CaptureButton } from './capture-button';
import type { CaptureController } from './capture-controller';
import {
  type CaptureRequest,
  type CaptureState,
  isCameraOpen,
  isCaptureActive,
  isHandsFree,
} from './capture-state';
import type { TimelineUndo } from './use-timeline-undo';

function getCaptureLabel(state: CaptureState): string {
  if (state.pendingStart?.countdown) return 'Cancel countdown';
  return isCaptureActive(state) ? 'Stop recording' : 'Start recording';
}

interface CaptureControlsProps extends TimelineUndo {
  controller: CaptureController;
  request: CaptureRequest;
  isBusy: boolean;
  isFull: boolean;
  onImport(): void;
}

/** The row with the capture button. */
export function CaptureControls({
  controller,
  request,
  isBusy,
  isFull,
  onUndo,
  onRedo,
  onImport,
}: CaptureControlsProps): ReactElement {
  const { stateStore, dispatchEvent } = controller;
  const isActive = useStore(stateStore, isCaptureActive);
  const isOpen = useStore(stateStore, isCameraOpen);
  const captureLabel = useStore(stateStore, getCaptureLabel);
  const isRetake = request.settings.retakeSegmentId !== undefined;
  const hasSideButtons = !isBusy && !isRetake;

  function toggleRecording(): void {
    if (isCaptureActive(stateStore.getState())) dispatchEvent({ type: 'stopRequested' });
    else controller.startRecording(request);
  }

  return (
    <View style={styles.row}>
      {hasSideButtons && (
        <View style={styles.side}>
          <IconButton
            icon={Undo2}
            label="Undo"
            caption="Undo"
            variant="video"
            testID="undo-button"
            disabled={!onUndo}
            onPress={onUndo}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            caption="Redo"
            variant="video"
            testID="redo-button"
            disabled={!onRedo}
            onPress={onRedo}
          />
        </View>
      )}
      <CaptureButton
        label={captureLabel}
        isActive={isActive}
        disabled={!isActive && (isFull || !isOpen || (isRetake && isBusy))}
        onToggle={toggleRecording}
        onHoldEnd={() => {
          if (!isHandsFree(request)) dispatchEvent({ type: 'stopRequested' });
        }}
      />
      {hasSideButtons && (
        <View style={styles.side}>
          <IconButton
            icon={Images}
            label="Import videos"
            caption="Import"
            variant="video"
            testID="camera-import-button"
            disabled={isFull}
            onPress={onImport}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm + SPACING.xs,
  },
  // The top padding balances the captions, so that all circles share one centre line.
  side: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: 15 },
});
