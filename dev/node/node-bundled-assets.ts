import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { BundledAssets } from '@/services/bundled-assets';

function resolvePath(file: string): string {
  return path.resolve(__dirname, '../..', file);
}

export const nodeBundledAssets: BundledAssets = {
  resolveUri: async (file) => pathToFileURL(resolvePath(file)).href,
  readText: async (file) => readFileSync(resolvePath(file), 'utf8'),
  readBase64: async (file) => readFileSync(resolvePath(file), 'base64'),
};
