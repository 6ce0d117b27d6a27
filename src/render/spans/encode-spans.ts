import { type FileTable, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { hasErrorCode, RenderError } from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';
import { runTasks } from '@/pipeline/run-tasks';
import type { Services } from '@/services/services';
import type { FileStorage } from '@/services/storage';
import { groupByKey } from '@/utils/collections';

import { readInput, requireVideoTrack } from '../media-input';
import { createYieldPoint } from '../yield-point';
import { checkPacketRange, hasLengthPrefixes } from './check-packets';
import { evictSpans, storeSpan } from './span-cache';
import type { SpanTask } from './span-jobs';
import { type SpanAssignment, SpanQueue } from './span-queue';

/** Two keep a worker's encoder busy. Each has at most one decoder open. */
const REQUESTS_PER_WORKER = 2;

export interface EncodeContext extends RequestContext {
  files: FileTable;
  isBackground: boolean;
  /** The cached files by key. */
  cachedPaths: ReadonlyMap<string, string>;
  /** Receives `cachedPaths` with the new files, after each span. */
  onSpansCached(paths: ReadonlyMap<string, string>): void;
}

function estimateByteCount(tasks: readonly SpanTask[]): number {
  return tasks.reduce(
    (sum, { job }) => sum + (job.bitrate * job.frames.length) / (8 * job.frameRate),
    0,
  );
}

async function checkSources(
  fileStorage: FileStorage,
  tasks: readonly SpanTask[],
  files: FileTable,
  signal: AbortSignal,
): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  const checkedTasks = tasks.filter(({ source }) => hasLengthPrefixes(source.decoderConfig));
  for (const [path, fileTasks] of groupByKey(checkedTasks, ({ fileId }) => files[fileId])) {
    await readInput(fileStorage, path, async (input) => {
      const track = await requireVideoTrack(input, path);
      for (const task of fileTasks) {
        const startMs = task.firstFrameMs + TIMESTAMP_TOLERANCE_MS;
        const endMs = task.lastFrameMs + TIMESTAMP_TOLERANCE_MS;
        await checkPacketRange(track, path, { startMs, endMs }, yieldIfDue);
      }
    });
  }
}

/** Has the engine encode those of `allTasks` that are not cached. */
export async function encodeSpans(
  { fileStorage, engineClient }: Pick<Services, 'fileStorage' | 'engineClient'>,
  allTasks: readonly SpanTask[],
  context: EncodeContext,
): Promise<void> {
  const { files, isBackground } = context;
  const paths = new Map(context.cachedPaths);
  const tasksByKey = new Map(allTasks.map((task) => [task.key, task]));
  const tasks = [...tasksByKey.values()].filter(({ key }) => !paths.has(key));
  if (tasks.length === 0) return;
  context.onProgress(0);
  await evictSpans(fileStorage, new Set(tasksByKey.keys()), estimateByteCount(tasks));

  const frameCount = tasks.reduce((count, { job }) => count + job.frames.length, 0);
  // Background work leaves the other cores to the preview.
  const workerCount = isBackground ? 1 : tasks[0].job.encoder.maxWorkerCount;
  const queue = new SpanQueue(tasks);
  let encodedCount = 0;
  let sourceCheck: Promise<void>;

  async function encodeSpan(
    { task, sourceRange }: SpanAssignment<SpanTask>,
    workerIndex: number,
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
        engineClient
          .requestOutput('renderSpan', params, writer, { files, signal, onProgress })
          // The source of a cached span is not checked again.
          .finally(() => sourceCheck),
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

  async function drainQueue(workerIndex: number, signal: AbortSignal): Promise<void> {
    for (let next = queue.takeSpan(workerIndex); next; next = queue.takeSpan(workerIndex)) {
      await encodeSpan(next, workerIndex, signal);
    }
  }

  await runTasks(context.signal, [
    (signal) => (sourceCheck = checkSources(fileStorage, tasks, files, signal)),
    ...Array.from(
      { length: REQUESTS_PER_WORKER * workerCount },
      (_, index) => (signal: AbortSignal) => drainQueue(index % workerCount, signal),
    ),
  ]);
}
