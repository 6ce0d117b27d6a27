import { useEffect, useState } from 'react';

import { useAppStateListener } from '@/hooks/use-app-state';
import type { CameraPermissions } from '@/services/camera';
import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';

const UNKNOWN_PERMISSION = { isGranted: false, canAskAgain: true };

async function readPermissions(request: Promise<CameraPermissions>): Promise<CameraPermissions> {
  try {
    return await request;
  } catch (error) {
    logError('Reading camera permissions', error);
    return { camera: UNKNOWN_PERMISSION, microphone: UNKNOWN_PERMISSION };
  }
}

/** Asks on mount, and checks again on return from system settings. Null until the first answer. */
export function useCameraAccess(): CameraPermissions | null {
  const { camera } = useServices();
  const [permissions, setPermissions] = useState<CameraPermissions | null>(null);

  useEffect(() => {
    void readPermissions(camera.requestPermissions()).then(setPermissions);
  }, [camera]);
  useAppStateListener((state) => {
    // The system's own permission prompts also change the app state.
    if (state !== 'active' || permissions === null) return;
    void readPermissions(camera.getPermissions()).then(setPermissions);
  });
  return permissions;
}
