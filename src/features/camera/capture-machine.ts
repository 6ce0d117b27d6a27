import {
  addBeep,
  advancePendingStart,
  getStartDeadlineMs,
  MAX_START_DELAY_MS,
} from './capture-schedule';
import {
  type CaptureActivity,
  type CaptureAttempt,
  type CaptureContext,
  type CaptureEvent,
  type CaptureState,
  type CaptureTransition,
  INITIAL_CAPTURE_STATE,
  isCameraOpen,
  isCaptureActive,
  isCaptureBusy,
  isHandsFree,
  type StopCause,
} from './capture-state';

/** A stop that is sent sooner after the start is lost on iOS and rejects on Android. */
export const MIN_STOP_DELAY_MS = 350;
const STOP_RETRY_INTERVAL_MS = 300;
/** The stop timeout is a count, so that time for which the app was suspended does not use it up. */
const MAX_STOP_COUNT = 20;
export const READY_TIMEOUT_MS = 10_000;

function getActivityDeadlineMs(activity: CaptureActivity): number {
  switch (activity.phase) {
    case 'leadIn':
      return activity.attempt.contentStartMs;
    case 'recording':
      return activity.attempt.contentEndMs;
    case 'stopping':
      return activity.nextStopMs;
    default:
      return Infinity;
  }
}

/** Returns the monotonic time at which `timerElapsed` is next due, or Infinity. */
export function getNextDeadlineMs(state: CaptureState): number {
  return Math.min(
    state.camera.status === 'opening' ? state.camera.deadlineMs : Infinity,
    getActivityDeadlineMs(state.activity),
    getStartDeadlineMs(state),
  );
}

function remountCamera({ mountCount, beepEndMs, isAppActive }: CaptureState): CaptureState {
  return {
    ...INITIAL_CAPTURE_STATE,
    beepEndMs,
    isAppActive,
    needsRemount: !isAppActive,
    mountCount: mountCount + 1,
  };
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

/** Ends the series. An overrun past a segment's end goes on, because it makes the length exact. */
function requestStop(state: CaptureState, cause: StopCause, nowMs: number): CaptureState {
  const { activity } = state;
  const cleared = { ...state, pendingStart: null };
  return activity.phase === 'leadIn' || activity.phase === 'recording'
    ? scheduleStop(cleared, activity.attempt, cause, nowMs)
    : cleared;
}

/** The camera is about to close, so an overrun ends too. */
function forceStop(state: CaptureState, nowMs: number): CaptureTransition {
  const stopping = requestStop(state, 'interruption', nowMs);
  const { activity } = stopping;
  // A segment that this cuts short reports the interruption when it is stored.
  const isOnlyTimerAffected = state.pendingStart !== null && activity === state.activity;
  return {
    state:
      activity.phase === 'stopping' && activity.sentStopCount === 0
        ? scheduleStop(stopping, activity.attempt, activity.cause, nowMs)
        : stopping,
    commands: isOnlyTimerAffected ? [{ type: 'reportTimerInterrupted' }] : [],
  };
}

/** Cancels the rest of a series. A start that the user queued after a stop is not part of one. */
function abortSeries(state: CaptureState, cause: StopCause): CaptureState {
  return cause === 'request' ? state : { ...state, pendingStart: null };
}

function settleRecording(
  state: CaptureState,
  attempt: CaptureAttempt,
  cacheUri: string | null,
  nowMs: number,
): CaptureTransition {
  const { activity } = state;
  if (activity.phase === 'idle' || activity.attempt !== attempt) {
    // `attempt` has timed out, but a file that it produced is still stored.
    if (cacheUri === null) return { state };
    return { state, commands: [{ type: 'storeRecording', attempt, cacheUri, cause: 'request' }] };
  }
  const cause = 'cause' in activity ? activity.cause : 'camera';
  if (cacheUri === null) {
    return {
      state: { ...abortSeries(state, cause), activity: { phase: 'idle' } },
      commands: [{ type: 'reportFailure', attempt, cause }],
    };
  }
  const storing: CaptureTransition = {
    state: { ...state, activity: { phase: 'storing', attempt, cause } },
    commands: [{ type: 'storeRecording', attempt, cacheUri, cause }],
  };
  if (cause !== 'limit') return { ...storing, state: abortSeries(storing.state, cause) };
  return isHandsFree(attempt.request) && state.isAppActive
    ? addBeep(storing, 'end', nowMs)
    : storing;
}

function applyEvent(state: CaptureState, event: CaptureEvent, nowMs: number): CaptureTransition {
  const { camera, activity } = state;
  switch (event.type) {
    case 'cameraMounted':
      return {
        state: { ...state, camera: { status: 'opening', deadlineMs: nowMs + READY_TIMEOUT_MS } },
      };
    case 'cameraUnmounted':
      return forceStop({ ...state, camera: { status: 'closed' } }, nowMs);
    case 'cameraReady':
      if (camera.status === 'closed') return { state };
      return { state: { ...state, camera: { status: 'ready' } } };
    case 'cameraFailed':
      if (camera.status === 'closed') return { state };
      return forceStop({ ...state, camera: { status: 'failed' } }, nowMs);
    case 'remountRequested':
      if (camera.status !== 'failed' || isCaptureBusy(state)) return { state };
      return { state: remountCamera(state) };
    case 'startRequested': {
      if (!isCameraOpen(state) || isCaptureActive(state)) return { state };
      const pendingStart = { request: event.request, repeatIndex: 0, countdown: null };
      return { state: { ...state, pendingStart } };
    }
    case 'stopRequested':
      return { state: requestStop(state, 'request', nowMs) };
    case 'appStateChanged': {
      if (event.appState === 'active') return { state: { ...state, isAppActive: true } };
      const needsRemount = state.needsRemount || event.appState === 'background';
      return forceStop({ ...state, isAppActive: false, needsRemount }, nowMs);
    }
    case 'timerElapsed':
      return { state };
    case 'recordingSettled':
      return settleRecording(state, event.attempt, event.cacheUri, nowMs);
    case 'storageSettled': {
      if (activity.phase !== 'storing' || activity.attempt !== event.attempt) return { state };
      const next = event.isAppended ? state : abortSeries(state, activity.cause);
      return { state: { ...next, activity: { phase: 'idle' } } };
    }
  }
}

function advanceCamera(state: CaptureState, { nowMs }: CaptureContext): CaptureTransition {
  const { camera, needsRemount, isAppActive } = state;
  // An unmount would reject a recording that the camera is still finishing.
  if (needsRemount && isAppActive && !isCaptureBusy(state)) return { state: remountCamera(state) };
  if (camera.status !== 'opening' || nowMs < camera.deadlineMs) return { state };
  return { state: { ...state, camera: { status: 'failed' } } };
}

function advanceActivity(state: CaptureState, { nowMs }: CaptureContext): CaptureTransition {
  const { activity } = state;
  if (activity.phase === 'idle' || nowMs < getActivityDeadlineMs(activity)) return { state };
  const { attempt } = activity;
  if (activity.phase === 'leadIn') {
    return { state: { ...state, activity: { phase: 'recording', attempt } } };
  }
  if (activity.phase !== 'stopping') {
    const stopMs = attempt.contentEndMs + MAX_START_DELAY_MS;
    return { state: scheduleStop(state, attempt, 'limit', stopMs) };
  }
  const { cause, sentStopCount } = activity;
  if (sentStopCount === MAX_STOP_COUNT) {
    return { state: remountCamera(state), commands: [{ type: 'reportFailure', attempt, cause }] };
  }
  const nextStopMs = nowMs + STOP_RETRY_INTERVAL_MS;
  return {
    state: { ...state, activity: { ...activity, nextStopMs, sentStopCount: sentStopCount + 1 } },
    commands: [{ type: 'stopRecording', attempt }],
  };
}

/** The pure recording state machine: applies `event`, and then whatever has become due. */
export function reduceCapture(
  previous: CaptureState,
  event: CaptureEvent,
  context: CaptureContext,
): Required<CaptureTransition> {
  let { state, commands = [] } = applyEvent(previous, event, context.nowMs);
  for (const advanceState of [advanceCamera, advanceActivity, advancePendingStart]) {
    const transition = advanceState(state, context);
    state = transition.state;
    commands = [...commands, ...(transition.commands ?? [])];
  }
  return { state, commands };
}
