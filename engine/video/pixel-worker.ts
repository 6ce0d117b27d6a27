/** A worker that converts decoded frames to upright RGBA. It is bundled apart from the page. */
import type { Rotation } from 'mediabunny';

/** A quarter turn reads by columns, so it works on strips of rows that fit the CPU cache. */
const STRIP_ROW_COUNT = 120;

export interface PixelRequest {
  frame: VideoFrame;
  rotation: Rotation;
  /** Holds at least 4 bytes per pixel. */
  buffer: ArrayBuffer;
}

/** The filled `buffer`, or null if the frame could not be converted. */
export type PixelResponse = ArrayBuffer | null;

let scratch = new Int32Array();

/** Swaps the first and third byte of a little-endian pixel. */
function convertBgraToRgba(pixel: number): number {
  return (pixel & 0xff00ff00) | (((pixel << 16) | (pixel >>> 16)) & 0x00ff00ff);
}

function convertInPlace(pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = convertBgraToRgba(pixels[index]);
}

/** Converts `source`, which is `width` pixels wide, to `target` turned clockwise by `rotation`. */
function rotateQuarterTurn(
  source: Int32Array,
  target: Int32Array,
  width: number,
  rotation: Rotation,
): void {
  const height = source.length / width;
  const targetStep = rotation === 90 ? -1 : 1;
  for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
    const end = Math.min(height, top + STRIP_ROW_COUNT) * width;
    for (let x = 0; x < width; x++) {
      let targetIndex =
        rotation === 90 ? (x + 1) * height - 1 - top : (width - 1 - x) * height + top;
      for (let index = top * width + x; index < end; index += width, targetIndex += targetStep) {
        target[targetIndex] = convertBgraToRgba(source[index]);
      }
    }
  }
}

async function convertFrame({ frame, rotation, buffer }: PixelRequest): Promise<void> {
  const { displayWidth: width, displayHeight: height } = frame;
  const target = new Int32Array(buffer, 0, width * height);
  const isQuarterTurn = rotation % 180 !== 0;
  if (isQuarterTurn && scratch.length !== target.length) scratch = new Int32Array(target.length);
  // Chromium reaches RGBA through a newly allocated BGRA bitmap, which is slower than this.
  await frame
    .copyTo(isQuarterTurn ? scratch : target, { format: 'BGRA' })
    .finally(() => frame.close());
  if (isQuarterTurn) rotateQuarterTurn(scratch, target, width, rotation);
  else convertInPlace(rotation === 180 ? target.reverse() : target);
}

self.onmessage = ({ data }: MessageEvent<PixelRequest>): void => {
  convertFrame(data).then(
    () => self.postMessage(data.buffer, { transfer: [data.buffer] }),
    () => self.postMessage(null),
  );
};
