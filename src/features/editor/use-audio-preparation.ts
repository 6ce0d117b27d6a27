import { useEffect } from 'react';

import type { Composition } from '@/domain/records';
import { isCancellationError } from '@/render/render-error';
import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';

const DEBOUNCE_MS = 600;

/** Renders the export's audio track while the user edits, so that the export only joins it. */
export function useAudioPreparation(composition: Composition, isEngineLoaded: boolean): void {
  const { videoRenderer } = useServices();
  useEffect(() => {
    if (!isEngineLoaded) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      videoRenderer.prepareAudio(composition, controller.signal).catch((error: unknown) => {
        if (!isCancellationError(error)) logError('Preparing audio', error);
      });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [composition, isEngineLoaded, videoRenderer]);
}
