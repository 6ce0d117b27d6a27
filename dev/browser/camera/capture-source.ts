import type { CameraFacing } from '@/domain/records';

import { drawSyntheticScene } from './synthetic-scene';

const SYNTHETIC_TONE_HZ: Record<CameraFacing, number> = { back: 440, front: 660 };

/** A picture and sound that the browser camera previews and records. */
export interface CaptureSource {
  audioTracks: MediaStreamTrack[];
  drawFrame(context: CanvasRenderingContext2D, timeMs: number): void;
  close(): void;
}

export async function hasWebcam(): Promise<boolean> {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === 'videoinput');
}

/** Opens the first webcam as the back camera and the last as the front, cropped to the canvas. */
export async function openWebcamSource(facing: CameraFacing): Promise<CaptureSource> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const webcam = devices.filter(({ kind }) => kind === 'videoinput').at(facing === 'back' ? 0 : -1);
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { deviceId: webcam?.deviceId, width: 1920, height: 1080, frameRate: 30 },
    audio: devices.some(({ kind }) => kind === 'audioinput'),
  });
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
    playsInline: true,
  });
  await video.play();
  return {
    audioTracks: stream.getAudioTracks(),
    drawFrame(context) {
      const { width, height } = context.canvas;
      const scale = Math.max(width / video.videoWidth, height / video.videoHeight);
      const [drawnWidth, drawnHeight] = [video.videoWidth * scale, video.videoHeight * scale];
      context.drawImage(
        video,
        (width - drawnWidth) / 2,
        (height - drawnHeight) / 2,
        drawnWidth,
        drawnHeight,
      );
    },
    close: () => stream.getTracks().forEach((track) => track.stop()),
  };
}

export async function openSyntheticSource(facing: CameraFacing): Promise<CaptureSource> {
  const audioContext = new AudioContext({ sampleRate: 48_000 });
  const destination = audioContext.createMediaStreamDestination();
  const oscillator = new OscillatorNode(audioContext, { frequency: SYNTHETIC_TONE_HZ[facing] });
  oscillator.connect(new GainNode(audioContext, { gain: 0.1 })).connect(destination);
  oscillator.start();
  return {
    audioTracks: destination.stream.getAudioTracks(),
    drawFrame: (context, timeMs) => drawSyntheticScene(context, facing, timeMs),
    close: () => void audioContext.close(),
  };
}
