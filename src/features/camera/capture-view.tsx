import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/dialog';
import { createEmptyComposition } from '@/domain/record-factories';
import { getRemainingOutputMs } from '@/domain/timeline';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { editProject } from '@/store/project-actions';
import { useComposition, useRecordStore } from '@/store/use-records';

import { CameraFrame } from './camera-frame';
import { CaptureControls } from './capture-controls';
import { CaptureHeader } from './capture-header';
import { hasReachedLimit, isCaptureBusy } from './capture-state';
import { EffectControls } from './effect-controls';
import { SegmentReview } from './segment-review';
import { SegmentStrip } from './segment-strip';
import { useCaptureOptions } from './use-capture-options';
import { useCaptureSession } from './use-capture-session';
import { Viewfinder } from './viewfinder';

/** The Camera once its permissions are granted. */
export function CaptureView({ projectId }: { projectId: string }): ReactElement {
  const store = useRecordStore();
  const navigation = useScreenNavigation();
  const composition = useComposition(projectId) ?? createEmptyComposition(projectId);
  const { controller, history } = useCaptureSession(projectId);
  const optionsProps = useCaptureOptions(composition);
  const isBusy = useStore(controller.stateStore, isCaptureBusy);
  const isAtLimit = useStore(controller.stateStore, hasReachedLimit);
  const hasFailed = useStore(controller.stateStore, ({ camera }) => camera.status === 'failed');
  const [reviewedId, setReviewedId] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { segments, totalDurationMs, colorFilterId } = composition;
  const isFull = isAtLimit || getRemainingOutputMs(totalDurationMs) === 0;
  const reviewedSegment = segments.find(({ id }) => id === reviewedId);

  function hasStoredSegments(): boolean {
    return store.getState().segments.some((segment) => segment.projectId === projectId);
  }

  function closeCamera(): void {
    void controller.finishRecording().then(() => {
      const canRedo = history.entryStore.getState().length > 0;
      if (canRedo && !hasStoredSegments()) setIsConfirmingDiscard(true);
      else navigation.closeScreen();
    });
  }

  async function openEditor(): Promise<void> {
    await controller.finishRecording();
    if (hasStoredSegments()) navigation.continueToScreen('/editor', { projectId });
  }

  function deleteReviewedSegment(): void {
    void editProject(store, projectId, (current) => ({
      segments: current.segments.filter(({ id }) => id !== reviewedId),
    }));
  }

  useHardwareBack(reviewedSegment ? () => setReviewedId(null) : closeCamera);

  if (reviewedSegment) {
    return (
      <SegmentReview
        segment={reviewedSegment}
        colorFilterId={colorFilterId}
        onClose={() => setReviewedId(null)}
        onDelete={deleteReviewedSegment}
      />
    );
  }

  return (
    <CameraFrame
      viewfinder={<Viewfinder controller={controller} options={optionsProps.options} />}
      segmentStrip={
        <SegmentStrip
          segments={segments}
          isBusy={isBusy}
          onSelect={setReviewedId}
          onNext={() => void openEditor()}
        />
      }>
      <CaptureHeader
        {...optionsProps}
        controller={controller}
        composition={composition}
        isBusy={isBusy}
        isFull={isFull}
        onClose={closeCamera}
      />
      <View style={styles.effects}>
        {!hasFailed && <EffectControls {...optionsProps} isBusy={isBusy} />}
      </View>
      <CaptureControls
        {...optionsProps}
        controller={controller}
        history={history}
        hasSegments={segments.length > 0}
        isBusy={isBusy}
        isFull={isFull}
        onImport={() => navigation.openScreen('/import', { projectId, pick: '1' })}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this draft?"
          message="You undid all of its clips. Redo brings them back; closing deletes them for good."
          confirmLabel="Discard"
          onConfirm={navigation.closeScreen}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  effects: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
