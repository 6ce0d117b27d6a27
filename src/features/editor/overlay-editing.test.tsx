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

function performDrag(testId, start, end) {
  return performGesture(testId, [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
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

it('scales and rotates with the corner handle', async () => {
  const { readProject } = await renderEditor({ overlays: [STICKER] });
  await tapPreview(CENTER);
  // The corner starts at (54, 54) from the centre and ends at (-108, 108).
  await performDrag('overlay-pan', { x: 189, y: 294 }, { x: 27, y: 348 });
  expect((await readProject()).overlays).toMatchObject([
    { x: 0.5, y: 0.5, scale: expect.closeTo(2), rotation: expect.closeTo(Math.PI / 2) },
  ]);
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

it('returns a selected animation to the engine while the preview plays', async () => {
  const editor = await renderEditor({ overlays: [SNOW] });
  await pressControl('layers-button');
  await pressControl('layer-tile');
  await displayBitmap();
  expect(listDrawnIds(editor)).toEqual([]);

  await pressControl('play-button');
  expect(listDrawnIds(editor)).toEqual(['snow']);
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
