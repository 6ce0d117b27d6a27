import type { VideoTarget } from '@/services/renderer';

type PictureSize = Pick<VideoTarget, 'width' | 'height'>;

/** The 9:16 sizes whose sides are multiples of 16, which no encoder crops. */
const ALIGNED_SIZES = [7, 6, 5, 4, 3, 2, 1].map((step) => ({
  width: 144 * step,
  height: 256 * step,
}));
/** Below this many bits per pixel and second, a smaller picture is closer to the original. */
const MIN_BITRATE_PER_PIXEL = 1.8;
const MIN_BITRATE = 20_000;
/** The limit of H.264 level 4.0. */
const MAX_BITRATE = 20_000_000;
/** The fraction of the budget that an attempt aims at, because encoders are a few percent off. */
const TARGET_FILL_FRACTION = 0.96;
/** An attempt that fits with less than this fraction of the budget is improved on. */
const MIN_FILL_FRACTION = 0.8;
/** After this many attempts, any result that fits is accepted. */
const MAX_IMPROVING_ATTEMPT_COUNT = 4;

export interface Attempt {
  target: VideoTarget;
  /** The size of the encoded video track, as a fraction of the budget. */
  fillFraction: number;
}

function countPixels({ width, height }: PictureSize): number {
  return width * height;
}

/** Returns the largest size up to `source` with at most `maxPixelCount` pixels, or the smallest. */
function selectSize(source: PictureSize, maxPixelCount: number): PictureSize {
  const sizes = [source, ...ALIGNED_SIZES.filter(({ height }) => height < source.height)];
  const { width, height } =
    sizes.find((size) => countPixels(size) <= maxPixelCount) ?? sizes[sizes.length - 1];
  return { width, height };
}

function clampBitrate(bitrate: number): number {
  return Math.max(MIN_BITRATE, Math.min(MAX_BITRATE, Math.round(bitrate)));
}

function createTarget(source: PictureSize, bitrate: number): VideoTarget {
  return { ...selectSize(source, bitrate / MIN_BITRATE_PER_PIXEL), bitrate: clampBitrate(bitrate) };
}

/**
 * Returns the target to try after `attempts`, for a video track of at most `budgetBitrate`. It
 * trusts measured sizes only, since encoders miss their bitrate in both directions. Returns null
 * when an attempt that fits is good enough, or when the smallest picture cannot be made to fit.
 */
export function getNextTarget(
  source: PictureSize,
  budgetBitrate: number,
  attempts: readonly Attempt[],
): VideoTarget | null {
  const last = attempts.at(-1);
  if (!last) return createTarget(source, budgetBitrate * TARGET_FILL_FRACTION);
  const lastFittingIndex = attempts.findLastIndex(({ fillFraction }) => fillFraction <= 1);
  if (lastFittingIndex !== -1 && attempts.length >= MAX_IMPROVING_ATTEMPT_COUNT) return null;

  const { target, fillFraction } = last;
  const correction = TARGET_FILL_FRACTION / fillFraction;
  const overshootCount = attempts.length - 1 - lastFittingIndex;
  if (overshootCount === 0) {
    const isAccepted = fillFraction >= MIN_FILL_FRACTION || target.bitrate === MAX_BITRATE;
    return isAccepted ? null : createTarget(source, target.bitrate * correction);
  }
  if (overshootCount === 1)
    return { ...target, bitrate: clampBitrate(target.bitrate * correction) };

  // One correction did not suffice, so the encoder is near its coarsest quantiser.
  const size = selectSize(source, countPixels(target) * correction);
  const bitrate = clampBitrate(target.bitrate * correction ** (2 ** (overshootCount - 2)));
  return size.height < target.height || bitrate < target.bitrate ? { ...size, bitrate } : null;
}
