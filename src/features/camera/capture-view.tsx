import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createProject } from '@/domain/record-factories';
import { getDurationMs, getRemainingOutputMs } from '@/domain/timeline';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import { useProject, useRecordStore } from '@/store/use-records';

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
  const project = useProject(projectId) ?? createProject({ id: projectId });
  const controller = useCaptureSession(projectId);
  const optionsProps = useCaptureOptions(project);
  const isBusy = useStore(controller.stateStore, isCaptureBusy);
  const isAtLimit = useStore(controller.stateStore, hasReachedLimit);
  const hasFailed = useStore(controller.stateStore, ({ camera }) => camera.status === 'failed');
  const [reviewedId, setReviewedId] = useState<string | null>(null);

  const { segments, effects } = project.edit;
  const isFull = isAtLimit || getRemainingOutputMs(getDurationMs(project.edit)) === 0;
  const reviewedSegment = segments.find(({ id }) => id === reviewedId);

  function closeCamera(): void {
    void controller.finishRecording().then(navigation.closeScreen);
  }

  async function openEditor(): Promise<void> {
    await controller.finishRecording();
    const { edit } = getProjectOrDefault(store, projectId);
    if (edit.segments.length > 0) navigation.continueToScreen('/editor', { projectId });
  }

  useHardwareBack(reviewedSegment ? () => setReviewedId(null) : closeCamera);

  if (reviewedSegment) {
    return (
      <SegmentReview
        segment={reviewedSegment}
        index={segments.indexOf(reviewedSegment)}
        colorFilterId={effects.colorFilterId}
        onClose={() => setReviewedId(null)}
        onDelete={() => {
          setReviewedId(null);
          dispatchCommand(store, projectId, {
            type: 'removeSegment',
            segmentId: reviewedSegment.id,
          });
        }}
      />
    );
  }

  return (
    <CameraFrame
      viewfinder={<Viewfinder controller={controller} options={optionsProps.options} />}
      segmentStrip={
        <SegmentStrip
          segments={segments}
          thumbnails={project.thumbnails}
          isBusy={isBusy}
          onSelect={setReviewedId}
          onNext={() => void openEditor()}
        />
      }>
      <CaptureHeader
        {...optionsProps}
        controller={controller}
        edit={project.edit}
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
        project={project}
        isBusy={isBusy}
        isFull={isFull}
        onImport={() => navigation.openScreen('/import', { projectId, pick: '1' })}
      />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  effects: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
