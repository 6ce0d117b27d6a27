import type { RecordingDescriptor } from '@/features/recordings/recording-name';

export type CaptureSettings = Omit<RecordingDescriptor, 'startedAtMs'>;

/** What the state machine reads from outside. Every other time in its state is monotonic. */
export interface CaptureContext {
  nowMs: number;
  unixTimeMs: number;
  /** Output duration of the project's stored segments. */
  totalDurationMs: number;
}

export interface CaptureAttempt {
  descriptor: RecordingDescriptor;
  startMs: number;
  /** Real time that fills the project. */
  limitMs: number;
}

export type CameraState =
  | { status: 'closed' | 'ready' | 'failed' }
  | { status: 'opening' | 'switching'; deadlineMs: number };

export type StopCause = 'request' | 'limit' | 'camera';

export type CaptureActivity =
  | { phase: 'idle' }
  | { phase: 'recording'; attempt: CaptureAttempt }
  | {
      phase: 'stopping';
      attempt: CaptureAttempt;
      cause: StopCause;
      nextStopMs: number;
      sentStopCount: number;
    }
  | { phase: 'storing'; attempt: CaptureAttempt; cause: StopCause };

/** A start that waits for its countdown, a camera switch or the previous segment. */
export interface PendingStart {
  settings: CaptureSettings;
  /** Null without a countdown, and once it has ended. */
  countdownEndMs: number | null;
}

export interface CaptureState {
  camera: CameraState;
  activity: CaptureActivity;
  pendingStart: PendingStart | null;
  /** The camera view's key. Incrementing it remounts the view. */
  mountCount: number;
}

export type CaptureEvent =
  | { type: 'cameraMounted' | 'cameraUnmounted' | 'cameraReady' | 'cameraFailed' }
  | { type: 'cameraSwitched' | 'remountRequested' }
  | { type: 'stopRequested' | 'appInterrupted' | 'timerElapsed' }
  | { type: 'startRequested'; settings: CaptureSettings; countdownMs: number }
  | { type: 'recordingSettled'; attempt: CaptureAttempt; cacheUri: string | null }
  | { type: 'storageSettled'; attempt: CaptureAttempt };

export type CaptureCommand =
  | { type: 'startRecording'; attempt: CaptureAttempt; maxDurationSeconds: number }
  | { type: 'stopRecording' }
  | { type: 'storeRecording'; attempt: CaptureAttempt; cacheUri: string; cause: StopCause }
  | { type: 'reportFailure'; attempt: CaptureAttempt; cause: StopCause };

export interface CaptureTransition {
  state: CaptureState;
  commands: CaptureCommand[];
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  camera: { status: 'closed' },
  activity: { phase: 'idle' },
  pendingStart: null,
  mountCount: 0,
};

export function isCameraOpen({ camera }: CaptureState): boolean {
  return camera.status === 'ready' || camera.status === 'switching';
}

/** Whether the capture button stops rather than starts. */
export function isCaptureActive({ activity, pendingStart }: CaptureState): boolean {
  return activity.phase === 'recording' || pendingStart !== null;
}

/** Whether a segment is anywhere between its start request and its record. */
export function isCaptureBusy({ activity, pendingStart }: CaptureState): boolean {
  return activity.phase !== 'idle' || pendingStart !== null;
}

/** Whether the segment that is being finished fills the project. */
export function hasReachedLimit({ activity }: CaptureState): boolean {
  return 'cause' in activity && activity.cause === 'limit';
}
