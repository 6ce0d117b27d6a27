import { GifWriter } from 'omggif';

/** Index 0 is transparent. */
const PALETTE = [0x000000, 0xff0000, 0x00ff00, 0x0000ff];
const COLOR_INDEXES = { red: 1, green: 2, blue: 3 };

/** A rectangle of one colour that spans the height of the image. */
export interface GifFrame {
  color: keyof typeof COLOR_INDEXES;
  delayMs: number;
  x?: number;
  width?: number;
  /** 1 keeps the rectangle, 2 clears it, and 3 restores its previous pixels. */
  disposal?: 1 | 2 | 3;
  /** Declares no transparent colour. */
  isOpaque?: boolean;
}

export function createGifBytes(
  imageWidth: number,
  height: number,
  frames: readonly GifFrame[],
): Uint8Array {
  const bytes: number[] = [];
  const writer = new GifWriter(bytes, imageWidth, height, { palette: PALETTE, loop: 0 });
  for (const { color, delayMs, x = 0, width = imageWidth, disposal = 1, isOpaque } of frames) {
    const pixels = new Array<number>(width * height).fill(COLOR_INDEXES[color]);
    const transparent = isOpaque ? undefined : 0;
    writer.addFrame(x, 0, width, height, pixels, { delay: delayMs / 10, disposal, transparent });
  }
  writer.end();
  return Uint8Array.from(bytes);
}
