import { writeNativeFile } from '@dev/jest/native-file-system';

import { Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { ASSET_MODULES } from '@/generated/asset-modules';

const [FIRST_FILE, SECOND_FILE] = Object.keys(ASSET_MODULES).filter((file) =>
  file.endsWith('.gif'),
);
/** The location of a release build's script, from which React Native derives asset URIs. */
const SCRIPT_URL = Platform.select({
  ios: 'file:///Takelet.app/main.jsbundle',
  android: 'assets://index.android.bundle',
});
/** On Android, an image is a drawable resource, whose name is not a readable URI. */
const ASSET_URI_PATTERN = Platform.select({ ios: /^file:\/\/\/Takelet\.app\//, android: /^\w+$/ });

const downloadAsync = jest.fn(async () =>
  writeNativeFile(Paths.cache, 'ExponentAsset.gif', Uint8Array.from(Buffer.from('GIF89a'))),
);
// The preset's modules take precedence over `globalThis.expo.modules`, and include those of Expo Go
// and expo-updates, which change how assets resolve.
for (const method of ['requireNativeModule', 'requireOptionalNativeModule']) {
  jest
    .spyOn(jest.requireMock('expo-modules-core'), method)
    .mockImplementation((name) => ({ ExpoAsset: { downloadAsync }, ExponentConstants: {} })[name]);
}
NativeModules.SourceCode.getConstants = () => ({ scriptURL: SCRIPT_URL });
// Metro turns an asset into its number in the registry, where the preset has one image.
[FIRST_FILE, SECOND_FILE].forEach((file) => jest.spyOn(ASSET_MODULES, file).mockReturnValue(1));

const { deviceBundledAssets } = jest.requireActual('./bundled-assets');

beforeEach(() => downloadAsync.mockClear());

it('copies an image of a release build to a file once, and reads it', async () => {
  const contents = await Promise.all([
    deviceBundledAssets.readText(FIRST_FILE),
    deviceBundledAssets.readBase64(FIRST_FILE),
  ]);

  expect(contents).toEqual(['GIF89a', 'R0lGODlh']);
  expect(downloadAsync).toHaveBeenCalledTimes(1);
  expect(downloadAsync.mock.calls[0][0]).toMatch(ASSET_URI_PATTERN);
});

it('rejects when the copy fails, and copies again on the next read', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('Disk full'));

  await expect(deviceBundledAssets.readText(SECOND_FILE)).rejects.toThrow('Disk full');
  await expect(deviceBundledAssets.readText(SECOND_FILE)).resolves.toBe('GIF89a');
});
