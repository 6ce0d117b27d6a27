import { convertLevelToLuma, NEUTRAL_CHROMA } from './color-conversion';
import { type I420Format, type I420Picture, ReusableBuffer } from './i420';

/** `gain` is from 0 to 255, which leaves `sample` as it is. */
function scaleSample(sample: number, gain: number): number {
  return (sample * (gain + (gain >> 7)) + 128) >> 8;
}

/** Gives 4 samples of a smooth gradient one gain, which moves none by more than one level. */
function equalizeGains(gains: Uint8Array): void {
  const words = viewWords(gains);
  for (let index = 0; index + 4 <= gains.length; index += 4) {
    const min = Math.min(gains[index], gains[index + 1], gains[index + 2], gains[index + 3]);
    const max = Math.max(gains[index], gains[index + 1], gains[index + 2], gains[index + 3]);
    if (max - min <= 2) words[index >> 2] = Math.imul((min + max) >> 1, 0x01010101);
  }
}

function viewWords({ buffer, length }: Uint8Array): Int32Array {
  return new Int32Array(buffer, 0, Math.ceil(length / 4));
}

/** A translucent picture that lies over every frame, as a gain and an offset for each sample. */
export class StillLayer {
  private readonly gainBuffer = new ReusableBuffer();
  private readonly offsetBuffer = new ReusableBuffer();

  /** Derives the layer from what `drawLayer` makes of a black and a white picture in `format`. */
  async measureLayer(
    format: I420Format,
    drawLayer: (background: I420Picture) => Promise<I420Picture>,
  ): Promise<void> {
    const { width, height, colorSpace } = format;
    const pixelCount = width * height;
    const [black, white] = [0, 255].map((level) => convertLevelToLuma(level, colorSpace));
    async function drawOverLuma(luma: number, buffer: ReusableBuffer): Promise<Uint8Array> {
      const picture = buffer.getPicture(format);
      picture.bytes.fill(luma, 0, pixelCount).fill(NEUTRAL_CHROMA, pixelCount);
      picture.bytes.set((await drawLayer(picture)).bytes);
      return picture.bytes;
    }
    const offsets = await drawOverLuma(black, this.offsetBuffer);
    const gains = await drawOverLuma(white, this.gainBuffer);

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
    equalizeGains(gains);
    for (let index = 0; index < offsets.length; index++) {
      const background = scaleSample(index < pixelCount ? black : NEUTRAL_CHROMA, gains[index]);
      // The limit keeps each sum within its byte.
      const maxOffset = 255 - scaleSample(255, gains[index]);
      offsets[index] = Math.max(0, Math.min(maxOffset, offsets[index] - background));
    }
  }

  /** Puts the layer over `picture`, which is in the measured format and in a `ReusableBuffer`. */
  applyLayer({ bytes }: I420Picture): void {
    const words = viewWords(bytes);
    const gainWords = viewWords(this.gainBuffer.getBytes(bytes.length));
    const offsetWords = viewWords(this.offsetBuffer.getBytes(bytes.length));
    for (let index = 0; index < words.length; index++) {
      const gains = gainWords[index];
      if (gains === -1) continue;
      const samples = words[index];
      let scaled = 0;
      if (gains === Math.imul(gains & 0xff, 0x01010101)) {
        // One multiplication scales two samples.
        const factor = (gains & 0xff) + ((gains >> 7) & 1);
        const even = Math.imul(samples & 0x00ff00ff, factor) + 0x00800080;
        const odd = Math.imul((samples >> 8) & 0x00ff00ff, factor) + 0x00800080;
        scaled = ((even >> 8) & 0x00ff00ff) | (odd & ~0x00ff00ff);
      } else {
        for (let shift = 0; shift < 32; shift += 8) {
          scaled |= scaleSample((samples >> shift) & 0xff, (gains >> shift) & 0xff) << shift;
        }
      }
      words[index] = scaled + offsetWords[index];
    }
  }
}
