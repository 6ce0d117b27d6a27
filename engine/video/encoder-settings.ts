import { canEncodeVideo, CanvasSource, Quality, type VideoEncodingConfig } from 'mediabunny';

import { FULL_HD_SIZE, HD_SIZE, OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import { RenderError } from '@/pipeline/render-error';

import { runEncoder } from '../bridge-files';
import { createCanvasContext } from '../compositor/canvas';

const OUTPUT_SIZES = [
  { ...FULL_HD_SIZE, bitrate: 8_000_000 },
  { ...HD_SIZE, bitrate: 5_000_000 },
];
/** High, Main and Constrained Baseline profile at level 4.0, in order of preference. */
const CODEC_STRINGS = ['avc1.640028', 'avc1.4d0028', 'avc1.42e028'];
const KEY_FRAME_INTERVAL_SECONDS = 2;

export interface EncoderSettings {
  width: number;
  height: number;
  encoding: VideoEncodingConfig;
}

/** Encodes one frame, because some encoders accept a size and then crop it to a multiple of 16. */
async function checkEncoder({ width, height, encoding }: EncoderSettings): Promise<void> {
  const context = createCanvasContext(width, height, { alpha: false });
  context.fillRect(0, 0, width, height);
  let config: VideoDecoderConfig | undefined;
  const source = new CanvasSource(context.canvas, {
    ...encoding,
    onEncodedPacket: (_, metadata) => (config ??= metadata?.decoderConfig),
  });
  await runEncoder(source, () => source.add(0, 1 / OUTPUT_FRAME_RATE));
  if (config?.codedWidth !== width || config.codedHeight !== height) {
    throw new Error(`Encoded ${config?.codedWidth}x${config?.codedHeight} for ${width}x${height}`);
  }
}

/** Returns the best working H.264 settings of at most `maxHeight`. */
export async function selectEncoderSettings(
  maxHeight: number,
): Promise<EncoderSettings & { isSoftware: boolean }> {
  let lastError: unknown;
  for (const { width, height, bitrate } of OUTPUT_SIZES) {
    if (height > maxHeight) continue;
    for (const fullCodecString of CODEC_STRINGS) {
      const encoding: VideoEncodingConfig = {
        codec: 'avc',
        fullCodecString,
        quality: new Quality({ bitrate }),
        keyFrameInterval: KEY_FRAME_INTERVAL_SECONDS,
      };
      try {
        await checkEncoder({ width, height, encoding });
        const hasHardware = await canEncodeVideo('avc', {
          ...HD_SIZE,
          fullCodecString: CODEC_STRINGS.at(-1),
          hardwareAcceleration: 'prefer-hardware',
        });
        return { width, height, encoding, isSoftware: !hasHardware };
      } catch (error) {
        lastError = error;
      }
    }
  }
  throw new RenderError('engineUnsupported', `No working H.264 encoder: ${String(lastError)}`);
}
