import {
  audioPlayerCalls,
  nativeAudioModule,
  nativeCameraModule,
  nativeCameraView,
} from '@dev/jest/native-camera';

import { render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { deviceCamera } from './camera';

function renderPreview(props = {}) {
  const ref = createRef();
  render(
    <deviceCamera.Preview
      ref={ref}
      facing="back"
      isMuted={false}
      allowsStabilization
      isTorchOn={false}
      zoomFactor={1}
      {...props}
    />,
  );
  return { handle: ref.current, nativeProps: screen.root.props };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it('configures unmirrored 1080p video with sound and continuous focus', () => {
  const { nativeProps } = renderPreview({ facing: 'front', isTorchOn: true });
  expect(nativeProps).toMatchObject({
    mode: 'video',
    facing: 'front',
    enableTorch: true,
    videoQuality: '1080p',
    videoBitrate: 8_000_000,
    mute: false,
    videoStabilizationMode: Platform.select({ ios: 'auto', android: 'off' }),
    autoFocus: 'off',
    zoom: 0,
  });
  expect(nativeProps).not.toHaveProperty('mirror');
});

it('turns off the microphone and stabilisation for a song', () => {
  const { nativeProps } = renderPreview({ isMuted: true, allowsStabilization: false });
  expect(nativeProps).toMatchObject({ mute: true, videoStabilizationMode: 'off' });
});

it.each([1, 2, 8])('magnifies a typical lens by a zoomFactor of %i', (zoomFactor) => {
  const { zoom } = renderPreview({ zoomFactor }).nativeProps;
  const magnification = Platform.select({ ios: 100 ** zoom, android: Math.max(1, 10 * zoom) });
  expect(magnification).toBeCloseTo(zoomFactor);
});

it('forwards the ready and mount error events', () => {
  const [onReady, onError] = [jest.fn(), jest.fn()];
  const { nativeProps } = renderPreview({ onReady, onError });
  nativeProps.onCameraReady({ nativeEvent: {} });
  expect([onReady.mock.calls.length, onError.mock.calls.length]).toEqual([1, 0]);
  nativeProps.onMountError({ nativeEvent: { message: 'Camera session was reset' } });
  expect(onError).toHaveBeenCalledTimes(1);
});

it('records H.264 with maxDuration in seconds, and resolves with the URI after a stop', async () => {
  nativeCameraView.record.mockReturnValueOnce(
    new Promise((resolve) => {
      nativeCameraView.stopRecording.mockImplementationOnce(() =>
        resolve({ uri: 'file:///a.mov' }),
      );
    }),
  );
  const { handle } = renderPreview();
  const recording = handle.startRecording(31);
  expect(nativeCameraView.record).toHaveBeenCalledWith({ maxDuration: 31, codec: 'avc1' });
  handle.stopRecording();
  await expect(recording).resolves.toBe('file:///a.mov');
});

it('resolves with null when a recording is started after the unmount', async () => {
  const { handle } = renderPreview();
  screen.unmount();
  await expect(handle.startRecording(1)).resolves.toBeNull();
});

it('requests only a permission that is not held, and reports each separately', async () => {
  const denied = { granted: false, status: 'denied', canAskAgain: false };
  nativeCameraModule.getMicrophonePermissionsAsync.mockResolvedValueOnce({
    ...denied,
    canAskAgain: true,
  });
  nativeCameraModule.requestMicrophonePermissionsAsync.mockResolvedValueOnce(denied);
  expect(await deviceCamera.requestPermissions()).toEqual({
    camera: { isGranted: true, canAskAgain: true },
    microphone: { isGranted: false, canAskAgain: false },
  });

  await deviceCamera.requestPermissions();
  expect(nativeCameraModule.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(nativeCameraModule.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(1);
});

it.each([false, true])(
  'sets the iOS audio session after expo-video’s last change (isMuted: %s)',
  async (isMuted) => {
    jest.useFakeTimers();
    const { setAudioModeAsync } = nativeAudioModule;
    setTimeout(() => setAudioModeAsync('playback'), 100);
    void deviceCamera.prepareAudioSession({ isMuted, playbackEndMs: performance.now() });
    await jest.advanceTimersByTimeAsync(250);
    const iosMode = {
      allowsRecording: !isMuted,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    };
    // On Android the call would turn the speakerphone on.
    expect(setAudioModeAsync.mock.calls.flat()).toEqual(
      Platform.select({ ios: ['playback', iosMode], android: ['playback'] }),
    );
  },
);

it('plays a sound from an exact position once it is loaded, and keeps the audio session', async () => {
  jest.useFakeTimers();
  const player = deviceCamera.createSoundPlayer('file:///song.mp3', { isLooping: true });
  void player.seekToPosition(1500);
  await jest.advanceTimersByTimeAsync(99);
  expect(audioPlayerCalls.splice(0)).toEqual([
    ['constructor', { uri: 'file:///song.mp3' }, 500, true, 0],
  ]);

  await jest.advanceTimersByTimeAsync(1);
  player.startPlayback(2);
  player.dispose();
  expect(audioPlayerCalls).toEqual([
    ['seekTo', 1.5, 0, 0],
    ['setPlaybackRate', 2],
    ['play'],
    ['pause'],
    ['remove'],
    ['release'],
  ]);
});

it('lists cached recordings oldest first, and none before the directory exists', async () => {
  expect(await deviceCamera.listCachedRecordings()).toEqual([]);

  const directory = new Directory(Paths.cache, 'Camera');
  directory.create();
  const files = ['b.mov', 'a.mov'].map((name) => new File(directory, name));
  files.forEach((file) => file.create());
  expect(await deviceCamera.listCachedRecordings()).toEqual(
    files.map((file) => ({ cacheUri: file.uri, createdAtMs: file.creationTime })),
  );
});
