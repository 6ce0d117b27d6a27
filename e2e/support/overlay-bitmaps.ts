import sharp from 'sharp';

import { createOverlay } from '@/domain/record-factories';

export function createOverlayPlan(fields) {
  return {
    ...createOverlay({ id: 'overlay', endMs: 1, ...fields }),
    fileId: fields.fileUri ?? null,
  };
}

/** Returns the engine's PNG of an overlay as `png`, with its size as fractions of the output width. */
export async function renderBitmap({ engineClient }, fields, timeMs = 0) {
  const { base64, ...size } = await engineClient.sendRequest(
    'renderOverlayBitmap',
    { overlay: createOverlayPlan(fields), timeMs },
    { files: fields.fileUri ? { [fields.fileUri]: fields.fileUri } : {} },
  );
  return { ...size, png: Buffer.from(base64, 'base64') };
}

/** Returns the alpha channel, stretched to `width` x `height`, as a frame for `compareFrames`. */
export async function decodeAlpha({ png }, width, height) {
  const image = sharp(png).resize(width, height, { fit: 'fill' }).extractChannel('alpha');
  return { data: await image.raw().toBuffer() };
}

/** Returns the mean opacity, from 0 to 1. */
export async function measureCoverage(bitmap) {
  const { data } = await decodeAlpha(bitmap, 64, 64);
  return data.reduce((sum, alpha) => sum + alpha, 0) / (255 * data.length);
}

/** Returns the horizontal extent, as fractions of the width, of the opaque pixels that match. */
export async function findInkExtent({ png }, isMatch = () => true) {
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
  const extent = { left: 1, right: 0 };
  for (let index = 0; index < info.width * info.height; index++) {
    const [red, green, blue, alpha] = data.subarray(4 * index, 4 * index + 4);
    const [x, y] = [(index % info.width) / info.width, index / info.width / info.height];
    if (alpha < 128 || !isMatch({ red, green, blue, y })) continue;
    extent.left = Math.min(extent.left, x);
    extent.right = Math.max(extent.right, x);
  }
  if (extent.left > extent.right) throw new Error('isMatch is false for every opaque pixel');
  return extent;
}
