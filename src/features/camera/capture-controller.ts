import { createStore, type StoreApi } from 'zustand/vanilla';

import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { getRemainingCaptureMs, SPEED_FACTORS } from '@/domain/timeline';
import type { CameraHandle } from '@/services/camera';
import type { Services } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { updateSegmentThumbnail } from '@/store/thumbnail-actions';
import { writeFile } from '@/utils/file-operations';
import { logError, tryOperation } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import {
  type CaptureAttempt,
  type CaptureCommand,
  type CaptureEvent,
  type CaptureState,
  getNextDeadlineMs,
  INITIAL_CAPTURE_STATE,
  LIMIT_OVERRUN_MS,
  reduceCapture,
} from './capture-machine';
import type { RecordingDescriptor } from './recording-name';
import { addRecordedSegment, getStartMarkerPath, moveRecording } from './store-recording';

const NOTICES = {
  tooShort: 'That clip was too short to keep.',
  unplayable: 'The camera could not finish that clip. Check your free space and try again.',
  addedToNewDraft: 'This video is full, so that clip was saved as a new draft.',
  storageFailed: 'Could not save that clip yet. It will be in Drafts when you reopen Takelet.',
};

export type CaptureSettings = Omit<RecordingDescriptor, 'startedAtMs'>;

export interface CaptureController {
  stateStore: StoreApi<CaptureState>;
  dispatchEvent(event: CaptureEvent): void;
  /** The ref callback of the camera view. */
  setCameraHandle(handle: CameraHandle | null): void;
  startRecording(settings: CaptureSettings): void;
  /** Ends any recording, and resolves once it is stored. */
  finishRecording(): Promise<void>;
}

/** Runs the state machine's commands and timer against the camera and storage. */
export function createCaptureController(services: Services, store: RecordStore): CaptureController {
  const stateStore = createStore<CaptureState>(() => INITIAL_CAPTURE_STATE);
  const enqueueStorageTask = createSerialQueue();
  let cameraHandle: CameraHandle | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dispatchEvent(event: CaptureEvent): void {
    const nowMs = performance.now();
    const { state, command } = reduceCapture(stateStore.getState(), event, nowMs);
    const deadlineMs = getNextDeadlineMs(state);
    clearTimeout(timeoutId);
    if (deadlineMs !== null) {
      timeoutId = setTimeout(
        () => dispatchEvent({ type: 'timerElapsed' }),
        Math.ceil(deadlineMs - nowMs),
      );
    }
    stateStore.setState(state, true);
    if (command) runCommand(command).catch((error: unknown) => logError(command.type, error));
  }

  async function recordAttempt(attempt: CaptureAttempt, maxDurationSeconds: number): Promise<void> {
    const markerPath = getStartMarkerPath(attempt.descriptor);
    void enqueueStorageTask(() =>
      tryOperation(`Writing ${markerPath}`, () => writeFile(services.fileStorage, markerPath)),
    );
    let cacheUri: string | null = null;
    try {
      cacheUri = (await cameraHandle?.startRecording(maxDurationSeconds)) ?? null;
    } finally {
      dispatchEvent({ type: 'recordingSettled', attempt, cacheUri });
    }
  }

  async function storeAttempt(attempt: CaptureAttempt, cacheUri: string): Promise<void> {
    try {
      const path = await moveRecording(services.fileStorage, cacheUri, attempt.descriptor);
      const { outcome, segmentId } = await addRecordedSegment(
        services,
        store,
        path,
        attempt.descriptor,
      );
      if (outcome !== 'added') displayNotice(NOTICES[outcome]);
      if (segmentId !== null) void updateSegmentThumbnail(services, store, segmentId);
    } catch (error) {
      displayNotice(NOTICES.storageFailed, 'warning');
      throw error;
    } finally {
      dispatchEvent({ type: 'storageSettled', attempt });
    }
  }

  async function runCommand(command: CaptureCommand): Promise<void> {
    switch (command.type) {
      case 'startRecording':
        return recordAttempt(command.attempt, command.maxDurationSeconds);
      case 'stopRecording':
        return cameraHandle?.stopRecording();
      case 'storeRecording':
        return enqueueStorageTask(() => storeAttempt(command.attempt, command.cacheUri));
      case 'reportFailure': {
        // Android rejects a recording that is stopped before its first frame.
        const { startMs, descriptor } = command.attempt;
        const minimumMs = MIN_SEGMENT_DURATION_MS * SPEED_FACTORS[descriptor.speed];
        const isShort = performance.now() - startMs < minimumMs + LIMIT_OVERRUN_MS;
        displayNotice(isShort ? NOTICES.tooShort : NOTICES.unplayable);
      }
    }
  }

  return {
    stateStore,
    dispatchEvent,
    setCameraHandle(handle) {
      cameraHandle = handle;
    },
    startRecording(settings) {
      const project = store.getState().projects.find(({ id }) => id === settings.projectId);
      dispatchEvent({
        type: 'startRequested',
        descriptor: { ...settings, startedAtMs: Date.now() },
        limitMs: getRemainingCaptureMs(project?.totalDurationMs ?? 0, settings.speed),
      });
    },
    finishRecording() {
      dispatchEvent({ type: 'stopRequested' });
      return new Promise((resolve) => {
        const resolveIfIdle = (): void => {
          if (stateStore.getState().activity.phase !== 'idle') return;
          removeListener();
          resolve();
        };
        const removeListener = stateStore.subscribe(resolveIfIdle);
        resolveIfIdle();
      });
    },
  };
}
