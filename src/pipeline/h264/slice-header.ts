/** Slice headers, as in ITU-T H.264 section 7.3.3, of progressive I and P slices. */
import { Bitstream, encodeBits, encodeExpGolomb } from './bitstream';
import { isIdrSlice } from './nal-units';
import type { Pps, Sps } from './parameter-sets';

const SLICE_TYPES = { predicted: 0, intra: 2 } as const;
/** Values of `modification_of_pic_nums_idc`. */
const LIST_OPERATIONS = { subtract: 0, add: 1, end: 3 } as const;
/** Values of `memory_management_control_operation`. */
const MARKING_OPERATIONS = { end: 0, removeShortTerm: 1 } as const;
/** Holds every field up to `idr_pic_id`. */
const HEADER_PREFIX_BYTE_COUNT = 24;

export interface SliceRewrite {
  sourceSps: Sps;
  targetSps: Sps;
  /** Each PPS of the source, with its id in the target. */
  ppsList: readonly (Pps & { targetId: number })[];
  /** Counted from the IDR picture, without wrapping: all pictures, and the reference pictures. */
  pictureIndex: number;
  frameNumber: number;
  idrPictureId: number;
}

export function isReferenceSlice(nalUnit: Uint8Array): boolean {
  return nalUnit[0] >> 5 !== 0;
}

export function readIdrPictureId(idrSlice: Uint8Array, sps: Sps): number {
  const stream = new Bitstream(idrSlice.subarray(0, HEADER_PREFIX_BYTE_COUNT));
  stream.skipExpGolombs(3); // first_mb_in_slice, slice_type, pic_parameter_set_id
  stream.readBits(sps.frameNumberBitCount);
  return stream.readExpGolomb();
}

/** Each step through the reference pictures is modulo the range of `frame_num`, which changes. */
function rewriteListModification(stream: Bitstream, { sourceSps, targetSps }: SliceRewrite): void {
  const sourceModulus = 2 ** sourceSps.frameNumberBitCount;
  const targetModulus = 2 ** targetSps.frameNumberBitCount;
  let distance = 0;
  let hasOperation = stream.readFlag();
  while (hasOperation) {
    stream.replaceField(() => {
      const operation = stream.readExpGolomb();
      hasOperation = operation !== LIST_OPERATIONS.end;
      if (!hasOperation) return encodeExpGolomb(operation);
      if (operation > LIST_OPERATIONS.add) throw new RangeError('A reference is long-term');
      const sign = operation === LIST_OPERATIONS.subtract ? 1 : -1;
      const nextDistance = (distance + sign * (stream.readExpGolomb() + 1)) & (sourceModulus - 1);
      if (nextDistance >= targetModulus) {
        throw new RangeError(`Reference distance ${nextDistance} exceeds the range of frame_num`);
      }
      const step = nextDistance - distance || targetModulus;
      distance = nextDistance;
      const targetOperation = step > 0 ? LIST_OPERATIONS.subtract : LIST_OPERATIONS.add;
      return encodeExpGolomb(targetOperation) + encodeExpGolomb(Math.abs(step) - 1);
    });
  }
}

function skipWeightTable(stream: Bitstream, referenceCount: number): void {
  stream.skipExpGolombs(2); // The luma and chroma denominators
  for (let index = 0; index < referenceCount; index++) {
    if (stream.readFlag()) stream.skipExpGolombs(2); // Luma weight and offset
    if (stream.readFlag()) stream.skipExpGolombs(4); // The same for both chroma planes
  }
}

/** A target SPS that keeps more short-term references would move a long-term one in the list. */
function skipReferenceMarking(stream: Bitstream, isIdr: boolean): void {
  if (isIdr) {
    stream.readFlag(); // no_output_of_prior_pics_flag
    if (stream.readFlag()) throw new RangeError('The IDR picture is a long-term reference');
  } else if (stream.readFlag()) {
    for (let operation; (operation = stream.readExpGolomb()) !== MARKING_OPERATIONS.end;) {
      if (operation !== MARKING_OPERATIONS.removeShortTerm) {
        throw new RangeError(`Unsupported memory_management_control_operation ${operation}`);
      }
      stream.readExpGolomb(); // difference_of_pic_nums_minus1
    }
  }
}

/** Returns a slice that decodes under `targetSps` as `nalUnit` does under `sourceSps`, or throws. */
export function rewriteSlice(nalUnit: Uint8Array, rewrite: SliceRewrite): Uint8Array {
  const { sourceSps, targetSps, ppsList, pictureIndex, frameNumber, idrPictureId } = rewrite;
  const stream = new Bitstream(nalUnit);
  stream.readExpGolomb(); // first_mb_in_slice
  const sliceType = stream.readExpGolomb() % 5;
  const isPredicted = sliceType === SLICE_TYPES.predicted;
  if (!isPredicted && sliceType !== SLICE_TYPES.intra) {
    throw new RangeError(`slice_type (${sliceType}) must be I or P`);
  }

  const ppsIdPosition = stream.position;
  const ppsId = stream.readExpGolomb();
  const pps = ppsList.find(({ id }) => id === ppsId);
  if (!pps || pps.hasBaselineOnlyTools) throw new RangeError(`Unsupported PPS ${ppsId}`);
  stream.position = ppsIdPosition;
  stream.replaceField(() => {
    stream.readExpGolomb();
    const sourceFrameNumber = stream.readBits(sourceSps.frameNumberBitCount);
    if (sourceFrameNumber !== frameNumber % 2 ** sourceSps.frameNumberBitCount) {
      throw new RangeError(`frame_num is ${sourceFrameNumber} after ${frameNumber} references`);
    }
    if (isIdrSlice(nalUnit)) stream.readExpGolomb();
    stream.readBits(sourceSps.pictureOrderBitCount);
    if (sourceSps.pictureOrderBitCount > 0 && pps.hasBottomFieldOrder) stream.readExpGolomb();

    let digits = encodeExpGolomb(pps.targetId);
    digits += encodeBits(frameNumber, targetSps.frameNumberBitCount);
    if (isIdrSlice(nalUnit)) digits += encodeExpGolomb(idrPictureId);
    if (targetSps.pictureOrderBitCount === 0) return digits;
    digits += encodeBits(2 * pictureIndex, targetSps.pictureOrderBitCount);
    return pps.hasBottomFieldOrder ? digits + encodeExpGolomb(0) : digits;
  });

  if (isPredicted) {
    const referenceCount = stream.readFlag()
      ? stream.readExpGolomb() + 1
      : pps.defaultReferenceCount;
    rewriteListModification(stream, rewrite);
    if (pps.hasWeightedPrediction) skipWeightTable(stream, referenceCount);
  }
  if (isReferenceSlice(nalUnit)) skipReferenceMarking(stream, isIdrSlice(nalUnit));
  // CAVLC data follows the header directly, and so moves with it.
  if (pps.isCabac) {
    stream.skipExpGolombs(isPredicted ? 2 : 1); // cabac_init_idc and slice_qp_delta
    if (pps.hasDeblockingControl && stream.readExpGolomb() !== 1) stream.skipExpGolombs(2);
    stream.realignWithOnes();
  }
  return stream.serialize();
}
