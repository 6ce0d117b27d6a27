import { listAssets } from '@/pipeline/catalogue';
import type { BundledAssets } from '@/services/bundled-assets';

/** Every catalogue file exists, and every picture is empty. */
export const fakeBundledAssets: BundledAssets = {
  resolveUri: async (file) => `file:///bundle/${file}`,
  readText: async (file) =>
    [...listAssets('sticker'), ...listAssets('emoji')]
      .filter((entry) => entry.file === file)
      .map(({ id }) => `<svg id="${id}" viewBox="0 0 1 1"></svg>\n`)
      .join(''),
  readBase64: async () => '',
};
