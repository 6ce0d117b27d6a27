import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { HD_SIZE, OUTPUT_FRAME_RATE } from '@/render/plan';
import type { Camera, CameraPermissions, CameraPreviewProps } from '@/services/camera';

import { addCachedBlob } from '../blob-cache';
import type { DevOptions } from '../dev-options';
import {
  type CaptureSource,
  hasWebcam,
  openSyntheticSource,
  openWebcamSource,
} from './capture-source';

const MIME_TYPE = 'video/mp4;codecs=avc1,opus';
const VIDEO_BITRATE = 4_000_000;

function BrowserCameraPreview({
  ref,
  facing,
  onReady,
  onError,
  isSynthetic,
}: CameraPreviewProps & { isSynthetic: boolean }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const sourceRef = useRef<Promise<CaptureSource>>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportOpened = useEffectEvent((isOpen: boolean) => (isOpen ? onReady() : onError()));

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { alpha: false });
    let openedSource: CaptureSource | null = null;
    const drawFrame = (): void =>
      void (context && openedSource?.drawFrame(context, performance.now()));
    const intervalId = setInterval(drawFrame, 1000 / OUTPUT_FRAME_RATE);
    sourceRef.current = hasWebcam().then(async (isPresent) => {
      openedSource = await (isPresent && !isSynthetic ? openWebcamSource : openSyntheticSource)(
        facing,
      );
      drawFrame();
      return openedSource;
    });
    const opening = sourceRef.current.then(
      () => reportOpened(true),
      () => reportOpened(false),
    );
    return () => {
      clearInterval(intervalId);
      void opening.then(() => openedSource?.close());
    };
  }, [facing, isSynthetic]);

  useImperativeHandle(
    ref,
    () => ({
      async startRecording(maxDurationSeconds) {
        const source = await sourceRef.current;
        if (!source || !canvasRef.current) return null;
        const [videoTrack] = canvasRef.current.captureStream().getVideoTracks();
        const recorder = new MediaRecorder(new MediaStream([videoTrack, ...source.audioTracks]), {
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
  const permission = { isGranted: mode !== 'denied', canAskAgain: false };
  const getPermissions = async (): Promise<CameraPermissions> => ({
    camera: permission,
    microphone: permission,
  });
  return {
    getPermissions,
    requestPermissions: getPermissions,
    prepareAudioSession: async () => undefined,
    listCachedRecordings: async () => [],
    Preview: (props) => <BrowserCameraPreview {...props} isSynthetic={mode === 'synthetic'} />,
  };
}
