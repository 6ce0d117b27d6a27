const nativeHaptics = {
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
};
const activeTags = new Set();
const nativeKeepAwake = {
  activate: jest.fn(async (tag) => activeTags.add(tag)),
  deactivate: jest.fn(async (tag) => activeTags.delete(tag)),
};
Object.assign(globalThis.expo.modules, {
  ExpoHaptics: nativeHaptics,
  ExpoKeepAwake: nativeKeepAwake,
});

const { deviceHaptics, deviceWakeLock } = jest.requireActual('./feedback');

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.clearAllMocks();
});

it.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('plays the %s pattern with %s', (pattern, functionName, expectedArguments) => {
  deviceHaptics.playPattern(pattern);
  expect(nativeHaptics[functionName].mock.calls).toEqual([expectedArguments]);
});

it('only logs a haptics failure', async () => {
  const error = new Error('No vibrator');
  nativeHaptics.impactAsync.mockRejectedValueOnce(error);
  deviceHaptics.playPattern('impact');
  await jest.runAllTimersAsync();
  expect(console.warn).toHaveBeenCalledWith('Haptic feedback failed:', error);
});

it('keeps the screen awake until every lock is released, also before activation ends', async () => {
  const releaseFirst = deviceWakeLock.acquireLock();
  const releaseSecond = deviceWakeLock.acquireLock();
  releaseFirst();
  await jest.runAllTimersAsync();
  expect(activeTags.size).toBe(1);

  releaseSecond();
  await jest.runAllTimersAsync();
  expect(activeTags.size).toBe(0);
});

it('does not release a lock that it failed to acquire', async () => {
  nativeKeepAwake.activate.mockRejectedValueOnce(new Error('No current activity'));
  deviceWakeLock.acquireLock()();
  await jest.runAllTimersAsync();
  expect(nativeKeepAwake.deactivate).not.toHaveBeenCalled();
});
