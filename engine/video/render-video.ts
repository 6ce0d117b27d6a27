import { EncodedVideoPacketSource, VideoSample, VideoSampleSource } from 'mediabunny';

import { OUTPUT_FRAME_RATE, type VideoPlan } from '@/pipeline/plan';
import { throwIfAborted } from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';
import { getFrameIndex } from '@/pipeline/scene';
import { createSerialQueue } from '@/utils/serial-queue';

import { callApp } from '../app-bridge';
import { runEncoder, writeMp4Output } from '../bridge-files';
import { type EncodeRange, encodeRanges } from './encode-ranges';
import { selectEncoderSettings } from './encoder-settings';
import { FrameCopier } from './frame-copier';
import { type FrameRange, readSourceFrames, type SourceFrame } from './source-frames';
import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';
import { Compositor } from '../compositor/compositor';
import { rasterizeSvg } from '../compositor/svg-rasterizer';

const PROGRESS_INTERVAL_FRAME_COUNT = 10;
const DISPLAY_SIZE = { width: 360, height: 640 } as const;
const MIN_SPLIT_FRAME_COUNT = 4 * OUTPUT_FRAME_RATE;

/** A software encoder uses one core, so two of them encode half of a longer video each. */
function splitFrames(frameCount: number, isSoftwareEncoder: boolean): FrameRange[] {
  if (!isSoftwareEncoder || frameCount < MIN_SPLIT_FRAME_COUNT)
    return [{ start: 0, end: frameCount }];
  const middle = frameCount >> 1;
  return [
    { start: 0, end: middle },
    { start: middle, end: frameCount },
  ];
}

/** Draws and encodes every output frame at a constant rate, and shows some on `displayContext`. */
export async function renderVideo(
  displayContext: CanvasContext,
  plan: VideoPlan,
  outputId: number,
  request: RequestContext,
): Promise<void> {
  const { width, height, encoding, isSoftware } = await selectEncoderSettings(plan.height);
  const compositor = new Compositor(rasterizeSvg);
  const enqueue = createSerialQueue();
  // A displayed canvas would also be copied to the screen, at full size, after every frame.
  const context = createCanvasContext(width, height, { alpha: false });
  resizeCanvas(displayContext, DISPLAY_SIZE.width, DISPLAY_SIZE.height);
  const frameCount = getFrameIndex(plan.durationMs);
  const ranges = splitFrames(frameCount, isSoftware);
  const frameCopier = new FrameCopier();
  let drawnCount = 0;

  function reportFrame(frameIndex: number): void {
    if (drawnCount++ % PROGRESS_INTERVAL_FRAME_COUNT === 0)
      request.onProgress(drawnCount / frameCount);
    if (frameIndex % PROGRESS_INTERVAL_FRAME_COUNT !== 0 || frameIndex >= ranges[0].end) return;
    displayContext.drawImage(context.canvas, 0, 0, DISPLAY_SIZE.width, DISPLAY_SIZE.height);
    // Tells the Export screen that the canvas now has a picture to show.
    if (frameIndex === 0) void callApp('reportPlayback', { timeMs: 0, isPlaying: false });
  }

  /** The caller closes the result. */
  async function composeFrame(sourceFrame: SourceFrame): Promise<VideoSample> {
    const { sample, scene } = sourceFrame;
    const { frameIndex } = scene;
    const pixels = await sourceFrame.pixels;
    await compositor.drawScene(context, scene, pixels ?? sample);
    reportFrame(frameIndex);
    const timing = { timestamp: frameIndex / OUTPUT_FRAME_RATE, duration: 1 / OUTPUT_FRAME_RATE };
    const snapshot = new VideoSample(context.canvas, timing);
    return pixels ? frameCopier.detachSnapshot(snapshot, pixels) : snapshot;
  }

  const encodeRange: EncodeRange = async (range, signal, onEncodedPacket, drainPackets) => {
    const source = new VideoSampleSource({ ...encoding, onEncodedPacket });
    await runEncoder(source, async () => {
      for await (const sourceFrame of readSourceFrames(plan, range, frameCopier)) {
        throwIfAborted(signal);
        const frame = await enqueue(() => composeFrame(sourceFrame));
        await source.add(frame).finally(() => frame.close());
        await drainPackets();
      }
    });
  };

  try {
    await compositor.loadPlan(plan);
    const track = new EncodedVideoPacketSource('avc');
    await writeMp4Output(outputId, track, async () => {
      if (await encodeRanges(ranges, encodeRange, track, request.signal)) return;
      drawnCount = 0;
      await encodeRanges([{ start: 0, end: frameCount }], encodeRange, track, request.signal);
    });
  } finally {
    frameCopier.close();
    compositor.dispose();
    // iOS limits total canvas memory, and frees a canvas only when it is collected or emptied.
    resizeCanvas(context, 0, 0);
  }
}
