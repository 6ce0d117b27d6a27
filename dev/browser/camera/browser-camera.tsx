import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { HD_SIZE, OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import type { Camera, CameraPreviewProps } from '@/services/camera';
import { logError } from '@/utils/log-error';

import type { DevOptions } from '../dev-options';
import { type CanvasRecorder, startCanvasRecorder } from './canvas-recorder';
import {
  type CaptureSource,
  hasDevice,
  openSyntheticSource,
  openWebcamSource,
} from './capture-source';
import { listCachedRecordings } from './recording-cache';
import { createBrowserSoundPlayer } from './sound-player';
import { createWebcamPermissions } from './webcam-permissions';

const TORCH_COLOR = 'rgba(255, 250, 235, 0.2)';

function BrowserCameraPreview({
  ref,
  facing,
  isMuted,
  isTorchOn,
  zoomFactor,
  onReady,
  onError,
  isSynthetic,
}: CameraPreviewProps & { isSynthetic: boolean }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const sourceRef = useRef<Promise<CaptureSource | void>>(null);
  const recorderRef = useRef<CanvasRecorder>(null);
  const reportOpened = useEffectEvent((isOpen: boolean) => (isOpen ? onReady() : onError()));

  const drawFrame = useEffectEvent((source: CaptureSource) => {
    const context = canvasRef.current?.getContext('2d', { alpha: false });
    if (!context) return;
    const { width, height } = HD_SIZE;
    const offset = (1 - zoomFactor) / 2;
    context.setTransform(zoomFactor, 0, 0, zoomFactor, offset * width, offset * height);
    source.drawFrame(context, performance.now());
    if (isTorchOn) {
      context.fillStyle = TORCH_COLOR;
      context.fillRect(0, 0, width, height);
    }
    recorderRef.current?.captureFrame();
  });

  useEffect(() => {
    let isCurrent = true;
    let intervalId: ReturnType<typeof setInterval> | undefined;
    const sourcePromise = hasDevice('videoinput')
      .then((hasWebcam) =>
        (hasWebcam && !isSynthetic ? openWebcamSource : openSyntheticSource)(facing),
      )
      .catch((error: unknown) => logError('Opening the camera', error));
    sourceRef.current = sourcePromise;
    void sourcePromise.then((source) => {
      if (!isCurrent) return;
      if (source) {
        drawFrame(source);
        intervalId = setInterval(() => drawFrame(source), 1000 / OUTPUT_FRAME_RATE);
      }
      reportOpened(Boolean(source));
    });
    return () => {
      isCurrent = false;
      clearInterval(intervalId);
      recorderRef.current?.stopRecording();
      void sourcePromise.then((source) => source?.close());
    };
  }, [facing, isSynthetic]);

  useImperativeHandle(
    ref,
    () => ({
      async startRecording(maxDurationSeconds) {
        const audioTracks = await (await sourceRef.current)?.getAudioTracks();
        if (!audioTracks || !canvasRef.current) return null;
        const recorder = startCanvasRecorder(
          canvasRef.current,
          isMuted ? undefined : audioTracks[0],
        );
        recorderRef.current = recorder;
        const timeoutId = setTimeout(recorder.stopRecording, maxDurationSeconds * 1000);
        return recorder.result.finally(() => clearTimeout(timeoutId));
      },
      stopRecording: () => recorderRef.current?.stopRecording(),
    }),
    [isMuted],
  );

  const transform = facing === 'front' ? 'scaleX(-1)' : 'none';
  return (
    <canvas
      ref={canvasRef}
      {...HD_SIZE}
      style={{ position: 'absolute', width: '100%', height: '100%', transform }}
    />
  );
}

/** A webcam, or a synthetic scene when there is no webcam. */
export function createBrowserCamera(mode: DevOptions['camera']): Camera {
  return {
    ...createWebcamPermissions(mode),
    prepareAudioSession: async () => undefined,
    createSoundPlayer: createBrowserSoundPlayer,
    listCachedRecordings,
    Preview: (props) => <BrowserCameraPreview {...props} isSynthetic={mode === 'synthetic'} />,
  };
}
