import { type ReactElement, useEffect, useState } from 'react';

import type { CameraPreviewProps } from '@/services/camera';
import { useServices } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

import type { CaptureController } from './capture-controller';

interface LiveCameraProps extends Pick<CameraPreviewProps, 'facing' | 'isTorchOn' | 'zoomFactor'> {
  controller: CaptureController;
}

/** Mounts the camera once the audio session allows recording, and reports its lifecycle. */
export function LiveCamera({ controller, ...previewProps }: LiveCameraProps): ReactElement | null {
  const { camera } = useServices();
  const [isAudioPrepared, setIsAudioPrepared] = useState(false);
  const { dispatchEvent, setCameraHandle } = controller;

  useEffect(() => {
    dispatchEvent({ type: 'cameraMounted' });
    void tryOperation('Preparing the audio session', camera.prepareAudioSession).then(() =>
      setIsAudioPrepared(true),
    );
    return () => dispatchEvent({ type: 'cameraUnmounted' });
  }, [camera, dispatchEvent]);

  if (!isAudioPrepared) return null;
  return (
    <camera.Preview
      {...previewProps}
      ref={setCameraHandle}
      onReady={() => dispatchEvent({ type: 'cameraReady' })}
      onError={() => dispatchEvent({ type: 'cameraFailed' })}
    />
  );
}
