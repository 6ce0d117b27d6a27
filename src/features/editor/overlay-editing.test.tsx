import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '@dev/jest/render-app';
import {
  fireAndSettle,
  performAction,
  performGesture,
  performTap,
  pressControl,
  renderEditor,
} from '@dev/jest/render-editor';

const CENTER = { x: 135, y: 240 };
const STICKER = { id: 'sticker', kind: 'sticker', assetId: 'star' };
const TEXT = { id: 'text', kind: 'text', text: 'Hello' };
const SNOW = { id: 'snow', kind: 'animated', assetId: 'snow' };
const GIF = { id: 'gif', kind: 'gif', assetId: 'yay' };

function performDrag(testId, start, end) {
  return performGesture(testId, [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
}

function dragPreview({ x, y }, translationX, translationY) {
  const end = { x: x + translationX, y: y + translationY, translationX, translationY };
  return performDrag('overlay-pan', { x, y }, end);
}

async function tapPreview(point) {
  await performGesture('overlay-pan', [
    { state: State.BEGAN, ...point },
    { state: State.FAILED, ...point },
  ]);
  await performTap('overlay-tap', point);
}

function displayBitmap() {
  return fireAndSettle(queryBitmap(), 'display');
}

function queryBitmap() {
  return screen.queryByTestId('overlay-bitmap', { includeHiddenElements: true });
}

function listDrawnIds({ getLastRequest }) {
  return getLastRequest('loadPreview').video.overlays.map(({ id }) => id);
}

it('writes a drag to the store only when it ends, and keeps the overlay on screen', async () => {
  const { store, readProject } = await renderEditor({ overlays: [STICKER] });
  const initialRecords = store.getState();
  const getHandlers = () => getByGestureTestId('overlay-pan').handlers;
  act(() => getHandlers().onBegin(CENTER));
  await advanceTime(50);
  act(() => getHandlers().onUpdate({ translationX: 5000, translationY: -120 }));
  await advanceTime(50);
  expect(store.getState()).toBe(initialRecords);

  act(() => getHandlers().onFinalize({}));
  await advanceTime(50);
  expect((await readProject()).overlays).toMatchObject([{ x: 0.96, y: 0.25 }]);
});

it('keeps a range that Undo restores during a drag', async () => {
  const { readProject } = await renderEditor({ segments: [{}, {}], overlays: [STICKER] });
  const getHandlers = () => getByGestureTestId('overlay-pan').handlers;
  await tapPreview(CENTER);
  await pressControl('this-clip-button');

  act(() => getHandlers().onBegin(CENTER));
  act(() => getHandlers().onUpdate({ translationX: 0, translationY: -120 }));
  await pressControl('edit-undo-button');
  act(() => getHandlers().onFinalize({}));
  await advanceTime(50);

  expect((await readProject()).overlays).toMatchObject([{ y: 0.25, endMs: 4000 }]);
});

it('plays on the first tap after Undo has removed the selected overlay', async () => {
  await renderEditor();
  for (const testId of ['tool-stickers', 'sticker-wow', 'edit-undo-button']) {
    await pressControl(testId);
  }

  await tapPreview(CENTER);

  expect(screen.getByTestId('play-button')).toHaveAccessibleName('Pause');
});

it('keeps the composer open when an earlier Duplicate finishes', async () => {
  let finishMeasuring;
  const measurement = new Promise((resolve) => (finishMeasuring = resolve));
  const { readProject } = await renderEditor(
    { overlays: [TEXT] },
    { measureOverlays: () => measurement },
  );
  for (const testId of [
    'layers-button',
    'layer-tile',
    'duplicate-overlay-button',
    'add-text-button',
  ]) {
    await pressControl(testId);
  }
  await fireAndSettle(screen.getByTestId('text-input'), 'changeText', 'Next step');

  finishMeasuring({ sizes: [{ width: 0.4, height: 0.1 }] });
  await advanceTime(50);

  expect((await readProject()).overlays).toHaveLength(2);
  expect(screen.getByTestId('text-input')).toHaveDisplayValue('Next step');
});

it('scales and rotates with the corner handle', async () => {
  const { readProject } = await renderEditor({ overlays: [STICKER] });
  await tapPreview(CENTER);
  // The handle starts at (62, 62) from the centre and ends at (-124, 124).
  await performDrag('overlay-pan', { x: 197, y: 302 }, { x: 11, y: 364 });
  expect((await readProject()).overlays).toMatchObject([
    { x: 0.5, y: 0.5, scale: expect.closeTo(2), rotation: expect.closeTo(Math.PI / 2) },
  ]);
});

it.each([
  ['small', { scale: 0.25, x: 0.5, y: 0.5 }],
  ['in the bottom right corner', { scale: 1, x: 0.92, y: 0.95 }],
])('moves a selected overlay that is %s', async (_name, { scale, x, y }) => {
  const { readProject } = await renderEditor({ overlays: [{ ...STICKER, scale, x, y }] });
  const point = { x: 270 * x + 10, y: 480 * y + 10 };
  await tapPreview(point);
  await dragPreview(point, -54, -96);
  expect((await readProject()).overlays).toMatchObject([
    { x: expect.closeTo(x - 0.2), y: expect.closeTo(y - 0.2), scale, rotation: 0 },
  ]);
});

it('snaps a drag to a centre line that it comes near', async () => {
  const { readProject } = await renderEditor({ overlays: [{ ...STICKER, x: 0.2 }] });
  await dragPreview({ x: 54, y: 240 }, 77, 12);
  expect((await readProject()).overlays).toMatchObject([{ x: 0.5, y: 0.525 }]);
});

it('applies an animation once, marks it, and keeps it in place under a swipe', async () => {
  const { readProject } = await renderEditor();
  await pressControl('tool-animated');
  await pressControl('animated-snow');
  await dragPreview(CENTER, 100, 100);
  await pressControl('deselect-button');
  await pressControl('tool-animated');
  await fireAndSettle(screen.getByLabelText('Snow, applied'), 'press');

  expect(screen.getByLabelText('Delete Snow')).toBeOnTheScreen();
  expect((await readProject()).overlays).toMatchObject([{ x: 0.5, y: 0.5, scale: 1 }]);
});

it('times, duplicates and reorders the selection with one tap each', async () => {
  const editor = await renderEditor({ segments: [{}, {}], overlays: [STICKER] });
  const readOverlays = async () => (await editor.readProject()).overlays;
  await tapPreview(CENTER);
  await pressControl('this-clip-button');
  await pressControl('duplicate-overlay-button');
  const [, copy] = await readOverlays();
  expect(copy).toMatchObject({ assetId: 'star', y: 0.32, startMs: 0, endMs: 2000 });
  expect(screen.getByTestId('bring-forward-button')).toBeDisabled();

  await displayBitmap();
  await pressControl('whole-video-button');
  await pressControl('send-back-button');
  // A bitmap would be in front of everything.
  expect(listDrawnIds(editor)).toEqual([copy.id, 'sticker']);
  expect(queryBitmap()).toBeNull();
  await pressControl('bring-forward-button');
  expect(await readOverlays()).toMatchObject([{ endMs: 2000 }, { id: copy.id, endMs: 4000 }]);
});

it('moves, scales and rotates with accessibility actions', async () => {
  const { readProject } = await renderEditor({ overlays: [STICKER] });
  await tapPreview(CENTER);
  for (const action of ['increment', 'moveLeft', 'moveDown', 'rotateRight']) {
    await performAction('overlay-handle', action);
  }
  expect((await readProject()).overlays).toMatchObject([
    { x: 0.4, y: 0.6, scale: 1.25, rotation: Math.PI / 12 },
  ]);
});

it('selects a covered overlay outside its range from Layers, and changes nothing', async () => {
  const editor = await renderEditor({ overlays: [{ ...TEXT, startMs: 1500 }, STICKER, SNOW] });
  await pressControl('layers-button');
  await fireAndSettle(screen.getByLabelText('Hello, 1.5s to 2.0s'), 'press');

  expect(screen.getByTestId('range-display')).toHaveTextContent('Shown 1.5s – 2.0s');
  expect(editor.getLastRequest('seekPreview')).toEqual({ timeMs: 1500 });
  expect(listDrawnIds(editor)).toEqual(['text', 'sticker', 'snow']);
  await tapPreview(CENTER);
  expect(screen.getByTestId('edit-undo-button')).toBeDisabled();
});

it('shows an overlay throughout both hand-overs between the engine and the bitmap', async () => {
  const editor = await renderEditor({ overlays: [STICKER] });
  await tapPreview(CENTER);
  expect(listDrawnIds(editor)).toEqual(['sticker']);
  await displayBitmap();
  expect(listDrawnIds(editor)).toEqual([]);

  let finishDraw;
  editor.engine.loadPreview.mockReturnValue(new Promise((resolve) => (finishDraw = resolve)));
  await tapPreview({ x: 5, y: 5 });
  expect(listDrawnIds(editor)).toEqual(['sticker']);
  expect(queryBitmap()).not.toBeNull();
  finishDraw();
  await advanceTime(50);
  expect(queryBitmap()).toBeNull();
});

it('returns a selected GIF to the engine while the preview plays', async () => {
  const editor = await renderEditor({ overlays: [GIF] });
  await pressControl('layers-button');
  await pressControl('layer-tile');
  await displayBitmap();
  expect(listDrawnIds(editor)).toEqual([]);

  await pressControl('play-button');
  expect(listDrawnIds(editor)).toEqual(['gif']);
  expect(queryBitmap()).toBeNull();
  expect(screen.getByTestId('overlay-handle')).toBeOnTheScreen();
});

it('reopens a text on the second tap', async () => {
  await renderEditor({ overlays: [TEXT] });
  await tapPreview(CENTER);
  expect(screen.queryByDisplayValue('Hello')).toBeNull();
  await tapPreview(CENTER);
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
});

it('deletes an overlay without a question, and Undo restores it', async () => {
  const { readProject } = await renderEditor({ overlays: [STICKER, TEXT] });
  await tapPreview(CENTER);
  await pressControl('delete-overlay-button');
  expect((await readProject()).overlays).toMatchObject([STICKER]);
  expect(screen.getByTestId('notice')).toHaveTextContent('Text removed.');
  await pressControl('edit-undo-button');
  expect((await readProject()).overlays).toMatchObject([STICKER, TEXT]);
});
