import { useEffect, useState } from 'react';

import type { AssetType } from '@/pipeline/catalogue';
import type { BundledAssets } from '@/services/bundled-assets';
import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';

export type AssetLoader = (
  bundledAssets: BundledAssets,
  type: AssetType,
  id: string,
) => Promise<string>;

/** Returns the result of `loadAsset`, which must be a stable function; null until it resolves. */
export function useBundledAsset(
  loadAsset: AssetLoader,
  type: AssetType,
  id: string,
): string | null {
  const { bundledAssets } = useServices();
  const [value, setValue] = useState<string | null>(null);
  useEffect(() => {
    let isCurrent = true;
    loadAsset(bundledAssets, type, id).then(
      (loadedValue) => isCurrent && setValue(loadedValue),
      (error: unknown) => logError(`Loading ${type} ${id}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [bundledAssets, id, loadAsset, type]);
  return value;
}
