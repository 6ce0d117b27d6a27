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
