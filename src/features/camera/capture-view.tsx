import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/screen';
import { TapGuard } from '@/components/tap-guard';
import { createProject } from '@/domain/record-factories';
import { getDurationMs, getEffectiveMs } from '@/domain/timeline';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useProject } from '@/store/use-records';

import { CameraFrame } from './camera-frame';
import { CaptureControls } from './capture-controls';
import { CaptureDigits } from './capture-digits';
import { CaptureHeader } from './capture-header';
import { getAvailableMs, listPrecedingSegments } from './capture-schedule';
import { isCaptureActive, isCaptureBusy } from './capture-state';
import { CaptureTools } from './capture-tools';
import { SegmentReview } from './segment-review';
import { SegmentStrip } from './segment-strip';
import { SoundSheet } from './sound-sheet';
import { TimerSheet } from './timer-sheet';
import { useCaptureOptions } from './use-capture-options';
import { useCaptureSession } from './use-capture-session';
import { useTimelineUndo } from './use-timeline-undo';
import { createZoomStore, Viewfinder } from './viewfinder';

interface Selection {
  mode: 'review' | 'retake';
  segmentId: string;
}

interface CaptureViewProps {
  projectId: string;
  /** Opens on a retake of this segment, and returns to the Editor when that ends. */
  retakeSegmentId?: string;
}

/** The Camera once its permissions are granted. */
export function CaptureView({ projectId, retakeSegmentId }: CaptureViewProps): ReactElement {
  const navigation = useScreenNavigation();
  const project = useProject(projectId) ?? createProject({ id: projectId });
  const { segments } = project.edit;
  const controller = useCaptureSession(projectId);
  const { stateStore } = controller;
  const isBusy = useStore(stateStore, isCaptureBusy);
  const isActive = useStore(stateStore, isCaptureActive);
  const timelineUndo = useTimelineUndo(project);
  const [zoomStore] = useState(createZoomStore);
  const [sheetId, setSheetId] = useState<'timer' | 'sound' | null>(null);

  const [selection, setSelection] = useState<Selection | null>(
    retakeSegmentId === undefined ? null : { mode: 'retake', segmentId: retakeSegmentId },
  );
  const selectedSegment = segments.find(({ id }) => id === selection?.segmentId);
  if (selection && !selectedSegment) setSelection(null);
  const retakeSegment = selection?.mode === 'retake' ? selectedSegment : undefined;
  const optionsProps = useCaptureOptions(project, retakeSegment);
  const availableMs = getAvailableMs(segments, retakeSegment?.id);

  const openEditor = (): void => navigation.continueToScreen('/editor', { projectId });
  const returnToEditor = useEffectEvent(openEditor);
  const isEditorRetakeFinished = retakeSegmentId !== undefined && !selection && !isBusy;
  useEffect(() => {
    if (isEditorRetakeFinished) returnToEditor();
  }, [isEditorRetakeFinished]);

  const reviewSegment = useCallback(
    (segmentId: string) => {
      if (!isCaptureBusy(stateStore.getState())) setSelection({ mode: 'review', segmentId });
    },
    [stateStore],
  );

  /** Stores any recording, and then leaves the review or the retake, or else the Camera. */
  function goBack(): void {
    void controller
      .finishRecording()
      .then(selection ? () => setSelection(null) : navigation.closeScreen);
  }
  useHardwareBack(goBack);

  if (selectedSegment && !retakeSegment) {
    return (
      <Screen isAlwaysDark>
        <SegmentReview
          project={project}
          segment={selectedSegment}
          onSelect={reviewSegment}
          onRetake={() => setSelection({ mode: 'retake', segmentId: selectedSegment.id })}
          onClose={goBack}
        />
      </Screen>
    );
  }

  const sheetProps = { ...optionsProps, onClose: () => setSheetId(null) };
  const sheets = {
    timer: (
      <TimerSheet
        {...sheetProps}
        availableMs={availableMs}
        retakeLengthMs={retakeSegment && getEffectiveMs(retakeSegment)}
      />
    ),
    sound: <SoundSheet {...sheetProps} project={project} />,
  };
  return (
    <Screen isAlwaysDark sheet={sheetId && sheets[sheetId]}>
      <CameraFrame
        viewfinder={
          <Viewfinder
            {...optionsProps}
            controller={controller}
            zoomStore={zoomStore}
            precedingSegment={listPrecedingSegments(segments, retakeSegment?.id).at(-1)}
          />
        }
        segmentStrip={
          <SegmentStrip
            projectId={projectId}
            segments={segments}
            thumbnails={project.thumbnails}
            retakeSegment={retakeSegment}
            isHidden={isBusy}
            onSelect={reviewSegment}
            onCancelRetake={goBack}
            onNext={openEditor}
          />
        }>
        <CaptureHeader
          {...optionsProps}
          controller={controller}
          segments={segments}
          isBusy={isBusy}
          onClose={goBack}
          onOpenSound={() => setSheetId('sound')}
        />
        <View style={styles.middle}>
          {isActive && <CaptureDigits controller={controller} />}
          {!isBusy && (
            <CaptureTools
              {...optionsProps}
              durationMs={getDurationMs(project.edit)}
              isFull={availableMs === 0}
              onOpenTimer={() => setSheetId('timer')}
            />
          )}
        </View>
        <CaptureControls
          {...timelineUndo}
          controller={controller}
          request={optionsProps.request}
          isBusy={isBusy}
          isFull={availableMs === 0}
          onImport={() => navigation.openScreen('/import', { projectId, pick: '1' })}
        />
      </CameraFrame>
      {/* Guards Record, which Stop turns into, and then the controls that return. */}
      {!isActive && <TapGuard key={String(isBusy)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
