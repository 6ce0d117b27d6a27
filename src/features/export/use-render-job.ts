import { useEffect, useState } from 'react';

import { convertToRenderError, type RenderError } from '@/render/render-error';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { exportProject } from './export-project';

export type RenderJob =
  | { status: 'running'; fraction: number; elapsedMs: number }
  | { status: 'finished'; outputUri: string }
  | { status: 'failed'; error: RenderError };

/** Exports the project once. Unmounting cancels the export. */
export function useRenderJob(projectId: string): RenderJob {
  const services = useServices();
  const store = useRecordStore();
  const [job, setJob] = useState<RenderJob>({ status: 'running', fraction: 0, elapsedMs: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const startMs = performance.now();
    const reportProgress = (fraction: number): void => {
      if (!signal.aborted)
        setJob({ status: 'running', fraction, elapsedMs: performance.now() - startMs });
    };
    exportProject(services, store, projectId, reportProgress, signal).then(
      (outputUri) => setJob({ status: 'finished', outputUri }),
      (error: unknown) => {
        if (signal.aborted) return;
        logError('Export', error);
        setJob({ status: 'failed', error: convertToRenderError(error, 'engineFailed') });
      },
    );
    return () => controller.abort();
  }, [projectId, services, store]);

  return job;
}
