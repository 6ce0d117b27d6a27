import type { CameraFacing } from '@/domain/edit';

import { drawSyntheticScene } from './synthetic-scene';
import { createSyntheticSound, SOUND_SAMPLE_RATE } from './synthetic-sound';

/** A picture and sound that the browser camera previews and records. */
export interface CaptureSource {
  getAudioTracks(): Promise<MediaStreamAudioTrack[]>;
  drawFrame(context: CanvasRenderingContext2D, timeMs: number): void;
  close(): void;
}

export async function hasDevice(kind: MediaDeviceKind): Promise<boolean> {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some((device) => device.kind === kind);
}

/** Opens the first webcam as the back camera and the last as the front, cropped to the canvas. */
export async function openWebcamSource(facing: CameraFacing): Promise<CaptureSource> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const webcam = devices.filter(({ kind }) => kind === 'videoinput').at(facing === 'back' ? 0 : -1);
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { deviceId: webcam?.deviceId, width: 1920, height: 1080, frameRate: 30 },
    audio: await hasDevice('audioinput'),
  });
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
    playsInline: true,
  });
  await video.play();
  return {
    getAudioTracks: async () => stream.getAudioTracks(),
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
  const audioContext = new AudioContext({ sampleRate: SOUND_SAMPLE_RATE });
  const destination = audioContext.createMediaStreamDestination();
  const samples = createSyntheticSound(facing);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SOUND_SAMPLE_RATE });
  buffer.copyToChannel(samples, 0);
  const player = new AudioBufferSourceNode(audioContext, { buffer, loop: true });
  player.connect(destination);
  player.start();
  return {
    async getAudioTracks() {
      // The context is suspended when the page was loaded on the Camera, before any gesture.
      await audioContext.resume();
      return destination.stream.getAudioTracks();
    },
    drawFrame: (context, timeMs) => drawSyntheticScene(context, facing, timeMs),
    close: () => void audioContext.close(),
  };
}
