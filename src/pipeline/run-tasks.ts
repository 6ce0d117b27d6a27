import { createCancellationError, throwIfAborted } from './render-error';

/** Settles like `promise`, or rejects as cancelled once `signal` is aborted. */
export async function waitUnlessAborted<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  throwIfAborted(signal);
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createCancellationError());
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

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
