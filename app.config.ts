import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  XML,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.takelet';
/** Config plugins overwrite each other's usage text, so each receives the same. */
const cameraPermission = 'Takelet uses the camera to record your clips.';
const microphonePermission = 'Takelet uses the microphone to record sound with your clips.';
const photosPermission = 'Takelet opens only the videos and photos that you pick.';
const savePhotosPermission = 'Takelet adds your finished videos to your photo library.';

/** Apple's approved reason for each API that the app or React Native uses, by its category. */
const REQUIRED_API_REASONS = {
  // Checks that a file fits before writing it, and shows the free space.
  DiskSpace: ['E174.1', '85F4.1'],
  // Reads the dates of the app's own files.
  FileTimestamp: ['C617.1'],
  // Measures elapsed time.
  SystemBootTime: ['35F9.1'],
  // Keeps the app's own settings.
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Takelet',
  slug: 'takelet',
  scheme: 'takelet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The files are in device backups, so the records that refer to them must be too.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: without it, expo-media-library refuses to save on Android 10-12.
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
      // Built with Xcode 27, an app without scene support does not launch on iOS 27.
      {
        ios: { deploymentTarget: '17.4', enableSceneSupport: true },
        android: { minSdkVersion: 29 },
      },
    ],
  ],
};

/** Only a debug build uses the network, to load its code from Metro. */
const withOfflineRelease: ConfigPlugin = (baseConfig) =>
  withDangerousMod(baseConfig, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': [
              { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
            ],
          },
        },
      });
      return modConfig;
    },
  ]);

/** Android's WebView otherwise reports usage statistics to Google. */
const withWebViewMetricsOptOut: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return modConfig;
  });

/** Android's AsyncStorage otherwise refuses writes once all records total 6 MB. */
const withAsyncStorageLimit: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '256',
    );
    return modConfig;
  });

export default withOfflineRelease(withWebViewMetricsOptOut(withAsyncStorageLimit(config)));
