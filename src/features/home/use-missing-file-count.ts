import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';

/** Returns how many of `paths` are absent from app storage; 0 until the first check ends. */
export function useMissingFileCount(paths: readonly string[]): number {
  const { fileStorage } = useServices();
  const [missingCount, setMissingCount] = useState(0);
  const countMissingFiles = useEffectEvent(async () => {
    const byteCounts = await Promise.all(paths.map((path) => fileStorage.getByteCount(path)));
    return byteCounts.filter((byteCount) => byteCount === null).length;
  });

  const pathsKey = paths.join();
  useEffect(() => {
    let isCurrent = true;
    countMissingFiles().then(
      (count) => isCurrent && setMissingCount(count),
      (error: unknown) => logError(`Checking ${pathsKey}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [pathsKey]);

  return missingCount;
}
