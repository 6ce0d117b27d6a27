import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Edit } from '@/domain/edit';
import {
  convertToRenderError,
  isCancellationError,
  type RenderError,
  throwIfAborted,
} from '@/pipeline/render-error';
import { createRenderPlan, probeSources, type SourceTable } from '@/render/create-plan';
import { useServices } from '@/services/services';

export interface PreviewPlanState {
  /** The edit that the engine drew last; null until its first frame. */
  drawnEdit: Edit | null;
  error: RenderError | null;
  /** True when the engine shows a picture. */
  isReady: boolean;
  /** The `key` of the engine surface. */
  engineKey: number;
  restartEngine(): void;
}

/** Keeps the engine's preview synchronized with `edit` while the screen is in focus. */
export function usePreviewPlan(edit: Edit, playheadMs: SharedValue<number>): PreviewPlanState {
  const { engineClient, fileStorage } = useServices();
  const isFocused = useIsFocused();
  const [drawnEdit, setDrawnEdit] = useState<Edit | null>(null);
  const [error, setError] = useState<RenderError | null>(null);
  const [engineKey, setEngineKey] = useState(0);
  const revokeFilesRef = useRef<(() => void) | null>(null);

  const reportError = useCallback((cause: unknown) => {
    if (!isCancellationError(cause)) setError(convertToRenderError(cause, 'engineFailed'));
  }, []);

  useEffect(
    () =>
      engineClient.addListener((event) => {
        if (event.type === 'disconnected') setDrawnEdit(null);
        if ('error' in event) reportError(event.error);
      }),
    [engineClient, reportError],
  );
  useEffect(() => () => revokeFilesRef.current?.(), []);

  const loadPlan = useEffectEvent(async (sources: SourceTable, signal: AbortSignal) => {
    throwIfAborted(signal);
    const { files, ...plan } = createRenderPlan(edit, sources);
    revokeFilesRef.current?.();
    revokeFilesRef.current = engineClient.grantFiles(files);
    if (playheadMs.get() > plan.video.durationMs) playheadMs.set(plan.video.durationMs);
    // A new engine starts at 0.
    if (!drawnEdit) {
      await engineClient.sendRequest('seekPreview', { timeMs: playheadMs.get() }, { signal });
    }
    setError(null);
    await engineClient.sendRequest('loadPreview', plan, { signal });
    setDrawnEdit(edit);
  });
  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    probeSources(fileStorage, edit, controller.signal)
      .then((sources) => loadPlan(sources, controller.signal))
      .catch(reportError);
    return () => controller.abort();
  }, [edit, engineKey, fileStorage, isFocused, reportError]);

  const restartEngine = useCallback(() => {
    setError(null);
    setDrawnEdit(null);
    setEngineKey((key) => key + 1);
  }, []);

  const isReady = drawnEdit !== null && error === null;
  return { drawnEdit, error, isReady, engineKey, restartEngine };
}
