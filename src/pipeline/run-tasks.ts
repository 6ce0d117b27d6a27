import { throwIfAborted } from './render-error';

/** Runs tasks concurrently. The first failure aborts the others, and is thrown once all settle. */
export async function runTasks<Results extends unknown[]>(
  signal: AbortSignal,
  tasks: { [Index in keyof Results]: (signal: AbortSignal) => Promise<Results[Index]> },
): Promise<Results> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortTasks = (): void => controller.abort();
  signal.addEventListener('abort', abortTasks);
  const results = tasks.map((runTask) => runTask(controller.signal));
  try {
    return (await Promise.all(results)) as Results;
  } finally {
    signal.removeEventListener('abort', abortTasks);
    abortTasks();
    await Promise.allSettled(results);
  }
}
