import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';

export interface FileUriState {
  /** Null while it resolves, and when the file is missing. */
  uri: string | null;
  isMissing: boolean;
}

/** Resolves a path in app storage to a URI that images and players load. */
export function useFileUri(path: string | null): FileUriState {
  const { fileStorage } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    fileStorage.resolveUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      (error: unknown) => logError(`Resolving ${path}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, path]);

  if (resolved?.path !== path) return { uri: null, isMissing: false };
  return { uri: resolved.uri, isMissing: resolved.uri === null };
}
