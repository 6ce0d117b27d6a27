import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordingDescriptor } from '@/features/recordings/recording-name';
import {
  addRecordedSegment,
  getStartMarkerPath,
  isCreatedSince,
  moveRecording,
  type RecordingOutcome,
} from '@/features/recordings/store-recording';
import type { CameraHandle } from '@/services/camera';
import { writeFile } from '@/services/file-operations';
import type { Services } from '@/services/services';
import { displayNotice, type Notice } from '@/store/notice-store';
import { getProjectOrDefault } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { logError, tryOperation } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { getNextDeadlineMs, reduceCapture } from './capture-machine';
import { CAPTURE_NOTICES, describeOutcome } from './capture-notices';
import { createCaptureSounds } from './capture-sounds';
import {
  type CaptureAttempt,
  type CaptureCommand,
  type CaptureEvent,
  type CaptureRequest,
  type CaptureState,
  INITIAL_CAPTURE_STATE,
  isCaptureBusy,
  isInterruption,
  type StopCause,
} from './capture-state';

export interface CaptureController {
  stateStore: StoreApi<CaptureState>;
  dispatchEvent(event: CaptureEvent): void;
  /** The ref callback of the camera view. */
  setCameraHandle(handle: CameraHandle | null): void;
  startRecording(request: CaptureRequest): void;
  /** Ends any recording, and resolves once it is stored. No other can start until then. */
  finishRecording(): Promise<void>;
}

/** Runs the state machine's commands and timer against the camera, the speaker and storage. */
export function createCaptureController(
  services: Services,
  store: RecordStore,
  projectId: string,
): CaptureController {
  const { camera, fileStorage, haptics } = services;
  const stateStore = createStore<CaptureState>(() => INITIAL_CAPTURE_STATE);
  const sounds = createCaptureSounds(services);
  const enqueueStorageTask = createSerialQueue();
  const finishCallbacks: (() => void)[] = [];
  /** Descriptors that have gained their `songElapsedMs`. */
  const timedDescriptors = new WeakMap<CaptureAttempt, RecordingDescriptor>();
  let cameraHandle: CameraHandle | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let deferredNotice: Notice | null = null;

  /** While the app is inactive, `notice` is deferred, because the toast would expire unseen. */
  function reportNotice(notice: Notice | null): void {
    deferredNotice = notice ?? deferredNotice;
    if (!deferredNotice || !stateStore.getState().isAppActive) return;
    displayNotice(deferredNotice.message, deferredNotice.kind);
    deferredNotice = null;
  }

  /** The song plays exactly during the `recording` phase, and haptics mark both of its ends. */
  async function updateFeedback(previous: CaptureState, state: CaptureState): Promise<void> {
    const isRecording = state.activity.phase === 'recording';
    if (isRecording !== (previous.activity.phase === 'recording')) {
      haptics.playPattern('impact');
      if (isRecording) sounds.playSong();
      else if (!sounds.finishSong()) reportNotice(CAPTURE_NOTICES.songFailed);
    }
    if (state.camera.status === 'closed' || state.needsRemount) sounds.releasePlayers();
  }

  function dispatchEvent(event: CaptureEvent): void {
    const nowMs = performance.now();
    const previous = stateStore.getState();
    const { state, commands } = reduceCapture(previous, event, {
      nowMs,
      unixTimeMs: Date.now(),
      segments: getProjectOrDefault(store, projectId).edit.segments,
    });
    const delayMs = Math.ceil(getNextDeadlineMs(state) - nowMs);
    clearTimeout(timeoutId);
    if (delayMs < Infinity) {
      timeoutId = setTimeout(() => dispatchEvent({ type: 'timerElapsed' }), delayMs);
    }
    stateStore.setState(state, true);

    for (const command of commands) void tryOperation(command.type, () => runCommand(command));
    if (!isCaptureBusy(state)) finishCallbacks.splice(0).forEach((resolve) => resolve());
  }

  function writeStartMarker(descriptor: RecordingDescriptor): void {
    const path = getStartMarkerPath(descriptor);
    void enqueueStorageTask(() =>
      tryOperation(`Writing ${path}`, () => writeFile(fileStorage, path)),
    );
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
    let cacheUri: string | null = null;
    try {
      writeStartMarker(attempt.descriptor);
      sounds.cueSong(attempt, getProjectOrDefault(store, projectId).edit);
      cacheUri = await recordFile(attempt, maxDurationSeconds);
    } finally {
      dispatchEvent({ type: 'recordingSettled', attempt, cacheUri });
    }
  }

  function stopAttempt(attempt: CaptureAttempt): void {
    const songElapsedMs = sounds.getSongElapsedMs(attempt);
    if (songElapsedMs !== undefined && !timedDescriptors.has(attempt)) {
      const descriptor = { ...attempt.descriptor, songElapsedMs };
      timedDescriptors.set(attempt, descriptor);
      writeStartMarker(descriptor);
    }
    cameraHandle?.stopRecording();
  }

  async function storeAttempt(
    attempt: CaptureAttempt,
    cacheUri: string,
    cause: StopCause,
  ): Promise<void> {
    const descriptor = timedDescriptors.get(attempt) ?? attempt.descriptor;
    let outcome: RecordingOutcome | undefined;
    try {
      const path = await moveRecording(fileStorage, cacheUri, descriptor);
      outcome = await addRecordedSegment(services, store, path, descriptor, {
        isInterrupted: isInterruption(cause),
      });
    } catch (error) {
      reportNotice(CAPTURE_NOTICES.storageFailed);
      throw error;
    } finally {
      dispatchEvent({ type: 'storageSettled', attempt, isAppended: outcome === 'added' });
    }
    reportNotice(await describeOutcome(fileStorage, attempt, cause, outcome));
  }

  async function runCommand(command: CaptureCommand): Promise<void> {
    switch (command.type) {
      case 'startRecording':
        return recordAttempt(command.attempt, command.maxDurationSeconds);
      case 'stopRecording':
        return stopAttempt(command.attempt);
      case 'playBeep':
        return cameraHandle ? sounds.playBeep(command.kind) : undefined;
      case 'storeRecording':
        return enqueueStorageTask(() =>
          storeAttempt(command.attempt, command.cacheUri, command.cause),
        );
      case 'reportFailure':
        return reportNotice(
          await describeOutcome(fileStorage, command.attempt, command.cause, 'unplayable'),
        );
      case 'reportTimerInterrupted':
        return reportNotice(CAPTURE_NOTICES.timerInterrupted);
    }
  }

  stateStore.subscribe((state, previous) => {
    void tryOperation('Playing capture feedback', () => updateFeedback(previous, state));
    reportNotice(deferredNotice);
  });

  return {
    stateStore,
    dispatchEvent,
    setCameraHandle(handle) {
      cameraHandle = handle;
    },
    startRecording(request) {
      if (finishCallbacks.length === 0) dispatchEvent({ type: 'startRequested', request });
    },
    finishRecording: () =>
      new Promise((resolve) => {
        finishCallbacks.push(resolve);
        dispatchEvent({ type: 'stopRequested' });
      }),
  };
}
