import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createOverlay } from '@/domain/record-factories';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { getRows, readStoredRows, seedProject } from '@dev/jest/seed-records';

/** The filmstrip is 300 points wide, so a point is 10 ms of a 3 s source. */
const BAR_WIDTH = 348;
const START_HANDLE_X = 12;
const END_HANDLE_X = BAR_WIDTH - 12;

let services;

async function openSegments(segments, overlays = []) {
  services = createFakeServices();
  jest.spyOn(services.thumbnailExtractor, 'extractFrames');
  await seedProject(services, {
    id: 'project',
    overlays,
    segments: segments.map((fields, index) => ({
      id: `clip-${index}`,
      sourceDurationMs: 3000,
      thumbnailUri: 'thumbnails/a.jpg',
      ...fields,
    })),
  });
  const app = await renderApp(services, '/import?projectId=project');
  const nativeEvent = { layout: { width: BAR_WIDTH } };
  fireEvent(screen.getAllByTestId('trim-bar')[0], 'layout', { nativeEvent });
  await advanceTime();
  return app;
}

async function sendGestureEvent(callbackName, ...args) {
  act(() => getByGestureTestId('trim-gesture-clip-0').handlers[callbackName](...args));
  await advanceTime(100);
}

async function startDrag(x, distance) {
  await sendGestureEvent('onBegin', { x });
  await sendGestureEvent('onStart', { x });
  await sendGestureEvent('onUpdate', { x: x + distance });
}

async function dragAndRelease(x, distance) {
  await startDrag(x, distance);
  await sendGestureEvent('onEnd', {}, true);
}

async function readStoredTrim() {
  const [{ trimStartMs, trimEndMs }] = (await readStoredRows(services)).segments;
  return [trimStartMs, trimEndMs];
}

it('aligns a released handle to a frame, and plays the new range at the clip’s speed', async () => {
  await openSegments([{ speed: 'fast' }]);
  await dragAndRelease(START_HANDLE_X, 74);
  expect(await readStoredTrim()).toEqual([733, 3000]);
  expect(screen.getByTestId('running-total')).toHaveTextContent(/^0:01.1 /);
  expect(videoPlayers.at(-1)).toMatchObject({ playing: true, currentTime: 0.733, rate: 2 });
});

it('clamps overlays only when the handle is released', async () => {
  const fields = { kind: 'text', endMs: 3000 };
  const overlays = [0, 1500, 2500].map((startMs) =>
    createOverlay({ id: `overlay-${startMs}`, startMs, ...fields }),
  );
  const { store } = await openSegments([{}], overlays);
  await startDrag(END_HANDLE_X, -200);
  expect(screen.getByTestId('running-total')).toHaveTextContent(/^0:01.0 /);
  expect(videoPlayers.at(-1)).toMatchObject({ playing: false, currentTime: 0.999 });
  expect(getRows(store).overlays).toMatchObject(overlays);

  await sendGestureEvent('onUpdate', { x: END_HANDLE_X - 100 });
  await sendGestureEvent('onEnd', {}, true);
  expect(getRows(store).overlays).toMatchObject([{ endMs: 2000 }, { startMs: 1500, endMs: 2000 }]);
  expect(screen.getByTestId('notice')).toHaveTextContent(/removed/);
});

it('discards a drag that the system cancels', async () => {
  await openSegments([{}]);
  await startDrag(END_HANDLE_X, -200);
  await sendGestureEvent('onEnd', {}, false);
  expect(await readStoredTrim()).toEqual([0, 3000]);
  expect(screen.getByTestId('running-total')).toHaveTextContent(/^0:03.0 /);
});

it('moves a clamped range, and clamps whichever handle passes the limit', async () => {
  const clamped = { trimEndMs: 1000, unclampedTrimEndMs: 3000 };
  await openSegments([clamped, { sourceDurationMs: 29_500, speed: 'slow' }]);
  await dragAndRelease(74, 150);
  expect(await readStoredTrim()).toEqual([1500, 2500]);
  expect(screen.queryByTestId('notice')).toBeNull();

  await dragAndRelease(START_HANDLE_X + 150, 20);
  await dragAndRelease(END_HANDLE_X - 50, 50);
  expect(await readStoredTrim()).toEqual([1700, 2700]);
  expect(screen.getByTestId('notice')).toHaveTextContent(/trimmed to 1.0s to fit/);

  await dragAndRelease(END_HANDLE_X - 30, -30);
  await dragAndRelease(START_HANDLE_X + 170, -170);
  expect(await readStoredTrim()).toEqual([1400, 2400]);
});

it('steps one frame per tap, however fast the taps come', async () => {
  await openSegments([{}]);
  const button = screen.getByRole('button', { name: 'Start one frame later' });
  fireEvent.press(button);
  fireEvent.press(button);
  await pressButton('End one frame earlier');
  expect(await readStoredTrim()).toEqual([66, 2966]);
  expect(videoPlayers.at(-1)).toMatchObject({ playing: false, currentTime: 2.965 });
});

it('stores a held step button’s movement on release', async () => {
  await openSegments([{ speed: 'slow' }]);
  const button = screen.getByRole('button', { name: 'End one frame earlier' });
  fireEvent(button, 'longPress');
  for (let index = 0; index < 20; index++) await advanceTime(100);
  expect(await readStoredTrim()).toEqual([0, 3000]);
  fireEvent(button, 'pressOut');
  await advanceTime();
  expect(await readStoredTrim()).toEqual([0, 266]);
});

it('trims through accessibility actions', async () => {
  await openSegments([{ sourceDurationMs: 10_000 }]);
  const handle = screen.getByRole('adjustable', { name: 'Start of clip 1' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime();
  expect(await readStoredTrim()).toEqual([500, 10_000]);
  expect(handle).toHaveAccessibilityValue({ text: '0:00.50' });
});

it('starts at the clip that the route names, and says when its file is missing', async () => {
  services = createFakeServices();
  const missing = { id: 'missing', fileUri: 'imports/missing.mp4' };
  const projectId = await seedProject(services, { segments: [{}, missing] });
  await renderApp(services, `/import?projectId=${projectId}&segmentId=missing`);
  expect(screen.getByRole('radio', { name: /^Clip 2/ })).toBeChecked();
  expect(screen.getByText('This clip is no longer on this device.')).toBeOnTheScreen();
});

it('reorders clips', async () => {
  await openSegments([{}, {}, {}]);
  await pressButton('Move clip 1 later');
  await pressButton('Move clip 3 earlier');
  const { segments } = await readStoredRows(services);
  expect(segments.map(({ id }) => id)).toEqual(['clip-1', 'clip-2', 'clip-0']);
  expect(screen.getByRole('button', { name: 'Move clip 1 earlier' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Move clip 3 later' })).toBeDisabled();
});

it('removes a clip without a question, and offers the picker or Home after the last', async () => {
  const { view } = await openSegments([{}]);
  await pressButton('Remove clip 1');
  await pressButton('Undo');
  expect(await readStoredTrim()).toEqual([0, 3000]);
  expect(await services.fileStorage.listFiles('recordings')).toHaveLength(1);

  await pressButton('Redo');
  expect(services.fileStorage.cachedFiles.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Choose Videos' })).toBeOnTheScreen();
  await pressButton('Back', 100);
  expect(view.getPathname()).toBe('/');
});

it('loads filmstrips only for the first of 120 clips', async () => {
  await openSegments(Array(120).fill({ sourceDurationMs: 500 }));
  expect(screen.getByTestId('running-total')).toHaveTextContent('1:00.0 of 1:00 · 120 clips');
  expect(services.thumbnailExtractor.extractFrames).toHaveBeenCalledTimes(4);
});
