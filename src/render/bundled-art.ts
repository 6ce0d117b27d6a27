import { type AssetType, findAsset } from '@/pipeline/catalogue';
import { RenderError } from '@/pipeline/render-error';
import type { BundledAssets } from '@/services/bundled-assets';
import { cacheAsync } from '@/utils/cache-async';

const readSvgFile = cacheAsync((file, bundledAssets: BundledAssets) =>
  bundledAssets.readText(file),
);

export function requireAssetFile(type: AssetType, id: string): string {
  const file = findAsset(type, id)?.file;
  if (file) return file;
  throw new RenderError('fileMissing', `The catalogue has no ${type} ${id}`, `${type}/${id}`);
}

export async function resolveAssetUri(
  bundledAssets: BundledAssets,
  type: AssetType,
  id: string,
): Promise<string> {
  return bundledAssets.resolveUri(requireAssetFile(type, id));
}

/** Returns the markup of a picture. Its file holds one `<svg id>` element per line. */
export async function readAssetSvg(
  bundledAssets: BundledAssets,
  type: AssetType,
  id: string,
): Promise<string> {
  const file = requireAssetFile(type, id);
  const text = await readSvgFile(file, bundledAssets);
  const start = text.indexOf(`<svg id="${id}"`);
  if (start === -1) throw new RenderError('fileDamaged', `${file} has no element ${id}`, file);
  return text.slice(start, text.indexOf('\n', start));
}
