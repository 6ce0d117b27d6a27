import { Bitstream, encodeBits, encodeExpGolomb } from './bitstream';

/** `profile_idc` values. Each profile's decoders also accept the Constrained Baseline below it. */
const PROFILES = { baseline: 66, main: 77, high: 100 } as const;
/** `colour_primaries` values. */
const PRIMARIES = { pal: 5, ntsc: 6 } as const;

export const MACROBLOCK_SIZE = 16;
const EXTENDED_ASPECT_RATIO = 255;
/** Present, unspecified video format, limited range, and BT.709 primaries, transfer and matrix. */
const LIMITED_BT709_SIGNAL_TYPE = `1${'101'}01${encodeBits(1, 8).repeat(3)}`;

/** The fields of a sequence parameter set on which the coding of its slices depends. */
export interface Sps {
  id: number;
  profile: number;
  frameNumberBitCount: number;
  /** The size of `pic_order_cnt_lsb`; 0 for picture order type 2, which has no such field. */
  pictureOrderBitCount: number;
  maxReferenceCount: number;
  /** In pixels, before cropping. */
  codedWidth: number;
  codedHeight: number;
  /** In pixels, after cropping. */
  width: number;
  height: number;
}

/** The fields of a picture parameter set on which the layout of a slice header depends. */
export interface Pps {
  id: number;
  isCabac: boolean;
  hasBottomFieldOrder: boolean;
  /** Slice groups or redundant pictures. If true, the fields below are not valid. */
  hasBaselineOnlyTools: boolean;
  defaultReferenceCount: number;
  hasWeightedPrediction: boolean;
  hasDeblockingControl: boolean;
}

/** Reads up to `vui_parameters_present_flag`. */
function readSps(stream: Bitstream): Sps | null {
  const profile = stream.readBits(8);
  stream.readBits(16); // Constraint flags and level_idc
  const id = stream.readExpGolomb();
  if (profile === PROFILES.high) {
    // chroma_format_idc 1, both bit depths 8, no transform bypass and no scaling matrix
    if (stream.readBits(7) !== 0b010_1_1_0_0) return null;
  } else if (profile !== PROFILES.main && profile !== PROFILES.baseline) {
    return null;
  }
  const frameNumberBitCount = stream.readExpGolomb() + 4;
  const pictureOrderType = stream.readExpGolomb();
  if (pictureOrderType === 1) return null;
  const pictureOrderBitCount = pictureOrderType === 0 ? stream.readExpGolomb() + 4 : 0;
  const maxReferenceCount = stream.readExpGolomb();
  stream.readFlag(); // gaps_in_frame_num_value_allowed_flag
  const codedWidth = MACROBLOCK_SIZE * (stream.readExpGolomb() + 1);
  const codedHeight = MACROBLOCK_SIZE * (stream.readExpGolomb() + 1);
  const isProgressive = stream.readFlag();
  if (!isProgressive) return null;
  stream.readFlag(); // direct_8x8_inference_flag
  const isCropped = stream.readFlag();
  const [left, right, top, bottom] = Array.from({ length: 4 }, () =>
    isCropped ? 2 * stream.readExpGolomb() : 0,
  );
  if (left > 0 || top > 0) return null;
  return {
    id,
    profile,
    frameNumberBitCount,
    pictureOrderBitCount,
    maxReferenceCount,
    codedWidth,
    codedHeight,
    width: codedWidth - right,
    height: codedHeight - bottom,
  };
}

/**
 * Returns null for a stream that cannot be spliced: one that is not 8-bit 4:2:0 progressive, or has
 * a scaling matrix, picture order type 1, or cropping at the left or top.
 */
export function parseSps(nalUnit: Uint8Array): Sps | null {
  return readSps(new Bitstream(nalUnit));
}

/** Reads from the start of the VUI up to `video_signal_type_present_flag`. */
function skipToSignalType(stream: Bitstream): void {
  if (stream.readFlag() && stream.readBits(8) === EXTENDED_ASPECT_RATIO) stream.readBits(32);
  if (stream.readFlag()) stream.readFlag(); // overscan_appropriate_flag
}

/** Reads the video signal type up to `colour_primaries`, and returns whether that is present. */
function readColorDescriptionFlag(stream: Bitstream): boolean {
  return stream.readFlag() && (stream.readBits(5) & 1) === 1;
}

/** Returns the SPS with the colour tags of limited-range BT.709; unchanged if `parseSps` is null. */
export function tagSpsAsBt709(nalUnit: Uint8Array): Uint8Array {
  const stream = new Bitstream(nalUnit);
  if (!readSps(stream)) return nalUnit;
  let hasVui = false;
  stream.replaceField(() => {
    hasVui = stream.readFlag();
    return hasVui ? '1' : `100${LIMITED_BT709_SIGNAL_TYPE}000000`;
  });
  if (hasVui) {
    skipToSignalType(stream);
    stream.replaceField(() => {
      if (readColorDescriptionFlag(stream)) stream.readBits(24);
      return LIMITED_BT709_SIGNAL_TYPE;
    });
  }
  return stream.serialize();
}

/** Returns the SPS with NTSC in place of PAL primaries; unchanged if `parseSps` is null. */
export function replaceSpsPalPrimaries(nalUnit: Uint8Array): Uint8Array {
  const stream = new Bitstream(nalUnit);
  if (!readSps(stream) || !stream.readFlag()) return nalUnit;
  skipToSignalType(stream);
  if (!readColorDescriptionFlag(stream)) return nalUnit;
  stream.replaceField(() => {
    const primaries = stream.readBits(8);
    return encodeBits(primaries === PRIMARIES.pal ? PRIMARIES.ntsc : primaries, 8);
  });
  return stream.serialize();
}

export function parsePps(nalUnit: Uint8Array): Pps {
  const stream = new Bitstream(nalUnit);
  const id = stream.readExpGolomb();
  stream.readExpGolomb(); // seq_parameter_set_id
  const isCabac = stream.readFlag();
  const hasBottomFieldOrder = stream.readFlag();
  const hasSliceGroups = stream.readExpGolomb() > 0;
  const defaultReferenceCount = stream.readExpGolomb() + 1;
  stream.readExpGolomb(); // num_ref_idx_l1_default_active_minus1
  const hasWeightedPrediction = stream.readFlag();
  stream.readBits(2); // weighted_bipred_idc
  stream.skipExpGolombs(3); // pic_init_qp_minus26, pic_init_qs_minus26, chroma_qp_index_offset
  const hasDeblockingControl = stream.readFlag();
  stream.readFlag(); // constrained_intra_pred_flag
  const hasRedundantPictures = stream.readFlag();
  return {
    id,
    isCabac,
    hasBottomFieldOrder,
    hasBaselineOnlyTools: hasSliceGroups || hasRedundantPictures,
    defaultReferenceCount,
    hasWeightedPrediction,
    hasDeblockingControl,
  };
}

export function renumberPps(nalUnit: Uint8Array, ppsId: number, spsId: number): Uint8Array {
  const stream = new Bitstream(nalUnit);
  stream.replaceField(() => {
    stream.skipExpGolombs(2);
    return encodeExpGolomb(ppsId) + encodeExpGolomb(spsId);
  });
  return stream.serialize();
}
