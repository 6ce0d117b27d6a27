import type { EffectSelection } from '@/domain/edit';

import type { SourceFrame } from './bright-frame';
import { createElementContext, releaseCanvas } from '../compositor/canvas';
import type { Compositor } from '../compositor/compositor';

const THUMBNAIL_SIZE = { width: 162, height: 288 } as const;
/** A time at which every motion effect has visibly moved. */
const THUMBNAIL_TIME_MS = 1000;

/** Draws the effect tiles. Requests that overlap share one frame, so that a panel's tiles match. */
export class EffectThumbnails {
  private frame: Promise<SourceFrame> | null = null;
  private requestCount = 0;

  constructor(
    private readonly compositor: Compositor,
    private readonly findFrame: () => Promise<SourceFrame>,
  ) {}

  async renderThumbnail(effects: EffectSelection): Promise<{ base64: string }> {
    const context = createElementContext(THUMBNAIL_SIZE.width, THUMBNAIL_SIZE.height);
    let frame: SourceFrame | undefined;
    this.requestCount++;
    try {
      frame = await (this.frame ??= this.findFrame());
      const appearance = { ...frame.appearance, blur: false, vignette: false };
      const scene = { effects, appearance, overlays: [], timeMs: THUMBNAIL_TIME_MS };
      await this.compositor.drawScene(context, scene, frame.sample);
      return { base64: context.canvas.toDataURL('image/jpeg', 0.85).split(',')[1] };
    } finally {
      releaseCanvas(context);
      if (--this.requestCount === 0) {
        frame?.sample.close();
        this.frame = null;
      }
    }
  }
}
