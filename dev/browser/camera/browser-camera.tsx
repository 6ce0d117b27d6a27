import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { HD_SIZE, OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import type { Camera, CameraPreviewProps } from '@/services/camera';
import { logError } from '@/utils/log-error';

import { addCachedBlob } from '../blob-cache';
import type { DevOptions } from '../dev-options';
import {
  type CaptureSource,
  hasDevice,
  openSyntheticSource,
  openWebcamSource,
} from './capture-source';
import { createWebcamPermissions } from './webcam-permissions';

const MIME_TYPE = 'video/mp4;codecs=avc1,opus';
const VIDEO_BITRATE = 4_000_000;
const TORCH_COLOR = 'rgba(255, 250, 235, 0.2)';

function BrowserCameraPreview({
  ref,
  facing,
  isTorchOn,
  zoomFactor,
  onReady,
  onError,
  isSynthetic,
}: CameraPreviewProps & { isSynthetic: boolean }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const sourceRef = useRef<Promise<CaptureSource | void>>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportOpened = useEffectEvent((isOpen: boolean) => (isOpen ? onReady() : onError()));

  const drawFrame = useEffectEvent((source: CaptureSource) => {
    const context = canvasRef.current?.getContext('2d', { alpha: false });
    if (!context) return;
    const { width, height } = HD_SIZE;
    const offset = (1 - zoomFactor) / 2;
    context.setTransform(zoomFactor, 0, 0, zoomFactor, offset * width, offset * height);
    source.drawFrame(context, performance.now());
    if (!isTorchOn) return;
    context.fillStyle = TORCH_COLOR;
    context.fillRect(0, 0, width, height);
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
      recorderRef.current?.stop();
      void sourcePromise.then((source) => source?.close());
    };
  }, [facing, isSynthetic]);

  useImperativeHandle(
    ref,
    () => ({
      async startRecording(maxDurationSeconds) {
        const audioTracks = await (await sourceRef.current)?.getAudioTracks();
        if (!audioTracks || !canvasRef.current) return null;
        const [videoTrack] = canvasRef.current.captureStream().getVideoTracks();
        const recorder = new MediaRecorder(new MediaStream([videoTrack, ...audioTracks]), {
          mimeType: MIME_TYPE,
          videoBitsPerSecond: VIDEO_BITRATE,
        });
        recorderRef.current = recorder;
        recorder.start();
        const timeoutId = setTimeout(() => recorder.stop(), maxDurationSeconds * 1000);
        const { data } = await new Promise<BlobEvent>(
          (resolve) => (recorder.ondataavailable = resolve),
        );
        clearTimeout(timeoutId);
        videoTrack.stop();
        return addCachedBlob(data, '.mp4');
      },
      stopRecording: () => recorderRef.current?.stop(),
    }),
    [],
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

/** A webcam through MediaRecorder, or a synthetic scene when there is no webcam. */
export function createBrowserCamera(mode: DevOptions['camera']): Camera {
  return {
    ...createWebcamPermissions(mode),
    prepareAudioSession: async () => undefined,
    listCachedRecordings: async () => [],
    Preview: (props) => <BrowserCameraPreview {...props} isSynthetic={mode === 'synthetic'} />,
  };
}
