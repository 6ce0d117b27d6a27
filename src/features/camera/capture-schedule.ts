import type { Segment } from '@/domain/edit';
import { getRemainingOutputMs, getSourceLengthMs, sumEffectiveMs } from '@/domain/timeline';

import type {
  BeepKind,
  CaptureAttempt,
  CaptureContext,
  CaptureState,
  CaptureTransition,
  SeriesPosition,
} from './capture-state';

/**
 * The camera starts late by up to this much, and has no start event. So it runs this far past a
 * segment's end, and a song starts this long after it.
 */
export const MAX_START_DELAY_MS = 1000;
/** Keeps the camera's own `maxDuration`, which leaves a short file, from ending a recording. */
const MAX_DURATION_MARGIN_MS = 1000;
/** The longest beep, with the player's latency and the room's echo. */
const BEEP_DURATION_MS = 800;
const TICK_INTERVAL_MS = 1000;

/** Returns the output time that a new segment, or a retake of `retakeSegmentId`, can have. */
export function getAvailableMs(segments: readonly Segment[], retakeSegmentId?: string): number {
  return getRemainingOutputMs(sumEffectiveMs(segments.filter(({ id }) => id !== retakeSegmentId)));
}

/** Returns the segments before `segmentId`, or all of them if it is not in `segments`. */
export function listPrecedingSegments(
  segments: readonly Segment[],
  segmentId?: string,
): readonly Segment[] {
  const index = segments.findIndex(({ id }) => id === segmentId);
  return index === -1 ? segments : segments.slice(0, index);
}

export function addBeep(
  { state, commands = [] }: CaptureTransition,
  kind: BeepKind,
  nowMs: number,
): CaptureTransition {
  return {
    state: { ...state, beepEndMs: nowMs + BEEP_DURATION_MS },
    commands: [...commands, { type: 'playBeep', kind }],
  };
}

/** Returns the time of the pending start's next step, or Infinity while it waits for an event. */
export function getStartDeadlineMs({ activity, pendingStart, beepEndMs }: CaptureState): number {
  if (!pendingStart || activity.phase !== 'idle') return Infinity;
  if (pendingStart.request.countdownSeconds === 0) return beepEndMs;
  return pendingStart.countdown?.nextTickMs ?? 0;
}

/** Starts a segment of at most `outputMs`, and queues the next one of its series. */
function startAttempt(
  state: CaptureState,
  { request, repeatIndex }: SeriesPosition,
  outputMs: number,
  { nowMs, unixTimeMs }: CaptureContext,
): CaptureTransition {
  const { settings, repeatCount } = request;
  const contentStartMs = nowMs + (settings.leadInMs ?? 0);
  const attempt: CaptureAttempt = {
    request,
    repeatIndex,
    descriptor: { ...settings, startedAtMs: unixTimeMs },
    startMs: nowMs,
    contentStartMs,
    contentEndMs: contentStartMs + getSourceLengthMs(outputMs, settings.speed),
  };
  const maxDurationMs = attempt.contentEndMs - nowMs + MAX_START_DELAY_MS + MAX_DURATION_MARGIN_MS;
  const nextStart = { request, repeatIndex: repeatIndex + 1, countdown: null };
  return {
    state: {
      ...state,
      activity: { phase: contentStartMs > nowMs ? 'leadIn' : 'recording', attempt },
      pendingStart: nextStart.repeatIndex < repeatCount ? nextStart : null,
    },
    commands: [
      { type: 'startRecording', attempt, maxDurationSeconds: Math.ceil(maxDurationMs / 1000) },
    ],
  };
}

/** Counts down and starts the pending segment. A song's lead-in is the countdown's last second. */
export function advancePendingStart(
  state: CaptureState,
  context: CaptureContext,
): CaptureTransition {
  const { nowMs, segments } = context;
  const { pendingStart } = state;
  if (!pendingStart || nowMs < getStartDeadlineMs(state)) return { state };
  const { request, countdown } = pendingStart;
  const { lengthMs = Infinity, leadInMs = 0, retakeSegmentId } = request.settings;
  const outputMs = Math.min(lengthMs, getAvailableMs(segments, retakeSegmentId));
  if (outputMs === 0) return { state: { ...state, pendingStart: null } };

  const seconds = countdown ? countdown.seconds - 1 : request.countdownSeconds;
  // Counted from `nowMs`, so that a late timer cannot bring the start closer to the last beep.
  const nextCountdown = { seconds, nextTickMs: nowMs + TICK_INTERVAL_MS };
  const transition =
    seconds * TICK_INTERVAL_MS > leadInMs
      ? { state: { ...state, pendingStart: { ...pendingStart, countdown: nextCountdown } } }
      : startAttempt(state, pendingStart, outputMs, context);
  return seconds > 0 && nowMs >= state.beepEndMs ? addBeep(transition, 'count', nowMs) : transition;
}
