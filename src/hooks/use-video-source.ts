import { useEffect, useState } from 'react';

import { createErrorLogger } from '@/render/log-engine-error';
import { probeVideo, type VideoSourceInfo } from '@/render/probe';
import { useServices } from '@/services/services';

/** Returns the properties of the video at `path`; undefined until it is probed, or if that fails. */
export function useVideoSource(path: string): VideoSourceInfo | undefined {
  const { fileStorage } = useServices();
  const [probed, setProbed] = useState<{ path: string; source: VideoSourceInfo } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    probeVideo(fileStorage, path).then(
      (source) => isCurrent && setProbed({ path, source }),
      createErrorLogger(`Probing ${path}`),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, path]);
  return probed?.path === path ? probed.source : undefined;
}
