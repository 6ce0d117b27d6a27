import type { Edit } from '@/domain/edit';
import type { RenderError } from '@/pipeline/render-error';

/** What the state machine reads from outside. */
export interface PreviewContext {
  /** Monotonic time. */
  nowMs: number;
  /** Output time of the playhead, which the UI thread moves between events. */
  playheadMs: number;
}

export type EngineState =
  /** The screen is out of focus, or its engine view is being replaced. */
  | { status: 'unmounted' }
  | { status: 'loading' }
  | { status: 'ready'; drawnEdit: Edit }
  /** The engine failed outside the foreground, and restarts on return. */
  | { status: 'suspended' }
  | { status: 'failed'; error: RenderError };

export type PlaybackState =
  | { phase: 'paused'; timeMs: number }
  | { phase: 'scrubbing'; timeMs: number; deadlineMs: number }
  /** `buffering` waits for the sound. `reportedTimeMs` is null from a seek until the next report. */
  | { phase: 'playing' | 'buffering'; reportedTimeMs: number | null };

export interface PreviewState {
  engine: EngineState;
  playback: PlaybackState;
  /** The edit to show; null until the screen supplies it. */
  edit: Edit | null;
  /** The engine view's key. Incrementing it remounts the view. */
  engineKey: number;
  /** Null outside the foreground. */
  activatedAtMs: number | null;
  /** The last automatic restart since the app entered the foreground. */
  restartedAtMs: number;
}

export type PreviewEvent =
  | { type: 'engineMounted' | 'engineUnmounted' | 'engineReady' | 'restartRequested' }
  | { type: 'appActivated' | 'appInterrupted' | 'timerElapsed' }
  | { type: 'playRequested' | 'pauseRequested' }
  | { type: 'seekRequested' | 'scrubRequested'; timeMs: number }
  | { type: 'playbackReported'; timeMs: number; isPlaying: boolean }
  | { type: 'editChanged' | 'editDrawn'; edit: Edit }
  /** `engineDisconnected` is a page that ended or stopped answering. */
  | { type: 'previewFailed' | 'engineDisconnected'; error: RenderError };

export type PreviewCommand =
  | { type: 'loadEdit'; edit: Edit }
  | { type: 'resetEngine' }
  | { type: 'setEnginePlaying'; isPlaying: boolean }
  | { type: 'seekEngine' | 'setPlayhead' | 'animatePlayhead'; timeMs: number };

export interface PreviewTransition {
  state: PreviewState;
  commands: PreviewCommand[];
}

export const INITIAL_PREVIEW_STATE: PreviewState = {
  engine: { status: 'unmounted' },
  playback: { phase: 'paused', timeMs: 0 },
  edit: null,
  engineKey: 0,
  activatedAtMs: -Infinity,
  restartedAtMs: -Infinity,
};

/** Whether requests reach this preview's engine. Otherwise they could reach another screen's. */
export function isEngineRunning({ engine }: PreviewState): boolean {
  return engine.status === 'loading' || engine.status === 'ready';
}

export function isPreviewPlaying({ playback }: PreviewState): boolean {
  return playback.phase === 'playing' || playback.phase === 'buffering';
}
