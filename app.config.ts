import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.takelet';
/** Config plugins overwrite each other's usage text, so each receives the same. */
const cameraPermission = 'Takelet uses the camera to record your clips.';
const microphonePermission = 'Takelet uses the microphone to record sound with your clips.';
const photosPermission = 'Takelet opens only the videos and photos that you pick.';
const savePhotosPermission = 'Takelet adds your finished videos to your photo library.';

const config: ExpoConfig = {
  name: 'Takelet',
  slug: 'takelet',
  scheme: 'takelet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: '#000000',
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-build-properties',
      { ios: { deploymentTarget: '17.4' }, android: { minSdkVersion: 29 } },
    ],
  ],
};

export default config;
