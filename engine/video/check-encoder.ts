import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { type AvcConfig, parseAvcConfig, serializeAvcConfig } from '@/pipeline/h264/avc-config';
import { parseSps, tagSpsAsBt709 } from '@/pipeline/h264/parameter-sets';
import { rewriteSpan } from '@/pipeline/h264/rewrite-span';
import {
  computeMaxDifference,
  type EncoderCandidate,
  type EncoderSettings,
  listPatternLevels,
  MAX_PATTERN_ERROR,
  PATTERN_FRAME_COUNT,
} from '@/pipeline/spans';

import { convertLevelToLuma, NEUTRAL_CHROMA } from './color-space';
import {
  getCellBounds,
  type I420Format,
  type I420Picture,
  measureCellMeans,
  ReusableBuffer,
} from './i420';
import { measureLevels } from './measure-image';
import type { EncodedPictures, Encoding, PictureEncoder } from './picture-encoder';
import type { PlaneReader } from './plane-reader';
import { inspectLastFrame, writeSpanFile } from './span-file';

const STALL_TIMEOUT_MS = 3000;
/** Of 255. The wrong range moves the pattern's darkest and lightest grey by 13 or more. */
const MAX_LEVEL_ERROR = 7;

export interface EncoderCheck extends Pick<EncoderSettings, 'description' | 'canReadPlanes'> {
  /** The pattern's MP4. */
  bytes: Uint8Array;
}

/** `picture` has the previous frame, of which few cells change. */
function drawPattern(picture: I420Picture, frameIndex: number): I420Picture {
  const { bytes, width, height, colorSpace } = picture;
  if (frameIndex === 0) bytes.fill(NEUTRAL_CHROMA, width * height);
  const previousLevels = frameIndex === 0 ? [] : listPatternLevels(frameIndex - 1);
  listPatternLevels(frameIndex).forEach((level, cellIndex) => {
    if (level === previousLevels[cellIndex]) return;
    const luma = convertLevelToLuma(level, colorSpace);
    const { left, right, top, bottom } = getCellBounds(picture, cellIndex);
    for (let y = top; y < bottom; y++) bytes.fill(luma, y * width + left, y * width + right);
  });
  return picture;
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

/** Encodes a changing pattern as a span of the track. Rejects unless it decodes to the same greys. */
export async function checkEncoder(
  encoding: Encoding,
  pictureEncoder: PictureEncoder,
  planeReader: PlaneReader,
): Promise<EncoderCheck> {
  const { encoder } = encoding;
  const format: I420Format = { ...encoder, rotation: 0 };
  const picture = new ReusableBuffer().getPicture(format);
  const { encodedPictures } = await pictureEncoder.submitPictures(
    encoding,
    PATTERN_FRAME_COUNT,
    STALL_TIMEOUT_MS,
    (index) => drawPattern(picture, index),
  );
  const encoded = await encodedPictures;
  // After flat pictures, the rate control would spend too much of a span on its keyframe.
  pictureEncoder.closeCodec();
  const span = adaptToTrack(encoded, encoder);
  const bytes = await writeSpanFile(span, format);
  const canReadPlanes = await inspectLastFrame(bytes, PATTERN_FRAME_COUNT, async (sample) => {
    const levels = measureLevels(sample.toCanvasImageSource());
    const levelError = computeMaxDifference(listPatternLevels(), levels);
    // A small error shows only beside copied frames, and must not prevent every export.
    if (levelError > (encoder.baseDescription === null ? MAX_PATTERN_ERROR : MAX_LEVEL_ERROR)) {
      throw new Error(`The decoded pattern is ${levelError} of 255 off`);
    }
    const [planes] = await Promise.allSettled([planeReader.readPlanes(sample, 'bt709')]);
    if (planes.status === 'rejected' || !planes.value) return false;
    const { colorSpace } = planes.value;
    const expectedMeans = [
      ...levels.map((level) => convertLevelToLuma(level, colorSpace)),
      ...new Array<number>(2 * levels.length).fill(NEUTRAL_CHROMA),
    ];
    return computeMaxDifference(expectedMeans, measureCellMeans(planes.value)) <= MAX_LEVEL_ERROR;
  });
  const description = toBase64(serializeAvcConfig(span.config));
  return { description, canReadPlanes, bytes };
}
