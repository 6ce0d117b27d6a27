const GRANTED = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };

/** The functions of expo-camera's native view. */
export const nativeCameraView = { record: jest.fn(), stopRecording: jest.fn() };

export const nativeCameraModule = {
  ViewPrototypes: { ExpoCamera: nativeCameraView },
  getCameraPermissionsAsync: jest.fn(async () => GRANTED),
  getMicrophonePermissionsAsync: jest.fn(async () => GRANTED),
  requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
  requestMicrophonePermissionsAsync: jest.fn(async () => GRANTED),
};

export const nativeAudioModule = {
  // expo-audio patches these prototypes when it is loaded.
  AudioPlayer: class {},
  AudioRecorder: class {},
  setAudioModeAsync: jest.fn(async () => undefined),
};

// Import this module before expo-camera and expo-audio.
Object.assign(globalThis.expo.modules, {
  ExpoCamera: nativeCameraModule,
  ExpoAudio: nativeAudioModule,
});
