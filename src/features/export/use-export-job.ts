import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { convertToRenderError } from '@/pipeline/render-error';
import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';

import { createExportJob, type ExportJob, reduceExportJob } from './export-job';

/** Resolves with the path of a video. It calls `onProgress` only if it renders, first with 0. */
type RunExport = (onProgress: (fraction: number) => void, signal: AbortSignal) => Promise<string>;

/**
 * Calls `runExport` while the screen is in focus. Leaving the screen cancels the export, and
 * leaving the app cancels it until the app returns. `initialUri` is shown until `runExport` reports.
 */
export function useExportJob(
  runExport: RunExport,
  initialUri: string | null,
): { job: ExportJob; retryExport(): void } {
  const services = useServices();
  const [job, dispatchEvent] = useReducer(reduceExportJob, initialUri, createExportJob);
  const startExport = useEffectEvent(runExport);
  const { attemptId } = job;
  const isEnabled = useIsFocused() && job.status !== 'suspended';

  useWakeLock(isEnabled && job.status === 'running');
  // `inactive`, such as under Control Centre on iOS, leaves the engine running.
  useAppStateListener((state) => {
    if (state === 'background') dispatchEvent({ type: 'suspend' });
    if (state === 'active') dispatchEvent({ type: 'resume' });
  });

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;
    let hasRendered = false;

    function handleProgress(fraction: number): void {
      if (signal.aborted) return;
      hasRendered = true;
      dispatchEvent({ type: 'progress', attemptId, fraction, timeMs: performance.now() });
    }

    function handleOutput(outputUri: string): void {
      if (signal.aborted) return;
      dispatchEvent({ type: 'finish', attemptId, outputUri });
      if (!hasRendered) return;
      services.haptics.playPattern('success');
      AccessibilityInfo.announceForAccessibility('Your video is ready.');
    }

    function handleError(cause: unknown): void {
      if (signal.aborted) return;
      const error = convertToRenderError(cause, 'engineFailed');
      // iOS can withdraw the video codecs before it reports `background`.
      const isInterrupted = ['inactive', 'background'].includes(AppState.currentState);
      if (isInterrupted) dispatchEvent({ type: 'suspend' });
      dispatchEvent({ type: 'fail', attemptId, error });
      if (isInterrupted || error.code === 'cancelled') return;
      logError('Export', error);
      services.haptics.playPattern('error');
      AccessibilityInfo.announceForAccessibility('Could not export.');
    }

    startExport(handleProgress, signal).then(handleOutput, handleError);
    return () => controller.abort();
  }, [isEnabled, attemptId, services]);

  return { job, retryExport: () => dispatchEvent({ type: 'retry' }) };
}
