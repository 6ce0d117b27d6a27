import type { AppStateStatus } from 'react-native';

import type { Segment } from '@/domain/edit';
import type { RecordingDescriptor } from '@/features/recordings/recording-name';

export type CaptureSettings = Omit<RecordingDescriptor, 'startedAtMs' | 'songElapsedMs'>;

/** What one press of Record asks for. */
export interface CaptureRequest {
  settings: CaptureSettings;
  /** Precedes each segment; 0 is off. */
  countdownSeconds: number;
  /** The number of segments in the series. */
  repeatCount: number;
}

/** What the state machine reads from outside. Every other time in its state is monotonic. */
export interface CaptureContext {
  nowMs: number;
  unixTimeMs: number;
  /** The project's stored segments. */
  segments: readonly Segment[];
}

export interface SeriesPosition {
  request: CaptureRequest;
  /** From 0 to `request.repeatCount - 1`. */
  repeatIndex: number;
}

export interface CaptureAttempt extends SeriesPosition {
  descriptor: RecordingDescriptor;
  /** Time of the camera's start call. */
  startMs: number;
  /** End of the song's lead-in; `startMs` without a song. */
  contentStartMs: number;
  /** Time at which the segment reaches its timed length or fills the project. */
  contentEndMs: number;
}

export type CameraState =
  { status: 'closed' | 'ready' | 'failed' } | { status: 'opening'; deadlineMs: number };

export type StopCause = 'request' | 'limit' | 'interruption' | 'camera';

export type CaptureActivity =
  | { phase: 'idle' }
  | { phase: 'leadIn' | 'recording'; attempt: CaptureAttempt }
  | {
      phase: 'stopping';
      attempt: CaptureAttempt;
      cause: StopCause;
      nextStopMs: number;
      sentStopCount: number;
    }
  | { phase: 'storing'; attempt: CaptureAttempt; cause: StopCause };

/** A start that waits for the previous segment, a beep or its countdown. */
export interface PendingStart extends SeriesPosition {
  /** Null until the countdown begins. */
  countdown: { seconds: number; nextTickMs: number } | null;
}

export interface CaptureState {
  camera: CameraState;
  activity: CaptureActivity;
  pendingStart: PendingStart | null;
  /** Time from which the last beep is inaudible. */
  beepEndMs: number;
  isAppActive: boolean;
  /** The background stopped the capture session, and iOS restarts it without an event. */
  needsRemount: boolean;
  /** The camera view's key. Incrementing it remounts the view. */
  mountCount: number;
}

export type CaptureEvent =
  | { type: 'cameraMounted' | 'cameraUnmounted' | 'cameraReady' | 'cameraFailed' }
  | { type: 'remountRequested' | 'stopRequested' | 'timerElapsed' }
  | { type: 'appStateChanged'; appState: AppStateStatus }
  | { type: 'startRequested'; request: CaptureRequest }
  | { type: 'recordingSettled'; attempt: CaptureAttempt; cacheUri: string | null }
  | { type: 'storageSettled'; attempt: CaptureAttempt; isAppended: boolean };

export type BeepKind = 'count' | 'end';

export type CaptureCommand =
  | { type: 'startRecording'; attempt: CaptureAttempt; maxDurationSeconds: number }
  | { type: 'stopRecording'; attempt: CaptureAttempt }
  | { type: 'playBeep'; kind: BeepKind }
  | { type: 'storeRecording'; attempt: CaptureAttempt; cacheUri: string; cause: StopCause }
  | { type: 'reportFailure'; attempt: CaptureAttempt; cause: StopCause }
  | { type: 'reportTimerInterrupted' };

export interface CaptureTransition {
  state: CaptureState;
  commands?: CaptureCommand[];
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  camera: { status: 'closed' },
  activity: { phase: 'idle' },
  pendingStart: null,
  beepEndMs: 0,
  isAppActive: true,
  needsRemount: false,
  mountCount: 0,
};

/** Whether neither the user nor the timer ended the recording. */
export function isInterruption(cause: StopCause): boolean {
  return cause === 'interruption' || cause === 'camera';
}

export function isCameraOpen({ camera, needsRemount }: CaptureState): boolean {
  return camera.status === 'ready' && !needsRemount;
}

/** Whether the capture button stops rather than starts. It does until a timed segment is stored. */
export function isCaptureActive({ activity, pendingStart }: CaptureState): boolean {
  const isRunning = 'cause' in activity ? activity.cause === 'limit' : activity.phase !== 'idle';
  return isRunning || pendingStart !== null;
}

/** Whether a segment is anywhere between its start request and its record. */
export function isCaptureBusy({ activity, pendingStart }: CaptureState): boolean {
  return activity.phase !== 'idle' || pendingStart !== null;
}

/** Whether the timer runs `request`, so that the user may be away from the phone. */
export function isHandsFree({ countdownSeconds, settings }: CaptureRequest): boolean {
  return countdownSeconds > 0 || settings.lengthMs !== undefined;
}
