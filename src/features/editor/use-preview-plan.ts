import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Composition } from '@/domain/records';
import {
  convertToRenderError,
  isCancellationError,
  type RenderError,
  throwIfAborted,
} from '@/pipeline/render-error';
import { createRenderPlan, probeSegments } from '@/render/create-plan';
import type { VideoSourceInfo } from '@/render/probe';
import { useServices } from '@/services/services';

export interface PreviewPlanState {
  /** The composition that the engine drew last; null until its first frame. */
  drawnComposition: Composition | null;
  error: RenderError | null;
  /** True when the engine shows a picture. */
  isReady: boolean;
  /** The `key` of the engine surface. */
  engineKey: number;
  restartEngine(): void;
}

/** Keeps the engine's preview synchronized with `composition` while the screen is in focus. */
export function usePreviewPlan(
  composition: Composition,
  playheadMs: SharedValue<number>,
): PreviewPlanState {
  const { engineClient, fileStorage } = useServices();
  const isFocused = useIsFocused();
  const [drawnComposition, setDrawnComposition] = useState<Composition | null>(null);
  const [error, setError] = useState<RenderError | null>(null);
  const [engineKey, setEngineKey] = useState(0);
  const revokeFilesRef = useRef<(() => void) | null>(null);

  const reportError = useCallback((cause: unknown) => {
    if (!isCancellationError(cause)) setError(convertToRenderError(cause, 'engineFailed'));
  }, []);

  useEffect(
    () =>
      engineClient.addListener((event) => {
        if (event.type === 'disconnected') setDrawnComposition(null);
        if ('error' in event) reportError(event.error);
      }),
    [engineClient, reportError],
  );
  useEffect(() => () => revokeFilesRef.current?.(), []);

  const loadPlan = useEffectEvent(async (sources: VideoSourceInfo[], signal: AbortSignal) => {
    throwIfAborted(signal);
    const { files, ...plan } = createRenderPlan(composition, sources);
    revokeFilesRef.current?.();
    revokeFilesRef.current = engineClient.grantFiles(files);
    if (playheadMs.get() > plan.video.durationMs) playheadMs.set(plan.video.durationMs);
    // A new engine starts at 0.
    if (!drawnComposition) {
      await engineClient.sendRequest('seekPreview', { timeMs: playheadMs.get() }, { signal });
    }
    setError(null);
    await engineClient.sendRequest('loadPreview', plan, { signal });
    setDrawnComposition(composition);
  });
  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    probeSegments(fileStorage, composition, controller.signal)
      .then((sources) => loadPlan(sources, controller.signal))
      .catch(reportError);
    return () => controller.abort();
  }, [composition, engineKey, fileStorage, isFocused, reportError]);

  const restartEngine = useCallback(() => {
    setError(null);
    setDrawnComposition(null);
    setEngineKey((key) => key + 1);
  }, []);

  const isReady = drawnComposition !== null && error === null;
  return { drawnComposition, error, isReady, engineKey, restartEngine };
}
