import '@dev/jest/native-scroll-view';
import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createOverlay } from '@/domain/record-factories';
import { exportProject } from '@/features/export/export-project';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { getRows, readStoredRows, seedProject } from '@dev/jest/seed-records';

/** The filmstrip is 300 points wide, so a point is 10 ms of a 3 s source. */
const BAR_WIDTH = 340;
const START_HANDLE_X = 10;
const END_HANDLE_X = BAR_WIDTH - START_HANDLE_X;
/** A zoomed range is 225 points wide. */
const ZOOMED_START_HANDLE_X = 47;
const ZOOMED_END_HANDLE_X = BAR_WIDTH - ZOOMED_START_HANDLE_X;

let services;

async function openSegments(segments, overlays = []) {
  services = createFakeServices();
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
  fireEvent(screen.getByTestId('trim-controls'), 'layout', { nativeEvent });
  await advanceTime();
  return app;
}

async function sendGestureEvent(callbackName, ...args) {
  act(() => getByGestureTestId('trim-bar-pan').handlers[callbackName](...args));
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
  await advanceTime(300);
}

async function performAction(role, name, actionName) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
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

it('moves a zoomed range, and clamps whichever handle passes the limit', async () => {
  await openSegments([{ trimEndMs: 900 }, { sourceDurationMs: 14_775, speed: 0.25 }]);
  await dragAndRelease(50, 250);
  expect(await readStoredTrim()).toEqual([1000, 1900]);
  expect(screen.queryByTestId('notice')).toBeNull();

  await dragAndRelease(ZOOMED_END_HANDLE_X, 25);
  await dragAndRelease(ZOOMED_START_HANDLE_X, -25);
  expect(await readStoredTrim()).toEqual([1000, 1900]);
  expect(screen.getByTestId('notice')).toHaveTextContent(/trimmed to 0.9s to fit/);

  await dragAndRelease(ZOOMED_START_HANDLE_X, 250);
  expect(await readStoredTrim()).toEqual([2000, 2900]);
});

it('scrolls the source while a handle is held at the end of the bar', async () => {
  await openSegments([{ trimStartMs: 500, trimEndMs: 1000 }]);
  await startDrag(ZOOMED_END_HANDLE_X, 70);
  await advanceTime(2000);
  await sendGestureEvent('onEnd', {}, true);
  expect(await readStoredTrim()).toEqual([500, 3000]);
});

it('keeps a typed time at the limit by moving the other edge', async () => {
  await openSegments([{ trimEndMs: 1000 }, { sourceDurationMs: 14_750, speed: 0.25 }]);
  await pressButton('End 0:01.00, type a time');
  fireEvent.changeText(screen.getByTestId('trim-time-input'), '0:04');
  await pressButton('Set');
  expect(screen.getByText('This video ends at 0:03.00.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('trim-time-input'), '2,54');
  await pressButton('Set');
  expect(await readStoredTrim()).toEqual([1533, 2533]);
});

it('joins a pending segment on opening, and lets none reach the export', async () => {
  const pending = { isPending: true, fileName: 'a.mp4' };
  const { store } = await openSegments([
    { sourceDurationMs: 14_500, speed: 0.25 },
    pending,
    { ...pending, trimEndMs: 1000 },
  ]);
  expect(screen.getByTestId('running-total')).toHaveTextContent(/2 clips · 1 waiting$/);
  await act(async () => {
    void exportProject(services, store, 'project', jest.fn(), new AbortController().signal);
  });
  expect(await readStoredRows(services)).toMatchObject({
    projects: [{ status: 'rendering' }],
    segments: [{ id: 'clip-0' }, { id: 'clip-2' }],
  });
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
  await advanceTime(2000);
  expect(await readStoredTrim()).toEqual([0, 3000]);
  fireEvent(button, 'pressOut');
  await advanceTime();
  expect(await readStoredTrim()).toEqual([0, 266]);
});

it('has an accessibility action for each gesture', async () => {
  await openSegments([{ sourceDurationMs: 10_000 }, {}, {}]);
  await performAction('adjustable', 'Start of clip 1', 'increment');
  await performAction('adjustable', 'End of clip 1', 'jumpBack');
  await performAction('adjustable', 'Chosen part of clip 1', 'nextFrame');
  expect(await readStoredTrim()).toEqual([1033, 9533]);
  await performAction('adjustable', 'Playhead', 'increment');
  expect(videoPlayers.at(-1).currentTime).toBeCloseTo(2.034, 3);

  await performAction('radio', /^clip 1/, 'moveLater');
  await performAction('radio', /^clip 3/, 'moveEarlier');
  const { segments } = await readStoredRows(services);
  expect(segments.map(({ id }) => id)).toEqual(['clip-1', 'clip-2', 'clip-0']);
});

it('starts at the clip that the route names, and says when its file is missing', async () => {
  services = createFakeServices();
  const missing = { id: 'missing', fileUri: 'imports/missing.mp4' };
  const projectId = await seedProject(services, { segments: [{}, missing] });
  await renderApp(services, `/import?projectId=${projectId}&segmentId=missing`);
  expect(screen.getByRole('radio', { name: /^clip 2/ })).toBeChecked();
  expect(screen.getByText('This clip is no longer on this device.')).toBeOnTheScreen();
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
