import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createOverlay } from '@/domain/record-factories';
import * as probeModule from '@/render/probe';
import { dispatchCommand } from '@/store/edit-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton, recordSegment, renderCamera, reviewSegment } from '@dev/jest/camera-screen';
import { pressByRole } from '@dev/jest/press';
import { renderApp } from '@dev/jest/render-app';
import { readStoredRows, seedProject } from '@dev/jest/seed-records';

async function readIds({ readProject }) {
  return (await readProject()).segments.map(({ id }) => id);
}

it('retakes a segment of a full project with its preset, and Undo restores the old take', async () => {
  const app = await renderCamera({
    segments: [
      { id: 'a', sourceDurationMs: 15_000, trimEndMs: 14_000, speed: 0.25 },
      { id: 'b', sourceDurationMs: 3000, speed: 1.5, camera: 'front' },
      { id: 'c' },
    ],
  });
  const extractFrames = jest.spyOn(app.services.thumbnailExtractor, 'extractFrames');
  await reviewSegment(1);
  await pressButton('retake-button');
  await pressButton('align-button');
  expect(extractFrames.mock.lastCall[1]).toEqual([13_983]);
  expect(screen.getByRole('radio', { name: 'Fast, 1.5×' })).toBeChecked();
  await recordSegment(400);
  expect(await readIds(app)).toEqual(['a', 'b', 'c']);

  await pressButton('capture-button', 4500);
  const retaken = await app.readProject();
  expect(retaken).toMatchObject({ totalDurationMs: 60_000, recordingSpeed: 'medium' });
  expect(retaken.segments[1]).toMatchObject({
    speed: 1.5,
    camera: 'front',
    sourceDurationMs: 4000,
  });
  expect(screen.getByRole('button', { name: 'Timer: off' })).toBeOnTheScreen();
  expect(app.services.camera.previewProps.facing).toBe('back');

  await pressButton('undo-button');
  expect(await readIds(app)).toEqual(['a', 'b', 'c']);
  await pressButton('redo-button');
  expect(await readIds(app)).toEqual(['a', retaken.segments[1].id, 'c']);
});

it.each([
  ['capture-button', 3000],
  ['cancel-retake-button', 2000],
])(
  'returns to the Editor after %s in a retake that it opened',
  async (testId, sourceDurationMs) => {
    const services = createFakeServices();
    const projectId = await seedProject(services, { segments: [{ id: 'a' }] });
    const { view } = await renderApp(services, `/camera?projectId=${projectId}&retakeSegmentId=a`);
    await pressButton(testId, 3500);
    expect(view.getPathnameWithParams()).toBe(`/editor?projectId=${projectId}`);
    expect((await readStoredRows(services)).segments).toMatchObject([
      { sourceDurationMs, effectiveMs: 2000 },
    ]);
  },
);

it('undoes a recording, a deletion and a move in turn, and keeps the filter', async () => {
  const app = await renderCamera({ segments: [{ id: 'a' }, { id: 'b' }, { id: 'c' }] });
  fireEvent(screen.getAllByTestId('clip-thumbnail')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'moveLater' },
  });
  await reviewSegment(2);
  await pressButton('delete-button');
  await recordSegment(1000);
  await pressButton('filters-button');
  await pressByRole('radio', 'Warm');
  const finalIds = await readIds(app);

  for (const expectedIds of ['ba', 'bac', 'abc', 'ab']) {
    await pressButton('undo-button');
    expect(await readIds(app)).toEqual([...expectedIds]);
  }
  expect((await app.readProject()).colorFilterId).toBe('warm');
  for (let index = 0; index < 4; index++) await pressButton('redo-button');
  expect(await readIds(app)).toEqual(finalIds);
  expect(screen.getByTestId('redo-button')).toBeDisabled();
});

// The Camera stays open below an Editor that was reached through Import.
it.each(['undo-button', 'redo-button'])(
  'keeps a text that the Editor added since the last step, on %s',
  async (testId) => {
    const { store, readProject } = await renderCamera({ id: 'project', segments: [{}, {}, {}] });
    await reviewSegment(2);
    await pressButton('delete-button');
    if (testId === 'redo-button') {
      await pressButton('undo-button');
      await pressButton('undo-button');
    }
    const overlay = createOverlay({ id: 'text', kind: 'text', text: 'Hello', endMs: 1000 });
    await act(() => dispatchCommand(store, 'project', { type: 'addOverlay', overlay }).isSaved);

    expect(screen.getByTestId(testId)).toBeEnabled();
    await pressButton(testId);
    expect((await readProject()).overlays).toMatchObject([overlay]);
  },
);

it('scrubs, swipes, plays all segments in order, and opens Trim', async () => {
  const { view } = await renderCamera({
    segments: [{}, { id: 'b', speed: 'slow', trimStartMs: 400 }],
  });
  const getPlayer = () => videoPlayers.findLast(({ playing }) => playing);
  const emitTime = (currentTime) =>
    act(async () => getPlayer().emit('timeUpdate', { currentTime }));
  await reviewSegment(0);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-gesture'), [{ translationX: -80 }]),
  );
  await emitTime(1);
  expect(screen.getByTestId('review-time')).toHaveTextContent('1.2s / 3.2s');
  fireEvent(screen.getByLabelText('Position in clip'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getPlayer().currentTime).toBe(1.25);

  await pressButton('play-all-button');
  expect(getPlayer()).toMatchObject({ playbackRate: 1, currentTime: 0 });
  await emitTime(2);
  expect(getPlayer()).toMatchObject({ playbackRate: 0.5, currentTime: 0.4 });

  await pressButton('trim-button');
  expect(view.getPathnameWithParams()).toMatch(/^\/import\?.*segmentId=b/);
});

it('plays each segment at its volume in the export', async () => {
  await renderCamera({ voiceVolume: 50, segments: [{ volume: 40 }, { volume: 0 }] });
  const getPlayer = () => videoPlayers.findLast(({ playing }) => playing);
  await reviewSegment(0);
  await pressButton('play-all-button');
  expect(getPlayer().volume).toBeCloseTo(0.2);
  await act(async () => getPlayer().emit('timeUpdate', { currentTime: 2 }));
  expect(getPlayer().volume).toBe(0);
});

it('counts the trim from the origin of a file whose timestamps start after 0', async () => {
  await renderCamera({ segments: [{ trimStartMs: 400 }] });
  const probeVideo = jest
    .spyOn(probeModule, 'probeVideo')
    .mockResolvedValue({ width: 720, height: 1280, originMs: 5000 });
  await reviewSegment(0);
  probeVideo.mockRestore();
  expect(videoPlayers.at(-1).currentTime).toBe(5.4);
  await act(async () => videoPlayers.at(-1).emit('timeUpdate', { currentTime: 6 }));
  expect(screen.getByTestId('review-time')).toHaveTextContent('0.6s / 1.6s');
});

it('explains a segment whose file is missing', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services, readProject } = await renderCamera({});
  services.fileStorage.files.delete((await readProject()).segments[0].fileUri);
  await reviewSegment(0);
  expect(screen.getByText('This clip’s file is missing')).toBeOnTheScreen();
  expect(screen.getByTestId('retake-button')).toBeEnabled();
});
