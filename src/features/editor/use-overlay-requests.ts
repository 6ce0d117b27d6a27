import { useEffect, useEffectEvent, useState } from 'react';

import type { Overlay } from '@/domain/records';
import type { OverlaySize } from '@/render/bridge/protocol';
import { getFileId } from '@/render/create-plan';
import type { FileTable, OverlayPlan } from '@/render/plan';
import { useServices } from '@/services/services';

import { createErrorLogger } from './log-engine-error';
import type { OverlaySizes } from './overlay-geometry';

export interface OverlayBitmap extends OverlaySize {
  uri: string;
}

function planOverlays(overlays: readonly Overlay[]): { plans: OverlayPlan[]; files: FileTable } {
  const paths = overlays.flatMap(({ fileUri }) => fileUri ?? []);
  return {
    plans: overlays.map((overlay) => ({
      ...overlay,
      fileId: overlay.fileUri && getFileId(overlay.fileUri),
    })),
    files: Object.fromEntries(paths.map((path) => [getFileId(path), path])),
  };
}

/** Has the engine measure `overlays`, and again only when the content of one changes. */
export function useOverlaySizes(overlays: readonly Overlay[]): OverlaySizes {
  const { engineClient } = useServices();
  const [sizesById, setSizesById] = useState<OverlaySizes>({});
  const contentKey = JSON.stringify(
    overlays.map(({ x, y, scale, rotation, startMs, endMs, z, ...content }) => content),
  );
  const measureOverlays = useEffectEvent((signal: AbortSignal) => {
    const { plans, files } = planOverlays(overlays);
    engineClient
      .sendRequest('measureOverlays', { overlays: plans }, { files, signal })
      .then(({ sizes }) =>
        setSizesById(Object.fromEntries(plans.map(({ id }, index) => [id, sizes[index]]))),
      )
      .catch(createErrorLogger('Measuring overlays'));
  });
  useEffect(() => {
    const controller = new AbortController();
    measureOverlays(controller.signal);
    return () => controller.abort();
  }, [contentKey]);
  return sizesById;
}

/** Returns the engine's picture of `overlay` at `timeMs`; the previous one until that arrives. */
export function useOverlayBitmap(overlay: Overlay, timeMs: number | null): OverlayBitmap | null {
  const { engineClient } = useServices();
  const [bitmap, setBitmap] = useState<OverlayBitmap | null>(null);
  useEffect(() => {
    if (timeMs === null) return;
    const controller = new AbortController();
    const { plans, files } = planOverlays([overlay]);
    const options = { files, signal: controller.signal };
    engineClient
      .sendRequest('renderOverlayBitmap', { overlay: plans[0], timeMs }, options)
      .then(({ base64, ...size }) => setBitmap({ ...size, uri: `data:image/png;base64,${base64}` }))
      .catch(createErrorLogger('Drawing an overlay bitmap'));
    return () => controller.abort();
  }, [engineClient, overlay, timeMs]);
  return bitmap;
}
