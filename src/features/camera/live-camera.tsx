import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AudioSessionOptions, CameraPreviewProps } from '@/services/camera';
import { useServices } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

import type { CaptureController } from './capture-controller';

interface LiveCameraProps extends Omit<CameraPreviewProps, 'ref' | 'onReady' | 'onError'> {
  controller: CaptureController;
}

/** Mounts the camera once the audio session suits it, and reports its lifecycle. */
function CameraSession({
  controller,
  playbackEndMs,
  ...previewProps
}: LiveCameraProps & AudioSessionOptions): ReactElement | null {
  const { camera } = useServices();
  const [isAudioPrepared, setIsAudioPrepared] = useState(false);
  const { dispatchEvent, setCameraHandle } = controller;
  const { isMuted } = previewProps;

  // A layout effect, so that Record is never enabled without a view.
  useLayoutEffect(() => {
    dispatchEvent({ type: 'cameraMounted' });
    return () => dispatchEvent({ type: 'cameraUnmounted' });
  }, [dispatchEvent]);
  // A passive effect, so that it follows the release of the review's player.
  useEffect(() => {
    void tryOperation('Preparing the audio session', () =>
      camera.prepareAudioSession({ isMuted, playbackEndMs }),
    ).then(() => setIsAudioPrepared(true));
  }, [camera, isMuted, playbackEndMs]);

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

/**
 * iOS reports only that a new view is ready, so each change that reconfigures the capture session
 * mounts one. No video player may exist while this is mounted.
 */
export function LiveCamera(props: LiveCameraProps): ReactElement {
  const mountCount = useStore(props.controller.stateStore, (state) => state.mountCount);
  const [playbackEndMs] = useState(() => performance.now());
  const key = [mountCount, props.facing, props.isMuted].join();
  return <CameraSession key={key} {...props} playbackEndMs={playbackEndMs} />;
}
