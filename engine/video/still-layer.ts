import { convertLevelToLuma, fillWithGrey, NEUTRAL_CHROMA } from './color-space';
import { type I420Format, type I420Picture, ReusableBuffer } from './i420';
import type { Size } from '../effects/geometry';
import { clampInteger } from '../interpolation/arithmetic';

/** Four samples share their mean gain if that moves none by more than this many levels. */
const MAX_SHARED_GAIN_ERROR = 1.5;

/** What the layer does to a word of 4 samples: nothing, the same to all, or something else to each. */
type WordType = 'transparent' | 'uniform' | 'varying';

/** Consecutive words of one type, as byte offsets. */
interface Run {
  type: WordType;
  start: number;
  end: number;
}

/** `gain` is from 0 to 255, which leaves a sample as it is. The result is in 8.8 fixed point. */
function getFactor(gain: number): number {
  return gain + (gain >> 7);
}

function scaleSample(sample: number, gain: number): number {
  return (sample * getFactor(gain) + 128) >> 8;
}

/**
 * Turns the gains and the samples over black of the word at `start` into its terms or its offsets.
 * An offset is limited so that every result fits in a byte.
 */
function convertWord(
  gains: Uint8Array,
  samples: Uint8Array,
  start: number,
  getBackground: (index: number) => number,
): WordType {
  const end = Math.min(start + 4, gains.length);
  let min = 255;
  let max = 0;
  let isFlat = end === start + 4 && getBackground(start) === getBackground(end - 1);
  for (let index = start; index < end; index++) {
    min = Math.min(min, gains[index]);
    max = Math.max(max, gains[index]);
    isFlat &&= samples[index] === samples[start];
  }
  if (min === 255) return 'transparent';

  const maxError = ((max - min) * (255 - getBackground(start))) / (2 * 255);
  if (isFlat && maxError <= MAX_SHARED_GAIN_ERROR) {
    const factor = getFactor((min + max) >> 1);
    const offset = clampInteger(
      256 * samples[start] + 128 - getBackground(start) * factor,
      0,
      0xffff - 255 * factor,
    );
    const term = factor | (offset << 16);
    for (let index = 0; index < 4; index++) gains[start + index] = term >> (8 * index);
    return 'uniform';
  }
  for (let index = start; index < end; index++) {
    const offset = samples[index] - scaleSample(getBackground(index), gains[index]);
    samples[index] = clampInteger(offset, 0, 255 - scaleSample(255, gains[index]));
  }
  return 'varying';
}

function convertToRuns(
  gains: Uint8Array,
  samples: Uint8Array,
  getBackground: (index: number) => number,
): Run[] {
  const runs: Run[] = [];
  for (let start = 0; start < gains.length; start += 4) {
    const type = convertWord(gains, samples, start, getBackground);
    const end = Math.min(start + 4, gains.length);
    const run = runs.at(-1);
    if (run?.type === type) run.end = end;
    else runs.push({ type, start, end });
  }
  return runs;
}

/** Each word of `terms` has a factor in its lower half, and an offset in its upper. */
function applyUniformRun(words: Int32Array, terms: Int32Array, { start, end }: Run): void {
  for (let index = start >> 2; index < end >> 2; index++) {
    const word = words[index];
    const term = terms[index];
    // One multiplication scales two samples.
    const offsets = Math.imul(term >>> 16, 0x00010001);
    const even = (Math.imul(word & 0x00ff00ff, term & 0xffff) + offsets) | 0;
    const odd = (Math.imul((word >> 8) & 0x00ff00ff, term & 0xffff) + offsets) | 0;
    words[index] = ((even >> 8) & 0x00ff00ff) | (odd & ~0x00ff00ff);
  }
}

function applyVaryingRun(
  samples: Uint8Array,
  gains: Uint8Array,
  offsets: Uint8Array,
  { start, end }: Run,
): void {
  for (let index = start | 0; index < end; index++) {
    samples[index] = scaleSample(samples[index], gains[index]) + offsets[index];
  }
}

/** A translucent picture that lies over every frame, as a gain and an offset for each sample. */
export class StillLayer {
  /** Has the terms of a uniform word in place of its gains. */
  private readonly gainBuffer = new ReusableBuffer();
  private readonly offsetBuffer = new ReusableBuffer();
  private runs: Run[] = [];

  /** Derives the layer from what `drawLayer` makes, in `format`, of black and of white content. */
  async measureLayer(
    format: I420Format,
    contentSize: Size,
    drawLayer: (content: I420Picture) => Promise<I420Picture>,
  ): Promise<void> {
    const { width, height, colorSpace } = format;
    const pixelCount = width * height;
    const [black, white] = [0, 255].map((level) => convertLevelToLuma(level, colorSpace));
    async function drawOverGrey(level: number, buffer: ReusableBuffer): Promise<Uint8Array> {
      const { bytes } = buffer.getPicture(format);
      const content = buffer.getPicture({ ...format, ...contentSize });
      fillWithGrey(content, level);
      bytes.set((await drawLayer(content)).bytes);
      return bytes;
    }
    const offsets = await drawOverGrey(0, this.offsetBuffer);
    const gains = await drawOverGrey(255, this.gainBuffer);

    for (let index = 0; index < pixelCount; index++) {
      gains[index] = (255 * Math.max(0, gains[index] - offsets[index])) / (white - black) + 0.5;
    }
    for (let y = 0, index = pixelCount; y < height; y += 2) {
      for (let upper = y * width; upper < (y + 1) * width; upper += 2, index++) {
        const sum =
          gains[upper] + gains[upper + 1] + gains[upper + width] + gains[upper + width + 1];
        gains[index] = gains[index + pixelCount / 4] = (sum + 2) >> 2;
      }
    }
    this.runs = convertToRuns(gains, offsets, (index) =>
      index < pixelCount ? black : NEUTRAL_CHROMA,
    );
  }

  /** Puts the layer over `picture`, which is in the measured format. */
  applyLayer(picture: I420Picture): void {
    const { bytes } = picture;
    const gains = this.gainBuffer.getBytes(bytes.length);
    const offsets = this.offsetBuffer.getBytes(bytes.length);
    const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
    const terms = new Int32Array(gains.buffer);
    // V8 takes twice as long for these loops inside a `for...of`.
    this.runs.forEach((run) => {
      if (run.type === 'uniform') applyUniformRun(words, terms, run);
      else if (run.type === 'varying') applyVaryingRun(bytes, gains, offsets, run);
    });
  }
}
