import { getDescriptionBytes } from '@/pipeline/decoder-config';
import { parseAvcConfig, serializeAvcConfig } from '@/pipeline/h264/avc-config';
import { replaceSpsPalPrimaries } from '@/pipeline/h264/parameter-sets';

function replaceInAvcDescription(description: Uint8Array): Uint8Array {
  const config = parseAvcConfig(description);
  return serializeAvcConfig({ ...config, spsUnits: config.spsUnits.map(replaceSpsPalPrimaries) });
}

/**
 * Returns `config` with NTSC in place of PAL primaries. The engine takes both as those of BT.709.
 * Chromium does so only for NTSC when it draws a frame, and it prefers the SPS to `colorSpace`.
 */
export function replacePalPrimaries(config: VideoDecoderConfig): VideoDecoderConfig {
  const { codec, colorSpace, description } = config;
  const result = { ...config };
  if (colorSpace?.primaries === 'bt470bg')
    result.colorSpace = { ...colorSpace, primaries: 'smpte170m' };
  if (description && codec.startsWith('avc')) {
    result.description = replaceInAvcDescription(getDescriptionBytes(config));
  }
  return result;
}
