import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  Camera,
  CameraHandle,
  CameraPermissions,
  CameraPreviewProps,
} from '@/services/camera';

import type { MemoryFileStorage } from './memory-file-storage';
import { createVideoBytes } from './video-bytes';

const GRANTED = { isGranted: true, canAskAgain: true };

/** A camera whose recordings are valid files as long as the time between start and stop. */
export function createFakeCamera(fileStorage: MemoryFileStorage): Camera {
  let finishRecording: (() => void) | null = null;
  const handle: CameraHandle = {
    async startRecording(maxDurationSeconds) {
      const startMs = Date.now();
      const timeoutId = setTimeout(handle.stopRecording, maxDurationSeconds * 1000);
      await new Promise<void>((resolve) => (finishRecording = resolve));
      clearTimeout(timeoutId);
      const bytes = await createVideoBytes(Date.now() - startMs);
      return fileStorage.addCachedFile(`Camera/${startMs}.mp4`, bytes);
    },
    stopRecording: () => finishRecording?.(),
  };

  function FakeCameraPreview({ ref, onReady }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => handle, []);
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return null;
  }

  const getPermissions = async (): Promise<CameraPermissions> => ({
    camera: GRANTED,
    microphone: GRANTED,
  });
  return {
    Preview: FakeCameraPreview,
    getPermissions,
    requestPermissions: getPermissions,
    prepareAudioSession: async () => undefined,
    listCachedRecordings: async () =>
      [...fileStorage.cachedFiles.keys()].filter((uri) => uri.includes('/Camera/')),
  };
}
