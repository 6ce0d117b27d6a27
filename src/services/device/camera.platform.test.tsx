import { nativeAudioModule, nativeCameraModule, nativeCameraView } from '@dev/jest/native-camera';

import { render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { deviceCamera } from './camera';

function renderPreview(props = {}) {
  const ref = createRef();
  render(
    <deviceCamera.Preview ref={ref} facing="back" isTorchOn={false} zoomFactor={1} {...props} />,
  );
  return { handle: ref.current, nativeProps: screen.root.props };
}

beforeEach(() => {
  jest.clearAllMocks();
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
    autoFocus: 'off',
    zoom: 0,
  });
  expect(nativeProps).not.toHaveProperty('mirror');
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

it('prompts only in requestPermissions, and reports each permission separately', async () => {
  const granted = { isGranted: true, canAskAgain: true };
  expect(await deviceCamera.getPermissions()).toEqual({ camera: granted, microphone: granted });
  expect(nativeCameraModule.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  nativeCameraModule.requestMicrophonePermissionsAsync.mockResolvedValueOnce({
    granted: false,
    status: 'denied',
    canAskAgain: false,
  });
  expect(await deviceCamera.requestPermissions()).toEqual({
    camera: granted,
    microphone: { isGranted: false, canAskAgain: false },
  });
});

it('sets a recording audio session on iOS, and leaves Android’s audio routing alone', async () => {
  await deviceCamera.prepareAudioSession();
  const iosMode = { allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' };
  expect(nativeAudioModule.setAudioModeAsync.mock.calls).toEqual(
    Platform.select({ ios: [[iosMode]], android: [] }),
  );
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
