import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createVideoBytes } from '@dev/fakes/video-bytes';
import { pressButton, recordSegment, renderCamera } from '@dev/jest/camera-screen';
import { advanceTime, changeAppState, renderApp } from '@dev/jest/render-app';

import * as cameraLayout from './camera-layout';

describe('speed', () => {
  it('advances the timer in output time, and shows the real time left', async () => {
    await renderCamera();
    expect(screen.queryByTestId('remaining-time')).toBeNull();
    await pressButton('speed-fast', 100);
    expect(screen.getByTestId('remaining-time')).toHaveTextContent('120.0s left to film');

    await pressButton('speed-slow');
    await pressButton('capture-button');
    await advanceTime(2040);
    expect(screen.getByTestId('capture-timer')).toHaveTextContent('0:04.0');
    expect(screen.getByTestId('remaining-time')).toHaveTextContent('28.0s left to film');
    await pressButton('capture-button', 100);
  });

  it('is remembered with the filter, effects and camera when the project is reopened', async () => {
    const { services, view, readProject } = await renderCamera();
    await pressButton('speed-slow');
    await pressButton('vignette-button');
    await pressButton('filters-button');
    fireEvent.press(screen.getByRole('radio', { name: 'Warm' }));
    await pressButton('switch-camera-button', 1000);
    await recordSegment(1000);
    const { id, segments, updatedAt } = await readProject();
    expect(segments).toMatchObject([{ speed: 'slow', camera: 'front', effectiveMs: 2000 }]);
    await pressButton('speed-fast');
    expect(await readProject()).toMatchObject({ updatedAt });

    view.unmount();
    await renderApp(services, `/camera?projectId=${id}`);
    await pressButton('filters-button');
    expect(screen.getByTestId('speed-fast')).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Warm' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Vignette' })).toBeChecked();
    expect(services.camera.previewProps.facing).toBe('front');
  });

  it('labels the blocks that are wide enough, and counts under 500 ms left as full', async () => {
    await renderCamera({
      segments: [
        { sourceDurationMs: 27_000, speed: 'slow' },
        { sourceDurationMs: 10_000, speed: 'fast' },
        { sourceDurationMs: 600 },
      ],
    });
    const [slowBlock, fastBlock, shortBlock] = screen.getAllByTestId('progress-block');
    expect(slowBlock).toHaveTextContent('0.5×');
    expect(fastBlock).toHaveTextContent('2×');
    expect(shortBlock).toBeEmptyElement();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60_000 });
    expect(screen.getByText('All 60 seconds are used')).toBeOnTheScreen();
    expect(screen.getByTestId('capture-button')).toBeDisabled();
  });
});

describe('countdown', () => {
  it.each([
    [1, 3],
    [2, 10],
  ])('after %i presses, delays the recording by %i s', async (pressCount, seconds) => {
    const { readProject } = await renderCamera();
    for (let index = 0; index < pressCount; index++) await pressButton('countdown-button');
    await pressButton('capture-button');
    for (let remainingSeconds = seconds; remainingSeconds > 0; remainingSeconds--) {
      expect(screen.getByTestId('countdown')).toHaveTextContent(String(remainingSeconds));
      await advanceTime(1000);
    }
    expect(screen.queryByTestId('countdown')).toBeNull();

    await advanceTime(1500);
    await pressButton('capture-button', 100);
    expect((await readProject()).totalDurationMs).toBe(1500);
  });

  it.each([
    ['a tap', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel countdown' }))],
    ['an interruption', () => changeAppState('inactive')],
  ])('is cancelled by %s', async (_, cancelCountdown) => {
    await renderCamera();
    await pressButton('countdown-button');
    await pressButton('capture-button', 1000);
    await cancelCountdown();
    expect(screen.queryByTestId('countdown')).toBeNull();
    await advanceTime(5000);
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

it('lights the torch on the back camera only', async () => {
  const { services } = await renderCamera();
  await pressButton('torch-button');
  expect(services.camera.previewProps.isTorchOn).toBe(true);

  await pressButton('switch-camera-button', 1000);
  expect(services.camera.previewProps).toMatchObject({ facing: 'front', isTorchOn: false });
  expect(screen.getByTestId('torch-button')).toBeDisabled();
});

it('zooms each camera by a pinch or a screen reader action, from 1 to 8', async () => {
  const { services } = await renderCamera();
  const pinchPreview = (scale) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('zoom-gesture'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1 },
        { scale },
        { state: State.END },
      ]),
    );
  await pinchPreview(3);
  expect(services.camera.previewProps.zoomFactor).toBe(3);
  await pinchPreview(5);
  expect(services.camera.previewProps.zoomFactor).toBe(8);

  await pressButton('switch-camera-button', 1000);
  await pinchPreview(0.5);
  expect(services.camera.previewProps.zoomFactor).toBe(1);
  fireEvent(screen.getByLabelText('Zoom'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(services.camera.previewProps.zoomFactor).toBe(Math.SQRT2);
});

it('imports a first clip into the project that has the chosen filter, and records after it', async () => {
  const { services, view, readProject } = await renderCamera();
  const cacheUri = services.fileStorage.addCachedFile('a.mp4', await createVideoBytes(2000));
  services.mediaPicker.pickVideos = async () => [{ cacheUri, name: 'a.mp4', byteCount: null }];
  await pressButton('filters-button');
  fireEvent.press(screen.getByRole('radio', { name: 'Warm' }));
  await pressButton('camera-import-button');
  await advanceTime(1000);
  expect(view.getPathname()).toBe('/import');
  expect(services.camera.previewProps).toBeNull();

  await pressButton('back-button');
  await recordSegment(1000);
  expect(await readProject()).toMatchObject({
    colorFilterId: 'warm',
    segments: [{ sourceType: 'import' }, { sourceType: 'camera' }],
  });
});

it('can undo and redo the only clip of the Editor below it', async () => {
  const { view, readProject } = await renderCamera({});
  await pressButton('next-button', 100);
  await pressButton('add-clip-button', 100);
  await pressButton('undo-button', 100);
  expect(view.getPathname()).toBe('/camera');

  await pressButton('redo-button');
  await pressButton('next-button', 100);
  expect(view.getPathname()).toBe('/editor');
  expect((await readProject()).totalDurationMs).toBe(2000);
});

it('mounts few of 110 thumbnails, and does not re-render the screen as time passes', async () => {
  await renderCamera({
    segments: Array(110).fill({ sourceDurationMs: 500, thumbnailUri: 'thumbnails/a.jpg' }),
  });
  expect(screen.getAllByTestId('clip-thumbnail').length).toBeLessThan(25);
  expect(screen.getByRole('button', { name: /^Clip 110,/ })).toBeOnTheScreen();

  const computeLayout = jest.spyOn(cameraLayout, 'computeCameraLayout');
  await pressButton('capture-button');
  for (let index = 0; index < 20; index++) await advanceTime(102);
  expect(screen.getByTestId('capture-timer')).toHaveTextContent('0:57.0');
  expect(computeLayout).toHaveBeenCalledTimes(1);
  await pressButton('capture-button', 100);
});
