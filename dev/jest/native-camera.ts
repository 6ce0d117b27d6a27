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

/** The calls to every audio player, as `[name, ...args]`. */
export const audioPlayerCalls = [];

/** Loads 100 ms after its creation. */
class AudioPlayer extends globalThis.expo.SharedObject {
  constructor(...args) {
    super();
    audioPlayerCalls.push(['constructor', ...args]);
    setTimeout(() => this.emit('playbackStatusUpdate', { isLoaded: true }), 100);
  }
}
for (const name of ['seekTo', 'setPlaybackRate', 'play', 'pause', 'remove', 'release']) {
  AudioPlayer.prototype[name] = (...args) =>
    void audioPlayerCalls.push([name, ...args.filter((arg) => arg !== undefined)]);
}

export const nativeAudioModule = {
  // expo-audio patches these prototypes when it is loaded.
  AudioPlayer,
  AudioRecorder: class {},
  setAudioModeAsync: jest.fn(async () => undefined),
};

// Import this module before expo-camera and expo-audio.
Object.assign(globalThis.expo.modules, {
  ExpoCamera: nativeCameraModule,
  ExpoAudio: nativeAudioModule,
});
