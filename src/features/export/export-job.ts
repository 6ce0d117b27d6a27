import type { RenderError } from '@/pipeline/render-error';
import { formatCount } from '@/utils/format';

/** A rate measured over less time than this is too noisy to show. */
const MIN_SAMPLE_INTERVAL_MS = 1000;

interface ProgressSample {
  fraction: number;
  timeMs: number;
}

interface Progress {
  fraction: number;
  /** Null until there is an estimate. */
  remainingMs: number | null;
  /** The first real progress. Measuring from it leaves out the engine's start-up. */
  firstSample: ProgressSample | null;
}

export type ExportJob = { attemptId: number } & (
  | ({ status: 'running' } & Progress)
  /** The app left the foreground, where the engine cannot run. */
  | { status: 'suspended' }
  | { status: 'finished'; outputUri: string }
  | { status: 'failed'; error: RenderError }
);

export type ExportEvent =
  | { type: 'suspend' | 'resume' | 'retry' }
  | ({ type: 'progress'; attemptId: number } & ProgressSample)
  | { type: 'finish'; attemptId: number; outputUri: string }
  | { type: 'fail'; attemptId: number; error: RenderError };

const INITIAL_PROGRESS: Progress = { fraction: 0, remainingMs: null, firstSample: null };

/** `outputUri` is the project's current video, if it has one. */
export function createExportJob(outputUri: string | null): ExportJob {
  return outputUri === null
    ? { attemptId: 0, status: 'running', ...INITIAL_PROGRESS }
    : { attemptId: 0, status: 'finished', outputUri };
}

function updateProgress({ firstSample }: Progress, { fraction, timeMs }: ProgressSample): Progress {
  if (fraction === 0) return INITIAL_PROGRESS;
  if (!firstSample) return { fraction, remainingMs: null, firstSample: { fraction, timeMs } };
  const elapsedMs = timeMs - firstSample.timeMs;
  const gainedFraction = fraction - firstSample.fraction;
  const hasRate = elapsedMs >= MIN_SAMPLE_INTERVAL_MS && gainedFraction > 0;
  const remainingMs = hasRate ? ((1 - fraction) * elapsedMs) / gainedFraction : null;
  return { fraction, remainingMs, firstSample };
}

/** Drops the events of an attempt that was suspended or replaced. */
export function reduceExportJob(job: ExportJob, event: ExportEvent): ExportJob {
  const { attemptId, status } = job;
  if ('attemptId' in event && (event.attemptId !== attemptId || status === 'suspended')) return job;
  const nextAttempt: ExportJob = {
    attemptId: attemptId + 1,
    status: 'running',
    ...INITIAL_PROGRESS,
  };
  switch (event.type) {
    case 'progress': {
      const progress = updateProgress(status === 'running' ? job : INITIAL_PROGRESS, event);
      return { attemptId, status: 'running', ...progress };
    }
    case 'finish':
      return { attemptId, status: 'finished', outputUri: event.outputUri };
    case 'fail':
      return { attemptId, status: 'failed', error: event.error };
    case 'suspend':
      return status === 'running' ? { attemptId, status: 'suspended' } : job;
    case 'resume':
      return status === 'suspended' ? nextAttempt : job;
    case 'retry':
      return status === 'running' ? job : nextAttempt;
  }
}

/** Rounds a longer time more coarsely, so that the text does not flicker. */
export function describeRemainingTime(remainingMs: number | null): string {
  if (remainingMs === null) return 'Estimating time left…';
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  if (seconds > 90) return `About ${formatCount(Math.round(seconds / 60), 'minute')} left`;
  return `About ${formatCount(seconds > 10 ? Math.round(seconds / 5) * 5 : seconds, 'second')} left`;
}
