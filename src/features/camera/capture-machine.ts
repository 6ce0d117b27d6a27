import type { RecordingDescriptor } from './recording-name';

/** A stop that is sent sooner after the start is lost on iOS and rejects on Android. */
export const MIN_STOP_DELAY_MS = 350;
export const STOP_RETRY_INTERVAL_MS = 300;
export const STOP_TIMEOUT_MS = 6000;
export const READY_TIMEOUT_MS = 10_000;
/** The camera starts late and has no start event, so it runs this far past the limit. */
export const LIMIT_OVERRUN_MS = 800;
/** A file that ends at the camera's own `maxDuration` can be a few frames short of it. */
const MAX_DURATION_MARGIN_MS = 100;

export interface CaptureAttempt {
  descriptor: RecordingDescriptor;
  /** Monotonic time. */
  startMs: number;
  /** Real time that fills the project. */
  limitMs: number;
}

type CameraState =
  { status: 'closed' | 'ready' | 'failed' } | { status: 'opening'; deadlineMs: number };

export type CaptureActivity =
  | { phase: 'idle' }
  | { phase: 'recording' | 'storing'; attempt: CaptureAttempt }
  | { phase: 'stopping'; attempt: CaptureAttempt; nextStopMs: number; deadlineMs: number };

export interface CaptureState {
  camera: CameraState;
  activity: CaptureActivity;
  /** The camera view's key. Incrementing it remounts the view. */
  mountCount: number;
}

export type CaptureEvent =
  | { type: 'cameraMounted' | 'cameraUnmounted' | 'cameraReady' | 'cameraFailed' }
  | { type: 'remountRequested' | 'stopRequested' | 'timerElapsed' }
  | { type: 'startRequested'; descriptor: RecordingDescriptor; limitMs: number }
  | { type: 'recordingSettled'; attempt: CaptureAttempt; cacheUri: string | null }
  | { type: 'storageSettled'; attempt: CaptureAttempt };

export type CaptureCommand =
  | { type: 'startRecording'; attempt: CaptureAttempt; maxDurationSeconds: number }
  | { type: 'stopRecording' }
  | { type: 'storeRecording'; attempt: CaptureAttempt; cacheUri: string }
  | { type: 'reportFailure'; attempt: CaptureAttempt };

export interface CaptureTransition {
  state: CaptureState;
  command?: CaptureCommand;
}

const IDLE: CaptureActivity = { phase: 'idle' };

export const INITIAL_CAPTURE_STATE: CaptureState = {
  camera: { status: 'closed' },
  activity: IDLE,
  mountCount: 0,
};

/** Returns the monotonic time at which `timerElapsed` is next due, or null. */
export function getNextDeadlineMs({ camera, activity }: CaptureState): number | null {
  if (activity.phase === 'recording') return activity.attempt.startMs + activity.attempt.limitMs;
  if (activity.phase === 'stopping') return activity.nextStopMs;
  return camera.status === 'opening' ? camera.deadlineMs : null;
}

function remountCamera(state: CaptureState): CaptureState {
  return { camera: { status: 'closed' }, activity: IDLE, mountCount: state.mountCount + 1 };
}

function scheduleStop(state: CaptureState, attempt: CaptureAttempt, stopMs: number): CaptureState {
  const deadlineMs = stopMs + STOP_TIMEOUT_MS;
  return { ...state, activity: { phase: 'stopping', attempt, nextStopMs: stopMs, deadlineMs } };
}

function handleDeadline(state: CaptureState, nowMs: number): CaptureTransition {
  const { activity } = state;
  const deadlineMs = getNextDeadlineMs(state);
  if (deadlineMs === null || nowMs < deadlineMs) return { state };
  if (activity.phase === 'recording') {
    return { state: scheduleStop(state, activity.attempt, nowMs + LIMIT_OVERRUN_MS) };
  }
  if (activity.phase !== 'stopping') return { state: { ...state, camera: { status: 'failed' } } };
  if (activity.nextStopMs >= activity.deadlineMs) {
    return {
      state: remountCamera(state),
      command: { type: 'reportFailure', attempt: activity.attempt },
    };
  }
  return {
    state: {
      ...state,
      activity: {
        ...activity,
        nextStopMs: nowMs + STOP_RETRY_INTERVAL_MS,
        // Time for which the app was suspended does not count toward the timeout.
        deadlineMs: activity.deadlineMs + (nowMs - activity.nextStopMs),
      },
    },
    command: { type: 'stopRecording' },
  };
}

/** The recording state machine. It is pure: `nowMs` is monotonic time, and effects are commands. */
export function reduceCapture(
  state: CaptureState,
  event: CaptureEvent,
  nowMs: number,
): CaptureTransition {
  const { camera, activity } = state;
  const isCurrentAttempt =
    'attempt' in event && 'attempt' in activity && event.attempt === activity.attempt;

  switch (event.type) {
    case 'cameraMounted':
      // The view may report that it is ready before its parent reports the mount.
      if (camera.status !== 'closed') return { state };
      return {
        state: { ...state, camera: { status: 'opening', deadlineMs: nowMs + READY_TIMEOUT_MS } },
      };
    case 'cameraReady':
      return { state: { ...state, camera: { status: 'ready' } } };
    case 'cameraUnmounted':
    case 'cameraFailed': {
      const status = event.type === 'cameraFailed' ? 'failed' : 'closed';
      return reduceCapture({ ...state, camera: { status } }, { type: 'stopRequested' }, nowMs);
    }
    case 'remountRequested':
      return { state: activity.phase === 'idle' ? remountCamera(state) : state };
    case 'startRequested': {
      const { descriptor, limitMs } = event;
      if (camera.status !== 'ready' || activity.phase !== 'idle' || limitMs <= 0) return { state };
      const attempt = { descriptor, limitMs, startMs: nowMs };
      const maxDurationSeconds = Math.ceil((limitMs + MAX_DURATION_MARGIN_MS) / 1000);
      return {
        state: { ...state, activity: { phase: 'recording', attempt } },
        command: { type: 'startRecording', attempt, maxDurationSeconds },
      };
    }
    case 'stopRequested': {
      if (activity.phase !== 'recording') return { state };
      const stopMs = Math.max(nowMs, activity.attempt.startMs + MIN_STOP_DELAY_MS);
      return handleDeadline(scheduleStop(state, activity.attempt, stopMs), nowMs);
    }
    case 'timerElapsed':
      return handleDeadline(state, nowMs);
    case 'recordingSettled': {
      const { attempt, cacheUri } = event;
      if (cacheUri !== null) {
        // A file that arrives after its attempt timed out is stored all the same.
        return {
          state: isCurrentAttempt ? { ...state, activity: { phase: 'storing', attempt } } : state,
          command: { type: 'storeRecording', attempt, cacheUri },
        };
      }
      if (!isCurrentAttempt) return { state };
      return { state: { ...state, activity: IDLE }, command: { type: 'reportFailure', attempt } };
    }
    case 'storageSettled':
      return { state: isCurrentAttempt ? { ...state, activity: IDLE } : state };
  }
}
