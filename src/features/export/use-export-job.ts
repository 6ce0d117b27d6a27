import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { getCurrentOutputUri } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { useAppStateListener } from '@/hooks/use-app-state';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { convertToRenderError } from '@/pipeline/render-error';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { createExportJob, type ExportJob, reduceExportJob } from './export-job';
import { exportProject } from './export-project';

/**
 * Exports the project while the screen is in focus. Leaving the screen cancels the export, and
 * leaving the app cancels it until the app returns.
 */
export function useExportJob(project: Project): { job: ExportJob; retryExport(): void } {
  const services = useServices();
  const store = useRecordStore();
  const [job, dispatchEvent] = useReducer(reduceExportJob, null, () =>
    createExportJob(getCurrentOutputUri(project)),
  );
  const projectId = project.id;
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

    exportProject(services, store, projectId, handleProgress, signal).then(
      handleOutput,
      handleError,
    );
    return () => controller.abort();
  }, [isEnabled, attemptId, projectId, services, store]);

  return { job, retryExport: () => dispatchEvent({ type: 'retry' }) };
}
