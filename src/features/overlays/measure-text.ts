import { FRAME_BOX_SIZE } from '@/domain/overlay-placement';
import type { OverlaySize } from '@/pipeline/protocol';
import type { Services } from '@/services/services';
import { logError } from '@/utils/log-error';

import { type OverlayContent, planOverlays } from './plan-overlays';

/** Resolves with the largest possible size if the engine fails, so that typed text is not lost. */
export async function measureText(
  engineClient: Services['engineClient'],
  content: OverlayContent,
): Promise<OverlaySize> {
  try {
    const { plans } = planOverlays([content]);
    return (await engineClient.sendRequest('measureOverlays', { overlays: plans })).sizes[0];
  } catch (error) {
    logError('Measuring a text', error);
    return FRAME_BOX_SIZE;
  }
}
