/** Returns a function that runs `loadValue` once per key, and again only after a failure. */
export function cacheAsync<T, Rest extends unknown[] = []>(
  loadValue: (key: string, ...rest: Rest) => Promise<T>,
): (key: string, ...rest: Rest) => Promise<T> {
  const promises = new Map<string, Promise<T>>();
  return (key, ...rest) => {
    let promise = promises.get(key);
    if (!promise) {
      promise = loadValue(key, ...rest);
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
    }
    return promise;
  };
}
