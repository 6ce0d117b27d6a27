import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderCamera, setTimer } from '@dev/jest/camera-screen';
import { advanceTime } from '@dev/jest/render-app';

/** Calls one of the handlers that React Native's Pressability puts on the host view. */
async function sendEvent(handlerName, waitMs, timestamp = performance.now()) {
  const target = { measure: () => undefined };
  const event = {
    nativeEvent: { timestamp },
    target,
    currentTarget: target,
    persist: () => undefined,
  };
  act(() => void screen.getByTestId('capture-button').props[handlerName](event));
  await advanceTime(waitMs);
}

async function touchButton(pressMs, waitMs) {
  await sendEvent('onResponderGrant', pressMs);
  await sendEvent('onResponderRelease', waitMs);
}

async function readDurations({ readProject }) {
  return (await readProject()).segments.map(({ effectiveMs }) => effectiveMs);
}

// Pressability calls onPress before onPressOut for a press under 130 ms, and after it otherwise.
it.each([20, 280, 450])('toggles with a tap of %i ms', async (pressMs) => {
  const app = await renderCamera();
  await touchButton(pressMs, 2000 - pressMs);
  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeEnabled();
  await touchButton(pressMs, 1000);

  expect(await readDurations(app)).toEqual([2000]);
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('records while it is held, also when the next hold follows at once', async () => {
  const app = await renderCamera();
  app.services.camera.faults = { settleDelayMs: 200 };
  await touchButton(1500, 0);
  await touchButton(1200, 1000);
  expect(await readDurations(app)).toEqual([1500, 1000]);
});

it('treats a tap as a tap when its release is handled late', async () => {
  const app = await renderCamera();
  const releaseMs = performance.now() + 80;
  await sendEvent('onResponderGrant', 600);
  await sendEvent('onResponderRelease', 1000, releaseMs);
  await touchButton(50, 100);
  expect(await readDurations(app)).toEqual([1600]);
});

it('toggles with a screen reader’s click, also after a hold that the system cancelled', async () => {
  const app = await renderCamera();
  await sendEvent('onResponderGrant', 1000);
  await sendEvent('onResponderTerminate', 1000);
  await sendEvent('onClick', 2000);
  await sendEvent('onClick', 100);
  expect(await readDurations(app)).toEqual([1000, 2000]);
});

it('works again after the limit disabled it during a hold', async () => {
  const app = await renderCamera({ segments: [{ sourceDurationMs: 29_000, speed: 'slow' }] });
  await sendEvent('onResponderGrant', 4000);
  expect(screen.getByTestId('capture-button')).toBeDisabled();
  await sendEvent('onResponderRelease', 1000);
  expect(await readDurations(app)).toEqual([58_000, 2000]);

  fireEvent.press(screen.getByTestId('undo-button'));
  await sendEvent('onClick', 1000);
  await touchButton(50, 1000);
  expect(await readDurations(app)).toEqual([58_000, 1000]);
});

it('keeps a countdown running when the press that started it is long', async () => {
  const app = await renderCamera();
  await setTimer('countdown-3');
  await touchButton(1000, 4000);
  await touchButton(50, 1000);
  expect(await readDurations(app)).toEqual([2000]);
});
