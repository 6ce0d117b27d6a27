import '@dev/jest/native-application';
import '@dev/jest/native-async-storage';
import '@dev/jest/native-image-manipulator';
import '@dev/jest/native-pickers';
import { nativeCameraView } from '@dev/jest/native-camera';
import { listNativeFiles, writeNativeFile } from '@dev/jest/native-file-system';
import { nativeLibrary, resetNativeLibrary } from '@dev/jest/native-media-library';
import { emitWebViewEvent, nativeWebView } from '@dev/jest/native-web-view';
import '@dev/jest/native-scroll-view';

import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { toBase64 } from '@exodus/bytes/base64.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { requireContext } from 'expo-router/internal/testing';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { Platform } from 'react-native';

import { RenderError } from '@/pipeline/render-error';
import { createFakeEnginePeer } from '@dev/fakes/fake-engine';
import { createVideoBytes, VIDEO_DESCRIPTION } from '@dev/fakes/video-bytes';
import { readStoredRows } from '@dev/jest/seed-records';

/** Android's front and back recordings have opposite rotations, so they cannot share a track. */
const { extension, frontRotation, isTranscoded } = Platform.select({
  ios: { extension: 'mov', frontRotation: 0, isTranscoded: false },
  android: { extension: 'mp4', frontRotation: 180, isTranscoded: true },
});

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name, waitMs = 100) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(waitMs);
}

/** `require.context` comes from Metro. Under Jest, each module's `require` inherits this one. */
function loadAppRoot() {
  const prototype = Object.getPrototypeOf(require);
  prototype.context = (directory) => requireContext(path.resolve('src', directory));
  try {
    return jest.requireActual('@/app-root').AppRoot;
  } finally {
    delete prototype.context;
  }
}

/** Returns the bytes of the file that the native camera wrote. */
async function recordSegment(durationMs, rotation) {
  const bytes = await createVideoBytes(durationMs, rotation);
  nativeCameraView.record.mockImplementationOnce(async () => {
    await new Promise((resolve) => nativeCameraView.stopRecording.mockImplementationOnce(resolve));
    return { uri: writeNativeFile(Paths.cache, `Camera/${randomUUID()}.${extension}`, bytes) };
  });
  await pressButton('Start recording', durationMs);
  await pressButton('Stop recording');
  return bytes;
}

/** Starts a page in the one mounted WebView. Returns the sources, in base64, that it transcodes. */
async function loadEnginePage() {
  const transcodedSources = new Set();
  const peer = createFakeEnginePeer(
    (data) => setTimeout(() => emitWebViewEvent('onMessage', { data })),
    {
      // This encoder fits no source, so every span is encoded.
      async checkEncoder({ encoder }) {
        if (encoder.baseDescription !== null) throw new RenderError('encoderFailed', 'No fit');
        const settings = { description: VIDEO_DESCRIPTION, canReadPlanes: true, maxWorkerCount: 1 };
        return { settings: { ...encoder, ...settings }, base64: '' };
      },
      async renderSpan({ job: { fileId, frames }, outputId }) {
        const { byteCount: end } = await peer.sendRequest('getFileSize', { fileId });
        transcodedSources.add(
          (await peer.sendRequest('readFile', { fileId, start: 0, end })).base64,
        );
        const base64 = toBase64(await createVideoBytes((1000 * frames.length) / 30));
        await peer.sendRequest('writeOutput', { outputId, position: 0, base64 });
      },
    },
  );
  nativeWebView.dispatchCommand.mockImplementation((commandName, [message]) => {
    if (commandName === 'postMessage') peer.receiveMessage(message);
  });
  void peer.sendRequest('reportReady', { isSupported: true });
  await advanceTime(1000);
  return transcodedSources;
}

it('records with both cameras, exports, and hands the video to the photo library', async () => {
  resetNativeLibrary({ answers: ['allow'] });
  const AppRoot = loadAppRoot();
  const services = jest.requireActual('./device-services').createDeviceServices();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn');
  render(<AppRoot services={services} />);
  await advanceTime(100);

  await pressButton('Open camera');
  await advanceTime(1000);
  const getCameraProps = () =>
    screen.UNSAFE_root.find(({ type }) => typeof type === 'string' && /ExpoCamera/.test(type))
      .props;
  act(() => getCameraProps().onCameraReady({ nativeEvent: {} }));
  expect(getCameraProps().facing).toBe('back');
  const backBytes = await recordSegment(2000, 0);
  await pressButton('Flip to front camera', 1000);
  act(() => getCameraProps().onCameraReady({ nativeEvent: {} }));
  expect(getCameraProps().facing).toBe('front');
  const frontBytes = await recordSegment(1000, frontRotation);

  await pressButton('Next');
  await loadEnginePage();
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();

  await pressButton('Export');
  // An export that copies both tracks finishes without waiting for the page.
  if (isTranscoded) {
    expect(await loadEnginePage()).toEqual(
      new Set([backBytes, frontBytes].map((bytes) => toBase64(bytes))),
    );
  }
  await pressButton('Save to Library');

  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  expect(nativeLibrary.savedUris).toEqual([
    expect.stringMatching(/\/Takelet-\d{4}-\d\d-\d\d-\d{6}\.mp4$/),
  ]);
  const savedBytes = Buffer.from(new File(nativeLibrary.savedUris[0]).bytesSync());
  const input = new Input({ formats: [MP4], source: new BufferSource(savedBytes) });
  const [video, audio, ...otherTracks] = await input.getTracks();
  expect([await video.getCodec(), await audio.getCodec(), ...otherTracks]).toEqual(['avc', 'aac']);
  expect(await video.getRotation()).toBe(0);
  expect((await video.computePacketStats()).packetCount).toBe(90);
  expect(await video.computeDuration()).toBeCloseTo(3, 2);
  expect(await audio.computeDuration()).toBeCloseTo(3, 2);
  expect(savedBytes.indexOf('moov')).toBeLessThan(savedBytes.indexOf('mdat'));

  expect(await readStoredRows(services)).toMatchObject({
    projects: [{ status: 'rendered', savedToLibraryAt: expect.any(String) }],
    segments: ['back', 'front'].map((camera) => ({ camera, thumbnailUri: expect.any(String) })),
  });
  expect(listNativeFiles(Paths.cache)).toEqual([]);
  expect(console.warn).not.toHaveBeenCalled();
});
