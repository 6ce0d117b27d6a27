export type SerialQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
