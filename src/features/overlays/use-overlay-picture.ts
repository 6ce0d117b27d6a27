import { useEffect, useState } from 'react';

import type { OverlaySize } from '@/render/bridge/protocol';
import { isCancellationError } from '@/render/render-error';
import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { planOverlays } from './plan-overlays';
import type { OverlayContent } from './use-add-overlay';

export interface OverlayPicture extends OverlaySize {
  uri: string;
}

/** Has the engine draw `content`, which must be memoized. The last picture stays until the next. */
export function useOverlayPicture(content: OverlayContent): OverlayPicture | null {
  const { engineClient } = useServices();
  const [enqueueTask] = useState(createSerialQueue);
  const [picture, setPicture] = useState<OverlayPicture | null>(null);
  useEffect(() => {
    let isCurrent = true;
    // One request runs at a time, so fast typing skips the contents in between.
    enqueueTask(async () => {
      if (!isCurrent) return;
      const [overlay] = planOverlays([content]).plans;
      const { base64, ...size } = await engineClient.sendRequest('renderOverlayBitmap', {
        overlay,
        timeMs: 0,
      });
      setPicture({ ...size, uri: `data:image/png;base64,${base64}` });
    }).catch((error: unknown) => {
      if (!isCancellationError(error)) logError(`Drawing a picture of kind ${content.kind}`, error);
    });
    return () => {
      isCurrent = false;
    };
  }, [content, engineClient, enqueueTask]);
  return picture;
}
