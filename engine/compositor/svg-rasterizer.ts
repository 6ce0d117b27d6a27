import { createCanvasContext } from './canvas';
import type { Size } from '../effects/geometry';

/** Resolves with `svg` stretched to `size`. The caller closes the bitmap. */
export type RasterizeSvg = (svg: string, size: Size) => Promise<ImageBitmap>;

/** Runs on the page only: no browser decodes SVG in a worker. */
export const rasterizeSvg: RasterizeSvg = async (svg, { width, height }) => {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`svg (${svg.slice(0, 40)}) cannot be decoded`));
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  });
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0, width, height);
  return context.canvas.transferToImageBitmap();
};

/** Returns a port, to be transferred to a worker, on which the page serves `rasterizeSvg`. */
export function openSvgPort(): MessagePort {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = ({ data, ports: [replyPort] }: MessageEvent<Parameters<RasterizeSvg>>) =>
    rasterizeSvg(...data).then(
      (bitmap) => replyPort.postMessage(bitmap, [bitmap]),
      (error: unknown) => replyPort.postMessage(String(error)),
    );
  return port2;
}

/** Returns a worker's `rasterizeSvg`. `port` is the result of `openSvgPort`. */
export function connectToSvgPort(port: MessagePort): RasterizeSvg {
  return (...parameters) =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<ImageBitmap | string>) => {
        port1.close();
        if (typeof data === 'string') reject(new Error(data));
        else resolve(data);
      };
      port.postMessage(parameters, [port2]);
    });
}
