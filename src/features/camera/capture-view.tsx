import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { MessageState } from '@/components/message-state';
import { PortraitFrame } from '@/components/portrait-frame';
import { SpeedSelector } from '@/components/speed-selector';
import { SPACING } from '@/constants/theme';
import type { CameraFacing } from '@/domain/records';
import { getRemainingOutputMs } from '@/domain/timeline';
import { useAppStateListener } from '@/hooks/use-app-state';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useServices } from '@/services/services';
import { editProject } from '@/store/project-actions';
import { useComposition, useRecordStore } from '@/store/use-records';

import { CaptureButton } from './capture-button';
import { createCaptureController } from './capture-controller';
import { CaptureProgressBar, CaptureTimer } from './capture-progress';
import { ClipReview } from './clip-review';
import { ClipStrip } from './clip-strip';
import { LiveCamera } from './live-camera';
import { useLiveDuration } from './use-live-duration';
import { useUndoHistory } from './use-undo-history';

/** The Camera once its permissions are granted. */
export function CaptureView({ projectId }: { projectId: string }): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const navigation = useScreenNavigation();
  const isFocused = useIsFocused();
  const composition = useComposition(projectId);
  const { segments = [], totalDurationMs = 0 } = composition ?? {};

  const [controller] = useState(() => createCaptureController(services, store));
  const { camera, activity, mountCount } = useStore(controller.stateStore);
  const history = useUndoHistory(projectId);
  const liveDurationMs = useLiveDuration(totalDurationMs, activity);
  const [facing, setFacing] = useState<CameraFacing>(segments.at(-1)?.camera ?? 'back');
  const [speed, setSpeed] = useState(composition?.recordingSpeed ?? 'medium');
  const [reviewedId, setReviewedId] = useState<string | null>(null);

  const reviewedSegment = segments.find(({ id }) => id === reviewedId);
  const isBusy = activity.phase !== 'idle';
  const isRecording = activity.phase === 'recording';
  const canStart =
    !isBusy && camera.status === 'ready' && getRemainingOutputMs(totalDurationMs) > 0;

  function closeCamera(): void {
    void controller.finishRecording().then(navigation.closeScreen);
  }

  async function openEditor(): Promise<void> {
    await controller.finishRecording();
    if (!store.getState().segments.some((segment) => segment.projectId === projectId)) return;
    navigation.continueToScreen('/editor', { projectId });
  }

  useWakeLock(isFocused);
  useHardwareBack(reviewedSegment ? () => setReviewedId(null) : closeCamera);
  useAppStateListener((state) => {
    if (state !== 'active') void controller.finishRecording();
  });

  if (reviewedSegment) {
    return (
      <ClipReview
        segment={reviewedSegment}
        onClose={() => setReviewedId(null)}
        onDelete={() =>
          void editProject(store, projectId, (current) => ({
            segments: current.segments.filter(({ id }) => id !== reviewedId),
          }))
        }
      />
    );
  }

  return (
    <>
      <PortraitFrame style={styles.preview}>
        {isFocused && <LiveCamera key={mountCount} controller={controller} facing={facing} />}
        {camera.status === 'failed' && (
          <MessageState
            icon={CameraOff}
            title="The camera didn’t start"
            message="Another app may be using it.">
            <Button
              label="Try Again"
              onPress={() => controller.dispatchEvent({ type: 'remountRequested' })}
            />
          </MessageState>
        )}
      </PortraitFrame>

      <View style={styles.top}>
        <CaptureProgressBar segments={segments} liveDurationMs={liveDurationMs} speed={speed} />
        <View style={styles.row}>
          <View style={styles.leading}>
            <IconButton
              icon={X}
              label="Close"
              variant="video"
              size={40}
              testID="close-button"
              onPress={closeCamera}
            />
          </View>
          <CaptureTimer liveDurationMs={liveDurationMs} />
          <View style={styles.side} />
        </View>
      </View>

      <View style={styles.rail}>
        <IconButton
          icon={SwitchCamera}
          label={facing === 'back' ? 'Switch to front camera' : 'Switch to back camera'}
          caption="Flip"
          variant="video"
          testID="switch-camera-button"
          disabled={isBusy}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>

      <View style={styles.bottom}>
        <SpeedSelector
          label="Recording speed"
          selectedSpeed={speed}
          onSelect={setSpeed}
          disabled={isBusy}
        />
        <View style={styles.row}>
          <View style={styles.side}>
            <IconButton
              icon={Undo2}
              label="Undo last clip"
              caption="Undo"
              variant="video"
              testID="undo-button"
              disabled={isBusy || segments.length === 0}
              onPress={history.undoSegment}
            />
            <IconButton
              icon={Redo2}
              label="Redo clip"
              caption="Redo"
              variant="video"
              testID="redo-button"
              disabled={isBusy || !history.canRedo}
              onPress={history.redoSegment}
            />
          </View>
          <CaptureButton
            isRecording={isRecording}
            disabled={!isRecording && !canStart}
            onStop={() => void controller.finishRecording()}
            onStart={() => {
              history.clearHistory();
              controller.startRecording({
                projectId,
                speed,
                camera: facing,
                blur: false,
                vignette: false,
              });
            }}
          />
          <View style={styles.side} />
        </View>
        <ClipStrip
          segments={segments}
          isBusy={isBusy}
          onSelect={setReviewedId}
          onNext={() => void openEditor()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'flex-start' },
  top: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.xs,
  },
  rail: { position: 'absolute', top: 136, right: SPACING.md, gap: SPACING.md },
  bottom: {
    position: 'absolute',
    bottom: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, alignItems: 'flex-start' },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
});
