import { type FileTable, type SourceRange, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { hasErrorCode, RenderError } from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';
import { runTasks } from '@/pipeline/run-tasks';
import { getLastSourceTimeMs, type SpanJob } from '@/pipeline/spans';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { groupByKey, splitIntoRuns } from '@/utils/collections';

import { readInput, requireVideoTrack } from '../media-input';
import type { VideoSourceInfo } from '../probe';
import { createYieldPoint } from '../yield-point';
import { checkPacketRange, hasLengthPrefixes } from './check-packets';
import { evictSpans, listCachedSpans, storeSpan } from './span-cache';

/** Two keep a worker's encoder busy. Each has at most one decoder open. */
const REQUESTS_PER_WORKER = 2;
/** A new decoder costs less than reading through a longer gap between two spans. */
const MAX_GAP_MS = 500;

export interface SpanTask {
  key: string;
  job: SpanJob;
  source: VideoSourceInfo;
}

export interface EncodeContext extends RequestContext {
  files: FileTable;
  isBackground: boolean;
  /** Receives the cached files by key, at the start and after each span. */
  onSpansCached(paths: ReadonlyMap<string, string>): void;
}

function getFirstSourceMs({ job: { frames } }: SpanTask): number {
  return frames[0].sourceTimeMs;
}

function getLastSourceMs({ job: { frames } }: SpanTask): number {
  return getLastSourceTimeMs(frames);
}

function estimateByteCount(tasks: readonly SpanTask[]): number {
  return tasks.reduce(
    (sum, { job }) => sum + (job.bitrate * job.frames.length) / (8 * job.frameRate),
    0,
  );
}

function canShareDecoder(previous: SpanTask, task: SpanTask): boolean {
  const gapMs = getFirstSourceMs(task) - getLastSourceMs(previous);
  return task.job.fileId === previous.job.fileId && gapMs >= 0 && gapMs <= MAX_GAP_MS;
}

/** Returns for each of `tasks` the range that one decoder reads for it and for its neighbours. */
function listSourceRanges(tasks: readonly SpanTask[]): SourceRange[] {
  return splitIntoRuns(tasks, canShareDecoder).flatMap((run) =>
    run.map(({ job }) => ({
      fileId: job.fileId,
      sourceStartMs: getFirstSourceMs(run[0]),
      sourceEndMs: getLastSourceMs(run[run.length - 1]) + 2 * TIMESTAMP_TOLERANCE_MS,
      speedFactor: 1,
    })),
  );
}

async function checkSources(
  fileStorage: FileStorage,
  tasks: readonly SpanTask[],
  { files, signal }: EncodeContext,
): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  const checkedTasks = tasks.filter(({ source }) => hasLengthPrefixes(source.decoderConfig));
  for (const [path, fileTasks] of groupByKey(checkedTasks, ({ job }) => files[job.fileId])) {
    await readInput(fileStorage, path, async (input) => {
      const track = await requireVideoTrack(input, path);
      for (const task of fileTasks) {
        const startMs = getFirstSourceMs(task) + TIMESTAMP_TOLERANCE_MS;
        const endMs = getLastSourceMs(task) + TIMESTAMP_TOLERANCE_MS;
        await checkPacketRange(track, path, { startMs, endMs }, yieldIfDue);
      }
    });
  }
}

/**
 * Returns the cached file of each of `allTasks` by its key, and has the engine encode the missing
 * ones. Each worker gets consecutive tasks, so that its decoder reads each source frame once.
 */
export async function encodeSpans(
  { fileStorage, engineClient }: Pick<Services, 'fileStorage' | 'engineClient'>,
  allTasks: readonly SpanTask[],
  context: EncodeContext,
): Promise<Map<string, string>> {
  const { files, isBackground } = context;
  const keys = new Set(allTasks.map(({ key }) => key));
  const paths = new Map([...(await listCachedSpans(fileStorage))].filter(([key]) => keys.has(key)));
  const tasks = allTasks.filter(({ key }) => !paths.has(key));
  context.onSpansCached(paths);
  if (tasks.length === 0) return paths;
  await checkSources(fileStorage, tasks, context);
  await evictSpans(fileStorage, keys, estimateByteCount(tasks));

  const frameCount = tasks.reduce((count, { job }) => count + job.frames.length, 0);
  // Background work leaves the other cores to the preview.
  const workerCount = isBackground ? 1 : tasks[0].job.encoder.maxWorkerCount;
  let assignedCount = 0;
  const queues = groupByKey(tasks, ({ job: { frames } }) => {
    assignedCount += frames.length;
    return Math.floor((workerCount * (assignedCount - frames.length / 2)) / frameCount);
  });
  let encodedCount = 0;

  async function encodeSpan(
    task: SpanTask,
    workerIndex: number,
    sourceRange: SourceRange,
    signal: AbortSignal,
  ): Promise<void> {
    const { key, job } = task;
    let reportedFraction = 0;
    function onProgress(fraction: number): void {
      encodedCount += (fraction - reportedFraction) * job.frames.length;
      reportedFraction = fraction;
      context.onProgress(encodedCount / frameCount);
    }
    const params = { job, workerIndex, sourceRange, isBackground };
    const requestSpan = (): Promise<string> =>
      storeSpan(fileStorage, key, (writer) =>
        engineClient.requestOutput('renderSpan', params, writer, { files, signal, onProgress }),
      );
    // The system can take a codec away at any time, so one failure proves nothing.
    const path = await requestSpan().catch((error: unknown) => {
      if (hasErrorCode(error, 'encoderFailed', 'spliceFailed')) return requestSpan();
      if (!hasErrorCode(error, 'fileDamaged') || error.file !== files[job.fileId]) throw error;
      const { sourceTimeMs } = job.frames[Math.round(reportedFraction * job.frames.length)];
      const timeMs = Math.max(0, Math.round(sourceTimeMs));
      throw new RenderError(error.code, `After ${timeMs} ms: ${error.message}`, error.file, timeMs);
    });
    paths.set(key, path);
    context.onSpansCached(paths);
    onProgress(1);
  }

  await runTasks(
    context.signal,
    [...queues.values()].flatMap((queue, workerIndex) => {
      const sourceRanges = listSourceRanges(queue);
      let nextIndex = 0;
      const drainQueue = async (signal: AbortSignal): Promise<void> => {
        while (nextIndex < queue.length) {
          const index = nextIndex++;
          await encodeSpan(queue[index], workerIndex, sourceRanges[index], signal);
        }
      };
      return new Array<typeof drainQueue>(REQUESTS_PER_WORKER).fill(drainQueue);
    }),
  );
  return paths;
}
