import { useEffect, useRef, useState } from 'react';

import { useWakeLock } from '@/hooks/use-wake-lock';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { PICKER_FAILURE_MESSAGE } from './import-messages';
import { type VideoImportResult, importVideos } from './import-videos';

export type ImportState =
  | { phase: 'idle'; refusals: string[] }
  | { phase: 'picking' }
  | { phase: 'checking'; fileIndex: number; fileCount: number };

export interface VideoImport {
  state: ImportState;
  /** Opens the picker. Resolves with null if an import is running or the screen has closed. */
  startImport(): Promise<VideoImportResult | null>;
  dismissRefusals(): void;
}

const IDLE_STATE: ImportState = { phase: 'idle', refusals: [] };

/** Picks videos and appends them to the project. Unmounting keeps the clips already added. */
export function useVideoImport(projectId: string, isInitiallyPicking: boolean): VideoImport {
  const services = useServices();
  const store = useRecordStore();
  const [state, setState] = useState<ImportState>(
    isInitiallyPicking ? { phase: 'picking' } : IDLE_STATE,
  );
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useWakeLock(state.phase !== 'idle');

  async function pickAndImport(signal: AbortSignal): Promise<VideoImportResult> {
    const files = await services.mediaPicker
      .pickVideos()
      .catch((error: unknown) => logError('Picking videos', error));
    if (!files) return { addedSegments: [], refusals: [PICKER_FAILURE_MESSAGE] };
    return importVideos({ services, store, projectId, signal }, files, (fileIndex) =>
      setState({ phase: 'checking', fileIndex, fileCount: files.length }),
    );
  }

  async function startImport(): Promise<VideoImportResult | null> {
    if (controllerRef.current) return null;
    const { signal } = (controllerRef.current = new AbortController());
    setState({ phase: 'picking' });
    const result = await pickAndImport(signal);
    controllerRef.current = null;
    setState({ phase: 'idle', refusals: result.refusals });
    return signal.aborted ? null : result;
  }

  return { state, startImport, dismissRefusals: () => setState(IDLE_STATE) };
}
