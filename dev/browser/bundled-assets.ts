import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

import { ASSET_MODULES } from '@/generated/asset-modules';
import type { BundledAssets } from '@/services/bundled-assets';

async function resolveUri(file: string): Promise<string> {
  return Asset.fromModule(ASSET_MODULES[file]()).uri;
}

async function fetchAsset(file: string): Promise<Response> {
  const response = await fetch(await resolveUri(file));
  if (!response.ok) throw new Error(`Request for ${file} failed with status ${response.status}`);
  return response;
}

export const browserBundledAssets: BundledAssets = {
  resolveUri,
  readText: async (file) => (await fetchAsset(file)).text(),
  readBase64: async (file) =>
    toBase64(new Uint8Array(await (await fetchAsset(file)).arrayBuffer())),
};
