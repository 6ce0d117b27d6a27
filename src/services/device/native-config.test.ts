import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { version as reanimatedVersion } from 'react-native-reanimated/package.json';

function runExpoTool(toolName, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const toolPath = require.resolve(`expo/bin/${toolName}`);
  return JSON.parse(execFileSync(process.execPath, [toolPath, ...args, '--json'], { env }));
}

/** Returns the packages whose precompiled binary the build ignores. */
function listSourceBuilds(platform) {
  return runExpoTool('autolinking', 'resolve', '--platform', platform).configuration
    .buildFromSource;
}

const config = runExpoTool('cli', 'config', '--type', 'introspect');
/** The manifest and Info.plist after every config plugin has run. */
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('has a Reanimated that keeps animated styles after a pause', () => {
  expect(reanimatedVersion.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(
    0,
  );
});

describe('iOS', () => {
  it('explains each use of the camera, the microphone and the library, and has no other', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) => key.includes('Usage'));
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Takelet uses the camera/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Takelet uses the microphone/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Takelet adds/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Takelet opens only/),
    });
  });

  it('uses the scene life cycle, which iOS 27 requires', () => {
    expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('SceneDelegate');
  });

  it('declares why it reads free space and file dates, and no tracking', () => {
    const { NSPrivacyTracking, NSPrivacyAccessedAPITypes } = config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(Object.fromEntries(NSPrivacyAccessedAPITypes.map(Object.values))).toMatchObject({
      NSPrivacyAccessedAPICategoryDiskSpace: expect.arrayContaining(['E174.1']),
      NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
    });
  });

  it('includes the records in backups, like the files', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('compiles a picker that asks for a Live Photo only when one is requested', () => {
    const source = readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');
    expect(source.match(/if .*canLoadObject\(ofClass: PHLivePhoto/g)).toEqual([
      expect.stringContaining('if options.mediaTypes.contains(.livePhotos) &&'),
    ]);
    expect(listSourceBuilds('apple')).toContain('expo-image-picker');
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });
});

describe('Android', () => {
  it('declares only the permissions that the app and Metro need', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the permissions that the manifests of libraries would add', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('can save on Android 10 to 12, and has no storage permission after that', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '32',
      }),
    });
    expect(manifest.application[0].$['android:requestLegacyExternalStorage']).toBe('true');
  });

  it('sends no backup and no WebView metrics', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
    });
  });

  it('compiles the camera without ML Kit', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
    expect(listSourceBuilds('android')).toContain('expo-camera');
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
