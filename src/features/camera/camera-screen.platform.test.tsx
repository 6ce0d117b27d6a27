import { videoPlayers } from '@dev/jest/native-video';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton, recordSegment, renderCamera } from '@dev/jest/camera-screen';
import { advanceTime, changeAppState } from '@dev/jest/render-app';

const backListeners = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

describe('during a recording', () => {
  if (Platform.OS === 'android') {
    it('Back stores the clip before it leaves', async () => {
      const { services, view, readProject } = await renderCamera();
      const pressBack = () => act(async () => [...backListeners].at(-1)());
      services.camera.faults = { settleDelayMs: 500 };
      await pressButton('capture-button', 2000);
      await pressBack();
      await pressBack();
      expect(view.getPathname()).toBe('/camera');

      await advanceTime(600);
      expect(view.getPathname()).toBe('/');
      expect((await readProject()).segments).toMatchObject([{ effectiveMs: 2000 }]);
      expect(services.camera.previewProps).toBeNull();
    });
  }

  it.each([
    ['before', {}],
    ['after', { selfStopMs: 2000 }],
  ])('an interruption %s the camera stops keeps the clip once', async (_, faults) => {
    const { services, readProject } = await renderCamera();
    services.camera.faults = faults;
    await pressButton('capture-button', 2000);
    await changeAppState(Platform.select({ ios: 'inactive', android: 'background' }));
    await advanceTime(1000);
    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByTestId('notice')).toHaveTextContent(/interrupted. The clip was kept/);
    expect((await readProject()).segments).toMatchObject([{ effectiveMs: 2000 }]);
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it('Stop is the only control, and haptics mark both ends', async () => {
    const { services } = await renderCamera({});
    const playPattern = jest.spyOn(services.haptics, 'playPattern');
    await pressButton('capture-button', 1000);
    await act(async () => fireGestureHandler(getByGestureTestId('double-tap-gesture')));
    expect(services.camera.previewProps.facing).toBe('back');
    expect(screen.getByRole(/button|switch|radio/)).toHaveAccessibleName('Stop recording');
    expect(playPattern.mock.calls).toEqual([['impact']]);

    await pressButton('capture-button', 100);
    expect(screen.getByTestId('next-button')).toBeEnabled();
    expect(playPattern.mock.calls).toEqual([['impact'], ['impact']]);
  });
});

it('disables Record after a Flip and after the background, until a new view is ready', async () => {
  const { services } = await renderCamera();
  services.camera.openDelayMs = 2000;
  for (const restartSession of [
    () => pressButton('switch-camera-button'),
    () => changeAppState('background').then(() => changeAppState('active')),
  ]) {
    await restartSession();
    await advanceTime(1900);
    expect(screen.getByTestId('capture-button')).toBeDisabled();
    await advanceTime(200);
    expect(screen.getByTestId('capture-button')).toBeEnabled();
  }
});

it.each(['camera', 'microphone'])(
  'explains a missing %s permission, and checks again on return',
  async (name) => {
    const services = createFakeServices();
    const { permissions } = services.camera;
    const openSettings = jest.spyOn(services.systemSettings, 'openSettings');
    services.camera.permissions = {
      ...permissions,
      [name]: { isGranted: false, canAskAgain: false },
    };
    await renderCamera(null, services);
    expect(screen.getByText(`Allow ${name} access`)).toBeOnTheScreen();
    expect(services.camera.previewProps).toBeNull();

    await pressButton('open-settings-button');
    expect(openSettings).toHaveBeenCalledTimes(1);
    await changeAppState('background');
    services.camera.permissions = permissions;
    await changeAppState('active');
    expect(screen.getByTestId('capture-button')).toBeEnabled();
  },
);

it('offers to try again when the camera fails', async () => {
  const { services } = await renderCamera();
  act(() => services.camera.previewProps.onError());
  expect(screen.getByTestId('capture-button')).toBeDisabled();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();
  expect(screen.getByTestId('capture-button')).toBeEnabled();
});

it('offers Redo until another clip is kept', async () => {
  const { services, readProject } = await renderCamera({ segments: [{}, {}] });
  const { segments } = await readProject();
  await pressButton('undo-button');
  expect((await readProject()).totalDurationMs).toBe(2000);
  await recordSegment(400);
  await pressButton('redo-button');
  expect((await readProject()).segments).toEqual(segments);

  await pressButton('undo-button');
  await recordSegment(1000);
  expect(screen.getByTestId('redo-button')).toBeDisabled();
  // The Editor's Undo can still reach it.
  expect(services.fileStorage.files.has(segments[1].fileUri)).toBe(true);
});

it('plays a tapped clip at its speed, deletes it, and releases the player before recording', async () => {
  const { services, readProject } = await renderCamera({ segments: [{ speed: 'slow' }, {}] });
  const [, second] = (await readProject()).segments;
  fireEvent.press(screen.getByRole('button', { name: 'Clip 1, 4.0s, 0.5×' }));
  await advanceTime();
  const player = videoPlayers.at(-1);
  expect(player).toMatchObject({ playing: true, playbackRate: 0.5 });
  expect(services.camera.previewProps).toBeNull();

  const preparations = [];
  services.camera.prepareAudioSession = async () => {
    preparations.push({
      isReleased: player.isReleased,
      previewProps: services.camera.previewProps,
    });
  };
  await pressButton('delete-button');
  expect((await readProject()).segments).toEqual([{ ...second, order: 0 }]);
  expect(screen.getByTestId('notice')).toHaveTextContent('Clip 1 removed.');
  expect(preparations).toEqual([{ isReleased: true, previewProps: null }]);
  expect(screen.getByTestId('capture-button')).toBeEnabled();
});

it('shows effects on the preview, and stores blur and vignette per clip', async () => {
  const { readProject } = await renderCamera();
  await pressButton('blur-button');
  await pressButton('vignette-button');
  await pressButton('filters-button');
  fireEvent.press(screen.getByRole('radio', { name: 'Sepia' }));
  expect(screen.getByTestId('vignette-layer')).toBeOnTheScreen();
  await pressButton('filters-button');

  const layerIds = new Set(
    screen.getAllByTestId(/^(blur|filter)-(layer|tint)$/).map(({ props }) => props.testID),
  );
  expect([...layerIds]).toEqual(
    Platform.select({ ios: ['blur-layer', 'filter-layer'], android: ['blur-tint', 'filter-tint'] }),
  );
  expect(screen.queryAllByText('Sepia + Blur')).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );

  await recordSegment(1000);
  await pressButton('blur-button');
  await recordSegment(1000);
  expect(await readProject()).toMatchObject({
    colorFilterId: 'sepia',
    segments: [
      { blur: true, vignette: true },
      { blur: false, vignette: true },
    ],
  });
});
