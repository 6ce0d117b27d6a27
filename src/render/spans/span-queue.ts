import { type SourceRange, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import { splitIntoRuns } from '@/utils/collections';

import type { Span } from './segment-spans';

/** A new decoder costs less than reading through a longer gap between two spans. */
const MAX_GAP_MS = 500;
/** Decoding this many frames from a keyframe on costs as much as decoding and encoding one. */
const MAX_PREROLL_FACTOR = 3;

/** The source frames of a span, by their timestamps on the file's clock. */
export interface SpanSource {
  fileId: string;
  /** Of the keyframe at which a new decoder starts. */
  keyframeMs: number;
  firstFrameMs: number;
  lastFrameMs: number;
}

export interface SpanAssignment<Task> {
  task: Task;
  /** What one decoder reads for `task` and for its neighbours. */
  sourceRange: SourceRange;
}

export function getSpanSource({ segment, frames }: Span): SpanSource {
  const { timeMs, group } = frames[0].source;
  const { source, interpolation } = frames[frames.length - 1];
  return {
    fileId: segment.fileId,
    keyframeMs: group.frames[0].timeMs,
    firstFrameMs: timeMs,
    lastFrameMs: interpolation?.nextSourceTimeMs ?? source.timeMs,
  };
}

function canShareDecoder(previous: SpanSource, next: SpanSource): boolean {
  const gapMs = next.firstFrameMs - previous.lastFrameMs;
  return next.fileId === previous.fileId && gapMs >= 0 && gapMs <= MAX_GAP_MS;
}

function createRun<Task extends SpanSource>(tasks: readonly Task[]): SpanAssignment<Task>[] {
  return tasks.map((task) => ({
    task,
    sourceRange: {
      fileId: task.fileId,
      sourceStartMs: tasks[0].firstFrameMs,
      sourceEndMs: tasks[tasks.length - 1].lastFrameMs + 2 * TIMESTAMP_TOLERANCE_MS,
      speedFactor: 1,
    },
  }));
}

/**
 * Assigns spans to workers. Each takes the next run of spans that share a decoder, so that spans end
 * nearly in the muxer's order. Once no run is left, a worker takes half of another one's.
 */
export class SpanQueue<Task extends SpanSource> {
  private readonly unassignedRuns: SpanAssignment<Task>[][];
  /** The rest of each worker's run, by worker index. */
  private readonly assignedRuns = new Map<number, SpanAssignment<Task>[]>();

  constructor(tasks: readonly Task[]) {
    this.unassignedRuns = splitIntoRuns(tasks, canShareDecoder).map(createRun);
  }

  /** Returns undefined if there is nothing more for this worker. */
  takeSpan(workerIndex: number): SpanAssignment<Task> | undefined {
    if (!this.assignedRuns.get(workerIndex)?.length) {
      this.assignedRuns.set(workerIndex, this.unassignedRuns.shift() ?? this.splitLongestRun());
    }
    return this.assignedRuns.get(workerIndex)?.shift();
  }

  private splitLongestRun(): SpanAssignment<Task>[] {
    const [run] = [...this.assignedRuns.values()].sort(
      (first, second) => second.length - first.length,
    );
    if (!run?.length) return [];
    const startIndex = Math.floor(run.length / 2);
    const { keyframeMs, firstFrameMs } = run[startIndex].task;
    const durationMs = run[run.length - 1].task.lastFrameMs - firstFrameMs;
    if (firstFrameMs - keyframeMs > MAX_PREROLL_FACTOR * durationMs) return [];
    return createRun(run.splice(startIndex).map(({ task }) => task));
  }
}
