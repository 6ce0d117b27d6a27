import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Overlay } from '@/domain/edit';
import type { OverlaySize } from '@/pipeline/protocol';
import { createErrorLogger } from '@/render/log-engine-error';
import { useServices } from '@/services/services';
import { createSerialQueue } from '@/utils/serial-queue';

import { type OverlayContent, planOverlays } from './plan-overlays';

export type OverlaySizes = Record<string, OverlaySize | undefined>;

export interface OverlayBitmap extends OverlaySize {
  uri: string;
}

/** Has each engine, named by `engineKey`, measure `overlays` whenever their content changes. */
export function useOverlaySizes(overlays: readonly Overlay[], engineKey: number): OverlaySizes {
  const { engineClient } = useServices();
  const isFocused = useIsFocused();
  const [sizesById, setSizesById] = useState<OverlaySizes>({});
  const contentKey = JSON.stringify(
    overlays.map(({ x, y, scale, rotation, startMs, endMs, ...content }) => content),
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
    if (!isFocused) return;
    const controller = new AbortController();
    measureOverlays(controller.signal);
    return () => controller.abort();
  }, [contentKey, engineKey, isFocused]);
  return sizesById;
}

/** Has the engine draw the memoized `overlay`. The last bitmap stays while `timeMs` is null. */
export function useOverlayBitmap(
  overlay: OverlayContent,
  timeMs: number | null,
): OverlayBitmap | null {
  const { engineClient } = useServices();
  const [bitmap, setBitmap] = useState<OverlayBitmap | null>(null);
  const [enqueueTask] = useState(createSerialQueue);
  useEffect(() => {
    let isCurrent = true;
    // One request runs at a time, so rapid changes skip the pictures in between.
    enqueueTask(async () => {
      if (!isCurrent || timeMs === null) return;
      const { plans, files } = planOverlays([overlay]);
      const { base64, ...size } = await engineClient.sendRequest(
        'renderOverlayBitmap',
        { overlay: plans[0], timeMs },
        { files },
      );
      setBitmap({ ...size, uri: `data:image/png;base64,${base64}` });
    }).catch(createErrorLogger('Drawing an overlay bitmap'));
    return () => {
      isCurrent = false;
    };
  }, [engineClient, enqueueTask, overlay, timeMs]);
  return bitmap;
}
