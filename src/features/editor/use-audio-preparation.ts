import { useEffect } from 'react';

import type { Edit } from '@/domain/edit';
import { createErrorLogger } from '@/render/log-engine-error';
import { useServices } from '@/services/services';

const DEBOUNCE_MS = 600;

/** Renders the export's audio track while the user edits, so that the export only joins it. */
export function useAudioPreparation(edit: Edit, isEngineLoaded: boolean): void {
  const { videoRenderer } = useServices();
  useEffect(() => {
    if (!isEngineLoaded) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      videoRenderer
        .prepareAudio(edit, controller.signal)
        .catch(createErrorLogger('Preparing audio'));
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [edit, isEngineLoaded, videoRenderer]);
}
