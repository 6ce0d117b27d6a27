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

let scratch = new Uint32Array();

/** Writes `source`, which is `width` pixels wide, to `target` turned clockwise by `rotation`. */
function rotateQuarterTurn(
  source: Uint32Array,
  target: Uint32Array,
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
        target[targetIndex] = source[index];
      }
    }
  }
}

async function convertFrame({ frame, rotation, buffer }: PixelRequest): Promise<void> {
  const { displayWidth: width, displayHeight: height } = frame;
  const target = new Uint32Array(buffer, 0, width * height);
  const isQuarterTurn = rotation % 180 !== 0;
  if (isQuarterTurn && scratch.length !== target.length) scratch = new Uint32Array(target.length);
  await frame
    .copyTo(isQuarterTurn ? scratch : target, { format: 'RGBA' })
    .finally(() => frame.close());
  if (isQuarterTurn) rotateQuarterTurn(scratch, target, width, rotation);
  else if (rotation === 180) target.reverse();
}

self.onmessage = ({ data }: MessageEvent<PixelRequest>): void => {
  convertFrame(data).then(
    () => self.postMessage(data.buffer, { transfer: [data.buffer] }),
    () => self.postMessage(null),
  );
};
