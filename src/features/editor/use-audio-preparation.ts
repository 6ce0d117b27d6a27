import { useEffect, useEffectEvent, useMemo } from 'react';

import type { Composition } from '@/domain/records';
import { createErrorLogger } from '@/render/log-engine-error';
import { useServices } from '@/services/services';

const DEBOUNCE_MS = 600;

/** Returns a string that changes only when the sound of the composition does. */
function getAudioKey({ segments, ...project }: Composition): string {
  return JSON.stringify([
    segments.map(({ fileUri, speed, trimStartMs, trimEndMs }) => [
      fileUri,
      speed,
      trimStartMs,
      trimEndMs,
    ]),
    [project.voiceVolume, project.musicUri, project.musicOffsetMs, project.musicVolume],
  ]);
}

/** Renders the export's audio track while the user edits, so that the export only joins it. */
export function useAudioPreparation(composition: Composition, isEngineLoaded: boolean): void {
  const { videoRenderer } = useServices();
  const audioKey = useMemo(() => getAudioKey(composition), [composition]);
  const prepareAudio = useEffectEvent((signal: AbortSignal) => {
    videoRenderer.prepareAudio(composition, signal).catch(createErrorLogger('Preparing audio'));
  });
  useEffect(() => {
    if (!isEngineLoaded) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => prepareAudio(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [audioKey, isEngineLoaded]);
}
