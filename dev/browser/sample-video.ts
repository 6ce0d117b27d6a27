import {
  AudioBufferSource,
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type { CameraFacing } from '@/domain/edit';

import { createScenePainter, SCENE_HEIGHT, SCENE_WIDTH } from './camera/scene-painter';
import { drawSyntheticScene } from './camera/synthetic-scene';
import { createSyntheticSound, SOUND_SAMPLE_RATE } from './camera/synthetic-sound';

const FRAME_RATE = 15;

/** A view of one of the synthetic camera's scenes. */
export interface SampleShot {
  facing: CameraFacing;
  durationSeconds: number;
  /** The visible region: its top left corner in scene units, and its magnification. */
  crop?: { x: number; y: number; zoom: number };
  /** A vertical gradient that is blended over the picture. */
  tint?: { blendMode: GlobalCompositeOperation; colors: string[] };
}

function drawShot(
  context: OffscreenCanvasRenderingContext2D,
  { facing, crop, tint }: SampleShot,
  timeMs: number,
): void {
  context.reset();
  if (crop)
    context.setTransform(crop.zoom, 0, 0, crop.zoom, -crop.x * crop.zoom, -crop.y * crop.zoom);
  drawSyntheticScene(context, facing, timeMs);
  if (!tint) return;
  context.resetTransform();
  context.globalCompositeOperation = tint.blendMode;
  createScenePainter(context).fillGradient(0, SCENE_HEIGHT, tint.colors);
}

function createSound({ facing, durationSeconds }: SampleShot): AudioBuffer {
  const length = durationSeconds * SOUND_SAMPLE_RATE;
  const buffer = new AudioBuffer({ length, sampleRate: SOUND_SAMPLE_RATE });
  buffer.copyToChannel(createSyntheticSound(facing), 0);
  return buffer;
}

/** Encodes `shot` as an MP4 with H.264 video and Opus audio. */
export async function encodeSampleVideo(shot: SampleShot): Promise<Blob> {
  const canvas = new OffscreenCanvas(SCENE_WIDTH, SCENE_HEIGHT);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('Cannot create a 2D context');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const videoSource = new CanvasSource(canvas, { codec: 'avc', quality: new Quality('very-high') });
  const audioSource = new AudioBufferSource({ codec: 'opus', quality: new Quality('medium') });
  output.addVideoTrack(videoSource, { frameRate: FRAME_RATE });
  output.addAudioTrack(audioSource);
  await output.start();
  await audioSource.add(createSound(shot));
  for (let frameIndex = 0; frameIndex < shot.durationSeconds * FRAME_RATE; frameIndex++) {
    drawShot(context, shot, (1000 * frameIndex) / FRAME_RATE);
    await videoSource.add(frameIndex / FRAME_RATE, 1 / FRAME_RATE);
  }
  await output.finalize();
  return new Blob([output.target.buffer ?? new ArrayBuffer(0)]);
}
