import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as viewportModule from '@/features/timeline/use-viewport';
import { getSessionStore } from '@/store/edit-sessions';
import { advanceTime, changeAppState } from '@dev/jest/render-app';
import {
  fireAndSettle,
  performAction,
  performGesture,
  performTap,
  pressControl,
  renderEditor,
  TIMELINE_WIDTH,
} from '@dev/jest/render-editor';

import { OVERLAY_LANE, SEGMENT_LANE } from './timeline-metrics';

/** An 8 s video opens at 40 pt per second. Positions here are in pt from the playhead. */
const TWO_SEGMENTS = [
  { id: 'first', sourceDurationMs: 6000, trimStartMs: 2000 },
  { id: 'second', sourceDurationMs: 4000 },
];
const STICKER = { id: 'sticker', kind: 'sticker', assetId: 'star', endMs: 2000 };

function getPoint(x, lane = SEGMENT_LANE) {
  return { x: TIMELINE_WIDTH / 2 + x, y: lane.top + lane.height / 2 };
}

async function firePan(handlerName, ...parameters) {
  act(() => getByGestureTestId('timeline-pan').handlers[handlerName](...parameters));
  await advanceTime(50);
}

/** Returns a function that releases the finger, and waits until the timeline is still. */
async function startDrag(startX, endX, lane) {
  await firePan('onBegin', getPoint(startX, lane));
  await firePan('onStart', {});
  await firePan('onUpdate', getPoint(endX, lane));
  return async (velocityX = 0) => {
    await firePan('onFinalize', { velocityX }, true);
    await advanceTime(300);
  };
}

async function performDrag(...parameters) {
  await (
    await startDrag(...parameters)
  )();
}

async function tapTimeline(x, lane) {
  await performTap('timeline-tap', getPoint(x, lane));
  await advanceTime(300);
}

it('selects one of 120 clips by tap and step, and draws only those near the screen', async () => {
  const segments = Array.from({ length: 120 }, () => ({ sourceDurationMs: 500 }));
  const { getLastRequest, readProject } = await renderEditor({ segments });
  await tapTimeline(120);
  expect(screen.getByTestId('selected-clip')).toHaveTextContent('Clip 3 of 120 · 0.5s');
  await fireAndSettle(screen.getByLabelText('Next clip'), 'press');
  await pressControl('clip-blur-switch');
  await pressControl('clip-vignette-switch');
  expect(getLastRequest('seekPreview')).toEqual({ timeMs: 1500 });
  expect(
    (await readProject()).segments.filter(({ blur, vignette }) => blur || vignette),
  ).toMatchObject([{ order: 3, blur: true, vignette: true }]);

  for (let count = 0; count < 6; count++) {
    await performAction('timeline', 'zoomOut');
    const tiles = screen.getAllByTestId('filmstrip-tile', { includeHiddenElements: true });
    expect(tiles.length).toBeLessThan(25);
  }
});

it('previews footage that a trim brings back, and stores one step on release', async () => {
  const { store, getLastRequest, readProject } = await renderEditor({ segments: TWO_SEGMENTS });
  await tapTimeline(20);
  const initialRecords = store.getState();
  const releaseFinger = await startDrag(-10, -50);
  expect(getLastRequest('loadPreview').video.segments[0]).toMatchObject({ sourceStartMs: 0 });
  expect(getLastRequest('seekPreview')).toEqual({ timeMs: 1000 });
  expect(screen.getByTestId('selected-clip')).toHaveTextContent('Clip 1 of 2 · 5.0s');
  expect(store.getState()).toBe(initialRecords);

  await releaseFinger();
  expect((await readProject()).segments[0]).toMatchObject({ trimStartMs: 1000, trimEndMs: 6000 });
  expect(getLastRequest('seekPreview')).toEqual({ timeMs: 0 });
  await pressControl('edit-undo-button');
  expect(screen.getByTestId('edit-undo-button')).toBeDisabled();
});

it('cancels a trim when a second finger makes it a pinch', async () => {
  const { getLastRequest } = await renderEditor({ segments: TWO_SEGMENTS });
  await tapTimeline(20);
  const releaseFinger = await startDrag(-10, 30);
  await firePan('onTouchesDown', { numberOfTouches: 2 });
  await releaseFinger();
  expect(screen.getByTestId('edit-undo-button')).toBeDisabled();
  expect(getLastRequest('loadPreview').video.durationMs).toBe(8000);
});

it.each(['Deselect', 'Next clip', 'Back'])(
  'cancels a trim when %s is pressed during it',
  async (label) => {
    const { store, readProject } = await renderEditor({ segments: TWO_SEGMENTS });
    await tapTimeline(20);
    const releaseFinger = await startDrag(-10, 30);

    await fireAndSettle(screen.getByLabelText(label), 'press');
    if (label !== 'Back') await releaseFinger();

    const { id, totalDurationMs } = await readProject();
    expect(totalDurationMs).toBe(8000);
    expect(getSessionStore(store).getState()[id].previewEdit).toBeNull();
  },
);

it('restores the range of an overlay that is deselected during a drag of its handle', async () => {
  const { readProject } = await renderEditor({ segments: TWO_SEGMENTS, overlays: [STICKER] });
  await tapTimeline(40, OVERLAY_LANE);
  const releaseFinger = await startDrag(-10, 30, OVERLAY_LANE);
  await pressControl('deselect-button');
  await releaseFinger();

  await performAction('timeline', 'decrement');
  await performGesture('overlay-pan', [{ x: 135, y: 240 }]);

  expect(screen.getByTestId('range-display')).toHaveTextContent('Shown 0.0s – 2.0s');
  expect((await readProject()).overlays).toMatchObject([{ startMs: 0, endMs: 2000 }]);
});

it('cancels a reorder when Undo removes the lifted clip', async () => {
  const { readProject } = await renderEditor({ segments: [{ sourceDurationMs: 8000 }] });
  await tapTimeline(20);
  await pressControl('duplicate-clip-button');
  await advanceTime(300);
  await firePan('onBegin', getPoint(60));
  act(() => getByGestureTestId('timeline-long-press').handlers.onStart(getPoint(60)));
  await firePan('onUpdate', getPoint(0));
  const queryRow = () => screen.queryByTestId('reorder-row', { includeHiddenElements: true });
  expect(queryRow()).not.toBeNull();

  await pressControl('edit-undo-button');
  await firePan('onFinalize', {}, true);

  expect(queryRow()).toBeNull();
  expect((await readProject()).segments).toHaveLength(1);
});

it('moves the selection in a fling, and does not render the screen for that or a pinch', async () => {
  const useViewport = jest.spyOn(viewportModule, 'useViewport');
  await renderEditor({ segments: TWO_SEGMENTS });
  await tapTimeline(20);
  const viewport = useViewport.mock.results.at(-1).value;
  useViewport.mockClear();
  await (
    await startDrag(60, 20)
  )(-2500);
  await advanceTime(1000);
  // The drag alone ends at 1 s.
  expect(screen.getByTestId('time-display')).toHaveTextContent(/^0:0[5-7]/);
  expect(screen.getByTestId('selected-clip')).toHaveTextContent('Clip 2 of 2 · 4.0s');

  await performGesture('timeline-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 5 }]);
  expect(viewport.pointsPerMs.get()).toBeCloseTo(0.2);
  expect(useViewport).not.toHaveBeenCalled();
});

it('scrolls inside an overlay, and snaps its handles to the playhead and to a cut', async () => {
  const segments = [{ sourceDurationMs: 3250 }, { sourceDurationMs: 4750 }];
  const { readProject } = await renderEditor({ segments, overlays: [STICKER] });
  await tapTimeline(40, OVERLAY_LANE);
  await performDrag(15, -14.3, OVERLAY_LANE);
  expect(screen.getByTestId('edit-undo-button')).toBeDisabled();

  await performDrag(-40, -14, OVERLAY_LANE);
  await performDrag(60, 114, OVERLAY_LANE);
  expect((await readProject()).overlays).toMatchObject([{ startMs: 733, endMs: 3250 }]);
});

it('scrolls while a handle is held at the edge of the screen', async () => {
  const { readProject } = await renderEditor({ segments: TWO_SEGMENTS, overlays: [STICKER] });
  await tapTimeline(40, OVERLAY_LANE);
  const releaseFinger = await startDrag(85, 179, OVERLAY_LANE);
  await advanceTime(1000);
  await releaseFinger();
  expect((await readProject()).overlays).toMatchObject([{ startMs: 0, endMs: 8000 }]);
});

it('reaches a frame, trims, cuts and reorders with accessibility actions', async () => {
  const { readProject } = await renderEditor({ segments: TWO_SEGMENTS });
  for (const action of ['selectClip', 'increment', 'nextFrame', 'startHere', 'increment']) {
    await performAction('timeline', action);
  }
  await pressControl('cut-button');
  await performAction('clip-end-handle', 'previousFrame');
  await performAction('timeline', 'moveLater');
  expect((await readProject()).segments).toMatchObject([
    { id: 'first', trimStartMs: 3033, trimEndMs: 4033 },
    { id: 'second' },
    { trimStartMs: 4033, trimEndMs: 5966 },
  ]);
});

it('extracts no frame twice through zooming, and deletes the frames on leaving', async () => {
  const { services } = await renderEditor({ segments: [{ sourceDurationMs: 8000 }] });
  await advanceTime(500);
  const extractFrames = jest.spyOn(services.thumbnailExtractor, 'extractFrames');
  const deleteFromCache = jest.spyOn(services.fileStorage, 'deleteFromCache');
  for (const action of ['zoomIn', 'zoomOut', 'zoomOut']) {
    await performAction('timeline', action);
    await advanceTime(500);
  }
  const timesMs = extractFrames.mock.calls.flatMap((call) => call[1]);
  expect(timesMs.slice(0, 4)).toEqual([1000, 1500, 2500, 3500]);
  expect(timesMs).toHaveLength(6);

  await pressControl('back-button');
  await advanceTime(1000);
  expect(deleteFromCache).toHaveBeenCalledTimes(8 + timesMs.length);
});

it('retries a failed filmstrip three times, and again after a return to the app', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await renderEditor({ segments: [{ sourceDurationMs: 8000 }] });
  await advanceTime(500);
  const extractFrames = jest.spyOn(services.thumbnailExtractor, 'extractFrames');
  const countAttempts = () =>
    extractFrames.mock.calls.filter((call) => call[1].includes(1500)).length;
  const listFrameUris = () =>
    screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
  extractFrames.mockRejectedValue(new Error('No decoder is available'));
  await performAction('timeline', 'zoomIn');
  await advanceTime(500);
  await advanceTime(30_000);
  expect(countAttempts()).toBe(4);

  const frameCount = new Set(listFrameUris()).size;
  extractFrames.mockRestore();
  await changeAppState('background');
  await changeAppState('active');
  await advanceTime(500);
  expect(new Set(listFrameUris()).size).toBeGreaterThan(frameCount);
});
