import { toBase64 } from '@exodus/bytes/base64.js';

import { getDescriptionBytes } from '@/pipeline/decoder-config';
import { FULL_HD_SIZE, HD_SIZE } from '@/pipeline/plan';
import { type EncoderCandidate, getYuvSpace, type YuvSpace } from '@/pipeline/spans';

import type { VideoSourceInfo } from '../probe';

type Size = Pick<EncoderCandidate, 'width' | 'height'>;
type TrackFormat = Omit<EncoderCandidate, 'codec' | 'isHardware'>;

/** High, Main and Constrained Baseline profile at level 4.0, in order of preference. */
const CODEC_STRINGS = ['avc1.640028', 'avc1.4d0028', 'avc1.42e028'];
/** Some encoders need multiples of 16, and some stop at 720p. */
const OUTPUT_SIZES: Size[] = [FULL_HD_SIZE, { width: 1008, height: 1792 }, HD_SIZE];
const LIMITED_BT709: YuvSpace = { matrix: 'bt709', fullRange: false };

function getProfile(codec: string): number {
  return parseInt(codec.slice('avc1.'.length).slice(0, 2), 16);
}

function combineOptions(formats: TrackFormat[], codecs: string[]): EncoderCandidate[] {
  return [true, false].flatMap((isHardware) =>
    formats.flatMap((format) => codecs.map((codec) => ({ ...format, codec, isHardware }))),
  );
}

/** Returns the ways to encode spans between the packets of `base`, in order of preference. */
export function listSpliceCandidates(base: VideoSourceInfo): EncoderCandidate[] {
  const { width, height, rotation, decoderConfig } = base;
  const colorSpace = getYuvSpace(decoderConfig);
  if (!colorSpace) return [];
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  const baseDescription = toBase64(getDescriptionBytes(decoderConfig));
  return combineOptions(
    [{ ...size, rotation, colorSpace, baseDescription }],
    CODEC_STRINGS.filter((codec) => getProfile(codec) <= getProfile(decoderConfig.codec)),
  );
}

/** Returns the ways to encode a whole track of at most the given size, in order of preference. */
export function listTrackCandidates({ width, height }: Size): EncoderCandidate[] {
  const sizes = [{ width, height }, ...OUTPUT_SIZES.filter((size) => size.height < height)];
  return combineOptions(
    sizes.map((size) => ({
      ...size,
      rotation: 0,
      colorSpace: LIMITED_BT709,
      baseDescription: null,
    })),
    CODEC_STRINGS,
  );
}
