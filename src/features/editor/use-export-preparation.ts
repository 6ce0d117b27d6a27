import { useCallback, useEffect, useRef } from 'react';

import type { Edit } from '@/domain/edit';
import { createErrorLogger } from '@/render/log-engine-error';
import { useServices } from '@/services/services';

import type { PreviewPlayback } from './use-preview-playback';

const AUDIO_DELAY_MS = 600;
const VIDEO_DELAY_MS = 1000;

/** Runs `runTask` after `delayMs`. The returned function prevents or aborts it. */
function scheduleTask(
  operation: string,
  delayMs: number,
  runTask: (signal: AbortSignal) => Promise<unknown>,
): () => void {
  const controller = new AbortController();
  const timeoutId = setTimeout(
    () => void runTask(controller.signal).catch(createErrorLogger(operation)),
    delayMs,
  );
  return () => {
    clearTimeout(timeoutId);
    controller.abort();
  };
}

/**
 * Renders the export's audio track and encoded spans ahead, so that the export only joins them.
 * Spans are rendered only while the preview is paused and unchanged. Call the result on each touch:
 * it stops that work until the Editor is idle again.
 */
export function useExportPreparation(
  edit: Edit,
  isEngineLoaded: boolean,
  { controller: { stateStore } }: PreviewPlayback,
): () => void {
  const { videoRenderer } = useServices();
  const restartRef = useRef<() => void>(null);

  useEffect(() => {
    if (!isEngineLoaded) return;
    return scheduleTask('Preparing audio', AUDIO_DELAY_MS, (signal) =>
      videoRenderer.prepareAudio(edit, signal),
    );
  }, [edit, isEngineLoaded, videoRenderer]);

  useEffect(() => {
    if (!isEngineLoaded) return;
    let isFinished = false;
    let cancelTask: (() => void) | undefined;
    function restartTask(): void {
      cancelTask?.();
      const { playback, activatedAtMs } = stateStore.getState();
      if (isFinished || playback.phase !== 'paused' || activatedAtMs === null) return;
      cancelTask = scheduleTask('Preparing video', VIDEO_DELAY_MS, (signal) =>
        // A failure would recur, so it also ends the preparation. The export reports it.
        videoRenderer.prepareVideo(edit, signal).finally(() => (isFinished ||= !signal.aborted)),
      );
    }
    restartTask();
    restartRef.current = restartTask;
    const unsubscribe = stateStore.subscribe(restartTask);
    return () => {
      restartRef.current = null;
      unsubscribe();
      cancelTask?.();
    };
  }, [edit, isEngineLoaded, stateStore, videoRenderer]);

  return useCallback(() => restartRef.current?.(), []);
}
