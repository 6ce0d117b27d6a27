import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BYTES_PER_MB } from '@/utils/units';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { seedSong } from '@dev/jest/camera-controller';
import {
  pressButton,
  recordSegment,
  renderCamera,
  reviewSegment,
  setTimer,
} from '@dev/jest/camera-screen';
import { pressByRole, pressElement } from '@dev/jest/press';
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
    expect(screen.getByTestId('speed-fast')).toBeChecked();
    await pressButton('filters-button');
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
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 59_600 });
    expect(screen.getByTestId('capture-timer')).toHaveTextContent('0:59.6');
    expect(screen.getByText('Full at 0:59.6: a clip needs 0.5s')).toBeOnTheScreen();
    expect(screen.getByTestId('capture-button')).toBeDisabled();
  });
});

describe('the timer', () => {
  it('counts down and records a series after one tap, and is remembered with Align and the side', async () => {
    const { services, view, readProject } = await renderCamera();
    await setTimer('countdown-3', 'repeat-count-2', 'clip-length-2');
    await pressButton('align-button');
    await act(async () => fireGestureHandler(getByGestureTestId('double-tap-gesture')));
    await pressButton('capture-button', 10);
    const displayedDigits = [];
    for (let second = 0; second < 8; second++) {
      const { testID, children } = screen.getByTestId(/countdown$/).props;
      displayedDigits.push(testID === 'countdown' ? children : `rec ${children}`);
      await advanceTime(1000);
    }
    expect(displayedDigits).toEqual([3, 2, 1, 'rec 2', 'rec 1', 'rec 0', 3, 2]);
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('align-frame')).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
    await advanceTime(5000);
    expect((await readProject()).segments).toMatchObject(Array(2).fill({ effectiveMs: 2000 }));

    view.unmount();
    await renderApp(services, '/camera');
    expect(screen.getByText('in 3s · 2 × 2s')).toBeOnTheScreen();
    expect(screen.getByTestId('align-grid')).toBeOnTheScreen();
    expect(services.camera.previewProps).toMatchObject({
      facing: 'front',
      allowsStabilization: false,
    });

    await pressButton('capture-button', 1000);
    await pressByRole('button', 'Cancel countdown');
    await advanceTime(10_000);
    expect(services.camera.writtenFiles).toHaveLength(2);
  });
});

it('rotates the frame of Align with the last clip', async () => {
  await renderCamera({ segments: [{}, { rotation: 90 }] });
  await pressButton('align-button', 100);
  const [container, content] = screen
    .getByTestId('align-frame')
    .findAll(({ type, props }) => type === 'View' && !props.testID);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 360, height: 640 } } });
  expect(content).toHaveStyle({ width: 640, height: 360, transform: [{ rotate: '90deg' }] });
});

it('keeps the voice of a project with music, and films to it with the microphone off', async () => {
  const services = createFakeServices();
  const { readProject } = await renderCamera(await seedSong(services), services);
  await recordSegment(1000);
  await pressButton('sound-button');
  await pressButton('microphone-off');
  expect(screen.getByText(/These clips have no voice/)).toBeOnTheScreen();
  await pressButton('close-panel-button');
  expect(services.camera.previewProps).toMatchObject({ isMuted: true, allowsStabilization: false });
  await recordSegment(3000);

  expect(services.camera.playedSounds).toMatchObject([{ positionMs: 3000, rate: 1 }]);
  expect((await readProject()).segments.map(({ volume }) => volume)).toEqual([100, 100, 0]);
  await pressByRole('button', 'Clip 3, 2.0s, 1×, no sound');
  await advanceTime(100);
  expect(services.camera.playedSounds[1]).toMatchObject({ positionMs: 3000, endMs: Infinity });
  await pressButton('back-button');
  expect(services.camera.openPlayerCount).toBe(0);

  await pressButton('sound-button');
  await pressByRole('radio', 'None');
  expect(screen.getByTestId('microphone-on')).toBeChecked();
});

it('warns of low space before filming, until space is freed', async () => {
  const services = createFakeServices();
  services.fileStorage.freeByteCount = 5 * BYTES_PER_MB;
  await renderCamera(null, services);
  expect(screen.getByText(/^Low on space: 5.0 MB free. Exporting needs 200 MB/)).toBeOnTheScreen();

  await changeAppState('background');
  services.fileStorage.freeByteCount = 500 * BYTES_PER_MB;
  await changeAppState('active');
  expect(screen.queryByText(/Low on space/)).toBeNull();
});

it('reads the free space again on return from the Storage screen', async () => {
  const services = createFakeServices();
  services.fileStorage.freeByteCount = 5 * BYTES_PER_MB;
  const { view } = await renderCamera(null, services);
  await pressElement(screen.getByText(/Tap to free some/));
  expect(view.getPathname()).toBe('/storage');

  services.fileStorage.freeByteCount = 500 * BYTES_PER_MB;
  await pressButton('back-button');
  expect(view.getPathname()).toBe('/camera');
  expect(screen.queryAllByText(/Low on space/).length).toBe(0);
});

it('lights the torch on the back camera only', async () => {
  const { services } = await renderCamera();
  await pressButton('torch-button');
  expect(services.camera.previewProps.isTorchOn).toBe(true);

  await pressButton('switch-camera-button', 1000);
  expect(services.camera.previewProps).toMatchObject({ facing: 'front', isTorchOn: false });
  expect(screen.getByTestId('torch-button')).toBeDisabled();
});

it('zooms each camera by a pinch or a screen reader action, from 1 to 8, across a review', async () => {
  const { services } = await renderCamera({});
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
  await reviewSegment(0);
  await pressButton('back-button');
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

it('does not re-render the screen as time passes', async () => {
  await renderCamera({});
  const computeLayout = jest.spyOn(cameraLayout, 'computeCameraLayout');
  await pressButton('capture-button');
  for (let index = 0; index < 20; index++) await advanceTime(102);
  expect(screen.getByTestId('capture-timer')).toHaveTextContent('0:04.0');
  expect(computeLayout).toHaveBeenCalledTimes(1);
  await pressButton('capture-button', 100);
});
