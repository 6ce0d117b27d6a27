import type { TranslucentImage } from './blend-image';
import { ReusableBuffer } from './i420';
import { createCanvasContext, releaseCanvas, resizeCanvas } from '../compositor/canvas';
import type { Size } from '../effects/geometry';

type AlphaLayout = Pick<TranslucentImage, 'isPremultiplied'>;

/** A canvas whose pixels are read after each drawing. */
export class ReadableCanvas {
  readonly context: OffscreenCanvasRenderingContext2D;
  /** Holds the result of `readPixels`. Its owner can use it between two drawings. */
  readonly pixelBuffer = new ReusableBuffer();
  /** Null if snapshots cannot be read. */
  private snapshotLayout: AlphaLayout | null = null;
  /** The size for which `snapshotLayout` holds. It outlives `releaseMemory`. */
  private checkedSize: Size | null = null;

  constructor(private readonly hasAlpha: boolean) {
    this.context = createCanvasContext(1, 1, { alpha: hasAlpha });
  }

  /** Sizes the canvas, which then has undefined content. `width` and `height` are at least 2. */
  async setSize({ width, height }: Size): Promise<void> {
    resizeCanvas(this.context, width, height);
    if (this.checkedSize?.width === width && this.checkedSize.height === height) return;
    this.checkedSize = { width, height };
    // A browser can store canvases of different sizes differently.
    this.snapshotLayout = await this.checkSnapshots().catch(() => null);
  }

  async readPixels(): Promise<TranslucentImage> {
    const { width, height } = this.context.canvas;
    const layout = this.snapshotLayout;
    const snapshot = layout && (await this.readSnapshot());
    if (snapshot) return { width, height, ...snapshot, ...layout };
    const pixels = new Int32Array(this.context.getImageData(0, 0, width, height).data.buffer);
    return { width, height, pixels, isBgra: false, isPremultiplied: false };
  }

  /** Frees the memory until the next `setSize`. */
  releaseMemory(): void {
    releaseCanvas(this.context);
    this.pixelBuffer.release();
  }

  /** Takes an eighth of the time of `getImageData`, and allocates nothing. */
  private async readSnapshot(): Promise<Pick<TranslucentImage, 'pixels' | 'isBgra'> | null> {
    const { canvas } = this.context;
    const frame = new VideoFrame(canvas, { timestamp: 0 });
    try {
      const channelOrder = frame.format?.slice(0, 3);
      if (channelOrder !== 'RGB' && channelOrder !== 'BGR') return null;
      const bytes = this.pixelBuffer.getBytes(4 * canvas.width * canvas.height);
      await frame.copyTo(bytes);
      return { pixels: new Int32Array(bytes.buffer), isBgra: channelOrder === 'BGR' };
    } finally {
      frame.close();
    }
  }

  /** Checks the channel and row order of a snapshot. Chromium premultiplies it, and WebKit does not. */
  private async checkSnapshots(): Promise<AlphaLayout | null> {
    this.context.fillStyle = this.hasAlpha ? '#FF000080' : '#FF0000';
    this.context.fillRect(0, 1, 1, 1);
    const snapshot = await this.readSnapshot();
    if (!snapshot) return null;
    const pixel = snapshot.pixels[this.context.canvas.width];
    const hasRed = (level: number): boolean =>
      (pixel & 0xffffff) === level << (snapshot.isBgra ? 16 : 0);
    if (!this.hasAlpha) return hasRed(0xff) ? { isPremultiplied: false } : null;
    if (pixel >>> 24 !== 0x80) return null;
    return hasRed(0x80) || hasRed(0xff) ? { isPremultiplied: hasRed(0x80) } : null;
  }
}
