import { DemandCache } from './demand-cache';

afterEach(() => jest.useRealTimers());

it('loads and publishes what is on screen before anything else', async () => {
  jest.useFakeTimers();
  const cache = new DemandCache({
    maxEntryCount: 10,
    getKey: ({ key }) => key,
    loadBatch: (missing) => missing.map((request) => [request, Promise.resolve(request.key)]),
  });
  const publishedKeys = [];
  cache.store.subscribe((entries) => publishedKeys.push([...entries.keys()]));

  cache.setDemand('segments', [
    { key: 'a' },
    { key: 'a', isOffScreen: true },
    { key: 'b', isOffScreen: true },
  ]);
  cache.setDemand('music', [{ key: 'c' }]);
  await jest.runAllTimersAsync();

  expect(publishedKeys).toEqual([
    ['a', 'c'],
    ['a', 'c', 'b'],
  ]);
});

it('loads a failed request again, and leaves no timer when its consumer is gone', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  const loadValue = jest.fn().mockRejectedValue(new Error('No decoder is available'));
  const cache = new DemandCache({
    maxEntryCount: 10,
    getKey: ({ key }) => key,
    loadBatch: ([request]) => [[request, loadValue()]],
  });
  cache.setDemand('segments', [{ key: 'a' }, { key: 'b' }]);
  await jest.advanceTimersByTimeAsync(500);
  loadValue.mockResolvedValueOnce('frame');
  await jest.advanceTimersByTimeAsync(1000);
  expect([...cache.store.getState().values()]).toEqual([{ request: { key: 'a' }, value: 'frame' }]);

  cache.removeConsumer('segments');
  expect(jest.getTimerCount()).toBe(0);
});
