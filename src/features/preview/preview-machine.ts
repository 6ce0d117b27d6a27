import type { Edit } from '@/domain/edit';
import { getDurationMs } from '@/domain/timeline';

import {
  type EngineState,
  isEngineRunning,
  isPreviewPlaying,
  type PlaybackState,
  type PreviewCommand,
  type PreviewContext,
  type PreviewEvent,
  type PreviewState,
  type PreviewTransition,
} from './preview-state';

/** The playhead runs this far ahead of each report, so that it moves smoothly between them. */
export const EXTRAPOLATION_MS = 120;
/** A scrub counts as finished when no seek follows for this long. */
export const SCRUB_TIMEOUT_MS = 200;
/** A second failure within this time is shown, so that a crash cannot restart the engine forever. */
export const MIN_RESTART_INTERVAL_MS = 60_000;
/** A failure from the background can arrive this long after the return to the foreground. */
export const MAX_FAILURE_DELAY_MS = 2000;

function createTransition(state: PreviewState, ...commands: PreviewCommand[]): PreviewTransition {
  return { state, commands };
}

/** Enters a state in which no engine plays, with the playhead where it is. */
function replaceEngine(
  state: PreviewState,
  engine: EngineState,
  { playheadMs: timeMs }: PreviewContext,
): PreviewTransition {
  const { edit } = state;
  const commands: PreviewCommand[] = [{ type: 'setPlayhead', timeMs }];
  if (edit && engine.status === 'loading') commands.push({ type: 'loadEdit', edit });
  return { state: { ...state, engine, playback: { phase: 'paused', timeMs } }, commands };
}

function restartEngine(state: PreviewState, context: PreviewContext): PreviewTransition {
  const engineKey = state.engineKey + 1;
  return replaceEngine({ ...state, engineKey }, { status: 'unmounted' }, context);
}

function handleFailure(
  state: PreviewState,
  { type, error }: Extract<PreviewEvent, { error: unknown }>,
  context: PreviewContext,
): PreviewTransition {
  const { nowMs } = context;
  if (!isEngineRunning(state)) return createTransition(state);
  if (state.activatedAtMs === null) return replaceEngine(state, { status: 'suspended' }, context);
  const isTransient =
    type === 'engineDisconnected' || nowMs - state.activatedAtMs < MAX_FAILURE_DELAY_MS;
  return isTransient && nowMs - state.restartedAtMs >= MIN_RESTART_INTERVAL_MS
    ? restartEngine({ ...state, restartedAtMs: nowMs }, context)
    : replaceEngine(state, { status: 'failed', error }, context);
}

/** Stops any playback, and shows the frame at `playback.timeMs`. */
function stopAtTime(
  state: PreviewState,
  playback: Extract<PlaybackState, { timeMs: number }>,
): PreviewTransition {
  const { timeMs } = playback;
  const commands: PreviewCommand[] = [];
  if (isPreviewPlaying(state)) {
    commands.push({ type: 'setEnginePlaying', isPlaying: false }, { type: 'setPlayhead', timeMs });
  }
  if (isEngineRunning(state)) commands.push({ type: 'seekEngine', timeMs });
  return { state: { ...state, playback }, commands };
}

/** The paused picture is the frame at the playhead, not the engine's slightly later one. */
function pausePlayback(state: PreviewState, { playheadMs }: PreviewContext): PreviewTransition {
  return isPreviewPlaying(state)
    ? stopAtTime(state, { phase: 'paused', timeMs: playheadMs })
    : createTransition(state);
}

function seekToTime(state: PreviewState, timeMs: number): PreviewTransition {
  const playback: PlaybackState =
    'reportedTimeMs' in state.playback
      ? { ...state.playback, reportedTimeMs: null }
      : { phase: 'paused', timeMs };
  const commands: PreviewCommand[] = [{ type: 'setPlayhead', timeMs }];
  if (isEngineRunning(state)) commands.push({ type: 'seekEngine', timeMs });
  return { state: { ...state, playback }, commands };
}

function handleReport(
  state: PreviewState,
  { timeMs, isPlaying }: Extract<PreviewEvent, { type: 'playbackReported' }>,
): PreviewTransition {
  const { playback, edit } = state;
  if (!edit || !('reportedTimeMs' in playback)) return createTransition(state);
  const isAdvancing = playback.reportedTimeMs !== null && timeMs > playback.reportedTimeMs;
  const targetMs = Math.min(timeMs + EXTRAPOLATION_MS, getDurationMs(edit));
  return createTransition(
    { ...state, playback: { phase: isPlaying ? 'playing' : 'buffering', reportedTimeMs: timeMs } },
    isAdvancing ? { type: 'animatePlayhead', timeMs: targetMs } : { type: 'setPlayhead', timeMs },
  );
}

function changeEdit(
  previous: PreviewState,
  edit: Edit,
  context: PreviewContext,
): PreviewTransition {
  const playheadMs = Math.min(context.playheadMs, getDurationMs(edit));
  const next = { ...previous, edit };
  // The new edit may lack the file that failed.
  if (next.engine.status === 'failed') return restartEngine(next, { ...context, playheadMs });
  const { state, commands } =
    playheadMs < context.playheadMs ? seekToTime(next, playheadMs) : createTransition(next);
  if (isEngineRunning(state)) commands.push({ type: 'loadEdit', edit });
  return { state, commands };
}

function activateApp(previous: PreviewState, context: PreviewContext): PreviewTransition {
  if (previous.activatedAtMs !== null) return createTransition(previous);
  const state = { ...previous, activatedAtMs: context.nowMs, restartedAtMs: -Infinity };
  if (state.engine.status === 'suspended') return restartEngine(state, context);
  return { state, commands: state.engine.status === 'ready' ? [{ type: 'resetEngine' }] : [] };
}

/** The preview's state machine. It is pure: the controller runs the commands that it returns. */
export function reducePreview(
  state: PreviewState,
  event: PreviewEvent,
  context: PreviewContext,
): PreviewTransition {
  const unchanged = createTransition(state);
  switch (event.type) {
    case 'engineMounted':
      return replaceEngine(state, { status: 'loading' }, context);
    case 'engineReady':
      // Each handshake is a new page, which has no plan.
      return isEngineRunning(state)
        ? replaceEngine(state, { status: 'loading' }, context)
        : unchanged;
    case 'engineUnmounted':
      return replaceEngine(state, { status: 'unmounted' }, context);
    case 'restartRequested':
      return restartEngine(state, context);
    case 'previewFailed':
    case 'engineDisconnected':
      return handleFailure(state, event, context);
    case 'editChanged':
      return event.edit === state.edit ? unchanged : changeEdit(state, event.edit, context);
    case 'editDrawn':
      if (!isEngineRunning(state)) return unchanged;
      return createTransition({ ...state, engine: { status: 'ready', drawnEdit: event.edit } });
    case 'appInterrupted':
      return pausePlayback({ ...state, activatedAtMs: null }, context);
    case 'appActivated':
      return activateApp(state, context);
    case 'playRequested':
      // An import that finishes outside the foreground requests playback too.
      if (state.activatedAtMs === null) return unchanged;
      if (state.engine.status !== 'ready' || isPreviewPlaying(state)) return unchanged;
      return createTransition(
        { ...state, playback: { phase: 'playing', reportedTimeMs: context.playheadMs } },
        { type: 'setEnginePlaying', isPlaying: true },
      );
    case 'pauseRequested':
      return pausePlayback(state, context);
    case 'seekRequested':
      return seekToTime(state, event.timeMs);
    case 'scrubRequested': {
      const deadlineMs = context.nowMs + SCRUB_TIMEOUT_MS;
      return stopAtTime(state, { phase: 'scrubbing', timeMs: event.timeMs, deadlineMs });
    }
    case 'timerElapsed': {
      const { playback } = state;
      if (playback.phase !== 'scrubbing') return unchanged;
      return createTransition({ ...state, playback: { phase: 'paused', timeMs: playback.timeMs } });
    }
    case 'playbackReported':
      return handleReport(state, event);
  }
}
