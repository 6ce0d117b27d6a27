import { execFileSync } from 'node:child_process';

/** The manifest and Info.plist after every config plugin has run. */
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  ),
)._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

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

  it('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
