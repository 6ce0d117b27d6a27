import { addPpsUnits, type AvcConfig, parseOnlySps } from './avc-config';
import { includesNalUnit, isIdrSlice, isSlice, joinNalUnits, splitNalUnits } from './nal-units';
import { parsePps, renumberPps, type Sps } from './parameter-sets';
import { isReferenceSlice, rewriteSlice, type SliceRewrite } from './slice-header';

/** Ids from here on are derived from the content of a PPS. Sources use a few of the lowest. */
const FIRST_DERIVED_PPS_ID = 32;
/** The largest prime that keeps a derived id below 256. */
const DERIVED_PPS_ID_COUNT = 223;

/** H.264 packets in decode order, from an IDR picture on, with their parameter sets. */
export interface AvcSpan {
  config: AvcConfig;
  packets: Uint8Array[];
}

export interface RewriteOptions {
  /** The `idr_pic_id` of the first picture; null if no neighbouring picture is an IDR picture. */
  idrPictureId: number | null;
  /**
   * How to number a PPS that the track lacks. Spans that are rewritten independently need
   * `derived`, so that different PPS get different ids.
   */
  newPpsId: 'lowest' | 'derived';
}

function canDecodeUnchanged(config: AvcConfig, trackConfig: AvcConfig): boolean {
  const sps = parseOnlySps(config);
  const hasEquivalentSps = sps
    ? JSON.stringify(sps) === JSON.stringify(parseOnlySps(trackConfig))
    : config.spsUnits.every((unit) => includesNalUnit(trackConfig.spsUnits, unit));
  return (
    hasEquivalentSps && config.ppsUnits.every((unit) => includesNalUnit(trackConfig.ppsUnits, unit))
  );
}

function canRewrite(sourceSps: Sps, targetSps: Sps): boolean {
  return (
    sourceSps.codedWidth === targetSps.codedWidth &&
    sourceSps.codedHeight === targetSps.codedHeight &&
    sourceSps.profile <= targetSps.profile &&
    sourceSps.maxReferenceCount <= targetSps.maxReferenceCount &&
    targetSps.maxReferenceCount < 2 ** targetSps.frameNumberBitCount
  );
}

function selectPpsId(
  unit: Uint8Array,
  { ppsUnits }: AvcConfig,
  spsId: number,
  { newPpsId }: RewriteOptions,
): number {
  const usedIds = ppsUnits.map((other) => parsePps(other).id);
  const equalId = usedIds.find((id) => includesNalUnit(ppsUnits, renumberPps(unit, id, spsId)));
  if (equalId !== undefined) return equalId;
  const remainder = unit.reduce((value, byte) => (256 * value + byte) % DERIVED_PPS_ID_COUNT, 0);
  let id = newPpsId === 'derived' ? FIRST_DERIVED_PPS_ID + remainder : 0;
  while (usedIds.includes(id)) id++;
  return id;
}

/**
 * Returns `span` under the SPS of `trackConfig`, with its PPS added to those of the track. Only
 * slices are kept, because other NAL units can refer to the discarded SPS. Throws if the result
 * would not decode to the same pictures, except for I_PCM macroblocks in CAVLC, whose alignment
 * only a decoder can check.
 */
export function rewriteSpan(
  span: AvcSpan,
  trackConfig: AvcConfig,
  options: RewriteOptions,
): AvcSpan & { hasNewHeaders: boolean } {
  const pictures = span.packets.map((packet) => splitNalUnits(packet).filter(isSlice));
  if (pictures.some(({ length }) => length === 0) || !isIdrSlice(pictures[0][0])) {
    throw new RangeError('span.packets must each have a slice, and start with an IDR picture');
  }
  const [sourceSps, targetSps] = [span.config, trackConfig].map(parseOnlySps);
  const setsIdrPictureId = options.idrPictureId !== null && sourceSps !== null;
  if (!setsIdrPictureId && canDecodeUnchanged(span.config, trackConfig)) {
    return { config: trackConfig, packets: pictures.map(joinNalUnits), hasNewHeaders: false };
  }
  if (!sourceSps || !targetSps || !canRewrite(sourceSps, targetSps)) {
    throw new RangeError(
      `SPS ${JSON.stringify(sourceSps)} does not fit the track's ${JSON.stringify(targetSps)}`,
    );
  }

  let config = trackConfig;
  const ppsList = span.config.ppsUnits.map((unit) => {
    const targetId = selectPpsId(unit, config, targetSps.id, options);
    config = addPpsUnits(config, [renumberPps(unit, targetId, targetSps.id)]);
    return { ...parsePps(unit), targetId };
  });
  const rewrite: SliceRewrite = {
    sourceSps,
    targetSps,
    ppsList,
    pictureIndex: 0,
    frameNumber: 0,
    idrPictureId: options.idrPictureId ?? 0,
  };
  const packets = pictures.map((slices) => {
    const isIdr = isIdrSlice(slices[0]);
    if (isIdr) rewrite.pictureIndex = rewrite.frameNumber = 0;
    const packet = joinNalUnits(slices.map((slice) => rewriteSlice(slice, rewrite)));
    rewrite.pictureIndex++;
    if (isIdr) rewrite.idrPictureId++;
    if (isReferenceSlice(slices[0])) rewrite.frameNumber++;
    return packet;
  });
  const isReference = pictures.map(([slice]) => isReferenceSlice(slice));
  // Picture order type 2 would give two such pictures the same order count.
  if (isReference.some((value, index) => !value && !isReference[index - 1])) {
    throw new RangeError('span.packets has consecutive non-reference pictures');
  }
  return { config, packets, hasNewHeaders: true };
}
