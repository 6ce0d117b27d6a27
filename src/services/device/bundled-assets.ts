import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { ASSET_MODULES } from '@/generated/asset-modules';
import { cacheAsync } from '@/utils/cache-async';

import type { BundledAssets } from '../bundled-assets';

/** Cached, so that Android never copies a resource over a file that is being read. */
const resolveUri = cacheAsync(async (file) => {
  // In an Android release build, `fromModule` marks an image as downloaded and gives its drawable
  // name as `localUri`. A new `Asset` for the same resource is copied to a readable file.
  const { name, type, hash, uri } = Asset.fromModule(ASSET_MODULES[file]());
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${file} has no localUri`);
  return localUri;
});

export const deviceBundledAssets: BundledAssets = {
  resolveUri,
  readText: async (file) => new File(await resolveUri(file)).text(),
  readBase64: async (file) => new File(await resolveUri(file)).base64(),
};
