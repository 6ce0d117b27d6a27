import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { type AvcConfig, parseAvcConfig, serializeAvcConfig } from '@/pipeline/h264/avc-config';
import { parseSps, tagSpsAsBt709 } from '@/pipeline/h264/parameter-sets';
import { rewriteSpan } from '@/pipeline/h264/rewrite-span';
import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';
import type { EngineMethods } from '@/pipeline/protocol';
import { classifyErrors } from '@/pipeline/render-error';
import type { MethodParams, MethodResult } from '@/pipeline/rpc-peer';
import {
  computeMaxDifference,
  type EncoderCandidate,
  GRID_SIZE,
  listPatternLevels,
  MAX_PATTERN_ERROR,
  PATTERN_FRAME_COUNT,
} from '@/pipeline/spans';

import { getFileSize, readFileRange } from '../bridge-files';
import { convertLevelToLuma, convertRgbaToI420, NEUTRAL_CHROMA } from './color-conversion';
import { createEncoderConfig, type EncodedPictures, encodePictures } from './encode-pictures';
import {
  getCellBounds,
  type I420Format,
  type I420Picture,
  measureCellMeans,
  ReusableBuffer,
} from './i420';
import { PlaneReader } from './plane-reader';
import { preloadWorkers } from './render-span';
import { inspectLastFrame, writeSpanFile } from './span-file';
import { createCanvasContext } from '../compositor/canvas';

const STALL_TIMEOUT_MS = 3000;
/** Of 255. The wrong range moves the pattern's darkest and lightest grey by 13 or more. */
const MAX_LEVEL_ERROR = 7;
/** With its software codecs, a worker keeps about two cores busy and takes about 200 MB. */
const MAX_SOFTWARE_WORKER_COUNT = 2;
const MEASURED_FORMAT: I420Format = {
  width: 16 * GRID_SIZE,
  height: 16 * GRID_SIZE,
  rotation: 0,
  colorSpace: { matrix: 'bt709', fullRange: true },
};

function drawPattern(picture: I420Picture, frameIndex: number): I420Picture {
  const { bytes, width, height, colorSpace } = picture;
  listPatternLevels(frameIndex).forEach((level, cellIndex) => {
    const luma = convertLevelToLuma(level, colorSpace);
    const { left, right, top, bottom } = getCellBounds(picture, cellIndex);
    for (let y = top; y < bottom; y++) bytes.fill(luma, y * width + left, y * width + right);
  });
  bytes.fill(NEUTRAL_CHROMA, width * height);
  return picture;
}

/** Returns the mean grey level of each grid cell of `image`. */
function measureLevels(image: CanvasImageSource): number[] {
  const { width, height } = MEASURED_FORMAT;
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0, width, height);
  const pixels = new Int32Array(context.getImageData(0, 0, width, height).data.buffer);
  const picture = new ReusableBuffer().getPicture(MEASURED_FORMAT);
  convertRgbaToI420(pixels, false, picture);
  return measureCellMeans(picture).slice(0, GRID_SIZE ** 2);
}

export async function measureImage(fileId: string): Promise<{ levels: number[] }> {
  const bytes = await readFileRange(fileId, 0, await getFileSize(fileId));
  const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
  try {
    return { levels: measureLevels(bitmap) };
  } finally {
    bitmap.close();
  }
}

/** Returns `span` under the parameter sets that the whole track will have. */
function adaptToTrack(span: EncodedPictures, encoder: EncoderCandidate): EncodedPictures {
  if (encoder.baseDescription !== null) {
    const baseConfig = parseAvcConfig(fromBase64(encoder.baseDescription));
    const options = { idrPictureId: null, newPpsId: 'lowest' } as const;
    return { ...span, ...rewriteSpan(span, baseConfig, options) };
  }
  // Some encoders accept a size, and then crop it to a multiple of 16.
  const { width, height } = parseSps(span.config.spsUnits[0]) ?? encoder;
  if (width !== encoder.width || height !== encoder.height) {
    throw new Error(`Encoded ${width}x${height} for ${encoder.width}x${encoder.height}`);
  }
  // Not every encoder copies the colour tags of its input.
  const config: AvcConfig = { ...span.config, spsUnits: span.config.spsUnits.map(tagSpsAsBt709) };
  return { ...span, config };
}

/**
 * Encodes a changing pattern as a span of the track, and checks that it decodes to the same greys.
 * The result includes its MP4. Rejects with `encoderFailed`.
 */
export function checkEncoder({
  encoder,
  bitrate,
}: MethodParams<EngineMethods, 'checkEncoder'>): Promise<
  MethodResult<EngineMethods, 'checkEncoder'>
> {
  return classifyErrors('encoderFailed', null, async () => {
    const encoding = { encoder, bitrate, frameRate: OUTPUT_FRAME_RATE };
    const { supported } = await VideoEncoder.isConfigSupported(createEncoderConfig(encoding));
    if (!supported) throw new Error(`${encoder.codec} is not supported at this size`);
    const maxWorkerCount = encoder.isHardware
      ? 1
      : Math.min(MAX_SOFTWARE_WORKER_COUNT, navigator.hardwareConcurrency);
    preloadWorkers(maxWorkerCount);

    const format: I420Format = { ...encoder, rotation: 0 };
    const picture = new ReusableBuffer().getPicture(format);
    const encoded = await encodePictures(encoding, PATTERN_FRAME_COUNT, STALL_TIMEOUT_MS, (index) =>
      drawPattern(picture, index),
    );
    const span = adaptToTrack(encoded, encoder);
    const bytes = await writeSpanFile(span, format);
    const canReadPlanes = await inspectLastFrame(bytes, PATTERN_FRAME_COUNT, async (sample) => {
      const levels = measureLevels(sample.toCanvasImageSource());
      const levelError = computeMaxDifference(listPatternLevels(), levels);
      // A small error shows only beside copied frames, and must not prevent every export.
      if (levelError > (encoder.baseDescription === null ? MAX_PATTERN_ERROR : MAX_LEVEL_ERROR)) {
        throw new Error(`The decoded pattern is ${levelError} of 255 off`);
      }
      const [planes] = await Promise.allSettled([new PlaneReader().readPlanes(sample, 'bt709')]);
      if (planes.status === 'rejected' || !planes.value) return false;
      const { colorSpace } = planes.value;
      const expectedMeans = [
        ...levels.map((level) => convertLevelToLuma(level, colorSpace)),
        ...new Array<number>(2 * levels.length).fill(NEUTRAL_CHROMA),
      ];
      return computeMaxDifference(expectedMeans, measureCellMeans(planes.value)) <= MAX_LEVEL_ERROR;
    });
    const description = toBase64(serializeAvcConfig(span.config));
    return {
      settings: { ...encoder, description, canReadPlanes, maxWorkerCount },
      base64: toBase64(bytes),
    };
  });
}
