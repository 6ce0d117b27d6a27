import { useEffect, useState } from 'react';

import { probeVideo } from '@/render/probe';
import { useServices } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

interface VideoDetails {
  path: string;
  width: number;
  height: number;
  byteCount: number;
}

/** Returns null until the video at `path` has been read, and if it cannot be. */
export function useVideoDetails(path: string): VideoDetails | null {
  const { fileStorage } = useServices();
  const [details, setDetails] = useState<VideoDetails | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void tryOperation(`Inspecting ${path}`, async () => {
      const byteCount = await fileStorage.getByteCount(path);
      if (byteCount === null) return;
      const { width, height } = await probeVideo(fileStorage, path);
      if (isCurrent) setDetails({ path, width, height, byteCount });
    });
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, path]);

  return details?.path === path ? details : null;
}
