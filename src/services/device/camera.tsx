import { setAudioModeAsync } from 'expo-audio';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../camera';
import { convertPermission } from './permission';

const VIDEO_BITRATE = 8_000_000;
/** Where expo-camera writes recordings, inside the cache directory. */
const CACHE_DIRECTORY_NAME = 'Camera';

function DeviceCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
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
      videoQuality="1080p"
      videoBitrate={VIDEO_BITRATE}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: Camera = {
  Preview: DeviceCameraPreview,
  getPermissions: async () => ({
    camera: convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
    microphone: convertPermission(await ExpoCamera.getMicrophonePermissionsAsync()),
  }),
  requestPermissions: async () => ({
    camera: convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    microphone: convertPermission(await ExpoCamera.requestMicrophonePermissionsAsync()),
  }),
  prepareAudioSession: () =>
    setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    }),
  async listCachedRecordings() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .sort((first, second) => (first.lastModified ?? 0) - (second.lastModified ?? 0))
      .map(({ uri }) => uri);
  },
};
