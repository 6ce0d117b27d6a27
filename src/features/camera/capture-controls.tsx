import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { SpeedSelector } from '@/components/speed-selector';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import { findRestoreCommand } from '@/domain/history';
import type { Project } from '@/domain/records';
import { dispatchCommand } from '@/store/edit-actions';
import { useHistory, useRecordStore } from '@/store/use-records';

import { CaptureButton } from './capture-button';
import type { CaptureController } from './capture-controller';
import { type CaptureState, isCameraOpen, isCaptureActive } from './capture-state';
import type { CaptureOptionsProps } from './use-capture-options';

const LIMIT_MESSAGE = 'All 60 seconds are used';

function LimitMessage(): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(LIMIT_MESSAGE), []);
  return (
    <View style={styles.limitMessage}>
      <CircleCheck size={18} color={DARK_PALETTE.black} />
      <AppText variant="detail" color="black" isBold maxFontSizeMultiplier={1.3}>
        {LIMIT_MESSAGE}
      </AppText>
    </View>
  );
}

function getCaptureLabel(state: CaptureState): string {
  if (state.pendingStart?.countdownEndMs) return 'Cancel countdown';
  return isCaptureActive(state) ? 'Stop recording' : 'Start recording';
}

interface CaptureControlsProps extends CaptureOptionsProps {
  controller: CaptureController;
  project: Project;
  isBusy: boolean;
  isFull: boolean;
  onImport(): void;
}

/** The speed chips, and the row with the capture button. */
export function CaptureControls({
  controller,
  project,
  options,
  onChangeOptions,
  isBusy,
  isFull,
  onImport,
}: CaptureControlsProps): ReactElement {
  const { stateStore, dispatchEvent } = controller;
  const { recordingSpeed, facing, blur, vignette, countdownSeconds } = options;
  const isActive = useStore(stateStore, isCaptureActive);
  const isOpen = useStore(stateStore, isCameraOpen);
  const captureLabel = useStore(stateStore, getCaptureLabel);
  const store = useRecordStore();
  const history = useHistory(project.id);
  const restoreCommand = history && findRestoreCommand(history);
  const lastSegment = project.edit.segments.at(-1);
  const otherFacing = facing === 'back' ? 'front' : 'back';

  function toggleRecording(): void {
    if (isCaptureActive(stateStore.getState())) return dispatchEvent({ type: 'stopRequested' });
    const settings = { speed: recordingSpeed, camera: facing, blur, vignette };
    controller.startRecording(settings, countdownSeconds * 1000);
  }

  function endHold(): void {
    // A countdown is for recording hands-free, however long the press was.
    if (countdownSeconds === 0) dispatchEvent({ type: 'stopRequested' });
  }

  function switchCamera(): void {
    dispatchEvent({ type: 'cameraSwitched' });
    onChangeOptions({ facing: otherFacing, isTorchOn: false });
  }

  return (
    <View style={styles.controls}>
      {isFull ? (
        <LimitMessage />
      ) : (
        <SpeedSelector
          label="Recording speed"
          selectedSpeed={recordingSpeed}
          disabled={isBusy}
          onSelect={(speed) => onChangeOptions({ recordingSpeed: speed })}
        />
      )}
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={Undo2}
            label="Undo last clip"
            caption="Undo"
            variant="video"
            testID="undo-button"
            disabled={isBusy || !lastSegment}
            onPress={() =>
              lastSegment &&
              dispatchCommand(store, project.id, {
                type: 'removeSegment',
                segmentId: lastSegment.id,
              })
            }
          />
          <IconButton
            icon={Redo2}
            label="Redo clip"
            caption="Redo"
            variant="video"
            testID="redo-button"
            disabled={isBusy || !restoreCommand}
            onPress={() => restoreCommand && dispatchCommand(store, project.id, restoreCommand)}
          />
        </View>
        <CaptureButton
          label={captureLabel}
          isActive={isActive}
          disabled={!isActive && (isFull || !isOpen)}
          onToggle={toggleRecording}
          onHoldEnd={endHold}
        />
        <View style={styles.side}>
          <IconButton
            icon={SwitchCamera}
            label={`Flip to ${otherFacing} camera`}
            caption="Flip"
            variant="video"
            testID="switch-camera-button"
            disabled={isBusy}
            onPress={switchCamera}
          />
          <IconButton
            icon={Images}
            label="Import videos"
            caption="Import"
            variant="video"
            testID="camera-import-button"
            disabled={isBusy || isFull}
            onPress={onImport}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingBottom: SPACING.sm + SPACING.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The top padding balances the captions, so that all five circles share one centre line.
  side: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: 15 },
  limitMessage: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.white,
  },
});
