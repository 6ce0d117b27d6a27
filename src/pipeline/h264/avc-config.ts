import { bytesToHex } from '@noble/hashes/utils.js';

import { includesNalUnit } from './nal-units';
import { parsePps, parseSps, type Sps } from './parameter-sets';

const HEADER_BYTE_COUNT = 5;
const SPS_COUNT_MASK = 0x1f;

/** The content of an `avcC` box, which WebCodecs calls the description. */
export interface AvcConfig {
  header: Uint8Array;
  /** The bytes before each NAL unit of a packet. */
  lengthByteCount: number;
  spsUnits: Uint8Array[];
  ppsUnits: Uint8Array[];
  extension: Uint8Array;
}

export function parseAvcConfig(bytes: Uint8Array): AvcConfig {
  let offset = HEADER_BYTE_COUNT;
  function readNalUnits(countMask: number): Uint8Array[] {
    return Array.from({ length: bytes[offset++] & countMask }, () => {
      const start = offset + 2;
      offset = start + ((bytes[offset] << 8) | bytes[offset + 1]);
      return bytes.subarray(start, offset);
    });
  }
  return {
    header: bytes.subarray(0, HEADER_BYTE_COUNT),
    lengthByteCount: (bytes[HEADER_BYTE_COUNT - 1] & 0b11) + 1,
    spsUnits: readNalUnits(SPS_COUNT_MASK),
    ppsUnits: readNalUnits(0xff),
    extension: bytes.subarray(offset),
  };
}

export function serializeAvcConfig(config: AvcConfig): Uint8Array {
  const { header, spsUnits, ppsUnits, extension } = config;
  const prefixLength = (unit: Uint8Array): number[] => [unit.length >> 8, unit.length, ...unit];
  return Uint8Array.from([
    ...header,
    ~SPS_COUNT_MASK | spsUnits.length,
    ...spsUnits.flatMap(prefixLength),
    ppsUnits.length,
    ...ppsUnits.flatMap(prefixLength),
    ...extension,
  ]);
}

/** Returns `config` with those of `addedUnits` that it lacks. Throws if two PPS share an id. */
export function addPpsUnits(config: AvcConfig, addedUnits: readonly Uint8Array[]): AvcConfig {
  const ppsUnits = [...config.ppsUnits];
  for (const unit of addedUnits) {
    if (includesNalUnit(ppsUnits, unit)) continue;
    const { id } = parsePps(unit);
    if (ppsUnits.some((other) => parsePps(other).id === id)) {
      throw new RangeError(`Two different PPS have pic_parameter_set_id ${id}`);
    }
    ppsUnits.push(unit);
  }
  return { ...config, ppsUnits };
}

/** Returns null for a track that cannot be spliced. */
export function parseOnlySps({ spsUnits }: AvcConfig): Sps | null {
  return spsUnits.length === 1 ? parseSps(spsUnits[0]) : null;
}

export function formatCodecString({ header }: AvcConfig): string {
  return `avc1.${bytesToHex(header.subarray(1, 4))}`;
}
