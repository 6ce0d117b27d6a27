import { createStore, type StoreApi } from 'zustand/vanilla';

import { MIN_EXPORT_FREE_BYTES, MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { SPEED_FACTORS } from '@/domain/speeds';
import { getDurationMs } from '@/domain/timeline';
import {
  addRecordedSegment,
  getStartMarkerPath,
  isCreatedSince,
  moveRecording,
} from '@/features/recordings/store-recording';
import type { CameraHandle } from '@/services/camera';
import { writeFile } from '@/services/file-operations';
import type { Services } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { logError, tryOperation } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { getNextDeadlineMs, LIMIT_OVERRUN_MS, reduceCapture } from './capture-machine';
import {
  type CaptureAttempt,
  type CaptureCommand,
  type CaptureEvent,
  type CaptureSettings,
  type CaptureState,
  INITIAL_CAPTURE_STATE,
  isCaptureBusy,
  type StopCause,
} from './capture-state';

const NOTICES = {
  tooShort: 'That clip was too short to keep.',
  failed: 'The camera could not record that clip. Check your free space.',
  interrupted: 'Recording was interrupted. The clip was kept.',
  outOfSpace: 'Recording stopped because this device is almost out of space.',
  addedToNewDraft: 'This video is full, so that clip was saved as a new draft.',
  storageFailed: 'Could not save that clip yet. Reopen Takelet to find it in Drafts.',
};

export interface CaptureController {
  stateStore: StoreApi<CaptureState>;
  dispatchEvent(event: CaptureEvent): void;
  /** The ref callback of the camera view. */
  setCameraHandle(handle: CameraHandle | null): void;
  startRecording(settings: Omit<CaptureSettings, 'projectId'>, countdownMs: number): void;
  /** Ends any recording, and resolves once it is stored. No other can start until then. */
  finishRecording(): Promise<void>;
}

function reportFailure({ startMs, descriptor }: CaptureAttempt, cause: StopCause): void {
  // Android fails a recording that is stopped before its first frame.
  const minimumMs = MIN_SEGMENT_DURATION_MS * SPEED_FACTORS[descriptor.speed];
  if (cause === 'request' && performance.now() - startMs < minimumMs + LIMIT_OVERRUN_MS) {
    displayNotice(NOTICES.tooShort);
  } else {
    displayNotice(NOTICES.failed, 'warning');
  }
}

/** Runs the state machine's commands and timer against the camera and storage. */
export function createCaptureController(
  services: Services,
  store: RecordStore,
  projectId: string,
): CaptureController {
  const { camera, fileStorage, haptics } = services;
  const stateStore = createStore<CaptureState>(() => INITIAL_CAPTURE_STATE);
  const enqueueStorageTask = createSerialQueue();
  const finishCallbacks: (() => void)[] = [];
  let cameraHandle: CameraHandle | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dispatchEvent(event: CaptureEvent): void {
    const nowMs = performance.now();
    const previous = stateStore.getState();
    const { state, commands } = reduceCapture(previous, event, {
      nowMs,
      unixTimeMs: Date.now(),
      totalDurationMs: getDurationMs(getProjectOrDefault(store, projectId).edit),
    });
    const delayMs = Math.ceil(getNextDeadlineMs(state) - nowMs);
    clearTimeout(timeoutId);
    if (delayMs < Infinity) {
      timeoutId = setTimeout(() => dispatchEvent({ type: 'timerElapsed' }), delayMs);
    }
    stateStore.setState(state, true);

    if ((previous.activity.phase === 'recording') !== (state.activity.phase === 'recording')) {
      haptics.playPattern('impact');
    }
    for (const command of commands) void tryOperation(command.type, () => runCommand(command));
    if (!isCaptureBusy(state)) finishCallbacks.splice(0).forEach((resolve) => resolve());
  }

  /** Resolves with the cache URI of the file that the camera wrote, if any. */
  async function recordFile(
    { descriptor }: CaptureAttempt,
    maxDurationSeconds: number,
  ): Promise<string | null> {
    const handle = cameraHandle;
    try {
      return (await handle?.startRecording(maxDurationSeconds)) ?? null;
    } catch (error) {
      logError('Recording', error);
      // An unmounted camera may still be writing its file, which start-up recovers.
      if (handle !== cameraHandle) return null;
      // Android rejects on a full disk, although the file is playable up to that point.
      const newest = (await camera.listCachedRecordings()).at(-1);
      return newest && isCreatedSince(newest, descriptor.startedAtMs) ? newest.cacheUri : null;
    }
  }

  async function recordAttempt(attempt: CaptureAttempt, maxDurationSeconds: number): Promise<void> {
    const markerPath = getStartMarkerPath(attempt.descriptor);
    void enqueueStorageTask(() =>
      tryOperation(`Writing ${markerPath}`, () => writeFile(fileStorage, markerPath)),
    );
    let cacheUri: string | null = null;
    try {
      cacheUri = await recordFile(attempt, maxDurationSeconds);
    } finally {
      dispatchEvent({ type: 'recordingSettled', attempt, cacheUri });
    }
  }

  async function reportEarlyStop(): Promise<void> {
    const isOutOfSpace = (await fileStorage.getFreeByteCount()) < MIN_EXPORT_FREE_BYTES;
    displayNotice(isOutOfSpace ? NOTICES.outOfSpace : NOTICES.interrupted, 'warning');
  }

  async function storeAttempt(
    attempt: CaptureAttempt,
    cacheUri: string,
    cause: StopCause,
  ): Promise<void> {
    const { descriptor } = attempt;
    try {
      const path = await moveRecording(fileStorage, cacheUri, descriptor);
      const outcome = await addRecordedSegment(services, store, path, descriptor);
      if (outcome === 'unplayable') reportFailure(attempt, cause);
      else if (outcome !== 'added') displayNotice(NOTICES[outcome]);
      else if (cause === 'camera') await tryOperation('Reporting an early stop', reportEarlyStop);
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
        return enqueueStorageTask(() =>
          storeAttempt(command.attempt, command.cacheUri, command.cause),
        );
      case 'reportFailure':
        return reportFailure(command.attempt, command.cause);
    }
  }

  return {
    stateStore,
    dispatchEvent,
    setCameraHandle(handle) {
      cameraHandle = handle;
    },
    startRecording(settings, countdownMs) {
      if (finishCallbacks.length > 0) return;
      dispatchEvent({ type: 'startRequested', settings: { ...settings, projectId }, countdownMs });
    },
    finishRecording: () =>
      new Promise((resolve) => {
        finishCallbacks.push(resolve);
        dispatchEvent({ type: 'stopRequested' });
      }),
  };
}
