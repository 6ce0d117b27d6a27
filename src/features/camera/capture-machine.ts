import { SPEED_FACTORS } from '@/domain/speeds';
import { getRemainingCaptureMs } from '@/domain/timeline';

import {
  type CaptureAttempt,
  type CaptureCommand,
  type CaptureContext,
  type CaptureEvent,
  type CaptureState,
  type CaptureTransition,
  INITIAL_CAPTURE_STATE,
  isCameraOpen,
  isCaptureActive,
  isCaptureBusy,
  type StopCause,
} from './capture-state';

/** A stop that is sent sooner after the start is lost on iOS and rejects on Android. */
export const MIN_STOP_DELAY_MS = 350;
const STOP_RETRY_INTERVAL_MS = 300;
/** The stop timeout is a count, so that time for which the app was suspended does not use it up. */
const MAX_STOP_COUNT = 20;
export const READY_TIMEOUT_MS = 10_000;
/** iOS reports no end of a camera switch, and has no video connection to record during one. */
export const SWITCH_DURATION_MS = 600;
/** The camera starts late and has no start event, so it runs this far past the limit. */
export const LIMIT_OVERRUN_MS = 1000;
/** A file that ends at the camera's own `maxDuration` can be a few frames short of it. */
const MAX_DURATION_MARGIN_MS = 100;

interface CaptureStep {
  state: CaptureState;
  command?: CaptureCommand;
}

/** Returns the monotonic time at which `timerElapsed` is next due, or Infinity. */
export function getNextDeadlineMs({ camera, activity, pendingStart }: CaptureState): number {
  return Math.min(
    'deadlineMs' in camera ? camera.deadlineMs : Infinity,
    activity.phase === 'recording' ? activity.attempt.startMs + activity.attempt.limitMs : Infinity,
    activity.phase === 'stopping' ? activity.nextStopMs : Infinity,
    pendingStart?.countdownEndMs ?? Infinity,
  );
}

function remountCamera({ mountCount }: CaptureState): CaptureState {
  return { ...INITIAL_CAPTURE_STATE, mountCount: mountCount + 1 };
}

function scheduleStop(
  state: CaptureState,
  attempt: CaptureAttempt,
  cause: StopCause,
  stopMs: number,
): CaptureState {
  const nextStopMs = Math.max(stopMs, attempt.startMs + MIN_STOP_DELAY_MS);
  return {
    ...state,
    activity: { phase: 'stopping', attempt, cause, nextStopMs, sentStopCount: 0 },
  };
}

/** An overrun past the limit goes on, because it is what makes the total exact. */
function requestStop(state: CaptureState, nowMs: number): CaptureState {
  const { activity } = state;
  return activity.phase === 'recording'
    ? scheduleStop(state, activity.attempt, 'request', nowMs)
    : { ...state, pendingStart: null };
}

/** The camera is about to unmount, so an overrun ends too. */
function forceStop(state: CaptureState, nowMs: number): CaptureState {
  const stopping = requestStop(state, nowMs);
  const { activity } = stopping;
  return activity.phase === 'stopping' && activity.sentStopCount === 0
    ? scheduleStop(stopping, activity.attempt, activity.cause, nowMs)
    : stopping;
}

function settleRecording(
  state: CaptureState,
  attempt: CaptureAttempt,
  cacheUri: string | null,
): CaptureStep {
  const { activity } = state;
  if (activity.phase === 'idle' || activity.attempt !== attempt) {
    // A file that arrives after its attempt timed out is stored all the same.
    if (cacheUri === null) return { state };
    return { state, command: { type: 'storeRecording', attempt, cacheUri, cause: 'request' } };
  }
  const cause = activity.phase === 'recording' ? 'camera' : activity.cause;
  if (cacheUri === null) {
    return {
      state: { ...state, activity: { phase: 'idle' } },
      command: { type: 'reportFailure', attempt, cause },
    };
  }
  return {
    state: { ...state, activity: { phase: 'storing', attempt, cause } },
    command: { type: 'storeRecording', attempt, cacheUri, cause },
  };
}

function applyEvent(state: CaptureState, event: CaptureEvent, nowMs: number): CaptureStep {
  const { camera, activity } = state;
  switch (event.type) {
    case 'cameraMounted':
      return {
        state: { ...state, camera: { status: 'opening', deadlineMs: nowMs + READY_TIMEOUT_MS } },
      };
    case 'cameraUnmounted':
      return { state: forceStop({ ...state, camera: { status: 'closed' } }, nowMs) };
    case 'cameraReady':
      if (camera.status === 'closed') return { state };
      return { state: { ...state, camera: { status: 'ready' } } };
    case 'cameraFailed':
      if (camera.status === 'closed') return { state };
      return { state: forceStop({ ...state, camera: { status: 'failed' } }, nowMs) };
    case 'cameraSwitched': {
      if (!isCameraOpen(state)) return applyEvent(state, { type: 'remountRequested' }, nowMs);
      const deadlineMs = nowMs + SWITCH_DURATION_MS;
      return { state: { ...state, camera: { status: 'switching', deadlineMs } } };
    }
    case 'remountRequested':
      if (camera.status !== 'failed' || isCaptureBusy(state)) return { state };
      return { state: remountCamera(state) };
    case 'startRequested': {
      if (!isCameraOpen(state) || isCaptureActive(state)) return { state };
      const countdownEndMs = event.countdownMs > 0 ? nowMs + event.countdownMs : null;
      return { state: { ...state, pendingStart: { settings: event.settings, countdownEndMs } } };
    }
    case 'stopRequested':
      return { state: requestStop(state, nowMs) };
    case 'appInterrupted':
      return { state: forceStop(state, nowMs) };
    case 'timerElapsed':
      return { state };
    case 'recordingSettled':
      return settleRecording(state, event.attempt, event.cacheUri);
    case 'storageSettled':
      if (activity.phase === 'idle' || activity.attempt !== event.attempt) return { state };
      return { state: { ...state, activity: { phase: 'idle' } } };
  }
}

function advanceCamera(state: CaptureState, { nowMs }: CaptureContext): CaptureStep {
  const { camera } = state;
  if (!('deadlineMs' in camera) || nowMs < camera.deadlineMs) return { state };
  const status = camera.status === 'switching' ? 'ready' : 'failed';
  return { state: { ...state, camera: { status } } };
}

function advanceActivity(state: CaptureState, { nowMs }: CaptureContext): CaptureStep {
  const { activity } = state;
  if (activity.phase === 'recording') {
    const limitEndMs = activity.attempt.startMs + activity.attempt.limitMs;
    if (nowMs < limitEndMs) return { state };
    return { state: scheduleStop(state, activity.attempt, 'limit', limitEndMs + LIMIT_OVERRUN_MS) };
  }
  if (activity.phase !== 'stopping' || nowMs < activity.nextStopMs) return { state };
  const { attempt, cause, sentStopCount } = activity;
  if (sentStopCount === MAX_STOP_COUNT) {
    return { state: remountCamera(state), command: { type: 'reportFailure', attempt, cause } };
  }
  const nextStopMs = nowMs + STOP_RETRY_INTERVAL_MS;
  return {
    state: { ...state, activity: { ...activity, nextStopMs, sentStopCount: sentStopCount + 1 } },
    command: { type: 'stopRecording' },
  };
}

function advancePendingStart(state: CaptureState, context: CaptureContext): CaptureStep {
  const { camera, activity, pendingStart } = state;
  const { nowMs, unixTimeMs, totalDurationMs } = context;
  if (!pendingStart || nowMs < (pendingStart.countdownEndMs ?? nowMs)) return { state };
  const { settings } = pendingStart;
  if (camera.status !== 'ready' || activity.phase !== 'idle') {
    return { state: { ...state, pendingStart: { settings, countdownEndMs: null } } };
  }
  const limitMs = getRemainingCaptureMs(totalDurationMs, SPEED_FACTORS[settings.speed]);
  if (limitMs === 0) return { state: { ...state, pendingStart: null } };

  const attempt = { descriptor: { ...settings, startedAtMs: unixTimeMs }, limitMs, startMs: nowMs };
  const maxDurationSeconds = Math.ceil((limitMs + MAX_DURATION_MARGIN_MS) / 1000);
  return {
    state: { ...state, pendingStart: null, activity: { phase: 'recording', attempt } },
    command: { type: 'startRecording', attempt, maxDurationSeconds },
  };
}

/** The pure recording state machine: applies `event`, and then whatever has become due. */
export function reduceCapture(
  state: CaptureState,
  event: CaptureEvent,
  context: CaptureContext,
): CaptureTransition {
  let step = applyEvent(state, event, context.nowMs);
  const commands = step.command ? [step.command] : [];
  for (const advanceState of [advanceCamera, advanceActivity, advancePendingStart]) {
    step = advanceState(step.state, context);
    if (step.command) commands.push(step.command);
  }
  return { state: step.state, commands };
}
