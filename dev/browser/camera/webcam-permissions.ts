import type { Camera, CameraPermissions } from '@/services/camera';
import type { PermissionState } from '@/services/system';

import type { DevOptions } from '../dev-options';
import { hasDevice } from './capture-source';

/** The browser's own permissions when a webcam is used; otherwise what `mode` asks for. */
export function createWebcamPermissions(
  mode: DevOptions['camera'],
): Pick<Camera, 'getPermissions' | 'requestPermissions'> {
  let isRefused = false;

  async function getPermission(name: keyof CameraPermissions): Promise<PermissionState> {
    if (mode !== undefined || !(await hasDevice('videoinput'))) {
      return { isGranted: mode !== 'denied', canAskAgain: false };
    }
    // A one-time grant and a dismissed prompt both leave the state at `prompt`.
    const { state } = await navigator.permissions.query({ name });
    const canAskAgain = state === 'prompt';
    return { isGranted: canAskAgain ? !isRefused : state === 'granted', canAskAgain };
  }

  async function getPermissions(): Promise<CameraPermissions> {
    return { camera: await getPermission('camera'), microphone: await getPermission('microphone') };
  }

  async function requestPermissions(): Promise<CameraPermissions> {
    const { camera, microphone } = await getPermissions();
    if (!camera.canAskAgain && !microphone.canAskAgain) return { camera, microphone };
    try {
      const audio = await hasDevice('audioinput');
      const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio });
      stream.getTracks().forEach((track) => track.stop());
      isRefused = false;
    } catch (error) {
      // The preview reports any other failure when it opens the webcam.
      isRefused = error instanceof DOMException && error.name === 'NotAllowedError';
    }
    return getPermissions();
  }

  return { getPermissions, requestPermissions };
}
