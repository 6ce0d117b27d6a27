import type { EngineMethods } from '@/pipeline/protocol';
import type { MethodParams } from '@/pipeline/rpc-peer';

import { getFileSize, readFileRange } from './bridge-files';
import { createElementContext, releaseCanvas } from './compositor/canvas';
import type { Compositor } from './compositor/compositor';

const COVER_SIZE = { width: 144, height: 256 } as const;

async function readImage(fileId: string): Promise<ImageData> {
  const bytes = await readFileRange(fileId, 0, await getFileSize(fileId));
  const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  const { width, height } = bitmap;
  const context = createElementContext(width, height);
  try {
    context.drawImage(bitmap, 0, 0);
    return context.getImageData(0, 0, width, height);
  } finally {
    bitmap.close();
    releaseCanvas(context);
  }
}

/** Draws over a thumbnail rather than a decoded frame, so that the preview keeps its decoders. */
export async function renderCover(
  compositor: Compositor,
  { fileId, ...scene }: MethodParams<EngineMethods, 'renderCover'>,
): Promise<{ base64: string }> {
  const picture = await readImage(fileId);
  const context = createElementContext(COVER_SIZE.width, COVER_SIZE.height);
  try {
    await compositor.drawScene(context, scene, picture);
    return { base64: context.canvas.toDataURL('image/jpeg', 0.85).split(',')[1] };
  } finally {
    releaseCanvas(context);
  }
}
