import { setAudioModeAsync } from 'expo-audio';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraPermissions, CameraPreviewProps } from '../camera';
import { createDeviceSoundPlayer } from './camera-sound-player';
import { convertPermission } from './permission';

const VIDEO_BITRATE = 8_000_000;
/** Where expo-camera writes recordings, inside the cache directory. */
const CACHE_DIRECTORY_NAME = 'Camera';
/** expo-camera's `zoom` is relative to the lens's maximum, which it does not report. */
const TYPICAL_MAX_ZOOM_FACTORS = { ios: 100, android: 10 };
/**
 * After a pause, expo-video sets the iOS session to playback on a queue of its own. That takes up
 * to 70 ms, reports no end, and would undo a recording mode that was set meanwhile.
 */
const PLAYER_RELEASE_DELAY_MS = 250;

/** iOS magnifies by `maximum ** zoom`, and Android by `maximum * zoom`. */
function convertZoomFactor(zoomFactor: number): number {
  if (zoomFactor <= 1) return 0;
  return Platform.OS === 'ios'
    ? Math.log(zoomFactor) / Math.log(TYPICAL_MAX_ZOOM_FACTORS.ios)
    : zoomFactor / TYPICAL_MAX_ZOOM_FACTORS.android;
}

function DeviceCameraPreview({
  ref,
  facing,
  isMuted,
  allowsStabilization,
  isTorchOn,
  zoomFactor,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({
      async startRecording(maxDuration) {
        // iOS ignores `videoBitrate` unless a codec is given.
        return (await viewRef.current?.recordAsync({ maxDuration, codec: 'avc1' }))?.uri ?? null;
      },
      stopRecording: () => viewRef.current?.stopRecording(),
    }),
    [],
  );
  return (
    <CameraView
      ref={viewRef}
      mode="video"
      facing={facing}
      mute={isMuted}
      // Android enables stabilisation unchecked, and a camera that lacks it then cannot record.
      videoStabilizationMode={allowsStabilization && Platform.OS === 'ios' ? 'auto' : 'off'}
      enableTorch={isTorchOn}
      zoom={convertZoomFactor(zoomFactor)}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITRATE}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

async function getPermissions(): Promise<CameraPermissions> {
  return {
    camera: convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
    microphone: convertPermission(await ExpoCamera.getMicrophonePermissionsAsync()),
  };
}

export const deviceCamera: Camera = {
  Preview: DeviceCameraPreview,
  createSoundPlayer: createDeviceSoundPlayer,
  getPermissions,
  async requestPermissions() {
    // Android starts its permission activity, and so pauses the app, even for a held permission.
    const { camera, microphone } = await getPermissions();
    return {
      camera: camera.isGranted
        ? camera
        : convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
      microphone: microphone.isGranted
        ? microphone
        : convertPermission(await ExpoCamera.requestMicrophonePermissionsAsync()),
    };
  },
  async prepareAudioSession({ isMuted, playbackEndMs }) {
    // Android has no session to restore, and there the call turns the speakerphone on.
    if (Platform.OS !== 'ios') return;
    const delayMs = playbackEndMs + PLAYER_RELEASE_DELAY_MS - performance.now();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    await setAudioModeAsync({
      allowsRecording: !isMuted,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  },
  async listCachedRecordings() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ cacheUri: file.uri, createdAtMs: file.creationTime ?? Date.now() }))
      .sort((first, second) => first.createdAtMs - second.createdAtMs);
  },
};
